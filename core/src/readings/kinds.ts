import { LIMITS } from '../limits';
import type { Ranges } from './ranges';

export const PARAMETER_KINDS = [
  'ch4',
  'raw_ch4',
  'co2',
  'o2',
  'h2s',
  'dew_point',
  'pressure',
  'temperature',
  'raw_flow',
  'biomethane_flow',
  'custom',
] as const;
export type ParameterKind = (typeof PARAMETER_KINDS)[number];

export interface KindInfo {
  label: string;
  unit: string;
  /** Set on the kinds that feed the figures: one a plant, in a spelling of this unit. */
  fixedUnit?: RegExp;
  /** A starting point for the editor, not a legal limit. */
  suggested?: Partial<Ranges>;
  hint?: string;
}

const PERCENT = /^((vol|mol)[.\s-]*)?%(\s*(vol\.?|mol|v\/v))?$/i;
const NORMAL_FLOW = /^nm\^?[3³]\s*\/\s*hr?$/i;

export const KINDS: Record<ParameterKind, KindInfo> = {
  ch4: { label: 'Methane (CH₄)', unit: '%', fixedUnit: PERCENT, suggested: { optMin: 96, alarmMin: 94 } },
  raw_ch4: { label: 'Raw biogas CH₄', unit: '%', fixedUnit: PERCENT, suggested: { optMin: 50, alarmMin: 45 } },
  co2: { label: 'Carbon dioxide (CO₂)', unit: '%', suggested: { optMax: 2, alarmMax: 2.5 } },
  o2: { label: 'Oxygen (O₂)', unit: '%', suggested: { optMax: 0.5, alarmMax: 0.75 } },
  h2s: {
    label: 'Hydrogen sulphide (H₂S)',
    unit: 'ppm',
    suggested: { optMax: 2, alarmMax: 3 },
    hint: '5 mg/m³ is about 3.3 ppm.',
  },
  dew_point: { label: 'Water dew point', unit: '°C', suggested: { optMax: -15, alarmMax: -8 } },
  pressure: { label: 'Pressure', unit: 'bar' },
  temperature: { label: 'Temperature', unit: '°C' },
  raw_flow: { label: 'Raw biogas flow', unit: 'Nm³/h', fixedUnit: NORMAL_FLOW },
  biomethane_flow: { label: 'Biomethane flow', unit: 'Nm³/h', fixedUnit: NORMAL_FLOW },
  custom: { label: 'Custom', unit: '' },
};

export function defaultName({ kind, tag }: { kind: ParameterKind; tag: string }): string {
  return kind === 'custom' ? tag.slice(0, LIMITS.nameLength) : KINDS[kind].label;
}

/** Null for a name that nobody chose, which goes on following the kind, or a custom parameter's tag. */
export function chosenName(parameter: { kind: ParameterKind; tag: string; name: string }): string | null {
  return parameter.name === defaultName(parameter) ? null : parameter.name;
}
