import { type Kysely, sql } from 'kysely';
import { bytes, childOf, type Engine, inKeyOrder, key, required } from './columns';

// The large tables have no foreign key: it would cost a look-up for each row, and they are purged in pieces.
export async function createReadingTables({ schema }: Kysely<unknown>, engine: Engine): Promise<void> {
  await schema
    .createTable('channels')
    .addColumn('plantSeq', 'integer', childOf('plants.seq'))
    .addColumn('slot', 'integer', required)
    .addColumn('tag', 'text')
    .addColumn('parameterId', 'text')
    .addPrimaryKeyConstraint('channelsKey', ['plantSeq', 'slot'])
    .execute();
  await schema
    .createTable('plantStates')
    .addColumn('plantSeq', 'integer', (column) => childOf('plants.seq')(column).primaryKey())
    .addColumn('memory', 'text', required)
    .addColumn('signals', bytes(engine), required)
    .execute();
  await schema
    .createTable('readings')
    .addColumn('plantSeq', 'integer', required)
    .addColumn('ts', 'bigint', required)
    .addColumn('data', bytes(engine), required)
    .addPrimaryKeyConstraint('readingsKey', ['plantSeq', 'ts'])
    .$call(inKeyOrder(engine))
    .execute();
  await schema
    .createTable('readingHours')
    .addColumn('plantSeq', 'integer', required)
    .addColumn('hour', 'integer', required)
    .addColumn('pending', 'integer', required)
    .addPrimaryKeyConstraint('readingHoursKey', ['plantSeq', 'hour'])
    .$call(inKeyOrder(engine))
    .execute();
  await schema
    .createIndex('pendingHours')
    .on('readingHours')
    .columns(['hour', 'plantSeq'])
    .where(sql<boolean>`pending > 0`)
    .execute();
  await schema
    .createTable('summaries')
    .addColumn('plantSeq', 'integer', required)
    .addColumn('slot', 'integer', required)
    .addColumn('hour', 'integer', required)
    .addColumn('data', bytes(engine), required)
    .addPrimaryKeyConstraint('summariesKey', ['plantSeq', 'slot', 'hour'])
    .$call(inKeyOrder(engine))
    .execute();
  await schema
    .createTable('lateSpans')
    .addColumn('id', 'text', key)
    .addColumn('plantId', 'text', childOf('plants.id'))
    .addColumn('parameterIds', 'text', required)
    .addColumn('fromTs', 'bigint', required)
    .addColumn('toTs', 'bigint', required)
    .execute();
}
