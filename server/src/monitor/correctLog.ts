import { covers, excess, IDLE, sameBounds, sideOf } from '@biogas/core';
import { isRecovering } from '../alerts/alertedPlant';
import { ofRule } from '../alerts/alertRows';
import type { AlertRow } from '../db/tables';
import type { Commit } from './commit';
import { type PlantState, setRuleState, type WatchedRule } from './plantState';
import { isSettled, type ReplayedAlert, type RuleReplay, settledAlerts } from './ruleReplay';
import { noteTimerRan, raisedAt } from './thresholds';

type Stretch = Pick<AlertRow, 'startedAt' | 'resolvedAt'>;

const endOf = ({ resolvedAt }: Stretch): number => resolvedAt ?? Infinity;
const overlap = (a: Stretch, b: Stretch): boolean => a.startedAt <= endOf(b) && b.startedAt <= endOf(a);

function isSameSide(alert: AlertRow, found: ReplayedAlert): boolean {
  return alert.peakValue !== null && sideOf(alert.peakValue, alert) === sideOf(found.peakValue, alert);
}

/** Which replayed alert a logged one is: the one that its acknowledger saw, or else the one that first made it known. */
function counterpartOf(alert: AlertRow, found: ReplayedAlert[]): ReplayedAlert | undefined {
  const seenAt = alert.ackReadingTs ?? alert.anchorTs;
  const candidates = found.filter((one) => overlap(alert, one) && isSameSide(alert, one));
  return candidates.find((one) => one.startedAt <= seenAt && seenAt < endOf(one)) ?? candidates[0];
}

/** Where logged alerts turn out to be one, it is the one that people have most to do with. */
function weightOf(alert: AlertRow, now: number): number {
  const wasNews = alert.raisedAt !== null && alert.raisedAt <= now;
  return alert.ackAt !== null ? 3 : Number(wasNews) + Number(wasNews && alert.resolvedAt === null);
}

/** A settled alert keeps its end, and only learns its true start and peak. Gives the replayed alerts that are left. */
function absorb({ ledger }: Commit, plant: PlantState, replay: RuleReplay, log: AlertRow[]): ReplayedAlert[] {
  const settled = settledAlerts(log, replay.rule);
  return replay.found.filter((found) => {
    const owner = settled.find(
      ({ alert, endsAt }) =>
        overlap(found, { startedAt: alert.startedAt, resolvedAt: endsAt }) &&
        (!sameBounds(alert, replay.rule) || isSameSide(alert, found)),
    )?.alert;
    if (owner && sameBounds(owner, replay.rule)) {
      const isWorse = excess(found.peakValue, owner) > excess(owner.peakValue ?? 0, owner);
      const startedAt = Math.min(owner.startedAt, found.startedAt);
      ledger.amend(plant, owner, { startedAt, peakValue: isWorse ? found.peakValue : owner.peakValue });
    }
    return !owner;
  });
}

/** An alert that turns out to be live is news only while its value is out of range. */
function raiseIfOut({ ledger, now }: Commit, plant: PlantState, rule: WatchedRule, alert: AlertRow): void {
  if (isRecovering(plant, alert)) return;
  ledger.amend(plant, alert, { late: 0, raisedAt: raisedAt(rule.parameter, rule.parameter.signal.ts, now) });
}

/** Makes one rule's log what the replay found. `log` is its alerts, oldest first. Gives the alerts as they now stand. */
export async function correctLog(
  commit: Commit,
  plant: PlantState,
  rule: WatchedRule,
  replay: RuleReplay,
  log: AlertRow[],
): Promise<AlertRow[]> {
  const { ledger, now } = commit;
  const found = absorb(commit, plant, replay, log);
  const claims = new Map(found.map((one): [ReplayedAlert, AlertRow[]] => [one, []]));
  for (const alert of log) {
    const wasReplayed = alert.startedAt >= replay.from && alert.startedAt <= (replay.stoppedAt ?? Infinity);
    if (!wasReplayed || isSettled(alert, rule)) continue;
    const counterpart = counterpartOf(alert, found);
    if (counterpart) claims.get(counterpart)?.push(alert);
    else await ledger.withdraw(plant, alert);
  }

  if (replay.stoppedAt === null) {
    const last = found.at(-1);
    const isAbsorbed = replay.state.phase === 'alerting' && last?.resolvedAt !== null;
    setRuleState(plant, rule, isAbsorbed ? IDLE : replay.state);
    if (last) noteTimerRan(plant, last.resolvedAt ?? last.openedAt);
  }

  const alerts: AlertRow[] = [];
  for (const [one, claimants] of claims) {
    const [kept, ...others] = claimants.sort((a, b) => weightOf(b, now) - weightOf(a, now));
    for (const other of others) await ledger.withdraw(plant, other, kept);
    const comesAlive = one.resolvedAt === null && kept?.resolvedAt !== null;
    const anchorTs = one.resolvedAt === null ? rule.parameter.signal.ts : one.openedAt;
    const alert =
      kept ?? ledger.open(plant, { ...ofRule(rule.parameter, rule), ...one, anchorTs, late: 1, raisedAt: null });
    ledger.amend(plant, alert, one, comesAlive ? 'opened' : 'updated');
    if (comesAlive) raiseIfOut(commit, plant, rule, alert);
    alerts.push(alert);
  }
  return alerts;
}

/** The ledger covers live warnings. These were over before they were logged. */
export function coverLateWarnings({ ledger }: Commit, plant: PlantState, alerts: AlertRow[]): void {
  for (const warning of alerts) {
    if (warning.resolvedAt === null || warning.coveredBy !== null || !warning.late) continue;
    const cover = alerts.find((critical) => covers(critical, warning) && overlap(critical, warning));
    if (cover) ledger.amend(plant, warning, { coveredBy: cover.id });
  }
}
