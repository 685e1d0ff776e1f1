import { DAY, floorTo, HOUR, MINUTE, type Report, type Span, startOfDate, SUMMARY_MS, toIso } from '@biogas/core';
import { tzOffset } from '@date-fns/tz';

export interface Day extends Span {
  date: string;
}

// No clock change repeats more time than this.
const LONGEST_REPEAT_MS = 2 * HOUR;

/** A report's inclusive dates in the organisation's zone, cut short at the time of making. */
export class Period implements Span {
  readonly from: number;
  readonly to: number;
  /** Whether the last date had yet to end. */
  readonly isCutShort: boolean;
  /** The days that have begun. */
  readonly days: Day[] = [];
  private lastOffset = { quarter: NaN, ms: 0 };

  constructor(
    dates: Pick<Report, 'periodStart' | 'periodEnd'>,
    readonly timeZone: string,
    readonly now: number,
  ) {
    const offsetAt = this.offsetAt.bind(this);
    const first = Date.parse(dates.periodStart);
    this.from = startOfDate(first, offsetAt);
    let end = this.from;
    for (let date = first; date <= Date.parse(dates.periodEnd); date += DAY) {
      const from = end;
      end = startOfDate(date + DAY, offsetAt);
      if (from <= now) this.days.push({ date: toIso(date).slice(0, 10), from, to: Math.min(end, now) });
    }
    this.to = Math.min(end, now);
    this.isCutShort = end > now;
  }

  /** The span in which readings count. One stamped at the very time of making does. */
  get readingSpan(): Span {
    return { from: this.from, to: this.isCutShort ? this.to + 1 : this.to };
  }

  /** The index of the day that holds `ts`, or of the nearest. */
  dayIndex(ts: number): number {
    let index = Math.max(0, Math.min(this.days.length - 1, Math.floor((ts - this.from) / DAY) + 1));
    while (index > 0 && ts < (this.days[index]?.from ?? ts)) index -= 1;
    return index;
  }

  /** "2026-02-03 11:15:00" */
  local(ts: number): string {
    return toIso(ts + this.offsetAt(ts))
      .slice(0, 19)
      .replace('T', ' ');
  }

  /** "UTC+01:00" */
  offset(ts: number): string {
    const ms = this.offsetAt(ts);
    return `UTC${ms < 0 ? '−' : '+'}${toIso(Math.abs(ms)).slice(11, 16)}`;
  }

  /** The local time, with its offset where clocks going back make it occur twice. */
  unambiguous(ts: number): string {
    const setBack = this.offsetAt(ts - LONGEST_REPEAT_MS) - this.offsetAt(ts + LONGEST_REPEAT_MS);
    const isRepeated = setBack > 0 && this.offsetAt(ts - setBack) !== this.offsetAt(ts + setBack);
    return isRepeated ? `${this.local(ts)} ${this.offset(ts)}` : this.local(ts);
  }

  // Offsets change only on a quarter hour, and looking one up for each of a million rows is slow.
  private offsetAt(ts: number): number {
    const quarter = floorTo(ts, SUMMARY_MS);
    if (quarter !== this.lastOffset.quarter) {
      this.lastOffset = { quarter, ms: Math.round(tzOffset(this.timeZone, new Date(quarter)) * MINUTE) };
    }
    return this.lastOffset.ms;
  }
}

/** Cuts a span at the multiples of `step`. */
export function* pieces({ from, to }: Span, step: number): Generator<Span> {
  for (let start = from; start < to; start = floorTo(start, step) + step) {
    yield { from: start, to: Math.min(to, floorTo(start, step) + step) };
  }
}
