import { type Kysely, sql } from 'kysely';
import { childOf, key, required } from './columns';

export async function createAlertTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('rules')
    .addColumn('id', 'text', key)
    .addColumn('plantId', 'text', childOf('plants.id'))
    .addColumn('parameterId', 'text', childOf('parameters.id'))
    .addColumn('ownerId', 'text', (column) => column.references('members.id').onDelete('cascade'))
    .addColumn('fromRange', 'text')
    .addColumn('condition', 'text', required)
    .addColumn('low', 'double precision')
    .addColumn('high', 'double precision')
    .addColumn('delayMin', 'integer', required)
    .addColumn('severity', 'text', required)
    .addColumn('enabled', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('rulesByPlant').on('rules').column('plantId').execute();
  await schema.createIndex('rulesByParameter').on('rules').column('parameterId').execute();

  // An alert outlives its rule, parameter and people, so it copies what it shows and has no key to them.
  await schema
    .createTable('alerts')
    .addColumn('id', 'text', key)
    .addColumn('orgId', 'text', required)
    .addColumn('plantId', 'text', childOf('plants.id'))
    .addColumn('kind', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('ownerId', 'text')
    .addColumn('parameterId', 'text')
    .addColumn('parameterName', 'text')
    .addColumn('unit', 'text')
    .addColumn('condition', 'text')
    .addColumn('low', 'double precision')
    .addColumn('high', 'double precision')
    .addColumn('severity', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('late', 'integer', required)
    .addColumn('peakValue', 'double precision')
    .addColumn('startedAt', 'bigint', required)
    .addColumn('openedAt', 'bigint', required)
    .addColumn('ackBy', 'text')
    .addColumn('ackByName', 'text')
    .addColumn('ackAt', 'bigint')
    .addColumn('ackNote', 'text')
    .addColumn('resolvedAt', 'bigint')
    .addColumn('resolution', 'text')
    .addColumn('resolvedBy', 'text')
    .addColumn('resolvedByName', 'text')
    .execute();
  const live = sql<boolean>`state <> 'resolved'`;
  await schema.createIndex('oneLiveAlert').unique().on('alerts').column('subjectId').where(live).execute();
  // SQLite counts from a partial index alone only if it also holds the columns of its condition.
  await schema
    .createIndex('liveAlertsByPlant')
    .on('alerts')
    .columns(['plantId', 'state', 'subjectId', 'id'])
    .where(live)
    .execute();
  await schema.createIndex('alertsByOrganisation').on('alerts').columns(['orgId', 'startedAt', 'id']).execute();
  await schema.createIndex('alertsByPlant').on('alerts').columns(['plantId', 'startedAt', 'id']).execute();
  await schema.createIndex('alertsBySubject').on('alerts').columns(['subjectId', 'resolvedAt']).execute();
  await schema
    .createIndex('alertsNeedingAttention')
    .on('alerts')
    .columns(['orgId', 'startedAt', 'id', 'plantId', 'severity', 'state', 'ackAt'])
    .where(sql<boolean>`"ackAt" is null and (state = 'open' or severity = 'critical')`)
    .execute();

  await schema
    .createTable('acknowledgements')
    .addColumn('alertId', 'text', childOf('alerts.id'))
    .addColumn('position', 'integer', required)
    .addColumn('actionId', 'text')
    .addColumn('at', 'bigint', required)
    .addColumn('byId', 'text')
    .addColumn('byName', 'text', required)
    .addColumn('note', 'text')
    .addPrimaryKeyConstraint('acknowledgementsKey', ['alertId', 'position'])
    .execute();
}
