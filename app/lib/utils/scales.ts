import { DAY, HOUR, MINUTE } from '@biogas/core';

export type Domain = readonly [min: number, max: number];
export type Scale = (value: number) => number;

export function linearScale([min, max]: Domain, [start, end]: Domain): Scale {
  return (value) => start + ((value - min) / (max - min)) * (end - start);
}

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

function multiplesWithin([min, max]: Domain, step: number): number[] {
  const first = Math.ceil(min / step);
  return Array.from({ length: Math.floor(max / step) - first + 1 }, (_, index) => (first + index) * step);
}

/** Round values inside the domain, about `count` of them. */
export function valueTicks(domain: Domain, count: number): number[] {
  const rough = (domain[1] - domain[0]) / count;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  return multiplesWithin(domain, step).map((tick) => Number(tick.toPrecision(12)));
}

const TIME_STEPS = [
  ...[1, 5, 10, 15, 30].map((minutes) => minutes * MINUTE),
  ...[1, 2, 3, 6, 12].map((hours) => hours * HOUR),
  ...[1, 2, 7, 14, 30, 60, 90].map((days) => days * DAY),
];

/** Moments that are round on the device's clock, about `count` of them. */
export function timeTicks([from, to]: Domain, count: number): number[] {
  const step = TIME_STEPS.find((length) => (to - from) / length <= count) ?? 180 * DAY;
  const offset = (at: number): number => new Date(at).getTimezoneOffset() * MINUTE;
  return multiplesWithin([from - offset(from), to - offset(to)], step).map((local) => local + offset(local));
}
