import { DAY, type FieldErrors, type Span, SUMMARY_MS } from '@biogas/core';
import { useState } from 'react';
import { addDays, isDeviceZone, startOfDateIn } from '../../utils/calendar';
import { dateRangeErrors } from '../../utils/history';
import { useNow } from '../data';
import { useTimeZone, useToday } from '../useTimeZone';

/** The last so many days, or days of the organisation's calendar. */
export type PeriodLength = number | 'custom';

export interface HistoryPeriod {
  length: PeriodLength;
  setLength: (length: PeriodLength) => void;
  dates: { first: string; last: string };
  setDates: (dates: HistoryPeriod['dates']) => void;
  errors: FieldErrors;
  /** The zone that the dates are in, where that is not the device's. */
  otherZone: string | null;
  /** Null while the dates are wrong. */
  span: Span | null;
}

export function useHistoryPeriod(): HistoryPeriod {
  const timeZone = useTimeZone();
  const today = useToday();
  const [length, setLength] = useState<PeriodLength>(1);
  const [dates, setDates] = useState({ first: addDays(today, -6), last: today });
  // Ending on an edge of the server's summaries keeps the request the same while the newest one fills.
  const end = useNow(SUMMARY_MS) + SUMMARY_MS;
  const errors = dateRangeErrors(dates);

  function spanOf(): Span | null {
    if (length !== 'custom') return { from: end - length * DAY, to: end };
    if (errors.first ?? errors.last) return null;
    return { from: startOfDateIn(dates.first, timeZone), to: startOfDateIn(addDays(dates.last, 1), timeZone) };
  }

  return {
    length,
    setLength,
    dates,
    setDates,
    errors,
    otherZone: isDeviceZone(end, timeZone) ? null : timeZone,
    span: spanOf(),
  };
}
