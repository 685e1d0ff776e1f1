import { type Alert, Turns } from '@biogas/core';
import type { acknowledgementStorage, QueuedAcknowledgement } from '../../services/acknowledgementStorage';
import { type ApiError, toApiError } from '../../services/apiError';

type NewEntry = Pick<QueuedAcknowledgement, 'actionId' | 'alertIds' | 'title' | 'note' | 'tappedAt'>;

interface QueueOptions {
  owner: string;
  storage: typeof acknowledgementStorage;
  send: (entry: QueuedAcknowledgement) => Promise<Alert[]>;
  onChange: (waiting: QueuedAcknowledgement[]) => void;
  onSent: (entry: QueuedAcknowledgement, alerts: Alert[]) => void;
  onRefused: (entry: QueuedAcknowledgement, error: ApiError) => void;
}

/**
 * One account's acknowledgements on their way to the server. An entry is stored before it is sent and
 * removed only after the server's answer, so it can be sent twice but never lost. Its `actionId` makes
 * the second time change nothing.
 */
export class AcknowledgementQueue {
  private stopped = false;
  private sending: Promise<void> | null = null;
  private sendAgain = false;
  private readonly storageSteps = new Turns();

  constructor(private readonly options: QueueOptions) {}

  /** Resolves once the entry would survive the app being killed. A second tap on the same alerts adds nothing. */
  async add(entry: NewEntry): Promise<void> {
    const { owner, storage } = this.options;
    await this.withStorage(async () => {
      const waiting = await storage.load(owner);
      if (waiting.some(({ alertIds, note }) => alertIds.join() === entry.alertIds.join() && note === entry.note))
        return;
      await storage.add({ ...entry, version: 2, owner, position: (waiting.at(-1)?.position ?? 0) + 1 });
    });
  }

  /** Sends what is waiting, oldest first, until an entry has to wait. Never rejects. */
  flush(): Promise<void> {
    this.sendAgain = true;
    return (this.sending ??= this.sendWhileAsked());
  }

  async discard(): Promise<void> {
    const { owner, storage } = this.options;
    await this.withStorage(async () => {
      await Promise.all((await storage.load(owner)).map(storage.remove));
    });
  }

  /** Leaves the entries stored for this account's next session. */
  stop(): void {
    this.stopped = true;
  }

  private async sendWhileAsked(): Promise<void> {
    while (this.sendAgain) {
      this.sendAgain = false;
      // Where storage fails, the entries stay as they are for the next flush.
      await this.sendInOrder().catch(() => undefined);
    }
    this.sending = null;
  }

  private async sendInOrder(): Promise<void> {
    const { storage, send, onSent, onRefused } = this.options;
    let [entry] = await this.withStorage();
    while (entry && !this.stopped) {
      const sent = entry;
      const outcome = await send(sent).catch(toApiError);
      if (this.stopped) return;
      if (!(outcome instanceof Error)) onSent(sent, outcome);
      else if (outcome.isTemporary || outcome.status === 401) return;
      else onRefused(sent, outcome);
      [entry] = await this.withStorage(() => storage.remove(sent));
    }
  }

  /** Runs storage steps one at a time, and reads the queue afresh after each, since other tabs share it. */
  private withStorage(step?: () => Promise<void>): Promise<QueuedAcknowledgement[]> {
    const { owner, storage, onChange } = this.options;
    return this.storageSteps.take(async () => {
      await step?.();
      const waiting = await storage.load(owner);
      if (!this.stopped) onChange(waiting);
      return waiting;
    });
  }
}
