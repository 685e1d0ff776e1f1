import type { FastifyBaseLogger } from 'fastify';

/** Background work. A job asks the injected clock what is due, so it is safe to run at any moment. */
export interface Job {
  name: string;
  everyMs: number;
  run(stopping: AbortSignal): Promise<void> | void;
}

export class JobRunner {
  private readonly stopping = new AbortController();
  private readonly running = new Map<Job, Promise<void>>();
  private readonly failing = new Set<Job>();
  private timers: NodeJS.Timeout[] = [];

  constructor(
    private readonly jobs: Job[],
    private readonly log: FastifyBaseLogger,
  ) {}

  start(): void {
    this.timers = this.jobs.map((job) => setInterval(() => void this.run(job), job.everyMs));
    for (const job of this.jobs) void this.run(job);
  }

  /** Runs a job without waiting for its interval, unless it is running already. */
  runSoon(job: Job): void {
    if (this.timers.length > 0 && !this.stopping.signal.aborted) void this.run(job);
  }

  /** Runs every job afresh, or those `named`, in order, so that all that is due has happened. */
  async runAll(named?: string[]): Promise<void> {
    for (const job of this.jobs.filter(({ name }) => named?.includes(name) ?? true)) {
      await this.running.get(job);
      await this.run(job);
    }
  }

  async stop(): Promise<void> {
    this.timers.forEach(clearInterval);
    this.stopping.abort();
    await Promise.all(this.running.values());
  }

  private run(job: Job): Promise<void> {
    const run = this.running.get(job) ?? this.attempt(job).finally(() => this.running.delete(job));
    this.running.set(job, run);
    return run;
  }

  private async attempt(job: Job): Promise<void> {
    try {
      await job.run(this.stopping.signal);
      this.failing.delete(job);
    } catch (error) {
      // Once for each outage, not once for each try.
      if (!this.failing.has(job)) this.log.error({ err: error, job: job.name }, 'Background job failed');
      this.failing.add(job);
    }
  }
}
