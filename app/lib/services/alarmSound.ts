import type { Severity } from '@biogas/core';
import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState, Vibration } from 'react-native';
import critical from '../../assets/alarm_short.wav';
import warning from '../../assets/warning.wav';
import { type AlarmSound, VIBRATIONS } from './alarmTypes';

const FILES: Record<Severity, number> = { critical, warning };
const players: Partial<Record<Severity, AudioPlayer>> = {};

let lastWarningAt = -Infinity;

export const msSinceWarningSounded = (): number => performance.now() - lastWarningAt;

async function playFile(severity: Severity): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  const player = (players[severity] ??= createAudioPlayer(FILES[severity]));
  if (player.currentTime > 0) await player.seekTo(0);
  player.play();
}

async function play(severity: Severity): Promise<void> {
  if (AppState.currentState === 'background') return;
  if (severity === 'warning') lastWarningAt = performance.now();
  Vibration.vibrate(VIBRATIONS[severity]);
  // Where the phone will not sound, as during a call, it has still vibrated and the screen says why.
  await playFile(severity).catch(() => undefined);
}

export const alarmSound: AlarmSound = {
  play,
  isLocked: () => false,
  watchLock: () => () => undefined,
};
