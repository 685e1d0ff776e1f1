import {
  type Bounds,
  calendarDate,
  DAY,
  type FieldErrors,
  KINDS,
  matchKey,
  MINUTE,
  type Parameter,
  SECOND,
  type Span,
  withUnit,
} from '@biogas/core';
import { SERIES_COLOURS } from './chart';
import { type Named, ownName } from './names';
import type { Colour } from './theme';

export const MOST_PLANTS = 4;
export const MOST_DAYS = 365;

export type Measured = Omit<Parameter, 'latest'> & Named;

export interface ComparedPlant {
  id: string;
  name: string;
  parameters: Measured[];
}

/** One parameter of one plant on the chart. */
export interface Track {
  parameter: Measured;
  label: string;
  colour: Colour;
  axis: 'left' | 'right';
}

function unitKey({ kind, unit }: Measured): string {
  return matchKey(KINDS[kind].fixedUnit ? KINDS[kind].unit : unit);
}

/** Another plant's parameter of the same kind and unit: by name or tag where there are several, and always if custom. */
export function counterpart(wanted: Measured, parameters: readonly Measured[]): Measured | undefined {
  const alike = parameters.filter((other) => other.kind === wanted.kind && unitKey(other) === unitKey(wanted));
  const sameName = alike.filter((other) => matchKey(ownName(other)) === matchKey(ownName(wanted)));
  const hasSameTag = ({ tag }: Measured): boolean => matchKey(tag) === matchKey(wanted.tag);
  const fallback = wanted.kind === 'custom' ? undefined : alike[0];
  return sameName.find(hasSameTag) ?? sameName[0] ?? alike.find(hasSameTag) ?? fallback;
}

/** The chosen parameters of the first plant, each with its counterparts, and a sentence for each that has none. */
export function planTracks(chosen: Measured[], plants: ComparedPlant[]): { tracks: Track[]; missing: string[] } {
  const tracks: Track[] = [];
  const missing: string[] = [];
  for (const wanted of chosen) {
    for (const plant of plants) {
      const free = plant.parameters.filter(({ id }) => !tracks.some(({ parameter }) => parameter.id === id));
      const parameter = plant.id === wanted.plantId ? wanted : counterpart(wanted, free);
      if (!parameter) {
        missing.push(`${plant.name} has no ${ownName(wanted)}${wanted.unit && ` in ${wanted.unit}`} to compare.`);
        continue;
      }
      tracks.push({
        parameter,
        label: plants.length > 1 ? `${plant.name} · ${parameter.name}` : parameter.name,
        colour: SERIES_COLOURS[tracks.length] ?? 'forest',
        axis: wanted === chosen[0] ? 'left' : 'right',
      });
    }
  }
  return { tracks, missing };
}

// About as many points as a phone's chart is wide. Each keeps its minimum and maximum, so no spike is lost.
const MOST_POINTS = 400;
const BUCKETS = [10 * SECOND, ...[5, 15, 30, 60, 120, 360, 720].map((minutes) => minutes * MINUTE)];

/** In seconds. */
export function bucketFor({ from, to }: Span): number {
  return (BUCKETS.find((length) => (to - from) / length <= MOST_POINTS) ?? DAY) / SECOND;
}

export function dateRangeErrors({ first, last }: { first: string; last: string }, today: string): FieldErrors {
  const isDate = (text: string): boolean => calendarDate.safeParse(text).success && text >= '2000';
  if (!isDate(first)) return { first: 'Choose a date from 2000 on' };
  if (!isDate(last)) return { last: 'Choose a date from 2000 on' };
  if (first > today) return { first: 'Must not be in the future' };
  if (last < first) return { last: 'Must not be before the first day' };
  return Date.parse(last) - Date.parse(first) < MOST_DAYS * DAY ? {} : { first: `Choose at most ${MOST_DAYS} days` };
}

/** "96 to 100 %", "96 % and above" or "up to 2 ppm" */
export function describeBand({ low, high }: Bounds, unit: string): string {
  if (high === null) return `${withUnit(String(low), unit)} and above`;
  return withUnit(low === null ? `up to ${high}` : `${low} to ${high}`, unit);
}
