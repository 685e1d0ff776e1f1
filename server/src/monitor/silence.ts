import { MINUTE, OFFLINE_AFTER_MS, plantStatusAt, silentAfterMs, staleAfterMs, toIso } from '@biogas/core';
import { ofParameter } from '../alerts/alertRows';
import type { Commit } from './commit';
import type { PlantState, WatchedParameter } from './plantState';
import { hasReported } from '../readings/signal';

const STARTUP_GRACE_MS = 2 * MINUTE;
const RECOVERY_GRACE_MS = 5 * MINUTE;

/** Brings the plant's status up to date, without raising anything. */
export function updateStatus(commit: Commit, plant: PlantState): void {
  const { memory } = plant;
  let newest = -Infinity;
  for (const { signal } of plant.parameters) newest = Math.max(newest, signal.usableTs);
  memory.lastReadingAt = newest === -Infinity ? null : newest;

  const status = plantStatusAt(memory.lastReadingAt, commit.now);
  if (status !== memory.status) {
    if (status === 'offline') memory.lostAt ??= (memory.lastReadingAt ?? commit.now) + OFFLINE_AFTER_MS;
    memory.status = status;
    commit.messages.push({ type: 'status', plantId: plant.row.id, status, lastReadingAt: toIso(memory.lastReadingAt) });
  }
  if (status !== 'offline') memory.lossArmed = true;
  if (status === 'online' && memory.lostAt !== null) {
    memory.lostAt = null;
    memory.recoveredAt = commit.now;
    commit.ledger.resolve(plant, plant.row.id, commit.now, 'data_returned');
  }
}

/** `listeningSince` is when the server last became able to take readings. */
function isDataLossDue({ memory }: PlantState, now: number, listeningSince: number): boolean {
  if (memory.status !== 'offline' || !memory.lossArmed || memory.lastReadingAt === null) return false;
  const lapsedWhileDown = memory.lostAt !== null && memory.lostAt <= listeningSince;
  return !lapsedWhileDown || now - listeningSince >= STARTUP_GRACE_MS;
}

function silentSince({ signal }: WatchedParameter): number {
  return signal.usableTs === -Infinity ? signal.firstTs : signal.usableTs;
}

function newlySilent({ memory, parameters }: PlantState, now: number): WatchedParameter[] {
  const { status, lastReadingAt, recoveredAt, silentParameterIds } = memory;
  if (status !== 'online' || lastReadingAt === null) return [];
  if (recoveredAt !== null && now - recoveredAt < RECOVERY_GRACE_MS) return [];
  return parameters.filter(
    (parameter) =>
      lastReadingAt - silentSince(parameter) > silentAfterMs(parameter.intervalMin) &&
      parameter.rules.length > 0 &&
      hasReported(parameter.signal) &&
      !silentParameterIds.includes(parameter.id),
  );
}

export function isSilenceCheckDue(plant: PlantState, now: number, listeningSince: number): boolean {
  return (
    plantStatusAt(plant.memory.lastReadingAt, now) !== plant.memory.status ||
    isDataLossDue(plant, now, listeningSince) ||
    newlySilent(plant, now).length > 0
  );
}

function endSilences(commit: Commit, plant: PlantState): void {
  plant.memory.silentParameterIds = plant.memory.silentParameterIds.filter((id) => {
    const parameter = plant.parametersById.get(id);
    const watched = parameter !== undefined && parameter.rules.length > 0;
    if (watched && commit.now - parameter.signal.usableTs >= staleAfterMs(parameter.intervalMin)) return true;
    const hasRule = [...plant.rules.values()].some(({ parameterId }) => parameterId === id);
    commit.ledger.resolve(
      plant,
      id,
      commit.now,
      watched ? 'data_returned' : hasRule ? 'rule_disabled' : 'rule_deleted',
    );
    return false;
  });
}

/** Raises and resolves the alerts for a plant or a sensor that has stopped reporting. */
export function checkSilence(commit: Commit, plant: PlantState, listeningSince: number): void {
  const { memory, row } = plant;
  const { now } = commit;
  updateStatus(commit, plant);
  endSilences(commit, plant);

  if (isDataLossDue(plant, now, listeningSince)) {
    memory.lossArmed = false;
    if (!plant.liveAlerts.has(row.id)) {
      const startedAt = memory.lastReadingAt ?? now;
      commit.ledger.open(plant, {
        kind: 'data_loss',
        subjectId: row.id,
        severity: 'critical',
        startedAt,
        openedAt: now,
      });
    }
  }
  for (const parameter of newlySilent(plant, now)) {
    memory.silentParameterIds.push(parameter.id);
    commit.ledger.open(plant, {
      ...ofParameter(parameter),
      kind: 'sensor_silent',
      subjectId: parameter.id,
      severity: parameter.rules.some(({ severity }) => severity === 'critical') ? 'critical' : 'warning',
      startedAt: silentSince(parameter),
      openedAt: now,
    });
  }
}
