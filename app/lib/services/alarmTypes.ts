import type { Severity } from '@biogas/core';

export const VIBRATIONS: Record<Severity, number[]> = { critical: [0, 600, 200, 600, 200, 600], warning: [0, 300] };

/** The open app's own sound, which the phone and the web each provide. */
export interface AlarmSound {
  /** Sounds for a few seconds. Never rejects. */
  play: (severity: Severity) => Promise<void>;
  /** Whether `play` stays silent until the user next clicks or types. */
  isLocked: () => boolean;
  /** Gives the function that stops watching. */
  watchLock: (onChange: () => void) => () => void;
}
