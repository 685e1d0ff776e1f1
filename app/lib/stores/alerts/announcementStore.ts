import { type Alert, FURTHEST_AHEAD_MS, SECOND, type Severity, takesWarnings } from '@biogas/core';
import { create } from 'zustand';
import { alarmSound } from '../../services/alarmSound';
import { clockIn } from '../../utils/calendar';
import { serverNow, useClockStore } from '../live/clockStore';
import { useConnectionStore } from '../live/connectionStore';
import { nextSequence } from '../sequence';
import { mayOperate, useSessionStore } from '../session/sessionStore';
import { useAcknowledgementStore, type WaitingByAlert } from './acknowledgementStore';
import { type KnownAlerts, useAlertStore } from './alertStore';
import { usePushStore } from './pushStore';

/** The alerts that the open app has pointed out since its strip was last dismissed, newest first. */
export const useAnnouncementStore = create<{ alertIds: string[] }>(() => ({ alertIds: [] }));

export function dismissAnnouncement(): void {
  useAnnouncementStore.setState({ alertIds: [] });
}

function isUnanswered({ id, state, needsAttention }: Alert, waiting: WaitingByAlert): boolean {
  return needsAttention && state === 'open' && !waiting.has(id);
}

/** Those of the announced alerts that last, and that nobody has answered here or on the server. */
export function unanswered(alertIds: string[], known: KnownAlerts, waiting: WaitingByAlert): Alert[] {
  return alertIds.flatMap((id) => known[id]?.alert ?? []).filter((alert) => isUnanswered(alert, waiting));
}

const QUIET_AFTER_SOUND_MS = 5 * SECOND;
export const ALARM_REPEAT_MS = 20 * SECOND;

/** A critical alert that this member can acknowledge. It sounds until it is answered, and again after a restart. */
function isAlarm({ severity }: Alert): boolean {
  return severity === 'critical' && mayOperate();
}

/** The server holds a backlog's alert back briefly. A shorter lead is the link's delay, and a longer one a clock's step. */
function isHeldBack({ raisedAt }: Alert): boolean {
  const lead = Date.parse(raisedAt ?? '') - serverNow();
  return lead > SECOND && lead < FURTHEST_AHEAD_MS;
}

function wantsWarningsNow(): boolean {
  const { member, organisation } = useSessionStore.getState().session?.me ?? {};
  return !!member && !!organisation && takesWarnings(member, clockIn(serverNow(), organisation.timeZone));
}

/** Decides which alerts are news to one member, and points them out. */
export class Announcer {
  /** Each alert's `raisedAt` when it was last judged. It is raised anew when a mute or cover ends. */
  private readonly judged = new Map<string, string | null>();
  private readonly justOpened = new Set<string>();
  /** Alerts whose push was tapped, until the server has told of them. Whoever tapped needs no telling. */
  private readonly tapped = new Set<string>();
  /** What has a lower number is from the cache, and may have been answered since. */
  private readonly firstSequence = nextSequence();
  /** When the app was last in touch before this start, or else when it first was. What is older is no news. */
  private newsFrom = useConnectionStore.getState().lastHeardAt;
  private isHoldingBack = false;
  private sounding: Severity | null = null;
  private quiet: ReturnType<typeof setTimeout> | undefined;
  private readonly repeater = setInterval(() => this.repeatAlarm(), ALARM_REPEAT_MS);
  private readonly stops: (() => void)[];

  constructor(private readonly memberId: string) {
    for (const { alert } of Object.values(useAlertStore.getState().known)) {
      if (!isAlarm(alert) && !isHeldBack(alert)) this.judged.set(alert.id, alert.raisedAt);
    }
    this.noteTap();
    this.stops = [
      usePushStore.subscribe(() => this.noteTap()),
      useAlertStore.subscribe(() => this.announce()),
      // An acknowledgement that the server refuses leaves its alert unanswered.
      useAcknowledgementStore.subscribe(() => this.announce()),
      useClockStore.subscribe(() => this.isHoldingBack && this.announce()),
      useConnectionStore.subscribe(({ lastHeardAt }) => (this.newsFrom ??= lastHeardAt)),
    ];
  }

  /** An alert that the socket reports as opened is news whatever the clocks say. */
  opened(alertId: string): void {
    this.justOpened.add(alertId);
  }

  stop(): void {
    clearInterval(this.repeater);
    clearTimeout(this.quiet);
    this.stops.forEach((stop) => stop());
    dismissAnnouncement();
  }

  private noteTap(): void {
    const { tapped } = usePushStore.getState();
    if (tapped) this.tapped.add(tapped.alertId);
    this.passOverTapped();
  }

  private passOverTapped(): void {
    for (const id of this.tapped) {
      const held = useAlertStore.getState().known[id];
      if (!held || held.sequence < this.firstSequence) continue;
      this.judged.set(id, held.alert.raisedAt);
      this.tapped.delete(id);
    }
  }

  private announce(): void {
    this.passOverTapped();
    const { byAlert } = useAcknowledgementStore.getState();
    const raised = Object.values(useAlertStore.getState().known)
      .filter(({ alert, sequence }) => sequence > this.firstSequence && isUnanswered(alert, byAlert))
      .map(({ alert }) => alert)
      .filter(({ id, raisedAt }) => raisedAt !== null && raisedAt !== this.judged.get(id))
      .filter(({ ownerId }) => (ownerId ?? this.memberId) === this.memberId);
    const due = raised.filter((alert) => !isHeldBack(alert));
    this.isHoldingBack = due.length < raised.length;
    const news = due.filter((alert) => this.judge(alert));
    if (news.length === 0) return;
    const newIds = news.map(({ id }) => id).reverse();
    useAnnouncementStore.setState(({ alertIds }) => ({ alertIds: [...new Set([...newIds, ...alertIds])] }));
    if (news.some(({ severity }) => severity === 'critical')) this.sound('critical');
    else if (wantsWarningsNow()) this.sound('warning');
  }

  /** Whether an alert that has been raised is news. It is asked once for each time that it is raised. */
  private judge(alert: Alert): boolean {
    this.judged.set(alert.id, alert.raisedAt);
    const isRecent = this.justOpened.delete(alert.id) || Date.parse(alert.raisedAt ?? '') > (this.newsFrom ?? Infinity);
    return isRecent || isAlarm(alert);
  }

  private repeatAlarm(): void {
    const { alertIds } = useAnnouncementStore.getState();
    const alerts = unanswered(alertIds, useAlertStore.getState().known, useAcknowledgementStore.getState().byAlert);
    if (alerts.some(isAlarm)) this.sound('critical');
  }

  private sound(severity: Severity): void {
    if (this.sounding === 'critical' || this.sounding === severity) return;
    this.sounding = severity;
    clearTimeout(this.quiet);
    this.quiet = setTimeout(() => (this.sounding = null), QUIET_AFTER_SOUND_MS);
    void alarmSound.play(severity);
  }
}
