/** Runs work one piece at a time, in the order in which it was asked for. */
export class Turns {
  private last: Promise<unknown> = Promise.resolve();

  /** Settles once all that has been asked for so far is over, whether or not it failed. */
  get finished(): Promise<unknown> {
    return this.last;
  }

  take<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.last.then(work);
    this.last = result.catch(() => {});
    return result;
  }
}
