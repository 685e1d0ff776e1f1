import { randomUUID } from 'node:crypto';
import { type AlertRule, rangeRules } from '@biogas/core';
import type { ParameterRow, RuleRow } from '../db/tables';
import type { Commit } from '../monitor/commit';

export function toRule({ createdAt, ...row }: RuleRow): AlertRule {
  return { ...row, plantWide: row.ownerId === null, enabled: row.enabled === 1 };
}

/** Keeps a parameter's two plant-wide rules in step with its ranges. Their delays outlast a time without them. */
export async function syncRangeRules({ trx, now }: Commit, parameter: ParameterRow): Promise<void> {
  const wanted = parameter.rangeAlerts ? rangeRules(parameter) : [];
  const existing = await trx
    .selectFrom('rules')
    .select(['id', 'fromRange', 'delayMin'])
    .where('parameterId', '=', parameter.id)
    .where('fromRange', 'is not', null)
    .execute();

  const delays = JSON.parse(parameter.keptDelays) as Record<string, number>;
  for (const { id, fromRange, delayMin } of existing) {
    delays[String(fromRange)] = delayMin;
    const rule = wanted.find((candidate) => candidate.fromRange === fromRange);
    if (rule) await trx.updateTable('rules').set(rule).where('id', '=', id).execute();
    else await trx.deleteFrom('rules').where('id', '=', id).execute();
  }
  for (const rule of wanted) {
    if (existing.some(({ fromRange }) => fromRange === rule.fromRange)) continue;
    const { id: parameterId, plantId } = parameter;
    await trx
      .insertInto('rules')
      .values({
        ...rule,
        id: randomUUID(),
        plantId,
        parameterId,
        ownerId: null,
        delayMin: delays[rule.fromRange] ?? 0,
        enabled: 1,
        createdAt: now,
      })
      .execute();
  }
  await trx
    .updateTable('parameters')
    .set({ keptDelays: JSON.stringify(delays) })
    .where('id', '=', parameter.id)
    .execute();
}
