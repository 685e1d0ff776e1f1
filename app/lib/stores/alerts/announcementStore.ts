import { type Alert, SECOND, type Severity, STALE_AFTER_MS } from '@biogas/core';
import { create } from 'zustand';
import type { QueuedAcknowledgement } from '../../services/acknowledgementStorage';
import { pushDevice } from '../../services/pushDevice';
import { criticalCounterpart } from '../../utils/alerts';
import { useAcknowledgementStore } from './acknowledgementStore';
import { type AlertIdPage, type KnownAlerts, reachOf, useAlertStore } from './alertStore';
import { serverNow } from '../live/clockStore';
import { useLiveStore } from '../live/liveStore';
import { usePushStore } from './pushStore';
import { nextSequence } from '../sequence';
import { mayOperate } from '../session/sessionStore';

/** The new alerts that the open app is pointing out, newest first. */
export const useAnnouncementStore = create<{ alertIds: string[] }>(() => ({ alertIds: [] }));

export function dismissAnnouncement(): void {
  useAnnouncementStore.setState({ alertIds: [] });
}

/** Those of the announced alerts that nobody has acknowledged or resolved, here or on the server. */
export function unanswered(alertIds: string[], known: KnownAlerts, waiting: QueuedAcknowledgement[]): Alert[] {
  return alertIds
    .flatMap((id) => known[id]?.alert ?? [])
    .filter(({ id, state }) => state === 'open' && !waiting.some(({ alertId }) => alertId === id));
}

/** Alerts that one reading opens together make one sound. */
const GATHER_MS = SECOND / 5;
const QUIET_AFTER_SOUND_MS = 5 * SECOND;
export const ALARM_REPEAT_MS = 20 * SECOND;
/** The next request of a backlog often resolves the alert that this one opened. */
const BACKLOG_WAIT_MS = 30 * SECOND;

function unansweredNow(alertIds: string[]): Alert[] {
  return unanswered(alertIds, useAlertStore.getState().known, useAcknowledgementStore.getState().waiting);
}

function heldAlert(alertId: string): Alert | undefined {
  return useAlertStore.getState().known[alertId]?.alert;
}

/** An open critical alert that this member can acknowledge. It sounds until it is answered, and again after a restart. */
function isAlarm(alert: Alert | undefined): boolean {
  return alert?.severity === 'critical' && alert.state === 'open' && mayOperate();
}

function isFromBacklog({ kind, plantId, parameterId, startedAt }: Alert): boolean {
  const newest = useLiveStore.getState().plants[plantId]?.values[parameterId ?? '']?.latest?.ts ?? startedAt;
  return kind === 'threshold' && serverNow() - Math.max(Date.parse(newest), Date.parse(startedAt)) > STALE_AFTER_MS;
}

/** Decides which alerts are news to one member, and points them out. */
export class Announcer {
  private readonly seen = new Set(Object.keys(useAlertStore.getState().known).filter((id) => !isAlarm(heldAlert(id))));
  private readonly firstSequence = nextSequence();
  private readonly repeater = setInterval(() => this.repeatAlarm(), ALARM_REPEAT_MS);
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

  /** Finds what opened while the socket was down. Of the first list ever, only alarms are news. */
  listed(page: AlertIdPage): void {
    const backTo = this.listedBackTo;
    this.listedBackTo = reachOf(useAlertStore.getState().known, page);
    // The cache's list may hold an alarm that has since been answered.
    if (page.sequence < this.firstSequence) return;
    const unseen = page.ids.filter((id) => !this.seen.has(id));
    unseen.forEach((id) => this.seen.add(id));
    const isNew = (id: string): boolean => backTo !== null && (heldAlert(id)?.startedAt ?? '') > backTo;
    this.announce(unseen.filter((id) => isNew(id) || isAlarm(heldAlert(id))));
  }

  stop(): void {
    clearInterval(this.repeater);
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
    const alerts = unansweredNow(alertIds).filter(
      ({ late, ownerId }) => !late && (ownerId ?? this.memberId) === this.memberId,
    );
    if (alerts.length === 0) return;
    const all = [...new Set([...alerts, ...unansweredNow(useAnnouncementStore.getState().alertIds)])];
    // Left in, the warning would follow the acknowledgement of its critical alert as if it were news.
    const distinct = all.filter((alert) => !criticalCounterpart(alert, all));
    useAnnouncementStore.setState({ alertIds: distinct.map(({ id }) => id) });
    this.sound(alerts.some(({ severity }) => severity === 'critical') ? 'critical' : 'warning');
  }

  private repeatAlarm(): void {
    if (unansweredNow(useAnnouncementStore.getState().alertIds).some(isAlarm)) this.sound('critical');
  }

  private sound(severity: Severity): void {
    if (this.sounding === 'critical' || this.sounding === severity) return;
    this.sounding = severity;
    this.after(QUIET_AFTER_SOUND_MS, () => (this.sounding = null));
    void pushDevice.signal(severity);
  }

  private after(ms: number, run: () => void): void {
    const timer = setTimeout(() => {
      this.timers.delete(timer);
      run();
    }, ms);
    this.timers.add(timer);
  }
}
