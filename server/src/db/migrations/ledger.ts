import { type ColumnDataType, type Kysely, sql } from 'kysely';
import { childOf, key, required } from './columns';

/** A column with a fourth entry is required, and has that in the rows that exist. */
const COLUMNS: [table: string, name: string, type: ColumnDataType, fill?: number | string][] = [
  ['parameters', 'keptDelays', 'text', '{}'],
  ['parameters', 'deadband', 'double precision'],
  ['parameters', 'alwaysNotify', 'integer', 0],
  ['alerts', 'revision', 'integer', 1],
  ['alerts', 'ownerName', 'text'],
  ['alerts', 'slot', 'integer'],
  ['alerts', 'cause', 'text'],
  ['alerts', 'anchorTs', 'bigint', 0],
  ['alerts', 'raisedAt', 'bigint'],
  ['alerts', 'coveredBy', 'text'],
  ['alerts', 'muted', 'integer', 0],
  ['alerts', 'alwaysNotify', 'integer', 0],
  ['alerts', 'needsAttention', 'integer', 0],
  ['alerts', 'backInRange', 'integer', 0],
  ['alerts', 'ackTappedAt', 'bigint'],
  ['alerts', 'ackReadingTs', 'bigint'],
  ['alerts', 'resolveNote', 'text'],
  ['acknowledgements', 'type', 'text', 'acknowledged'],
  ['acknowledgements', 'tappedAt', 'bigint'],
];

export async function addLedgerColumns(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  for (const [table, name, type, fill] of COLUMNS) {
    await schema
      .alterTable(table)
      .addColumn(name, type, (column) => (fill === undefined ? column : column.notNull().defaultTo(fill)))
      .execute();
  }
  await schema.dropIndex('alertsNeedingAttention').execute();
  await schema.dropIndex('liveAlertsByPlant').execute();
  await sql`
    update alerts set
      "ownerName" = (select name from users where users.id = "ownerId"),
      slot = (select slot from parameters where parameters.id = "parameterId"),
      "anchorTs" = "openedAt",
      "raisedAt" = case when late = 0 then "openedAt" end,
      "ackReadingTs" = case when kind = 'threshold' and "ackAt" <= coalesce("resolvedAt", "ackAt") then "ackAt" end,
      "needsAttention" = case
        when "ackAt" is not null then 0
        when state = 'open' or (severity = 'critical' and resolution in ('back_in_range', 'data_returned')) then 1
        else 0
      end`.execute(db);

  // SQLite counts from a partial index alone only if it also holds the columns of its condition.
  // With that column second, it also prefers this index to the one of all the organisation's alerts.
  await schema
    .createIndex('alertsNeedingAttention')
    .on('alerts')
    .columns(['orgId', 'needsAttention', 'startedAt', 'id', 'plantId', 'severity', 'state'])
    .where(sql<boolean>`"needsAttention" = 1`)
    .execute();
  await schema
    .createIndex('liveAlertsByPlant')
    .on('alerts')
    .columns(['plantId', 'state', 'coveredBy', 'severity', 'muted'])
    .where(sql<boolean>`state <> 'resolved'`)
    .execute();
  await schema
    .createIndex('coveredAlerts')
    .on('alerts')
    .column('coveredBy')
    .where(sql<boolean>`"coveredBy" is not null`)
    .execute();

  // Like an alert, a mute is a record that outlives its parameter and people.
  await schema
    .createTable('mutes')
    .addColumn('id', 'text', key)
    .addColumn('plantId', 'text', childOf('plants.id'))
    .addColumn('parameterId', 'text')
    .addColumn('parameterName', 'text')
    .addColumn('reason', 'text', required)
    .addColumn('byId', 'text')
    .addColumn('byName', 'text', required)
    .addColumn('startedAt', 'bigint', required)
    .addColumn('until', 'bigint', required)
    .addColumn('isOver', 'integer', required)
    .addColumn('endedById', 'text')
    .addColumn('endedByName', 'text')
    .execute();
  await schema.createIndex('mutesByPlant').on('mutes').columns(['plantId', 'until']).execute();

  // Summaries made before this have a longer layout, and may hold impossible values or too short a hold for a slow
  // analyser. The readings answer for them until they have been remade.
  await sql`delete from summaries`.execute(db);
  await sql`update "readingHours" set pending = pending + 1`.execute(db);
}
