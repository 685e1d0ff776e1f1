import type { Kysely } from 'kysely';
import { childOf, key, required, unique } from './columns';

export async function createPlantTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('plants')
    .addColumn('id', 'text', key)
    .addColumn('seq', 'integer', unique)
    .addColumn('orgId', 'text', (column) => column.notNull().references('organisations.id'))
    .addColumn('name', 'text', required)
    .addColumn('siteCode', 'text', required)
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('capacityNm3h', 'double precision', required)
    .addColumn('standardName', 'text')
    .addColumn('purityThresholdPct', 'double precision', required)
    .addColumn('ingestKeyHash', 'text', unique)
    .addColumn('deletedAt', 'bigint')
    .execute();
  await schema.createIndex('plantsByOrganisation').on('plants').column('orgId').execute();
  await schema
    .createTable('equipment')
    .addColumn('id', 'text', key)
    .addColumn('plantId', 'text', childOf('plants.id'))
    .addColumn('name', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('collectorStatus', 'text', required)
    .addColumn('manualStatus', 'text')
    .addColumn('note', 'text')
    .execute();
  await schema.createIndex('equipmentByPlant').on('equipment').column('plantId').execute();
  await schema
    .createTable('parameters')
    .addColumn('id', 'text', key)
    .addColumn('plantId', 'text', childOf('plants.id'))
    .addColumn('position', 'integer', required)
    .addColumn('kind', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('tag', 'text', required)
    .addColumn('slot', 'integer', required)
    .addColumn('unit', 'text', required)
    .addColumn('optMin', 'double precision')
    .addColumn('optMax', 'double precision')
    .addColumn('alarmMin', 'double precision')
    .addColumn('alarmMax', 'double precision')
    .addColumn('equipmentId', 'text', (column) => column.references('equipment.id').onDelete('set null'))
    .addColumn('intervalMin', 'double precision')
    .addColumn('rangeAlerts', 'integer', required)
    .addUniqueConstraint('parametersBySlot', ['plantId', 'slot'])
    .execute();
}
