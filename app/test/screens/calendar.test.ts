import { DAY, HOUR } from '@biogas/core';
import * as fc from 'fast-check';
import { addDays, dateIn, formatSpanIn, startOfDateIn } from '../../lib/utils/calendar';
import { periodAround, periodName } from '../../lib/utils/reports';

const ZONES = ['UTC', 'Europe/Berlin', 'Asia/Kathmandu', 'America/Havana', 'America/Santiago', 'Pacific/Kiritimati'];

test('a date starts at its first moment, in any zone', () => {
  const date = fc.integer({ min: 0, max: 3650 }).map((days) => addDays('2020-01-01', days));
  // In Havana and Santiago the clocks change at midnight.
  const examples = [
    ['America/Havana', '2026-03-08'],
    ['America/Havana', '2026-11-01'],
    ['America/Santiago', '2026-04-05'],
    ['America/Santiago', '2026-09-06'],
  ];
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), date, (zone, day) => {
      const start = startOfDateIn(day, zone);
      expect([dateIn(start - 1, zone), dateIn(start, zone)]).toEqual([addDays(day, -1), day]);
    }),
    { seed: 1, examples },
  );
});

test.each([
  ['2026-03-29', DAY - HOUR],
  ['2026-10-25', DAY + HOUR],
])('%s in Berlin has its true length', (day, length) => {
  expect(startOfDateIn(addDays(day, 1), 'Europe/Berlin') - startOfDateIn(day, 'Europe/Berlin')).toBe(length);
});

test.each([
  ['2024-03-31', 'month', '2024-02-01', '2024-02-29', 'February 2024'],
  ['2026-01-01', 'month', '2025-12-01', '2025-12-31', 'December 2025'],
  ['2026-02-03', 'quarter', '2025-10-01', '2025-12-31', 'Q4 2025'],
])('on %s, the last %s is %s to %s', (today, unit, periodStart, periodEnd, name) => {
  const period = periodAround(today, unit, 1);
  expect(period).toEqual({ periodStart, periodEnd });
  expect(periodName(period)).toBe(name);
});

test('a span names its second date only where it differs', () => {
  expect(formatSpanIn('2026-01-01T10:00Z', '2026-01-01T11:30Z', 'UTC')).toBe('1 Jan 2026, 10:00 to 11:30');
  expect(formatSpanIn('2026-01-01T10:00Z', '2026-01-11T00:00Z', 'UTC')).toBe('1 Jan 2026, 10:00 to 11 Jan 2026, 00:00');
});
