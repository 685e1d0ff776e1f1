import { type Parameter, type ParameterKind, toIso, type UnmappedTag } from '@biogas/core';
import type { Queries } from '../db/tables';
import { decodeSignal, hasReported, toLatest } from '../readings/signal';

async function signalsByPlant(db: Queries, plantIds: string[]): Promise<Map<string, Uint8Array>> {
  const rows = await db
    .selectFrom('plants')
    .innerJoin('plantStates', 'plantStates.plantSeq', 'plants.seq')
    .select(['id', 'signals'])
    .where('id', 'in', plantIds)
    .execute();
  return new Map(rows.map(({ id, signals }) => [id, signals]));
}

export async function listParameters(db: Queries, plantIds: string[], kind?: ParameterKind): Promise<Parameter[]> {
  const all = db
    .selectFrom('parameters')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('rules')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('rules.parameterId', '=', 'parameters.id')
        .where('enabled', '=', 1)
        .as('enabledRules'),
    )
    .where('plantId', 'in', plantIds)
    .orderBy('position');
  const [rows, signals] = await Promise.all([
    (kind ? all.where('kind', '=', kind) : all).execute(),
    signalsByPlant(db, plantIds),
  ]);
  return rows.map(({ slot, position, keptDelays, enabledRules, ...shown }) => {
    const signal = decodeSignal(signals.get(shown.plantId), slot);
    return {
      ...shown,
      rangeAlerts: shown.rangeAlerts === 1,
      alwaysNotify: shown.alwaysNotify === 1,
      watched: Boolean(enabledRules),
      latest: hasReported(signal) ? toLatest(signal) : null,
    };
  });
}

export async function listUnmappedTags(db: Queries, plantId: string): Promise<UnmappedTag[]> {
  const [channels, signals] = await Promise.all([
    db
      .selectFrom('channels')
      .innerJoin('plants', 'plants.seq', 'channels.plantSeq')
      .select(['slot', 'tag'])
      .where('plants.id', '=', plantId)
      .where('parameterId', 'is', null)
      .orderBy('slot')
      .execute(),
    signalsByPlant(db, [plantId]),
  ]);
  return channels.flatMap(({ slot, tag }) => {
    const signal = decodeSignal(signals.get(plantId), slot);
    return tag !== null && hasReported(signal) ? [{ tag, lastValue: signal.value, lastSeenAt: toIso(signal.ts) }] : [];
  });
}
