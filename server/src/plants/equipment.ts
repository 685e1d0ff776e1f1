import { byName, DAY, type Equipment, isCurrent, LIMITS, matchKey, toIso, type UnmatchedEquipment } from '@biogas/core';
import type { EquipmentRow, Queries } from '../db/tables';
import { invalid } from '../http/errors';
import type { Commit } from '../monitor/commit';
import { type PlantMemory, readMemory } from '../monitor/plantMemory';

async function memoryOf(db: Queries, plantId: string): Promise<PlantMemory> {
  const row = await db
    .selectFrom('plants')
    .innerJoin('plantStates', 'plantStates.plantSeq', 'plants.seq')
    .select('memory')
    .where('id', '=', plantId)
    .executeTakeFirst();
  return readMemory(row?.memory);
}

function toEquipment({ manualStatus, ...row }: EquipmentRow, { equipmentTs }: PlantMemory, now: number): Equipment {
  const reportedAt = equipmentTs[row.id] ?? null;
  const reported = reportedAt !== null && isCurrent(reportedAt, null, now) ? row.collectorStatus : 'unknown';
  const statusSource = manualStatus ? 'manual' : 'collector';
  return { ...row, status: manualStatus ?? reported, statusSource, reportedAt: toIso(reportedAt) };
}

export async function listEquipment(db: Queries, plantId: string, now: number): Promise<Equipment[]> {
  const [rows, memory] = await Promise.all([
    db.selectFrom('equipment').selectAll().where('plantId', '=', plantId).execute(),
    memoryOf(db, plantId),
  ]);
  return rows.map((row) => toEquipment(row, memory, now)).sort(byName);
}

/** The names that the collector has reported in the last day, and that no equipment has. */
export async function listUnmatchedEquipment(db: Queries, plantId: string, now: number): Promise<UnmatchedEquipment[]> {
  const [equipment, { unknownEquipment }] = await Promise.all([listEquipment(db, plantId, now), memoryOf(db, plantId)]);
  const known = new Set(equipment.map(({ name }) => matchKey(name)));
  return unknownEquipment
    .filter(({ name, at }) => now - at < DAY && !known.has(matchKey(name)))
    .map(({ name, at }) => ({ name, lastSeenAt: toIso(at) }));
}

export async function saveEquipment({ trx, now }: Commit, row: EquipmentRow): Promise<Equipment> {
  const others = (await listEquipment(trx, row.plantId, now)).filter(({ id }) => id !== row.id);
  if (others.some(({ name }) => matchKey(name) === matchKey(row.name))) {
    throw invalid({ name: 'The plant already has equipment of this name' });
  }
  if (others.length >= LIMITS.equipmentPerPlant) {
    throw invalid({ name: `A plant can have at most ${LIMITS.equipmentPerPlant} items of equipment` });
  }
  await trx
    .insertInto('equipment')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  return toEquipment(row, await memoryOf(trx, row.plantId), now);
}
