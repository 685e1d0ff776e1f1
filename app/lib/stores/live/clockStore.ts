import { create } from 'zustand';

interface ClockState {
  /** The server's time at the last tick. */
  now: number;
  /** False while nothing ties `now` to the server's clock. No value counts as live until something does. */
  trusted: boolean;
}

/** The server's time and the phone's, at one moment. */
export interface ClockMark {
  server: number;
  phone: number;
}

export const useClockStore = create<ClockState>(() => ({ now: Date.now(), trusted: false }));

let mark = { server: Date.now(), phone: Date.now(), uptime: performance.now() };

/**
 * The server's time. The phone's clock can be set back, and its uptime stops while it sleeps, so
 * whichever has moved further counts: an error makes a value look older, never newer.
 */
export function serverNow(): number {
  const byPhone = Date.now() - mark.phone;
  const byUptime = performance.now() - mark.uptime;
  return Math.round(mark.server + Math.max(byPhone, byUptime));
}

export function setServerTime(server: number, trusted = true): void {
  mark = { server, phone: Date.now(), uptime: performance.now() };
  useClockStore.setState({ now: server, trusted });
}

/** Moves the mark too, so that setting the phone's clock back cannot undo time that has been counted. */
export function tickClock(): void {
  setServerTime(serverNow(), useClockStore.getState().trusted);
}

export function markClock(): ClockMark | null {
  return useClockStore.getState().trusted ? { server: serverNow(), phone: Date.now() } : null;
}

/** Carries the server's time over a restart. If the phone's clock has gone back, the time away is unknown. */
export function restoreClock(saved: ClockMark | null): void {
  if (!saved) return setServerTime(Date.now(), false);
  const away = Date.now() - saved.phone;
  setServerTime(saved.server + Math.max(0, away), away >= 0);
}
