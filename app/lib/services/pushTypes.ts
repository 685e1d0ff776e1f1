import type { PhoneObstacle } from '../utils/wakeObstacles';

/** Whether this device can show a push, and whether one would be heard. */
export type PushAbility =
  | { state: 'able' | 'denied'; obstacles: PhoneObstacle[]; criticalAlerts: boolean }
  | { state: 'unavailable'; reason: string };

/** What a tapped push is about. `plantId` is set where it stands for several of a plant's alerts. */
export interface PushTap {
  alertId: string;
  plantId: string | null;
}

/** A push about alerts that is in the tray. */
export interface ShownPush {
  tag: string;
  /** Set where it is known to stand for this alert alone. */
  onlyAlertId: string | null;
  /** Does nothing if a later push has taken its place. */
  dismiss: () => Promise<void>;
}

/** What the phone and the web each provide. */
export interface PushDevice {
  /** With `mayAsk`, it prompts for permission where the system still allows that. */
  checkAbility: (mayAsk: boolean) => Promise<PushAbility>;
  /** Opens the page of the system's settings on which it can be mended. */
  openSettings: (obstacle: PhoneObstacle) => Promise<void>;
  /** Needs the internet. With `anew`, the system first gives up the token that it has. */
  fetchToken: (anew: boolean) => Promise<string>;
  /** Hears each tap once, the one that started the app included. Gives the function that stops listening. */
  listen: (onTap: (tap: PushTap) => void) => () => void;
  listTray: () => Promise<ShownPush[]>;
  clearTray: () => Promise<void>;
}
