import { matchKey, toIso, type UnmappedTag } from '@biogas/core';
import type { ChannelRow, FormerTag, ParameterRow, PlantRow, Queries } from '../db/tables';
import { invalid, notFound } from '../http/errors';
import type { Commit } from '../monitor/commit';
import { MAX_SLOT } from '../readings/rowFormat';
import { formerTagsOf } from '../readings/series';
import { hasOwnReading } from '../readings/signal';
import { loadSignals } from '../readings/signalStorage';

async function findChannel(
  trx: Queries,
  plantSeq: number,
  tag: string,
): Promise<{ known?: ChannelRow; count: number }> {
  const channels = await trx.selectFrom('channels').selectAll().where('plantSeq', '=', plantSeq).execute();
  const known = channels.find((channel) => channel.tag !== null && matchKey(channel.tag) === matchKey(tag));
  return { known, count: channels.length };
}

async function saveChannel(trx: Queries, row: ChannelRow): Promise<void> {
  await trx
    .insertInto('channels')
    .values(row)
    .onConflict((conflict) => conflict.columns(['plantSeq', 'slot']).doUpdateSet(row))
    .execute();
}

/** The channel for a parameter's tag. One that `isKnown` may bring readings with it. */
export async function openChannel(
  trx: Queries,
  plantSeq: number,
  tag: string,
): Promise<{ slot: number; isKnown: boolean }> {
  const { known, count } = await findChannel(trx, plantSeq, tag);
  const slot = known?.slot ?? count;
  if (slot > MAX_SLOT) throw invalid({ tag: 'This plant has had too many tags' });
  await saveChannel(trx, { plantSeq, slot, tag, dismissed: 0 });
  return { slot, isKnown: known !== undefined };
}

/** The tags whose readings a parameter keeps as its history once it is on `slot`. */
export async function formerTagsAfter(commit: Commit, old: ParameterRow, slot: number): Promise<FormerTag[]> {
  const earlier = formerTagsOf(old).filter((former) => former.slot !== slot);
  const signal = (await commit.plant(old.plantId))?.channels[old.slot]?.signal;
  if (slot === old.slot || !signal || !hasOwnReading(signal)) return earlier;
  return [...earlier, { slot: old.slot, until: Math.max(commit.now, signal.ts) + 1 }];
}

export async function listUnmappedTags(db: Queries, plantId: string): Promise<UnmappedTag[]> {
  const [channels, signalOf] = await Promise.all([
    db
      .selectFrom('channels')
      .innerJoin('plants', 'plants.seq', 'channels.plantSeq')
      .select(['slot', 'tag'])
      .where('plants.id', '=', plantId)
      .where('dismissed', '=', 0)
      .where('slot', 'not in', db.selectFrom('parameters').select('slot').where('plantId', '=', plantId))
      .orderBy('slot')
      .execute(),
    loadSignals(db, [plantId]),
  ]);
  return channels.flatMap(({ slot, tag }) => {
    const signal = signalOf(plantId, slot);
    return tag !== null && hasOwnReading(signal)
      ? [{ tag, lastValue: signal.value, lastSeenAt: toIso(signal.ts) }]
      : [];
  });
}

/** Takes a tag off the list, which makes room for another. It goes on keeping its readings. */
export async function dismissTag(commit: Commit, plant: PlantRow, tag: string): Promise<void> {
  const { known } = await findChannel(commit.trx, plant.seq, tag);
  if (!known) throw notFound();
  const user = (await commit.plant(plant.id))?.channels[known.slot]?.parameter;
  if (user) throw invalid({ tag: `${user.name} uses this tag` });
  await saveChannel(commit.trx, { ...known, dismissed: 1 });
}
