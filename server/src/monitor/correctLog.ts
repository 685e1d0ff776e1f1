import { covers, endOfHold, excess, IDLE, isCurrent, MAX_HOLD_MS, sideOf, usableValue } from '@biogas/core';
import { isRecovering } from '../alerts/alertedPlant';
import { ofRule } from '../alerts/alertRows';
import type { AlertRow } from '../db/tables';
import type { Commit } from './commit';
import { type PlantState, setRuleState, type WatchedRule } from './plantState';
import { isSettled, type ReplayedAlert, type RuleReplay, settledAlerts } from './ruleReplay';
import { noteTimerRan } from './thresholds';

type Stretch = Pick<AlertRow, 'startedAt' | 'resolvedAt'>;

const endOf = ({ resolvedAt }: Stretch): number => resolvedAt ?? Infinity;
const overlap = (a: Stretch, b: Stretch): boolean => a.startedAt <= endOf(b) && b.startedAt <= endOf(a);

/** Which replayed alert a logged one is: the one that its acknowledger saw, or else the one that first made it known. */
function counterpartOf(alert: AlertRow, found: ReplayedAlert[]): ReplayedAlert | undefined {
  const seenAt = alert.ackReadingTs ?? alert.anchorTs;
  const side = sideOf(alert.peakValue ?? NaN, alert);
  const candidates = found.filter((one) => overlap(alert, one) && sideOf(one.peakValue, alert) === side);
  return candidates.find((one) => one.startedAt <= seenAt && seenAt < endOf(one)) ?? candidates[0];
}

/** Where logged alerts turn out to be one, it is the one that people have most to do with. */
function weightOf(alert: AlertRow, now: number): number {
  const wasNews = alert.raisedAt !== null && alert.raisedAt <= now;
  return alert.ackAt !== null ? 3 : Number(wasNews) + Number(wasNews && alert.resolvedAt === null);
}

/** Makes one rule's log what its replay found. */
export class LogCorrection {
  constructor(
    private readonly commit: Commit,
    private readonly plant: PlantState,
    private readonly rule: WatchedRule,
    private readonly replay: RuleReplay,
    /** The rule's alerts, oldest first. */
    private readonly log: AlertRow[],
  ) {}

  /** Gives the alerts that it has written. */
  async apply(): Promise<AlertRow[]> {
    const { commit, plant, rule, replay } = this;
    const found = this.absorb();
    const claims = new Map(found.map((one): [ReplayedAlert, AlertRow[]] => [one, []]));
    const disproved: AlertRow[] = [];
    for (const alert of this.log) {
      const wasReplayed = alert.startedAt >= replay.from && alert.startedAt <= (replay.stoppedAt ?? Infinity);
      if (!wasReplayed || isSettled(alert, rule)) continue;
      const counterpart = counterpartOf(alert, found);
      (counterpart ? claims.get(counterpart) : disproved)?.push(alert);
    }

    const last = found.at(-1);
    const ongoing = last?.resolvedAt === null ? last : undefined;
    const state = replay.state.phase === 'alerting' && !ongoing ? IDLE : replay.state;
    const isNewDanger = ongoing !== undefined && claims.get(ongoing)?.length === 0 && this.isOutNow;
    // Where the stored order is in doubt, what was seen live stands, and only what was missed is added.
    if (this.hadMixedClocks && !isNewDanger) {
      return found.filter((one) => one !== ongoing && claims.get(one)?.length === 0).map((one) => this.add(one));
    }
    // Only a settled alert can leave the replay idle on a value that is out, and the live rule has begun since that.
    const takesOver = replay.stoppedAt === null && !(state.phase === 'idle' && this.isOutNow);
    for (const alert of disproved) {
      const stands = alert.resolvedAt === null ? !takesOver : this.hadMixedClocks;
      if (!stands) await commit.ledger.withdraw(plant, alert);
    }
    if (takesOver) {
      setRuleState(plant, rule, state);
      if (last) noteTimerRan(plant, last.resolvedAt ?? last.openedAt);
    }

    const alerts: AlertRow[] = [];
    for (const [one, claimants] of claims) alerts.push(await this.correct(one, claimants));
    return alerts;
  }

  private get isOutNow(): boolean {
    const value = usableValue(this.rule.parameter.signal);
    return value !== null && this.rule.state.phase !== 'idle' && excess(value, this.rule) > 0;
  }

  private get hadMixedClocks(): boolean {
    const { mixedClocks } = this.plant.memory;
    const { from, stoppedAt } = this.replay;
    return mixedClocks !== null && mixedClocks.to >= from && mixedClocks.from <= (stoppedAt ?? Infinity);
  }

  /** A settled alert keeps its end, and only learns its true start and peak. Gives the replayed alerts that are left. */
  private absorb(): ReplayedAlert[] {
    const { commit, plant, rule, replay } = this;
    const left = new Set(replay.found);
    for (const { alert, endsAt, isComparable } of settledAlerts(this.log, rule)) {
      const meanwhile = replay.found.filter((one) => overlap(one, { startedAt: alert.startedAt, resolvedAt: endsAt }));
      // Under other limits, or from another tag, it is the only record of its time.
      if (!isComparable) for (const one of meanwhile) left.delete(one);
      const own = isComparable && counterpartOf(alert, meanwhile);
      if (!own) continue;
      left.delete(own);
      const peakValue =
        excess(own.peakValue, rule) > excess(alert.peakValue ?? 0, rule) ? own.peakValue : alert.peakValue;
      commit.ledger.amend(plant, alert, { startedAt: Math.min(alert.startedAt, own.startedAt), peakValue });
    }
    return [...left];
  }

  private add(found: ReplayedAlert): AlertRow {
    const { commit, plant, rule } = this;
    const anchorTs = found.resolvedAt === null ? rule.parameter.signal.ts : found.openedAt;
    return commit.ledger.open(plant, { ...ofRule(rule.parameter, rule), ...found, anchorTs, late: 1, raisedAt: null });
  }

  private async correct(found: ReplayedAlert, claimants: AlertRow[]): Promise<AlertRow> {
    const { plant } = this;
    const { ledger, now } = this.commit;
    const [kept, ...others] = claimants.sort((a, b) => weightOf(b, now) - weightOf(a, now));
    for (const other of others) await ledger.withdraw(plant, other, kept);
    const comesAlive = found.resolvedAt === null && kept?.resolvedAt !== null;
    const alert = kept ?? this.add(found);
    ledger.amend(plant, alert, found, comesAlive ? 'opened' : 'updated');
    if (comesAlive) this.raise(alert);
    return alert;
  }

  /** An alert that turns out to be live is news while its value is out of range, or was so only just now. */
  private raise(alert: AlertRow): void {
    const { ledger, now } = this.commit;
    const { signal, intervalMin } = this.rule.parameter;
    const isBack = isRecovering(this.plant, alert);
    if (isBack && !isCurrent(alert.openedAt, null, now)) return;
    // The rest of the backlog may yet fill a gap over which the delay was taken to run.
    const mayHaveGap = this.rule.delayMin > 0 && (isBack || this.replay.longestGapMs > MAX_HOLD_MS);
    const isSure = !mayHaveGap && isCurrent(signal.ts, intervalMin, now);
    ledger.amend(this.plant, alert, { late: 0, raisedAt: isSure ? now : endOfHold(signal.ts, now) });
  }
}

/** The ledger covers live warnings. These were over before they were logged. */
export function coverLateWarnings({ ledger }: Commit, plant: PlantState, alerts: AlertRow[]): void {
  for (const warning of alerts) {
    if (warning.resolvedAt === null || warning.coveredBy !== null || !warning.late) continue;
    const cover = alerts.find((critical) => covers(critical, warning) && overlap(critical, warning));
    if (cover) ledger.amend(plant, warning, { coveredBy: cover.id });
  }
}
