import { DAY, formatExactDuration, HOUR } from '@biogas/core';
import { expect, test } from 'vitest';
import { Period } from '../../src/reports/period';
import { percent, purityText } from '../../src/reports/wording';
import { at, DECEMBER } from './helpers';

const day = (date, zone) => new Period({ periodStart: date, periodEnd: date }, zone, DECEMBER);

test.each([
  ['Europe/Berlin', '2026-03-29', '2026-03-28T23:00:00Z', 23],
  ['Europe/Berlin', '2026-10-25', '2026-10-24T22:00:00Z', 25],
  ['Asia/Kathmandu', '2026-06-01', '2026-05-31T18:15:00Z', 24],
  ['America/St_Johns', '2026-01-15', '2026-01-15T03:30:00Z', 24],
  ['Australia/Lord_Howe', '2026-10-04', '2026-10-03T13:30:00Z', 23.5],
  ['Pacific/Kiritimati', '2026-06-01', '2026-05-31T10:00:00Z', 24],
  // Clocks change at midnight: the first has no 00:00, and the second has two.
  ['Atlantic/Azores', '2026-03-29', '2026-03-29T01:00:00Z', 23],
  ['Atlantic/Azores', '2026-10-25', '2026-10-25T00:00:00Z', 25],
  ['America/Santiago', '2026-04-04', '2026-04-04T03:00:00Z', 25],
])('in %s, %s starts at %s and has %d hours', (zone, date, start, hours) => {
  expect(day(date, zone)).toMatchObject({ from: at(start), to: at(start) + hours * HOUR, isCutShort: false });
});

test('every moment of a year is placed on its local date', () => {
  const year = new Period({ periodStart: '2025-10-26', periodEnd: '2026-10-25' }, 'Europe/Berlin', DECEMBER);
  const dateOf = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/Berlin' }).format;
  for (let ts = year.from; ts < year.to; ts += DAY / 24) expect(year.days[year.dayIndex(ts)].date).toBe(dateOf(ts));
});

test('only a time that occurs twice is printed with its offset', () => {
  const period = day('2026-10-25', 'Europe/Berlin');
  const times = ['24T23:59:59', '25T00:00:00', '25T01:59:59', '25T02:00:00'].map((time) => at(`2026-10-${time}Z`));
  expect(times.map((ts) => period.unambiguous(ts))).toEqual([
    '2026-10-25 01:59:59',
    '2026-10-25 02:00:00 UTC+02:00',
    '2026-10-25 02:59:59 UTC+01:00',
    '2026-10-25 03:00:00',
  ]);
});

test('rounding hides no excursion', () => {
  expect([100, 99.9999, 0.0001, 0, null].map(percent)).toEqual(['100.00', '99.99', '0.01', '0.00', '—']);
  expect([95.9996, 96, 97.4].map((value) => purityText(value, 96))).toEqual(['95.9996', '96.00', '97.40']);
  const lengths = [0, 200, 59_700, 26 * HOUR + 5000].map((ms) => formatExactDuration(ms).replaceAll('\u00a0', ' '));
  expect(lengths).toEqual(['0 s', 'under 1 s', '1 min', '26 h 5 s']);
});
