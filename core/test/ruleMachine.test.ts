import fc from 'fast-check';
import { expect, it } from 'vitest';
import { advanceRule, IDLE, MINUTE, stepRule } from '../src';

const below96 = (delayMin) => ({ low: 96, high: null, delayMin });

/** Feeds `[minute, value]` rows, then runs the clock to `endMinute`. Gives "type@minute" for each event. */
function run(rule, rows, endMinute) {
  let state = IDLE;
  const log = [];
  const take = (step) => {
    state = step.state;
    log.push(...step.events.filter(({ at }) => at !== undefined).map(({ type, at }) => `${type}@${at / MINUTE}`));
  };
  for (const [minute, value] of rows) take(stepRule(state, rule, minute * MINUTE, value));
  take(advanceRule(state, rule, endMinute * MINUTE));
  return log;
}

/** The same rules stated another way: look back from each minute over the values that held. */
function byLookingBack(rule, rows, endMinute) {
  const isOut = (minute) => rows.findLast(([at]) => at <= minute)?.[1] < 96;
  const heldFor = (minutes, end, out) =>
    Array.from({ length: minutes + 1 }, (_, ago) => end - ago).every((at) => isOut(at) === out);
  const log = [];
  for (let minute = 0, alerting = false; minute <= endMinute; minute += 1) {
    if (!(alerting ? heldFor(5, minute, false) : heldFor(rule.delayMin, minute, true))) continue;
    log.push(`${alerting ? 'resolved' : 'opened'}@${minute}`);
    alerting = !alerting;
  }
  return log;
}

it('lets a contrary reading at the very end of a timer stop it', () => {
  expect(
    run(
      below96(5),
      [
        [0, 95],
        [5, 97],
      ],
      20,
    ),
  ).toEqual([]);
  expect(
    run(
      below96(0),
      [
        [0, 95],
        [1, 97],
        [6, 95],
      ],
      20,
    ),
  ).toEqual(['opened@0']);
});

it('holds the last value through silence', () => {
  expect(
    run(
      below96(5),
      [
        [0, 95],
        [60, 97],
      ],
      65,
    ),
  ).toEqual(['opened@5', 'resolved@65']);
});

it('keeps the value furthest past either limit as the peak', () => {
  const rule = { low: 10, high: 20, delayMin: 0 };
  const state = [9, 23, 8].reduce((before, value, ts) => stepRule(before, rule, ts, value).state, IDLE);
  expect(state).toMatchObject({ phase: 'alerting', startedAt: 0, peak: 23 });
});

it('agrees with looking back over the held values, for any series', () => {
  const series = fc.array(fc.tuple(fc.integer({ min: 1, max: 8 }), fc.constantFrom(90, 95.9, 96, 97)), {
    maxLength: 40,
  });
  fc.assert(
    fc.property(series, fc.nat(12), fc.nat(15), (steps, delayMin, silence) => {
      let minute = 0;
      const rows = steps.map(([wait, value]) => [(minute += wait), value]);
      expect(run(below96(delayMin), rows, minute + silence)).toEqual(
        byLookingBack(below96(delayMin), rows, minute + silence),
      );
    }),
    { seed: 2, numRuns: 500 },
  );
});
