import { formatValue, isCurrent, type Level, optimalBounds } from '@biogas/core';
import type { Tone } from '../../utils/theme';
import { type ParameterInfo, serverNow, useLiveValue } from '../data';
import { useIsOffline } from '../useIsOffline';

const TONES: Record<Level, Tone> = { optimal: 'ok', warning: 'warn', alarm: 'alarm' };
const STATES: Record<Level, [low: string, high: string]> = {
  optimal: ['In range', 'In range'],
  warning: ['Below optimal', 'Above optimal'],
  alarm: ['Below alarm limit', 'Above alarm limit'],
};

export interface Reading {
  tone: Tone;
  /** The value to print, or a dash. */
  text: string;
  /** The words that go with the colour. */
  state: string;
  /** Why the value is impossible, where the set-up may be what is wrong. */
  reason?: string;
  /** A current value that the collector has doubts about. */
  suspect?: boolean;
  /** Null unless the value is current. */
  current: number | null;
}

/** Not rounded as a measurement is, since 655.35 and 2147483647 tell an engineer which register failed. */
function formatImpossible(value: number): string {
  if (Math.abs(value) >= 1e12) return value.toPrecision(2);
  return String(Number.isInteger(value) ? value : Number(value.toPrecision(7)));
}

function whyNotLive(frozen: boolean, age: string | null): string {
  if (!frozen) return `Last read ${age} ago`;
  return age === null ? 'Frozen' : `Was frozen ${age} ago`;
}

/** How a parameter's newest reading is shown. Only a current value gets a colour; any other shows its age. */
export function useReading(parameter: ParameterInfo | null | undefined): Reading {
  const { latest, current, level, age, frozen } = useLiveValue(parameter);
  const offline = useIsOffline();
  if (!parameter || !latest) return { tone: 'idle', text: '—', state: 'No reading yet', current };
  const { optMin, optMax, alarmMin, alarmMax } = parameter;
  if (latest.impossible && latest.value !== null) {
    const isFlow = parameter.kind === 'raw_flow' || parameter.kind === 'biomethane_flow';
    const isRecent = !offline && isCurrent(Date.parse(latest.ts), parameter.intervalMin, serverNow());
    const state = isRecent ? 'Impossible value' : `Impossible value ${age} ago`;
    const reason = isFlow && latest.value > 0 ? 'Over ten times the plant’s capacity' : undefined;
    return {
      tone: 'idle',
      text: formatImpossible(latest.value),
      state,
      reason,
      current,
    };
  }
  const text = latest.value === null ? '—' : formatValue(latest.value, [optMin, optMax, alarmMin, alarmMax]);
  if (current === null || level === null) {
    const state = latest.quality === 'bad' ? `Bad reading ${age} ago` : whyNotLive(frozen, age);
    return { tone: 'idle', text, state, current };
  }
  const state = STATES[level][current < (optimalBounds(parameter).low ?? -Infinity) ? 0 : 1];
  return { tone: TONES[level], text, state, suspect: latest.quality === 'suspect', current };
}
