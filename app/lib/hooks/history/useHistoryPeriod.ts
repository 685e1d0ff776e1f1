import { DAY, type FieldErrors, MINUTE, type Span, SUMMARY_MS } from '@biogas/core';
import { choosePeriod, type PeriodChoices, useHistoryStore } from '../../stores/historyStore';
import { addDays, isDeviceZone, knowsZone, startOfDateIn } from '../../utils/calendar';
import { dateRangeErrors } from '../../utils/history';
import { useNow } from '../data';
import { useTimeZone, useToday } from '../useTimeZone';

export type { PeriodLength } from '../../stores/historyStore';

export interface PeriodSpan extends Span {
  /** Set for one that moves on with the clock, and the same wherever it has got to. */
  rollingName?: string;
}

export interface HistoryPeriod extends PeriodChoices {
  dates: NonNullable<PeriodChoices['dates']>;
  choose: typeof choosePeriod;
  errors: FieldErrors;
  /** Says whose days the dates are, where that is not plain. */
  zoneNote: string | null;
  /** The period, then the previous one if that is wanted. None while the dates are wrong. */
  spans: PeriodSpan[];
}

function zoneNoteAt(now: number, timeZone: string): string | null {
  if (!knowsZone(timeZone)) return `This device does not know ${timeZone} time, so days are in its own.`;
  return isDeviceZone(now, timeZone) ? null : `Days are in ${timeZone} time. The chart shows this device’s time.`;
}

export function useHistoryPeriod(): HistoryPeriod {
  const timeZone = useTimeZone();
  const today = useToday();
  const { length, withPrevious, ...chosen } = useHistoryStore();
  const dates = chosen.dates ?? { first: addDays(today, -6), last: today };
  // Ending on an edge of the server's summaries makes a long period quick to work out.
  const edge = length !== 'custom' && length < DAY ? MINUTE : SUMMARY_MS;
  const end = useNow(edge) + edge;
  const errors = dateRangeErrors(dates, today);

  function spanOf(back: number): PeriodSpan {
    if (length !== 'custom') {
      return { from: end - (back + 1) * length, to: end - back * length, rollingName: `${length} ${back}` };
    }
    // By the calendar, since a change of clocks makes a day longer or shorter.
    const days = (Date.parse(dates.last) - Date.parse(dates.first)) / DAY + 1;
    const startOf = (periods: number): number => startOfDateIn(addDays(dates.first, periods * days), timeZone);
    return { from: startOf(-back), to: startOf(1 - back) };
  }

  const isWrong = length === 'custom' && Boolean(errors.first ?? errors.last);
  return {
    length,
    dates,
    withPrevious,
    choose: choosePeriod,
    errors,
    zoneNote: zoneNoteAt(end, timeZone),
    spans: isWrong ? [] : (withPrevious ? [0, 1] : [0]).map(spanOf),
  };
}
