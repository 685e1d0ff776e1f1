import { type Parameter, type ParameterKind, possibleValues } from '@biogas/core';
import type { Queries } from '../db/tables';
import { hasReported, toLatest } from './signal';
import { loadSignals } from './signalStorage';

export async function listParameters(db: Queries, plantIds: string[], kind?: ParameterKind): Promise<Parameter[]> {
  const all = db
    .selectFrom('parameters')
    .innerJoin('plants', 'plants.id', 'parameters.plantId')
    .selectAll('parameters')
    .select('capacityNm3h')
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
  const [rows, signalOf] = await Promise.all([
    (kind ? all.where('kind', '=', kind) : all).execute(),
    loadSignals(db, plantIds),
  ]);
  return rows.map(({ slot, position, keptDelays, formerTags, enabledRules, capacityNm3h, ...shown }) => {
    const signal = signalOf(shown.plantId, slot);
    return {
      ...shown,
      rangeAlerts: shown.rangeAlerts === 1,
      alwaysNotify: shown.alwaysNotify === 1,
      watched: Boolean(enabledRules),
      latest: hasReported(signal) ? toLatest(signal, possibleValues(shown, capacityNm3h)) : null,
    };
  });
}
