import { randomUUID } from 'node:crypto';
import { defaultName, KINDS, LIMITS, matchKey, optimalBounds, type ParameterInput, sameBounds } from '@biogas/core';
import { syncRangeRules } from './rules';
import { flag, type ParameterRow, type PlantRow, type Queries } from '../db/tables';
import { invalid } from '../http/errors';
import type { Commit } from '../monitor/commit';
import { MAX_SLOT } from '../readings/rowFormat';
import { invalidateSummaries } from '../readings/summariser';

async function checkInput(trx: Queries, plantId: string, input: ParameterInput, others: ParameterRow[]): Promise<void> {
  const sameTag = others.find(({ tag }) => matchKey(tag) === matchKey(input.tag));
  if (sameTag) throw invalid({ tag: `${sameTag.name} already uses this tag` });
  const { fixedUnit, label } = KINDS[input.kind];
  if (fixedUnit && others.some(({ kind }) => kind === input.kind)) {
    throw invalid({ kind: `A plant has one ${label}, which its figures use. Make a second one custom.` });
  }
  if (others.length >= LIMITS.parametersPerPlant) {
    throw invalid({ tag: `A plant can have at most ${LIMITS.parametersPerPlant} parameters` });
  }
  if (input.equipmentId === null) return;
  await trx
    .selectFrom('equipment')
    .select('id')
    .where('id', '=', input.equipmentId)
    .where('plantId', '=', plantId)
    .executeTakeFirstOrThrow(() => invalid({ equipmentId: 'Choose one of this plant’s equipment' }));
}

/** Gives the tag's channel to a parameter. `adopted` says that the tag may bring history with it. */
async function claimChannel(
  trx: Queries,
  plantSeq: number,
  parameterId: string,
  tag: string,
): Promise<{ slot: number; adopted: boolean }> {
  const channels = await trx.selectFrom('channels').selectAll().where('plantSeq', '=', plantSeq).execute();
  const known = channels.find((channel) => channel.tag !== null && matchKey(channel.tag) === matchKey(tag));
  const slot = known?.slot ?? channels.length;
  if (slot > MAX_SLOT) throw invalid({ tag: 'This plant has had too many tags' });
  // Its former tag is freed; what was stored under it stays the parameter's history.
  await trx
    .updateTable('channels')
    .set({ tag: null })
    .where('plantSeq', '=', plantSeq)
    .where('parameterId', '=', parameterId)
    .execute();
  await trx
    .insertInto('channels')
    .values({ plantSeq, slot, tag, parameterId })
    .onConflict((row) => row.columns(['plantSeq', 'slot']).doUpdateSet({ tag, parameterId }))
    .execute();
  return { slot, adopted: known !== undefined && known.parameterId === null };
}

/** Adds a parameter, or replaces `old`. Returns its id. */
export async function saveParameter(
  commit: Commit,
  plant: PlantRow,
  input: ParameterInput,
  old?: ParameterRow,
): Promise<string> {
  const { trx } = commit;
  const id = old?.id ?? randomUUID();
  const others = await trx
    .selectFrom('parameters')
    .selectAll()
    .where('plantId', '=', plant.id)
    .where('id', '<>', id)
    .execute();
  await checkInput(trx, plant.id, input, others);

  const { slot, adopted } = await claimChannel(trx, plant.seq, id, input.tag);
  const row: ParameterRow = {
    ...input,
    id,
    plantId: plant.id,
    position: old?.position ?? Math.max(0, ...others.map(({ position }) => position)) + 1,
    name: input.name ?? defaultName(input),
    slot,
    rangeAlerts: flag(input.rangeAlerts),
    alwaysNotify: flag(input.alwaysNotify),
    keptDelays: old?.keptDelays ?? '{}',
  };
  await trx
    .insertInto('parameters')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await syncRangeRules(commit, row);

  const figuresChange = old
    ? old.slot !== slot ||
      old.kind !== row.kind ||
      old.intervalMin !== row.intervalMin ||
      !sameBounds(optimalBounds(old), optimalBounds(row))
    : adopted || KINDS[row.kind].fixedUnit !== undefined;
  if (figuresChange) await invalidateSummaries(trx, plant.seq);
  return id;
}

/** Its tag becomes unmapped again, so adding it back finds that tag's history. */
export async function deleteParameter(trx: Queries, plant: PlantRow, id: string): Promise<void> {
  await trx
    .updateTable('channels')
    .set({ parameterId: null })
    .where('plantSeq', '=', plant.seq)
    .where('parameterId', '=', id)
    .execute();
  await trx.deleteFrom('parameters').where('id', '=', id).execute();
}
