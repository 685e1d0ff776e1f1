import type { ParameterKind } from './kinds';
import type { Bounds } from './ranges';

interface Quantity {
  kind: ParameterKind;
  unit: string;
}

const ANY: Bounds = { low: null, high: null };
const GASES: ParameterKind[] = ['ch4', 'raw_ch4', 'co2', 'o2', 'h2s'];

/** The values that nature allows, and so the limits that make sense. Open where the unit does not say. */
export function naturalBounds({ kind, unit }: Quantity): Bounds {
  if (kind === 'raw_flow' || kind === 'biomethane_flow') return { low: 0, high: null };
  if (!GASES.includes(kind)) return ANY;
  return { low: 0, high: unit.includes('%') ? 100 : null };
}
