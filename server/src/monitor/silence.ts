import {
  isAsGoodAsSilent,
  isInGrace,
  OFFLINE_AFTER_MS,
  plantStatusAt,
  type Resolution,
  type Severity,
  silentAfterMs,
  STALE_AFTER_MS,
  staleAfterMs,
  toIso,
} from '@biogas/core';
import { ofParameter } from '../alerts/alertRows';
import { hasReported } from '../readings/signal';
import type { Commit, Moment } from './commit';
import { checkFrozen } from './frozen';
import type { PlantState, WatchedParameter } from './plantState';

/** Online, or behind by a steady few minutes, as with a slow clock. A backlog that is passing through is neither. */
function isReporting({ memory, parameters }: PlantState, now: number): boolean {
  const { status, staleSince } = memory;
  if (status !== 'stale' || staleSince === null) return status === 'online';
  const arrivedAt = parameters.reduce((last, { signal }) => Math.max(last, signal.usableArrivedAt), -Infinity);
  return arrivedAt - staleSince >= STALE_AFTER_MS && now - arrivedAt < STALE_AFTER_MS;
}

export function hasStatusLapsed({ memory }: PlantState, now: number): boolean {
  return plantStatusAt(memory.lastReadingAt, now) !== memory.status;
}

/** Brings the plant's status up to date, without raising anything. */
export function updateStatus(commit: Commit, plant: PlantState): void {
  const { memory, row } = plant;
  const { now } = commit;
  let newest = -Infinity;
  for (const { signal } of plant.parameters) newest = Math.max(newest, signal.usableTs);
  memory.lastReadingAt = newest === -Infinity ? null : newest;

  const status = plantStatusAt(memory.lastReadingAt, now);
  if (status !== memory.status) {
    if (status === 'offline') memory.lostAt ??= (memory.lastReadingAt ?? now) + OFFLINE_AFTER_MS;
    memory.status = status;
    commit.messages.push({ type: 'status', plantId: row.id, status, lastReadingAt: toIso(memory.lastReadingAt) });
  }
  memory.staleSince = status === 'stale' ? (memory.staleSince ?? now) : null;
  // Data loss can open while the plant is stale. It is then armed again only by a usable reading.
  if (status !== 'offline' && memory.unusableSince === null) memory.lossArmed = true;
  if (memory.lostAt !== null && memory.unusableSince === null && isReporting(plant, now)) {
    memory.lostAt = null;
    memory.recoveredAt = now;
    commit.ledger.resolve(plant, row.id, now, 'data_returned');
  }
}

/** `cause` says why, where the collector is still sending. */
function openDataLoss({ ledger, now, dataLosses }: Commit, plant: PlantState, cause: string | null): void {
  const { memory, row } = plant;
  memory.lossArmed = false;
  memory.lostAt ??= now;
  if (plant.liveAlerts.has(row.id)) return;
  dataLosses.push({ plantId: row.id, cause });
  const startedAt = Math.min(memory.lastReadingAt ?? now, now);
  ledger.open(plant, { kind: 'data_loss', subjectId: row.id, severity: 'critical', cause, startedAt, openedAt: now });
}

/** Call for a request whose readings were all refused or late. */
export function noteUnusable(commit: Commit, plant: PlantState, cause: string): void {
  const { memory } = plant;
  const { now, listeningSince } = commit;
  memory.unusableSince ??= now;
  if (!memory.lossArmed || isInGrace(listeningSince, now)) return;
  if (isAsGoodAsSilent(memory.unusableSince, now)) openDataLoss(commit, plant, cause);
}

function isDataLossDue({ memory }: PlantState, { now, listeningSince }: Moment): boolean {
  if (memory.status !== 'offline' || !memory.lossArmed || memory.lastReadingAt === null) return false;
  const lapsedWhileDown = memory.lostAt !== null && memory.lostAt <= listeningSince;
  return !lapsedWhileDown || !isInGrace(listeningSince, now);
}

function silentSince({ signal }: WatchedParameter): number {
  return signal.usableTs === -Infinity ? signal.firstTs : signal.usableTs;
}

/** After an outage, the plant's or the server's own, a sensor gets as long to report again as its tile stays current. */
function mayYetReport(
  { signal, intervalMin }: WatchedParameter,
  { memory }: PlantState,
  { now, listeningSince }: Moment,
): boolean {
  const wasHeardBefore = signal.usableArrivedAt > -Infinity && signal.usableArrivedAt < listeningSince;
  const backSince = Math.max(memory.recoveredAt ?? -Infinity, wasHeardBefore ? listeningSince : -Infinity);
  return Math.abs(now - backSince) < staleAfterMs(intervalMin);
}

function newlySilent(plant: PlantState, moment: Moment): WatchedParameter[] {
  const { lastReadingAt, silentParameterIds } = plant.memory;
  if (lastReadingAt === null || !isReporting(plant, moment.now)) return [];
  return plant.parameters.filter(
    (parameter) =>
      lastReadingAt - silentSince(parameter) > silentAfterMs(parameter.intervalMin) &&
      parameter.rules.length > 0 &&
      hasReported(parameter.signal) &&
      !silentParameterIds.includes(parameter.id) &&
      !mayYetReport(parameter, plant, moment),
  );
}

export function isSilenceCheckDue(plant: PlantState, moment: Moment): boolean {
  return hasStatusLapsed(plant, moment.now) || isDataLossDue(plant, moment) || newlySilent(plant, moment).length > 0;
}

function severityOfSilence({ rules }: WatchedParameter): Severity {
  return rules.some(({ severity }) => severity === 'critical') ? 'critical' : 'warning';
}

/** Null while a parameter's silence goes on as it was. */
function endOfSilence(plant: PlantState, id: string, now: number): Resolution | null {
  const parameter = plant.parametersById.get(id);
  if (!parameter?.rules.length) {
    return [...plant.rules.values()].some(({ parameterId }) => parameterId === id) ? 'rule_disabled' : 'rule_deleted';
  }
  // By the plant's own clock, where that is slow.
  const present = isReporting(plant, now) ? (plant.memory.lastReadingAt ?? now) : now;
  if (present - parameter.signal.usableTs < staleAfterMs(parameter.intervalMin)) return 'data_returned';
  const alert = plant.liveAlerts.get(id);
  return alert && alert.severity !== severityOfSilence(parameter) ? 'rule_changed' : null;
}

function endSilences({ ledger, now }: Commit, plant: PlantState): void {
  plant.memory.silentParameterIds = plant.memory.silentParameterIds.filter((id) => {
    const resolution = endOfSilence(plant, id, now);
    if (resolution) ledger.resolve(plant, id, now, resolution);
    return !resolution;
  });
}

/** Raises and resolves the alerts for a plant or a sensor that has stopped reporting anything new. */
export function checkSilence(commit: Commit, plant: PlantState): void {
  const { now } = commit;
  updateStatus(commit, plant);
  if (plant.memory.silentParameterIds.length > 0) endSilences(commit, plant);
  checkFrozen(commit, plant, isReporting(plant, now));

  if (isDataLossDue(plant, commit)) openDataLoss(commit, plant, null);
  for (const parameter of newlySilent(plant, commit)) {
    plant.memory.silentParameterIds.push(parameter.id);
    commit.ledger.open(plant, {
      ...ofParameter(parameter),
      kind: 'sensor_silent',
      subjectId: parameter.id,
      severity: severityOfSilence(parameter),
      startedAt: silentSince(parameter),
      openedAt: now,
    });
  }
}
