import { randomUUID } from 'node:crypto';
import { canChangeRule, idParams, LIMITS, ruleInputSchema, rulePatchSchema, ruleSchema } from '@biogas/core';
import type { Membership } from '../accounts/access';
import { flag, type Queries, type RuleRow } from '../db/tables';
import { access, type Api, NO_CONTENT } from '../http/api';
import { forbidden, invalid, notFound, parseOrRefuse } from '../http/errors';
import { editPlant } from './editPlant';
import type { Services } from '../services';
import { toRule } from './rules';

const FOLLOWS_RANGES = 'This rule follows the parameter’s ranges. Change it in the parameter editor.';

async function findOwnRule(trx: Queries, id: string, member: Membership): Promise<RuleRow> {
  const rule = await trx.selectFrom('rules').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);
  if (canChangeRule(member, rule)) return rule;
  throw rule.ownerId === null ? forbidden() : notFound();
}

export function ruleRoutes(api: Api, { db }: Services): void {
  api.get(
    '/plants/:id/rules',
    {
      config: access('view', 'plant'),
      schema: { summary: 'Plant-wide rules and your own', params: idParams, response: { 200: ruleSchema.array() } },
    },
    async ({ plantId, member }) => {
      const rules = await db.read
        .selectFrom('rules')
        .selectAll()
        .where('plantId', '=', plantId)
        .where((eb) => eb('ownerId', 'is', null).or('ownerId', '=', member.id))
        .orderBy('createdAt')
        .orderBy('severity', 'desc')
        .orderBy('id')
        .execute();
      return rules.map(toRule);
    },
  );

  api.post(
    '/plants/:id/rules',
    {
      config: access('operate', 'plant'),
      schema: { summary: 'Add a rule', params: idParams, body: ruleInputSchema, response: { 201: ruleSchema } },
    },
    async ({ plantId, member, body: { plantWide, enabled, ...input }, change }, reply) => {
      const ownerId = plantWide ? null : member.id;
      const rule = await editPlant(change, plantId, async ({ trx, now }) => {
        if (!canChangeRule(member, { ownerId })) throw forbidden();
        const ofParameter = await trx
          .selectFrom('parameters')
          .leftJoin('rules', 'rules.parameterId', 'parameters.id')
          .select('rules.id')
          .where('parameters.id', '=', input.parameterId)
          .where('parameters.plantId', '=', plantId)
          .execute();
        if (ofParameter.length === 0) throw invalid({ parameterId: 'Choose one of this plant’s parameters' });
        if (ofParameter.length >= LIMITS.rulesPerParameter) {
          throw invalid({ parameterId: `A parameter can have at most ${LIMITS.rulesPerParameter} rules` });
        }
        const row = {
          ...input,
          id: randomUUID(),
          plantId,
          ownerId,
          fromRange: null,
          enabled: flag(enabled),
          createdAt: now,
        };
        await trx.insertInto('rules').values(row).execute();
        return toRule(row);
      });
      return reply.code(201).send(rule);
    },
  );

  api.patch(
    '/rules/:id',
    {
      config: access('operate', 'rule'),
      schema: { summary: 'Change a rule', params: idParams, body: rulePatchSchema, response: { 200: ruleSchema } },
    },
    ({ params, plantId, member, body, change }) =>
      editPlant(change, plantId, async ({ trx }) => {
        const old = await findOwnRule(trx, params.id, member);
        const { parameterId, plantWide, enabled, ...limits } = parseOrRefuse(ruleInputSchema, {
          ...toRule(old),
          ...body,
        });
        const update = { ...limits, enabled: flag(enabled) };
        const fixed = (['condition', 'low', 'high', 'severity'] as const).find((field) => update[field] !== old[field]);
        if (old.fromRange && fixed) throw invalid({ [fixed]: FOLLOWS_RANGES });
        await trx.updateTable('rules').set(update).where('id', '=', old.id).execute();
        return toRule({ ...old, ...update });
      }),
  );

  api.delete(
    '/rules/:id',
    { config: access('operate', 'rule'), schema: { summary: 'Delete a rule', params: idParams, response: NO_CONTENT } },
    async ({ params, plantId, member, change }, reply) => {
      await editPlant(change, plantId, async ({ trx }) => {
        const rule = await findOwnRule(trx, params.id, member);
        if (rule.fromRange) throw invalid({ id: FOLLOWS_RANGES });
        await trx.deleteFrom('rules').where('id', '=', rule.id).execute();
      });
      return reply.code(204).send();
    },
  );
}
