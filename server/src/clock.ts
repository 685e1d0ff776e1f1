import { LONGEST_CLOCK_STEP_MS } from '@biogas/core';

/** The server's only source of time, in epoch milliseconds. */
export interface Clock {
  now(): number;
  /** When it last went on after a pause or a jump forward. A clock that cannot do either has none. */
  wokeAt?: number;
}

/** A clock that notices when its source skips ahead. */
export function watchedClock(read: () => number): Clock {
  let last = Infinity;
  const clock: Clock = {
    now() {
      const now = read();
      if (now - last > LONGEST_CLOCK_STEP_MS) clock.wokeAt = now;
      return (last = now);
    },
  };
  return clock;
}

export const systemClock = watchedClock(() => Date.now());
