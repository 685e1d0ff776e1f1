import {
  chosenName,
  defaultName,
  KINDS,
  LIMITS,
  matchKey,
  optimalBounds,
  type ParameterInput,
  parameterInputSchema,
  type ParameterPatch,
  possibleValues,
  reachErrors,
  sameBounds,
} from '@biogas/core';
import { flag, type ParameterRow, type PlantRow, type Queries } from '../db/tables';
import { invalid, notFound, parseOrRefuse, refuseIfAny } from '../http/errors';
import type { Commit } from '../monitor/commit';
import { invalidateSummaries } from '../readings/summariser';
import { syncRangeRules } from './rules';
import { formerTagsAfter, openChannel } from './tags';

function parametersOf(trx: Queries, plantId: string): Promise<ParameterRow[]> {
  return trx.selectFrom('parameters').selectAll().where('plantId', '=', plantId).execute();
}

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

interface Target {
  id: string;
  /** What it replaces. */
  old?: ParameterRow;
  keepHistory?: boolean;
}

async function saveParameter(
  commit: Commit,
  plant: PlantRow,
  input: ParameterInput,
  { id, old, keepHistory }: Target,
): Promise<void> {
  const { trx } = commit;
  const others = (await parametersOf(trx, plant.id)).filter((other) => other.id !== id);
  await checkInput(trx, plant.id, input, others);
  const measuresTheSame = old?.kind === input.kind && old.unit === input.unit;
  refuseIfAny(reachErrors(input, input, measuresTheSame ? old : undefined));

  const { slot, isKnown } = await openChannel(trx, plant.seq, input.tag);
  const row: ParameterRow = {
    ...input,
    id,
    plantId: plant.id,
    position: old?.position ?? Math.max(0, ...others.map(({ position }) => position)) + 1,
    name: input.name ?? defaultName(input),
    slot,
    formerTags: JSON.stringify(old && keepHistory ? await formerTagsAfter(commit, old, slot) : []),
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
      old.formerTags !== row.formerTags ||
      old.kind !== row.kind ||
      old.intervalMin !== row.intervalMin ||
      !sameBounds(possibleValues(old, plant.capacityNm3h), possibleValues(row, plant.capacityNm3h))
    : isKnown || KINDS[row.kind].fixedUnit !== undefined;
  const rangesChange = old && !sameBounds(optimalBounds(old), optimalBounds(row));
  if (figuresChange || rangesChange) await invalidateSummaries(trx, plant.seq, { rangesOnly: !figuresChange });
}

/** False for a repeat, which changes nothing. */
export async function addParameter(
  commit: Commit,
  plant: PlantRow,
  id: string,
  input: ParameterInput,
): Promise<boolean> {
  if ((await parametersOf(commit.trx, plant.id)).some((made) => made.id === id)) return false;
  await saveParameter(commit, plant, input, { id });
  return true;
}

export async function changeParameter(
  commit: Commit,
  plant: PlantRow,
  id: string,
  patch: ParameterPatch,
): Promise<void> {
  const { swapTags, keepHistory: asked, ...fields } = patch;
  const all = await parametersOf(commit.trx, plant.id);
  const old = all.find((parameter) => parameter.id === id);
  if (!old) throw notFound();
  const hasWantedTag = (other: ParameterRow): boolean =>
    other !== old && matchKey(other.tag) === matchKey(fields.tag ?? old.tag);
  const partner = swapTags ? all.find(hasWantedTag) : undefined;
  // After a swap, each one's former tag is the other's instrument.
  const keepHistory = asked ?? !partner;

  function save(row: ParameterRow, changes: typeof fields): Promise<void> {
    const stored = {
      ...row,
      name: chosenName(row),
      rangeAlerts: row.rangeAlerts === 1,
      alwaysNotify: row.alwaysNotify === 1,
    };
    const input = parseOrRefuse(parameterInputSchema, { ...stored, ...changes });
    return saveParameter(commit, plant, input, { id: row.id, old: row, keepHistory });
  }

  if (partner) {
    // It lets go of its tag first, since no two parameters may hold one.
    await commit.trx.updateTable('parameters').set({ tag: '', slot: -1 }).where('id', '=', id).execute();
    await save(partner, { tag: old.tag });
  }
  await save(old, fields);
}
