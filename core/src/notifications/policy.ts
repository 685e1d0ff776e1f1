import { wasEndedByPerson } from '../alerts/attention';
import { FURTHEST_AHEAD_MS } from '../alerts/hold';
import { can, seesPlant } from '../permissions';
import type { Member } from '../schemas/accounts';
import type { Alert } from '../schemas/alerts';
import type { Severity } from '../schemas/rules';
import { DAY, HOUR, MINUTE } from '../time';
import { logKey, type SentLog } from './sentLog';
import { Waits } from './waits';

export const GATHER_MS: Record<Severity, number> = { critical: 2 * MINUTE, warning: 5 * MINUTE };
export const REMIND_AFTER_MS = 10 * MINUTE;
export const STILL_OUT_AFTER_MS = 12 * HOUR;
export const OFF_CALL_AFTER_MS = 15 * MINUTE;
/** A critical alert that comes back within this time of an unanswered one goes on from its count. */
const RECURS_WITHIN_MS = HOUR;
/** Whoever a critical alert has not got through to for this long does not count as reachable. */
export const OUT_OF_REACH_AFTER_MS = MINUTE;
/** After this, only a critical alert that is still open is worth telling. */
export const NEWS_FOR_MS = DAY;

/** Times are epoch milliseconds. */
export interface AlertFacts extends Pick<Alert, 'id' | 'severity' | 'state' | 'resolution' | 'ownerId' | 'coveredBy'> {
  muted: boolean | number;
  alwaysNotify: boolean | number;
  startedAt: number;
  raisedAt: number | null;
  ackAt: number | null;
}

/** One phone or alert address, with its member's access and wishes as they are now. */
export interface Recipient extends Pick<Member, 'orgId' | 'role' | 'plantIds' | 'onCall'> {
  memberId: string;
  takesWarnings: boolean;
}

/** One push or mail. */
export interface Notice<A extends AlertFacts> {
  reason: 'news' | 'reminder' | 'still_out';
  /** The alert that it is named after. */
  lead: A;
  /** All that it stands for, oldest first. They have one severity. */
  alerts: A[];
  /** Those of them that the recipient has not been told of. */
  news: A[];
}

export interface Due<A extends AlertFacts> {
  /** The most urgent first. */
  notices: Notice<A>[];
  /** To be logged as skipped. */
  unwanted: A[];
}

/** Whether a member is among those whom a plant counts on, provided that they can be reached. */
export function isOnCallFor(member: Pick<Member, 'role' | 'plantIds' | 'onCall'>, plantId: string): boolean {
  return member.onCall && can(member.role, 'operate') && seesPlant(member, plantId);
}

const isCritical = ({ severity }: AlertFacts): boolean => severity === 'critical';
const isOpen = ({ state }: AlertFacts): boolean => state === 'open';
const isAnswered = (alert: AlertFacts): boolean => alert.ackAt !== null || wasEndedByPerson(alert);

type Raised<A> = A & { raisedAt: number };
type Entries<A> = Map<A, SentLog[number]>;

/**
 * Who is told of one plant's alerts at one moment. Nothing is scheduled ahead: what is due follows from the alerts, the
 * recipients and the log of what each was sent, so asking again after any change or crash gives the right answer.
 */
export class PlantPolicy<A extends AlertFacts, R extends Recipient> {
  /** Once `dueFor` has been asked, `waits.nextEnd` is when time alone can change its answer. */
  readonly waits: Waits;
  /** Those who may hear of the plant. */
  readonly recipients: R[];
  private readonly alerts: Raised<A>[];
  private readonly byKey: Map<string, A>;
  /** Most recipients share a log. */
  private readonly entriesByLog = new Map<SentLog, Entries<A>>();
  private readonly isNobodyReachable: boolean;
  private readonly isLongUnanswered: boolean;
  private heardByAnyone: Set<A> | undefined;

  constructor(
    plant: { id: string; orgId: string },
    alerts: readonly A[],
    recipients: readonly R[],
    private readonly logOf: (recipient: R) => SentLog,
    now: number,
  ) {
    const waits = (this.waits = new Waits(now));
    this.recipients = recipients.filter((one) => one.orgId === plant.orgId && seesPlant(one, plant.id));
    this.alerts = alerts
      .filter((alert): alert is Raised<A> => alert.raisedAt !== null && !alert.muted)
      .filter(({ coveredBy, ownerId }) => coveredBy === null || ownerId !== null)
      .filter(({ raisedAt }) => waits.isOver(FURTHEST_AHEAD_MS, raisedAt - FURTHEST_AHEAD_MS))
      .sort((a, b) => a.startedAt - b.startedAt || (a.id < b.id ? -1 : 1));
    this.byKey = new Map(this.alerts.map((alert) => [logKey(alert), alert]));

    this.isNobodyReachable = !this.recipients.some((one) => isOnCallFor(one, plant.id) && !this.isOutOfReach(one));
    this.isLongUnanswered = this.alerts
      .filter((alert) => isCritical(alert) && alert.ownerId === null && !isAnswered(alert))
      .filter((alert) => isOpen(alert) || now - alert.raisedAt < RECURS_WITHIN_MS)
      .some(({ raisedAt }) => waits.isOver(OFF_CALL_AFTER_MS, raisedAt));
  }

  dueFor(recipient: R): Due<A> {
    const entries = this.entriesOf(recipient);
    const visible = this.alerts.filter((alert) => this.concerns(recipient, alert));
    const meant = visible.filter((alert) => this.isMeantFor(recipient, alert));
    const news = meant.filter((alert) => this.isNews(alert, entries));
    // A critical alert that is over and was heard must stay no news when whoever heard it has left.
    const unwanted = visible.filter((alert) =>
      isCritical(alert)
        ? !isOpen(alert) && !isAnswered(alert) && !entries.has(alert) && this.heard.has(alert)
        : !this.isMeantFor(recipient, alert) && this.isNews(alert, entries),
    );

    const own = news
      .filter(({ alwaysNotify }) => alwaysNotify)
      .map((lead): Notice<A> => ({ reason: 'news', lead, alerts: [lead], news: [lead] }));
    const hasCriticalNews = news.some(isCritical);
    const critical = hasCriticalNews
      ? this.gathered('critical', meant, news, entries)
      : can(recipient.role, 'operate') && this.repeat(meant.filter(isCritical), entries);
    const holdsWarnings = meant.some((alert) => isCritical(alert) && isOpen(alert));
    const warning = !holdsWarnings && this.gathered('warning', meant, news, entries);

    const notices = [...own, critical, warning].filter((notice) => notice !== false);
    return { notices: notices.sort((a, b) => Number(isCritical(b.lead)) - Number(isCritical(a.lead))), unwanted };
  }

  private entriesOf(recipient: R): Entries<A> {
    const log = this.logOf(recipient);
    const known = this.entriesByLog.get(log);
    if (known) return known;
    const entries: Entries<A> = new Map();
    this.entriesByLog.set(log, entries);
    for (const entry of log) {
      for (const key of entry.alerts) {
        const alert = this.byKey.get(key);
        if (alert) entries.set(alert, entry);
      }
    }
    return entries;
  }

  private isOutOfReach(recipient: R): boolean {
    return [...this.entriesOf(recipient)].some(
      ([alert, { outcome, at }]) =>
        outcome === 'failed' && isCritical(alert) && isOpen(alert) && this.waits.isOver(OUT_OF_REACH_AFTER_MS, at),
    );
  }

  private concerns(recipient: R, { ownerId, coveredBy }: A): boolean {
    if (ownerId !== null && ownerId !== recipient.memberId) return false;
    // A critical alert cannot speak for the personal warning of someone off call, who is not told of it.
    return (
      coveredBy === null || this.alerts.some((cover) => cover.id === coveredBy && !this.isMeantFor(recipient, cover))
    );
  }

  private isMeantFor({ onCall, takesWarnings }: R, alert: A): boolean {
    if (!isCritical(alert) && !takesWarnings) return false;
    if (onCall || alert.ownerId !== null) return true;
    return isCritical(alert) && (this.isNobodyReachable || (this.isLongUnanswered && isOpen(alert)));
  }

  private isNews(alert: Raised<A>, entries: Entries<A>): boolean {
    const { outcome, at = alert.raisedAt } = entries.get(alert) ?? {};
    if (outcome === 'sent' || outcome === 'skipped') return false;
    if (isCritical(alert) && isOpen(alert)) return true;
    if (this.waits.now - at >= NEWS_FOR_MS) return false;
    if (isOpen(alert) || outcome === 'failed') return true;
    // A critical alert can come and go while it is being gathered, and someone must still hear of it.
    return isCritical(alert) && !isAnswered(alert) && !this.heard.has(alert);
  }

  /** The alerts that have been sent to someone who can answer them. */
  private get heard(): Set<A> {
    return (this.heardByAnyone ??= new Set(
      this.recipients
        .filter(({ role }) => can(role, 'operate'))
        .flatMap((one) =>
          [...this.entriesOf(one)].flatMap(([alert, { outcome }]) => (outcome === 'sent' ? [alert] : [])),
        ),
    ));
  }

  private gathered(severity: Severity, meant: A[], allNews: A[], entries: Entries<A>): Notice<A> | false {
    const belongs = (alert: A): boolean => alert.severity === severity && !alert.alwaysNotify;
    const news = allNews.filter(belongs);
    // Where an outage has delayed several, what is still wrong matters most.
    const lead = news.find(isOpen) ?? news[0];
    if (!lead) return false;

    const sent = [...entries].filter(([, { outcome }]) => outcome === 'sent');
    // One that has just gone away by itself is not answered, or a value that swings from limit to limit would flood.
    const awaitsAnswer = sent.some(
      ([alert, { at }]) => !isAnswered(alert) && (isOpen(alert) || this.waits.now - at < GATHER_MS.warning),
    );
    const times = sent.filter(([alert]) => belongs(alert)).map(([, { at }]) => at);
    if (awaitsAnswer && !this.waits.isOver(GATHER_MS[severity], ...times)) return false;
    const isNew = new Set(news);
    return {
      reason: 'news',
      lead,
      news,
      alerts: meant.filter((one) => isNew.has(one) || (belongs(one) && isOpen(one))),
    };
  }

  private repeat(critical: Raised<A>[], entries: Entries<A>): Notice<A> | false {
    const sentAt = (alert: A): number[] => {
      const entry = entries.get(alert);
      return entry?.outcome === 'sent' ? [entry.at] : [];
    };
    const notice = (reason: Notice<A>['reason'], alerts: A[]): Notice<A> | false =>
      alerts[0] ? { reason, lead: alerts[0], alerts, news: [] } : false;

    const open = critical.filter(isOpen);
    // A repeat of what is acknowledged would take the unanswered alerts' place on the phone, so it waits for them.
    if (open.length > 0) {
      const pushedAt = [...entries.keys()].filter(isCritical).flatMap(sentAt);
      return this.waits.isOver(REMIND_AFTER_MS, ...pushedAt) && notice('reminder', open);
    }
    // When one is due they all go, so that a trip acknowledged in pieces is still one push.
    const stillOut = critical.filter(({ state }) => state === 'acknowledged');
    const isDue = (alert: Raised<A>): boolean =>
      this.waits.isOver(STILL_OUT_AFTER_MS, alert.raisedAt, alert.ackAt ?? alert.raisedAt, ...sentAt(alert));
    return stillOut.some(isDue) && notice('still_out', stillOut);
  }
}
