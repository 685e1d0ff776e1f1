import type { Severity } from '@biogas/core';
import type { AlarmSound } from './alarmTypes';

const TONES_HZ: Record<Severity, number[]> = { critical: [988, 740, 988, 740, 988, 740], warning: [660, 880] };
const TONE_SECONDS = 0.22;

const audio = new AudioContext();

// A browser lets a page make sound only after a click or a key press, unless the site is allowed to autoplay.
for (const event of ['click', 'keydown']) window.addEventListener(event, () => void audio.resume(), true);

function isLocked(): boolean {
  return audio.state !== 'running';
}

function watchLock(onChange: () => void): () => void {
  audio.addEventListener('statechange', onChange);
  return () => audio.removeEventListener('statechange', onChange);
}

async function play(severity: Severity): Promise<void> {
  // Tones given to a locked context would all play at the first click.
  if (isLocked()) return;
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

export const alarmSound: AlarmSound = { play, isLocked, watchLock };
