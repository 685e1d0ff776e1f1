import { type Kysely, sql } from 'kysely';
import { bytes, childOf, type Engine, key, required } from './columns';

export async function createReportTables({ schema }: Kysely<unknown>, engine: Engine): Promise<void> {
  // A report outlives whoever asked for it, so it has no key to them.
  await schema
    .createTable('reports')
    .addColumn('id', 'text', key)
    .addColumn('plantId', 'text', childOf('plants.id'))
    .addColumn('plantName', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('periodStart', 'text', required)
    .addColumn('periodEnd', 'text', required)
    .addColumn('csv', 'integer', required)
    .addColumn('createdBy', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('status', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('error', 'text')
    .addColumn('summary', 'text')
    .execute();
  await schema.createIndex('reportsByPlant').on('reports').columns(['plantId', 'createdAt']).execute();
  await schema
    .createIndex('waitingReports')
    .on('reports')
    .column('createdAt')
    .where(sql<boolean>`status = 'generating'`)
    .execute();

  await schema
    .createTable('reportParts')
    .addColumn('reportId', 'text', childOf('reports.id'))
    .addColumn('format', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('data', bytes(engine), required)
    .addPrimaryKeyConstraint('reportPartsKey', ['reportId', 'format', 'position'])
    .execute();
}
