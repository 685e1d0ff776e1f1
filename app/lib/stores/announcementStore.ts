import { type Alert, SECOND, type Severity, STALE_AFTER_MS } from '@biogas/core';
import { create } from 'zustand';
import { pushDevice } from '../services/pushDevice';
import { type AlertIdPage, reachOf, useAlertStore } from './alertStore';
import { serverNow } from './clockStore';
import { useLiveStore } from './liveStore';
import { usePushStore } from './pushStore';

/** The new alerts that the open app is pointing out, newest first. */
export const useAnnouncementStore = create<{ alertIds: string[] }>(() => ({ alertIds: [] }));

export function dismissAnnouncement(): void {
  useAnnouncementStore.setState({ alertIds: [] });
}

/** Alerts that one reading opens together make one sound. */
const GATHER_MS = SECOND / 5;
const QUIET_AFTER_SOUND_MS = 5 * SECOND;
/** The next request of a backlog often resolves the alert that this one opened. */
const BACKLOG_WAIT_MS = 30 * SECOND;

function heldAlert(alertId: string): Alert | undefined {
  return useAlertStore.getState().known[alertId]?.alert;
}

function isFromBacklog({ kind, plantId, parameterId, startedAt }: Alert): boolean {
  const newest = useLiveStore.getState().plants[plantId]?.values[parameterId ?? '']?.latest?.ts ?? startedAt;
  return kind === 'threshold' && serverNow() - Math.max(Date.parse(newest), Date.parse(startedAt)) > STALE_AFTER_MS;
}

/** Decides which alerts are news to one member, and points each out once. */
export class Announcer {
  private readonly seen = new Set(Object.keys(useAlertStore.getState().known));
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();
  private gathered: string[] = [];
  private sounding: Severity | null = null;
  /** How far back the last list of current alerts reached; null before there was one. */
  private listedBackTo: string | null = null;
  private readonly stopWatchingTaps: () => void;

  constructor(private readonly memberId: string) {
    const noteTap = (): void => void this.seen.add(usePushStore.getState().tappedAlertId ?? '');
    noteTap();
    this.stopWatchingTaps = usePushStore.subscribe(noteTap);
  }

  /** An alert that the socket has just reported as opened. */
  opened(alertId: string): void {
    if (this.seen.has(alertId)) return;
    this.seen.add(alertId);
    if (this.gathered.push(alertId) === 1) this.after(GATHER_MS, () => this.announceGathered());
  }

  /** Finds what opened while the socket was down. The first list ever is no news. */
  listed(page: AlertIdPage): void {
    const backTo = this.listedBackTo;
    const unseen = page.ids.filter((id) => !this.seen.has(id));
    unseen.forEach((id) => this.seen.add(id));
    this.listedBackTo = reachOf(useAlertStore.getState().known, page);
    if (backTo !== null) this.announce(unseen.filter((id) => (heldAlert(id)?.startedAt ?? '') > backTo));
  }

  stop(): void {
    this.timers.forEach((timer) => clearTimeout(timer));
    this.stopWatchingTaps();
    dismissAnnouncement();
  }

  private announceGathered(): void {
    const alerts = this.gathered.reverse().flatMap((id) => heldAlert(id) ?? []);
    this.gathered = [];
    const fromBacklog = alerts.filter(isFromBacklog).map(({ id }) => id);
    if (fromBacklog.length > 0) this.after(BACKLOG_WAIT_MS, () => this.announce(fromBacklog));
    this.announce(alerts.map(({ id }) => id).filter((id) => !fromBacklog.includes(id)));
  }

  private announce(alertIds: string[]): void {
    const alerts = alertIds
      .flatMap((id) => heldAlert(id) ?? [])
      .filter(({ state, late, ownerId }) => state === 'open' && !late && (ownerId ?? this.memberId) === this.memberId);
    if (alerts.length === 0) return;
    useAnnouncementStore.setState(({ alertIds: shown }) => ({
      alertIds: [...new Set([...alerts.map(({ id }) => id), ...shown.filter((id) => heldAlert(id)?.state === 'open')])],
    }));
    this.sound(alerts.some(({ severity }) => severity === 'critical') ? 'critical' : 'warning');
  }

  private sound(severity: Severity): void {
    if (this.sounding === 'critical' || this.sounding === severity) return;
    this.sounding = severity;
    this.after(QUIET_AFTER_SOUND_MS, () => (this.sounding = null));
    // Where the device will not sound, the announcement still shows.
    pushDevice.signal(severity).catch(() => undefined);
  }

  private after(ms: number, run: () => void): void {
    const timer = setTimeout(() => {
      this.timers.delete(timer);
      run();
    }, ms);
    this.timers.add(timer);
  }
}
