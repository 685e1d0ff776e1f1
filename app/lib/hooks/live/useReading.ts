import { formatValue, type Level, optimalBounds } from '@biogas/core';
import type { Tone } from '../../utils/theme';
import { type ParameterInfo, useLiveValue } from '../data';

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
  /** A current value that the collector has doubts about. */
  suspect?: boolean;
  /** Null unless the value is current. */
  current: number | null;
}

/** How a parameter's newest reading is shown. Only a current value gets a colour; any other shows its age. */
export function useReading(parameter: ParameterInfo | null | undefined): Reading {
  const { latest, current, level, age } = useLiveValue(parameter);
  if (!parameter || !latest) return { tone: 'idle', text: '—', state: 'No reading yet', current };
  const { optMin, optMax, alarmMin, alarmMax } = parameter;
  const text = latest.value === null ? '—' : formatValue(latest.value, [optMin, optMax, alarmMin, alarmMax]);
  if (current === null || level === null) {
    return {
      tone: 'idle',
      text,
      state: `${latest.quality === 'bad' ? 'Bad reading' : 'Last read'} ${age} ago`,
      current,
    };
  }
  const state = STATES[level][current < (optimalBounds(parameter).low ?? -Infinity) ? 0 : 1];
  return { tone: TONES[level], text, state, suspect: latest.quality === 'suspect', current };
}
