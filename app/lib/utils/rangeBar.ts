import { type Level, levelOf, type Ranges } from '@biogas/core';

export interface Zone {
  level: Level;
  /** Null where the zone is open-ended. */
  low: number | null;
  high: number | null;
  /** Where it starts and ends along the bar, from 0 to 1. */
  start: number;
  end: number;
}

// Zones have set widths, not a scale, so that a narrow one stays visible and its limits stay legible.
const WIDTHS: Record<Level, number> = { alarm: 1, warning: 1.4, optimal: 3.2 };

/** From low to high, each once. */
function limitsOf({ alarmMin, optMin, optMax, alarmMax }: Ranges): number[] {
  return [...new Set([alarmMin, optMin, optMax, alarmMax])].filter((limit) => limit !== null);
}

/** How large a move matters for this parameter: from its lowest limit to its highest, or a tenth of its only one. */
export function limitSpread(ranges: Ranges): number {
  const [lowest = 0, ...higher] = limitsOf(ranges);
  return (higher.at(-1) ?? lowest) - lowest || Math.abs(lowest) / 10 || 1;
}

/** A parameter's ranges as the zones of its bar, from low to high. */
export function zonesOf(ranges: Ranges): Zone[] {
  const limits = limitsOf(ranges);
  const zones = [null, ...limits].map((low, index) => {
    const high = limits[index] ?? null;
    const inside = low === null ? -Infinity : high === null ? Infinity : (low + high) / 2;
    return { low, high, level: levelOf(inside, ranges) };
  });
  const total = zones.reduce((sum, { level }) => sum + WIDTHS[level], 0);
  let end = 0;
  return zones.map((zone) => ({ ...zone, start: end, end: (end += WIDTHS[zone.level] / total) }));
}

/** As many characters as fit under the bar on the smallest phone, in large text. */
const LABEL_ROOM = 24;

/** The limit at the end of each zone but the last. Where they cannot all fit, only the outer ones are written. */
export function limitLabels(zones: readonly Zone[]): string[] {
  const all = zones.slice(0, -1).map(({ high }) => String(high));
  const outer = all.map((label, index) => (index === 0 || index === all.length - 1 ? label : ''));
  return [all, outer].find((labels) => labels.join('').length <= LABEL_ROOM) ?? [];
}

/** Where a value sits along the bar. In an open-ended zone it is halfway at `reach` past the limit, and never at the end. */
export function positionOf(value: number, zones: readonly Zone[], reach: number): number {
  const zone = zones.find(({ high }) => high === null || value <= high);
  if (!zone) return 0.5;
  const { low, high, start, end } = zone;
  if (low !== null && high !== null) return start + ((value - low) / (high - low)) * (end - start);
  const edge = low ?? high ?? value;
  const share = Math.abs(value - edge) / (Math.abs(value - edge) + reach);
  return low === null ? end - share * (end - start) : start + share * (end - start);
}
