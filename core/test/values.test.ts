import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  alertPeak,
  alertTitle,
  chartStep,
  currentValue,
  DAY,
  formatValue,
  levelOf,
  MINUTE,
  parseDecimal,
  plantStatusAt,
  rangeErrors,
  rangeRules,
  SECOND,
  splitAtGaps,
  supersedes,
} from '../src';

const ranges = (limits) => ({ optMin: null, optMax: null, alarmMin: null, alarmMax: null, ...limits });

describe('numbers', () => {
  it.each([
    ['97.4', 97.4],
    [' 97,4 ', 97.4],
    ['−15', -15],
    ['-8,5', -8.5],
    ['0,123', 0.123],
    ['1234,567', 1234.567],
    ['1.234', 1.234],
    ['+,5', 0.5],
    ['9.74E+01', 97.4],
  ])('reads %j as %d', (text, value) => expect(parseDecimal(text)).toEqual({ ok: true, value }));

  it('names both readings of an ambiguous comma', () => {
    expect(parseDecimal('1,234').reason).toBe('"1,234" is ambiguous: write 1.234 or 1234');
  });

  it.each(['', '1.234,5', '0x10', '12 bar', 'Infinity', '1e999', '-'])('refuses %j', (text) => {
    expect(parseDecimal(text).ok).toBe(false);
  });

  it('refuses megabytes of digits', () => expect(parseDecimal(`${'1'.repeat(4_000_000)} bar`).ok).toBe(false));

  it.each([
    [97.4, '97.4'],
    [0.20000000298, '0.2'],
    [123456.7, '123457'],
    [-15.256, '-15.26'],
    [0, '0'],
  ])('shows %d as %s', (value, text) => expect(formatValue(value)).toBe(text));

  it.each([
    [95.9996, 96, '95.9996'],
    [96, 96, '96'],
    [95.9955, 95.996, '95.9955'],
    [2.00046, 2.0004, '2.0005'],
    [1000.00021, 1000, '1000.0002'],
    [0.699999988, 0.7, '0.7'],
  ])('shows %d beside a limit of %d as %s', (value, limit, text) => expect(formatValue(value, [limit])).toBe(text));

  it('never rounds a value into another colour', () => {
    const limit = fc.integer({ min: -1e7, max: 1e7 }).map((whole) => whole / 1e4);
    const offset = fc.tuple(fc.integer({ min: -999, max: 999 }), fc.integer({ min: 1, max: 9 }));
    const keepsLevel = (at, [steps, decimals]) => {
      const value = at + steps / 10 ** decimals;
      const ranges = { optMin: at, optMax: null, alarmMin: null, alarmMax: at };
      expect(levelOf(Number(formatValue(value, [at])), ranges)).toBe(levelOf(value, ranges));
    };
    fc.assert(fc.property(limit, offset, keepsLevel), { seed: 1, numRuns: 1000 });
  });
});

describe('ranges', () => {
  const ch4 = ranges({ optMin: 96, optMax: 100, alarmMin: 94, alarmMax: 100 });

  it.each([
    [97.4, 'optimal'],
    [96, 'optimal'],
    [95.99, 'warning'],
    [94, 'warning'],
    [93.99, 'alarm'],
    [100.1, 'alarm'],
  ])('rates %d as %s', (value, level) => expect(levelOf(value, ch4)).toBe(level));

  it('takes a 32-bit float on a limit as in range', () => {
    expect(levelOf(Math.fround(0.2), ranges({ optMax: 0.2 }))).toBe('optimal');
    expect(levelOf(0.200001, ranges({ optMax: 0.2 }))).toBe('warning');
  });

  it.each([
    [{}, ['optMin']],
    [{ optMin: 93, alarmMin: 94 }, ['optMin']],
    [{ optMax: 4, alarmMax: 3 }, ['optMax']],
    [{ optMin: 5, optMax: 5 }, ['optMin']],
    [{ alarmMin: 6, alarmMax: 5 }, ['alarmMin']],
    [{ optMin: 6, alarmMax: 5 }, ['optMin']],
    [{ optMax: 4, alarmMin: 5 }, ['optMax']],
    [ch4, []],
  ])('finds fault with %j at %j', (limits, fields) => expect(Object.keys(rangeErrors(ranges(limits)))).toEqual(fields));

  it('makes no warning rule that would only repeat the critical one', () => {
    expect(rangeRules(ranges({ optMax: 3, alarmMax: 3 }))).toMatchObject([
      { severity: 'critical', condition: 'above' },
    ]);
  });
});

describe('freshness', () => {
  it.each([
    [5 * MINUTE - 1, 'online'],
    [5 * MINUTE, 'stale'],
    [30 * MINUTE, 'stale'],
    [30 * MINUTE + 1, 'offline'],
  ])('calls a plant whose reading is %d ms old %s', (age, status) => expect(plantStatusAt(0, age)).toBe(status));

  it.each([
    ['good', null, 5 * MINUTE - 1, 97],
    ['good', null, 5 * MINUTE, null],
    ['suspect', null, 0, 97],
    ['bad', null, 0, null],
    ['good', 15, 29 * MINUTE, 97],
    ['good', 15, 30 * MINUTE, null],
    ['good', 1, 4 * MINUTE, 97],
  ])('gives a %s reading, due every %s min and %d ms old, the live value %s', (quality, intervalMin, age, value) => {
    expect(currentValue({ ts: new Date(0).toISOString(), value: 97, quality }, intervalMin, age)).toBe(value);
  });
});

it.each([
  ['a current one', 0, true, false],
  ['one a minute old', -MINUTE, true, false],
  ['an older one', -MINUTE - 1, false, false],
  ['an earlier one from the same fast clock', 4 * MINUTE - SECOND, false, true],
  ['one from that clock that only looks current', 0, false, true],
])('after a stamp four minutes ahead, %s (%d ms) takes over: %s', (_, ts, expected, mayBeBacklog) => {
  expect(supersedes(ts, mayBeBacklog, 4 * MINUTE, 0)).toBe(expected);
});

describe('charts', () => {
  it('never has more than 1,000 buckets, nor any shorter than asked', () => {
    const cases = fc.tuple(fc.nat(400 * DAY), fc.integer({ min: 1, max: 366 * DAY }), fc.nat(100_000));
    fc.assert(
      fc.property(cases, ([from, length, askedSec]) => {
        const step = chartStep({ from, to: from + length }, askedSec * 1000);
        expect(Math.ceil((from + length) / step) - Math.floor(from / step)).toBeLessThanOrEqual(1000);
        expect(step).toBeGreaterThanOrEqual(askedSec * 1000);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('keeps to the bucket asked for, unless a long span needs whole summaries', () => {
    const step = (days) => chartStep({ from: 0, to: days * DAY }, 20 * MINUTE) / MINUTE;
    expect([step(1), step(12)]).toEqual([20, 30]);
  });

  it('breaks the line at a gap, but not between a slow analyser’s readings', () => {
    const points = [0, 10, 21, 22].map((minute) => ({ ts: minute * MINUTE }));
    expect(splitAtGaps(points, MINUTE, null).map(({ length }) => length)).toEqual([2, 2]);
    expect(splitAtGaps(points, MINUTE, 10)).toHaveLength(1);
  });
});

it('words an alert by the side that it broke', () => {
  const alert = { kind: 'threshold', parameterName: 'Methane', unit: '%', low: 96, high: 100 };
  expect(alertTitle({ ...alert, peakValue: 95.5 })).toBe('Methane below 96\u00a0%');
  expect(alertTitle({ ...alert, peakValue: 101 })).toBe('Methane above 100\u00a0%');
  expect(alertPeak({ ...alert, peakValue: 95.5 })).toBe('95.5\u00a0%');
});
