import type { Severity } from '@biogas/core';
import type { PushDevice } from './pushTypes';

const NO_PUSH = 'Browsers get no push. While this page is open, it shows and sounds new alerts.';

const TONES_HZ: Record<Severity, number[]> = { critical: [988, 740, 988, 740, 988, 740], warning: [660, 880] };
const TONE_SECONDS = 0.22;

const audio = new AudioContext();

/** A browser lets a page make sound only after a click or a key press, unless the site is allowed to autoplay. */
function listen(): () => void {
  const unlock = (): void => void audio.resume();
  const events = ['click', 'keydown'];
  events.forEach((event) => window.addEventListener(event, unlock, true));
  return () => events.forEach((event) => window.removeEventListener(event, unlock, true));
}

function isSoundLocked(): boolean {
  return audio.state !== 'running';
}

function watchSoundLock(onChange: () => void): () => void {
  audio.addEventListener('statechange', onChange);
  return () => audio.removeEventListener('statechange', onChange);
}

async function signal(severity: Severity): Promise<void> {
  // Tones given to a locked context would all play at the first click.
  if (isSoundLocked()) return;
  TONES_HZ[severity].forEach((frequency, index) => {
    const start = audio.currentTime + index * TONE_SECONDS;
    const tone = new OscillatorNode(audio, { type: 'triangle', frequency });
    const volume = new GainNode(audio);
    volume.gain.setValueAtTime(0.5, start).linearRampToValueAtTime(0, start + TONE_SECONDS);
    tone.connect(volume).connect(audio.destination);
    tone.start(start);
    tone.stop(start + TONE_SECONDS);
  });
}

export const pushDevice: PushDevice = {
  checkAbility: async () => ({ state: 'unavailable', reason: NO_PUSH }),
  fetchToken: () => Promise.reject(new Error(NO_PUSH)),
  listen,
  signal,
  isSoundLocked,
  watchSoundLock,
};
