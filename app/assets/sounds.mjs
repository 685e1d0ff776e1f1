// Makes the WAV files beside it: node app/assets/sounds.mjs
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

const RATE = 16_000;
const TONE_SECONDS = 0.22;
const FADE_SECONDS = 0.005;
const REST = 0;

// Low notes wake a sleeper best, but a phone's speaker can hardly play them. These lie between.
const ALARM_BURST = [988, 740, 988, 740, 988, 740, REST, REST];
const repeat = (notes, times) => Array(times).fill(notes).flat();

const SOUNDS = {
  // For pushes. iOS plays its usual chime in place of a sound of 30 s or more.
  'alarm.wav': [...repeat(ALARM_BURST, 16), ...ALARM_BURST.slice(0, 6)],
  // For the open app, which repeats it until someone answers.
  'alarm_short.wav': repeat(ALARM_BURST, 3),
  'warning.wav': [660, 880],
};

/** A square wave, less the overtones that the sample rate cannot carry. It fades in and out, or it would click. */
function tone(hz) {
  const overtones = [1, 3, 5, 7].filter((n) => n * hz < RATE / 2);
  return Array.from({ length: Math.round(TONE_SECONDS * RATE) }, (_, index) => {
    const at = index / RATE;
    const fade = Math.min(1, at / FADE_SECONDS, (TONE_SECONDS - at) / FADE_SECONDS);
    return fade * overtones.reduce((sum, n) => sum + Math.sin(2 * Math.PI * n * hz * at) / n, 0);
  });
}

/** One channel of 16-bit PCM, which both systems take for a notification. */
function wav(samples) {
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => file.writeInt16LE(Math.round(sample * 32_767), 44 + index * 2));
  return file;
}

for (const [name, notes] of Object.entries(SOUNDS))
  writeFileSync(new URL(name, import.meta.url), wav(notes.flatMap(tone)));
