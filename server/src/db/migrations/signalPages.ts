import type { Kysely } from 'kysely';
import { bytes, childOf, type Engine, required } from './columns';

export async function createSignalPages({ schema }: Kysely<unknown>, engine: Engine): Promise<void> {
  await schema
    .createTable('signalPages')
    .addColumn('plantSeq', 'integer', childOf('plants.seq'))
    .addColumn('page', 'integer', required)
    .addColumn('data', bytes(engine), required)
    .addPrimaryKeyConstraint('signalPagesKey', ['plantSeq', 'page'])
    .execute();
}
