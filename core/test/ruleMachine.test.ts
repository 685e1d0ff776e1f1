import fc from 'fast-check';
import { expect, it } from 'vitest';
import { advanceRule, IDLE, MINUTE, ruleLimits, stepRule } from '../src';

const RANGES = { optMin: 96, optMax: null, alarmMin: null, alarmMax: null, deadband: null };
const below96 = (delayMin) => ruleLimits({ low: 96, high: null, delayMin, severity: 'warning' }, RANGES);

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

it('starts afresh, delay and all, when the value crosses to the other limit', () => {
  const outside = (delayMin) => ruleLimits({ low: 10, high: 20, delayMin, severity: 'warning' }, RANGES);
  const rows = [9, 9, 9, 23].map((value, minute) => [minute, value]);
  expect(run(outside(2), rows, 9)).toEqual(['opened@2', 'resolved@3', 'opened@5']);
  expect(run(outside(4), rows, 9)).toEqual(['opened@7']);
});

it('leaves a narrow rule room to come back, whatever the deadband', () => {
  const rule = ruleLimits({ low: 10, high: 11, delayMin: 0, severity: 'warning' }, { ...RANGES, deadband: 3 });
  const rows = [9, 10.4, 10.5].map((value, minute) => [minute, value]);
  expect(run(rule, rows, 9)).toEqual(['opened@0', 'resolved@7']);
});

it.each([
  ['the kind’s zero', { low: null, high: 1.5 }, { kind: 'h2s', unit: 'ppm', optMin: null, optMax: 5 }, [3, 0.8, 0.75]],
  ['the far side of green', { low: 14, high: null }, { optMin: 10, optMax: 15 }, [13, 14.4, 14.5]],
])('leaves a one-sided rule room to come back before %s', (_, bounds, fields, values) => {
  const rule = ruleLimits({ ...bounds, delayMin: 0, severity: 'warning' }, { ...RANGES, ...fields, deadband: 2 });
  const rows = values.map((value, minute) => [minute, value]);
  expect(run(rule, rows, 9)).toEqual(['opened@0', 'resolved@7']);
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
