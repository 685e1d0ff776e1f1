import type { Severity } from '@biogas/core';

/** Whether this device can show a push, and why not. */
export type PushAbility = { state: 'able' } | { state: 'denied' | 'unavailable'; reason: string };

/** What a tapped push is about. `plantId` is set where it stands for several of a plant's alerts. */
export interface PushTap {
  alertId: string;
  plantId: string | null;
}

/** What the phone and the web each provide. */
export interface PushDevice {
  /** With `mayAsk`, it prompts for permission where the system still allows that. */
  checkAbility: (mayAsk: boolean) => Promise<PushAbility>;
  /** Needs the internet. */
  fetchToken: () => Promise<string>;
  /** Hears each tap once, the one that started the app included. Gives the function that stops listening. */
  listen: (onTap: (tap: PushTap) => void) => () => void;
  /** Draws attention to the open app. Never rejects. */
  signal: (severity: Severity) => Promise<void>;
  /** Whether `signal` stays silent until the user next clicks or types. */
  isSoundLocked: () => boolean;
  /** Gives the function that stops watching. */
  watchSoundLock: (onChange: () => void) => () => void;
}
