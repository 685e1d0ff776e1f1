import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Buckets, MINUTE, Samples, StretchFinder, summarise } from '../src';

const HOUR_SPAN = { from: 0, to: 60 * MINUTE };
const LATER = 1000 * MINUTE;

/** `readings` are `[minute, value]`, with null for a bad one. */
function samplesOf(readings, holdMin) {
  const samples = new Samples(holdMin * MINUTE);
  for (const [minute, value] of readings) {
    if (value === null) samples.addBad(minute * MINUTE);
    else samples.add(minute * MINUTE, value);
  }
  return samples;
}

function find(readings, { holds = true, now = LATER, holdMin = 10 } = {}) {
  const finder = new StretchFinder(HOUR_SPAN, { threshold: 96, holds }, now);
  finder.take(samplesOf(readings, holdMin));
  finder.finish();
  return finder.drain();
}
const inMinutes = (found) => found.map(({ kind, from, to, endedBy }) => [endedBy ?? kind, from / MINUTE, to / MINUTE]);

test('an excursion ends at a recovery, where its value stops holding, or at the edge', () => {
  const readings = [-4, 3, 5, 10, 40, 50, 58].map((minute) => [minute, minute === 5 ? 96 : 95]);
  expect(inMinutes(find(readings))).toEqual([
    ['recovery', 0, 5],
    ['gap', 10, 20],
    ['gap', 10, 40],
    ['edge', 40, 60],
  ]);
});

test('silence at the end is a gap only if it leaves time uncovered and has lasted over 10 minutes', () => {
  const readings = [0, 10, 20, 30, 40, 50, 55].map((minute) => [minute, 97]);
  expect(find(readings)).toEqual([]);
  expect(inMinutes(find(readings, { holds: false }))).toEqual([['gap', 55, 60]]);
  expect(find(readings, { holds: false, now: 65 * MINUTE })).toEqual([]);
});

test('gaps and excursions account for exactly the time that summaries leave out', () => {
  const reading = fc.tuple(fc.integer({ min: -10, max: 70 }), fc.constantFrom(90, 96, 97, null));
  const series = fc.uniqueArray(reading, { selector: ([minute]) => minute, maxLength: 20 });
  const property = fc.property(series, fc.boolean(), fc.constantFrom(10, 30), (unsorted, holds, holdMin) => {
    const readings = unsorted.toSorted(([a], [b]) => a - b);
    const samples = samplesOf(readings, holdMin);
    const buckets = new Buckets({ ...HOUR_SPAN, step: MINUTE });
    summarise(samples, HOUR_SPAN, { low: 96, high: null }, LATER, buckets);
    const { heldMs, inBoundsMs, integratedMs } = buckets.total();

    const found = find(readings, { holds, holdMin });
    const sum = (lengthOf) => found.reduce((total, stretch) => total + lengthOf(stretch), 0);
    expect(sum(({ kind, from, to }) => (kind === 'excursion' ? to - from : 0))).toBe(heldMs - inBoundsMs);
    expect(sum(({ uncoveredMs = 0 }) => uncoveredMs)).toBe(HOUR_SPAN.to - (holds ? heldMs : integratedMs));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
