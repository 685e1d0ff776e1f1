import type { Quality } from '../schemas/parameters';
import type { ParameterKind } from './kinds';
import type { Bounds, Ranges } from './ranges';

export interface Quantity {
  kind: ParameterKind;
  unit: string;
}

/** The values that a working instrument can report. */
export interface Possible {
  low: number;
  high: number;
}

const GASES: ParameterKind[] = ['ch4', 'raw_ch4', 'co2', 'o2', 'h2s'];
const FLOWS: ParameterKind[] = ['raw_flow', 'biomethane_flow'];

/** The values that nature allows, and so the limits that make sense. Open where the unit does not say. */
export function naturalBounds({ kind, unit }: Quantity): Bounds {
  if (FLOWS.includes(kind)) return { low: 0, high: null };
  if (!GASES.includes(kind)) return { low: null, high: null };
  return { low: 0, high: unit.includes('%') ? 100 : null };
}

// Nothing measures this much, and a 32-bit float's "no value" lies beyond it.
const ANYTHING: Possible = { low: -1e30, high: 1e30 };
const CAPACITIES = 10;

type ByUnit = [unit: RegExp, low: number, high: number][];

// An analyser drifts a little past both ends.
const CONCENTRATIONS: ByUnit = [
  [/%/, -10, 110],
  [/^ppm/i, -100, 1e6],
  [/^ppb/i, -1e5, 1e9],
  [/^mg\//i, -200, 2e6],
];
const temperatures = (lowC: number, highC: number): ByUnit => [
  [/^(°|º|deg\.?)? ?c\b|℃/i, lowC, highC],
  [/^(°|º|deg\.?)? ?f\b|℉/i, lowC * 1.8 + 32, highC * 1.8 + 32],
  [/^°? ?k$/i, lowC + 273.15, highC + 273.15],
];
// From a differential pressure the wrong way round to beyond any gas cylinder.
const inBar = (unit: RegExp, perBar: number): ByUnit[number] => [unit, -20 * perBar, 600 * perBar];
const PRESSURES: ByUnit = [
  inBar(/^bar/i, 1),
  inBar(/^(mbar|hpa)/i, 1e3),
  inBar(/^kpa/i, 100),
  inBar(/^mpa/i, 0.1),
  inBar(/^pa\b/i, 1e5),
  inBar(/^psi/i, 14.5),
];
const BY_KIND: Partial<Record<ParameterKind, ByUnit>> = {
  ...Object.fromEntries(GASES.map((kind) => [kind, CONCENTRATIONS])),
  temperature: temperatures(-273.15, 2000),
  dew_point: temperatures(-150, 200),
  pressure: PRESSURES,
};

function physicalBounds({ kind, unit }: Quantity, capacityNm3h: number): Possible {
  if (FLOWS.includes(kind)) return { low: -capacityNm3h, high: CAPACITIES * capacityNm3h };
  const [, low, high] = BY_KIND[kind]?.find(([spelling]) => spelling.test(unit)) ?? [];
  return { low: low ?? ANYTHING.low, high: high ?? ANYTHING.high };
}

/** Generous on purpose. Where a parameter's own limit lies beyond them they give way, so as to hide no alarm. */
export function possibleValues(parameter: Quantity & Ranges, capacityNm3h: number): Possible {
  const { low, high } = physicalBounds(parameter, capacityNm3h);
  const { optMin, optMax, alarmMin, alarmMax } = parameter;
  const limits = [optMin, optMax, alarmMin, alarmMax].filter((limit) => limit !== null);
  const [lowest, highest] = [Math.min(...limits), Math.max(...limits)];
  return {
    low: lowest <= low ? lowest - 10 * Math.abs(lowest) : low,
    high: highest >= high ? highest + 10 * Math.abs(highest) : high,
  };
}

/** The quality that a reading counts as. What is stored stays as it was sent, so mending the set-up mends the figures. */
export function qualityOf(value: number | null, sent: Quality, { low, high }: Possible): Quality {
  return value !== null && (value < low || value > high) ? 'bad' : sent;
}
