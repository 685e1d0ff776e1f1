import { MINUTE } from '@biogas/core';
import { scaleUtc } from 'd3-scale';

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

/** Moments that are round on the device's calendar, as many as fit in `room` labels. */
export function timeTicks([from, to]: Domain, room: number): number[] {
  // On d3's local scale, days count afresh each month, which would put the 31st beside the 1st.
  const offset = (at: number): number => new Date(at).getTimezoneOffset() * MINUTE;
  const scale = scaleUtc().domain([from - offset(from), to - offset(to)]);
  let asked = room;
  while (asked > 1 && scale.ticks(asked).length > Math.ceil(room)) asked -= 0.5;
  return scale.ticks(asked).map((local) => +local + offset(+local));
}
