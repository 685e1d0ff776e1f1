/** Says whether waits are over, and remembers when the first of the others will be, so that nobody has to poll. */
export class Waits {
  nextEnd = Infinity;

  constructor(readonly now: number) {}

  /**
   * Whether `ms` has passed since the last of `starts`, or there is none. A start that lies further ahead than the
   * wait is long means that the clock has been set back, and does not count.
   */
  isOver(ms: number, ...starts: number[]): boolean {
    const { now } = this;
    let end = -Infinity;
    for (const start of starts) if (start <= now + ms) end = Math.max(end, start + ms);
    if (end > now) this.nextEnd = Math.min(this.nextEnd, end);
    return end <= now;
  }
}
