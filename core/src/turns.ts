/** Runs work one piece at a time, in the order in which it was asked for. */
export class Turns {
  private last: Promise<unknown> = Promise.resolve();
  private unfinished = 0;

  /** Settles once all that has been asked for so far is over, whether or not it failed. */
  get finished(): Promise<unknown> {
    return this.last;
  }

  get isIdle(): boolean {
    return this.unfinished === 0;
  }

  take<Result>(work: () => Promise<Result>): Promise<Result> {
    this.unfinished += 1;
    const result = this.last.then(work).finally(() => (this.unfinished -= 1));
    this.last = result.catch(() => {});
    return result;
  }
}
