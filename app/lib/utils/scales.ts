import { DAY, MINUTE } from '@biogas/core';
import { scaleUtc } from 'd3-scale';
import { format } from 'date-fns/format';
import { formatClock, formatDay } from './dates';

export type Domain = readonly [min: number, max: number];

export function clamp(value: number, [min, max]: Domain): number {
  return Math.min(max, Math.max(min, value));
}

/** The span of `values`, widened on each side by a share of itself. It is never empty. */
export function paddedDomain(values: readonly number[], share: number): Domain {
  if (values.length === 0) return [0, 1];
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  const padding = (max - min) * share || Math.abs(max) * 0.02 || 1;
  return [min - padding, max + padding];
}

const FEWEST_TICKS = 3;
/** How much of its room a label's text takes. */
const TEXT_SHARE = 0.7;

/** Moments that are round on the device's calendar, as many as fit in `room` labels. */
export function timeTicks([from, to]: Domain, room: number): number[] {
  // On d3's local scale, days count afresh each month, which would put the 31st beside the 1st.
  const offset = (at: number): number => new Date(at).getTimezoneOffset() * MINUTE;
  const scale = scaleUtc().domain([from - offset(from), to - offset(to)]);
  // d3's steps are far apart, as from three months to a year, so a finer one is thinned out instead.
  let ticks = scale.ticks(room);
  for (let asked = room; ticks.length < FEWEST_TICKS && asked < 10 * room;) ticks = scale.ticks((asked *= 1.5));
  const step = Math.min(...ticks.slice(1).map((tick, index) => +tick - +(ticks[index] as Date)));
  const every = Math.max(1, Math.ceil((TEXT_SHARE * (to - from)) / room / step));
  const midnight = ticks.findIndex((tick) => +tick % DAY === 0);
  return ticks.filter((_, index) => (index - midnight) % every === 0).map((local) => +local + offset(+local));
}

/** Each tick as a time of day, a date or a month, whichever tells it from its neighbours. */
export function timeLabels(ticks: readonly number[], [from, to]: Domain): string[] {
  const isMidnight = (tick: number): boolean => formatClock(tick) === '00:00';
  const areMonths = to - from > 31 * DAY && ticks.every((tick) => new Date(tick).getDate() === 1);
  return ticks.map((tick) => {
    if (areMonths) return format(tick, new Date(tick).getMonth() === 0 ? 'yyyy' : 'MMM');
    return to - from > DAY && isMidnight(tick) ? formatDay(tick) : formatClock(tick);
  });
}

const MULTIPLES = [
  { size: 1e9, suffix: 'G' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'k' },
];

/** An axis's values in full, or all in thousands, millions or billions where that is shorter. */
export function valueLabels(ticks: readonly number[]): string[] {
  const largest = Math.max(...ticks.map(Math.abs));
  const write = (value: number): string => String(Number(value.toPrecision(14)));
  if (largest >= 1e15) return ticks.map((tick) => Number(write(tick)).toExponential());
  const plain = ticks.map(write);
  const multiple = largest >= 10_000 && MULTIPLES.find(({ size }) => largest >= size);
  if (!multiple) return plain;
  const short = ticks.map((tick) => (tick === 0 ? '0' : `${write(tick / multiple.size)}${multiple.suffix}`));
  return short.join().length < plain.join().length ? short : plain;
}
