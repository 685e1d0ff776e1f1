/**
 * Puts answers and socket messages in one order. An answer takes its number when it is asked for and
 * a message when it arrives, and the higher number wins. Timestamps cannot decide this, since the
 * reading that corrects one stamped in the future carries an earlier time.
 */
let last = 0;

export function nextSequence(): number {
  return ++last;
}

/** Continues after the numbers in a restored cache. */
export function resumeSequence(saved: number): void {
  last = Math.max(last, saved);
}
