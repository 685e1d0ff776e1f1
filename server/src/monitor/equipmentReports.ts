import {
  type CollectorMessage,
  type CollectorRequest,
  DAY,
  leadOver,
  LIMITS,
  matchKey,
  MINUTE,
  raisedAt,
} from '@biogas/core';
import type { Commit } from './commit';
import type { PlantState, WatchedEquipment } from './plantState';
import { takesOver } from './takesOver';

const UNKNOWN_NAMES_KEPT = 20;
// Clients age a tile by its report, so they must hear of fresh ones, but not of each.
const REPORT_NOTICE_MS = MINUTE;

/** Keeps the name for set-up to list. One that has stopped coming makes room after a day. */
function noteUnknown(commit: Commit, { memory, row, equipment }: PlantState, name: string): void {
  const known = memory.unknownEquipment.find((one) => one.name === name);
  if (known) return void (known.at = commit.now);
  const kept = memory.unknownEquipment.filter((one) => commit.now - one.at < DAY && !equipment.has(matchKey(one.name)));
  if (kept.length >= UNKNOWN_NAMES_KEPT) return;
  memory.unknownEquipment = [...kept, { name, at: commit.now }];
  commit.announceChange(row.id, 'equipment');
}

/** Resolved by hand, a fault's alert does not return until the fault has gone and come again. */
function followFault({ ledger, now }: Commit, plant: PlantState, item: WatchedEquipment, ts: number): void {
  const { memory } = plant;
  const isFaulty = item.collectorStatus === 'fault';
  if (isFaulty === memory.faultyEquipmentIds.includes(item.id)) return;
  if (!isFaulty) {
    memory.faultyEquipmentIds = memory.faultyEquipmentIds.filter((id) => id !== item.id);
    return ledger.resolve(plant, item.id, ts, 'fault_cleared');
  }
  memory.faultyEquipmentIds.push(item.id);
  const times = { startedAt: ts, openedAt: ts, raisedAt: raisedAt(ts, now) };
  ledger.open(plant, {
    kind: 'equipment_fault',
    subjectId: item.id,
    parameterName: item.name,
    severity: 'warning',
    ...times,
  });
}

export function takeEquipment(
  commit: Commit,
  plant: PlantState,
  message: CollectorMessage,
  { messages, warnings }: CollectorRequest,
): void {
  const { memory, row } = plant;
  const lead = leadOver(message.ts, commit.now);
  const ts = message.ts - lead;
  const requestLead = leadOver(messages.at(-1)?.ts ?? ts, commit.now);
  for (const { name, status } of message.equipment) {
    const item = plant.equipment.get(matchKey(name));
    if (!item) {
      const shown = name.slice(0, LIMITS.nameLength);
      warnings.add(`The plant has no equipment named ${JSON.stringify(shown)}`);
      noteUnknown(commit, plant, shown);
      continue;
    }
    const before = memory.equipmentTs[item.id] ?? -Infinity;
    const newestStamp = before + (memory.equipmentLeads[item.id] ?? 0);
    if (!takesOver(plant, message.ts, requestLead, newestStamp, commit.now)) continue;
    memory.equipmentLeads[item.id] = lead || undefined;
    memory.equipmentTs[item.id] = ts;
    const hasChanged = item.collectorStatus !== status;
    if (hasChanged) commit.equipmentStatuses.set(item.id, (item.collectorStatus = status));
    if (hasChanged || Math.floor(ts / REPORT_NOTICE_MS) !== Math.floor(before / REPORT_NOTICE_MS)) {
      commit.announceChange(row.id, 'equipment');
    }
    followFault(commit, plant, item, ts);
  }
}

/** After a change of set-up. */
export function forgetDeletedEquipment({ ledger, now }: Commit, plant: PlantState): void {
  const ids = new Set([...plant.equipment.values()].map(({ id }) => id));
  plant.memory.faultyEquipmentIds = plant.memory.faultyEquipmentIds.filter((id) => {
    if (!ids.has(id)) ledger.resolve(plant, id, now, 'equipment_deleted');
    return ids.has(id);
  });
}
