import type { Mute } from '@biogas/core';
import { formatMoment } from './dates';

/** "Methane muted until 14:05", and "Otto: Calibration" */
export function describeMute(
  { parameterName, until, byName, reason }: Mute,
  now: number,
): { title: string; detail: string } {
  return {
    title: `${parameterName ?? 'Whole plant'} muted until ${formatMoment(until, now)}`,
    detail: `${byName}: ${reason}`,
  };
}
