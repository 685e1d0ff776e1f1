import { type Equipment, LIMITS, matchKey } from '@biogas/core';
import type { EquipmentRow, Queries } from '../db/tables';
import { invalid } from '../http/errors';

function toEquipment({ manualStatus, ...row }: EquipmentRow): Equipment {
  return { ...row, status: manualStatus ?? row.collectorStatus, statusSource: manualStatus ? 'manual' : 'collector' };
}

export async function listEquipment(db: Queries, plantId: string): Promise<Equipment[]> {
  const rows = await db.selectFrom('equipment').selectAll().where('plantId', '=', plantId).execute();
  return rows.map(toEquipment).sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));
}

export async function saveEquipment(trx: Queries, row: EquipmentRow): Promise<Equipment> {
  const others = (await listEquipment(trx, row.plantId)).filter(({ id }) => id !== row.id);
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
  return toEquipment(row);
}
