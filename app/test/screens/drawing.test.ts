import { DAY, HOUR, levelOf, MINUTE, rangeErrors, toIso } from '@biogas/core';
import { execFileSync } from 'node:child_process';
import * as fc from 'fast-check';
import { layOutChart, pointNear } from '../../lib/utils/chart';
import { curlLine, testReading } from '../../lib/utils/curl';
import { limitLabels, limitSpread, positionOf, zonesOf } from '../../lib/utils/rangeBar';
import { timeLabels, timeTicks, valueLabels } from '../../lib/utils/scales';

const limit = fc.option(
  fc.integer({ min: -2000, max: 2000 }).map((n) => n / 10),
  { freq: 3 },
);
const ranges = fc
  .record({ alarmMin: limit, optMin: limit, optMax: limit, alarmMax: limit })
  .filter((candidate) => Object.keys(rangeErrors(candidate)).length === 0);

test('limits too long to fit under the bar leave the outer ones', () => {
  const labels = (...limits) => {
    const [alarmMin, optMin, optMax, alarmMax] = limits;
    return limitLabels(zonesOf({ alarmMin, optMin, optMax, alarmMax }));
  };
  expect(labels(100_000, 110_000, 125_000, 130_000)).toEqual(['100000', '110000', '125000', '130000']);
  expect(labels(1e6, 1.1e6, 1.2e6, 1.3e6)).toEqual(['1000000', '', '', '1300000']);
});

test('the marker lies in a zone of the value’s own colour', () => {
  const offLimit = fc.integer({ min: -3000, max: 3000 }).map((n) => n / 10 + 0.05);
  fc.assert(
    fc.property(ranges, offLimit, (given, value) => {
      const zones = zonesOf(given);
      const position = positionOf(value, zones, limitSpread(given));
      expect(zones.find(({ start, end }) => start < position && position < end).level).toBe(levelOf(value, given));
    }),
    { seed: 1 },
  );
});

test('the test reading raises no alert', () => {
  fc.assert(
    fc.property(ranges, (given) => levelOf(testReading({ ...given, tag: 'T' }).value, given) === 'optimal'),
    { seed: 1 },
  );
});

test('a shell hands curl the site code and tag exactly as typed', () => {
  const awkward = `O'Brien "$HOME" \`id\` \\ ü!`;
  const readings = [{ tag: awkward, value: 97 }];
  const line = curlLine('https://monitor.example.test/ingest', 'key', awkward, readings);
  const words = execFileSync('sh', ['-c', line.replace(/^curl/, "printf '%s\\n'")], { encoding: 'utf8' });
  expect(JSON.parse(words.trim().split('\n').at(-1))).toEqual({ plantSiteCode: awkward, readings });
});

test('a chart breaks its line at a gap, keeps a spike in view, and reads nothing out in the gap', () => {
  const points = [0, 1, 2, 60, 118, 119].map((minute) => ({
    ts: toIso(minute * MINUTE),
    min: minute === 1 ? 80 : 97,
    max: 97,
    mean: 97,
  }));
  const series = [{ label: 'Methane', unit: '%', colour: 'forest', points, bucketSec: 60, intervalMin: null }];
  const { lines, left, x } = layOutChart({ series, from: 0, to: 120 * MINUTE }, 400, 200);
  expect(lines[0].line.match(/M/g)).toHaveLength(3);
  expect(lines[0].lone.map(({ ts }) => ts)).toEqual([60 * MINUTE]);
  expect(left.y.domain()[0]).toBeLessThan(80);
  expect(pointNear(lines[0].points, x, x(30 * MINUTE))).toBeUndefined();
});

test('a time axis has labels that differ, and none so close that they overlap', () => {
  const from = fc.integer({ min: 0, max: 730 * 24 }).map((hours) => Date.UTC(2026, 0, 1, hours));
  const days = fc.oneof(fc.constantFrom(1 / 24, 1 / 12, 365), fc.integer({ min: 1, max: 365 }));
  fc.assert(
    fc.property(from, days, fc.double({ min: 3.5, max: 16, noNaN: true }), (start, length, count) => {
      const ticks = timeTicks([start, start + length * DAY], count);
      expect(ticks.length).toBeGreaterThan(1);
      expect(new Set(timeLabels(ticks, [start, start + length * DAY])).size).toBeGreaterThan(1);
      // A label's text takes two thirds of the room that it is given.
      const least = ((2 / 3) * length * DAY) / count;
      ticks.slice(1).forEach((tick, index) => expect(tick - ticks[index]).toBeGreaterThan(least));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a year is labelled by its months', () => {
  const year = [new Date(2025, 0, 1).getTime(), new Date(2026, 0, 1).getTime()] as const;
  expect(timeLabels(timeTicks(year, 3.9), year)).toEqual(['2025', 'Apr', 'Jul', 'Oct', '2026']);
});

test('large values keep every digit that tells them apart, and the axis makes room for them', () => {
  expect(valueLabels([0, 1e7, 2e7])).toEqual(['0', '10M', '20M']);
  expect(valueLabels([0.1, 0.30000000000000004])).toEqual(['0.1', '0.3']);
  const points = [12_345_670, 12_345_680].map((mean, ts) => ({ ts: toIso(ts), min: mean, max: mean, mean }));
  const series = [{ label: 'Meter', unit: 'Nm³', colour: 'forest', points, bucketSec: 60, intervalMin: null }];
  const { left, across } = layOutChart({ series, from: 0, to: MINUTE }, 340, 200);
  expect(left.ticks[0].label).toBe('12345670');
  expect(across[0]).toBeGreaterThan(8 * 7.5);
});

test('a line breaks at a gap that left no bucket empty', () => {
  const points = [0, 2, 4, 6].map((hour) => ({ ts: toIso(hour * HOUR), min: 1, max: 1, mean: 1 }));
  points[2].afterGap = true;
  const series = [{ label: 'Methane', unit: '%', colour: 'forest', points, bucketSec: 7200, intervalMin: null }];
  const [{ line, gaps }] = layOutChart({ series, from: 0, to: 30 * DAY }, 340, 200).lines;
  expect([line.match(/M/g).length, gaps]).toEqual([2, [{ from: 2 * HOUR, to: 4 * HOUR }]]);
});
