import type { Report, ReportFormat, ReportInput } from '@biogas/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatCalendarDate, utcDate } from './calendar';

export type ReportPeriod = Pick<ReportInput, 'periodStart' | 'periodEnd'>;
export type PeriodUnit = 'month' | 'quarter';

const MONTHS_IN: Record<PeriodUnit, number> = { month: 1, quarter: 3 };

/** The month or quarter that holds a date, or the one `back` before it. */
export function periodAround(date: string, unit: PeriodUnit, back = 0): ReportPeriod {
  const day = new Date(date);
  const year = day.getUTCFullYear();
  const length = MONTHS_IN[unit];
  const first = (Math.floor(day.getUTCMonth() / length) - back) * length;
  return { periodStart: utcDate(Date.UTC(year, first, 1)), periodEnd: utcDate(Date.UTC(year, first + length, 0)) };
}

/** "January 2026", "Q1 2026" or "3 Feb 2026 to 9 Feb 2026" */
export function periodName({ periodStart, periodEnd }: ReportPeriod): string {
  const isWhole = (unit: PeriodUnit): boolean => {
    const whole = periodAround(periodStart, unit);
    return whole.periodStart === periodStart && whole.periodEnd === periodEnd;
  };
  const start = parseISO(periodStart);
  if (isWhole('month')) return format(start, 'MMMM yyyy');
  if (isWhole('quarter')) return format(start, 'QQQ yyyy');
  return [...new Set([periodStart, periodEnd])].map(formatCalendarDate).join(' to ');
}

// Digits, and Latin, Greek and Cyrillic letters: nothing that names a folder or means something in an address.
const NAME_WORD = /[\w\u00c0-\u052f]+/g;

export function reportFileName({ plantName, type, periodStart, periodEnd }: Report, extension: ReportFormat): string {
  return `${[...(plantName.match(NAME_WORD) ?? []), type, periodStart, 'to', periodEnd].join('-')}.${extension}`;
}
