import {
  type Bounds,
  canChangeRule,
  idParams,
  LIMITS,
  reachErrors,
  ruleInputSchema,
  rulePatchSchema,
  ruleSchema,
} from '@biogas/core';
import type { Membership } from '../accounts/access';
import { flag, type Queries, type RuleRow } from '../db/tables';
import { access, type Api, NO_CONTENT } from '../http/api';
import { forbidden, invalid, notFound, parseOrRefuse, refuseIfAny } from '../http/errors';
import { editPlant } from './editPlant';
import { newId, repeatableQuery } from './newId';
import type { Services } from '../services';
import { toRule } from './rules';

const FOLLOWS_RANGES = 'This rule follows the parameter’s ranges. Change it in the parameter editor.';

async function findOwnRule(trx: Queries, id: string, member: Membership): Promise<RuleRow> {
  const rule = await trx.selectFrom('rules').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);
  if (canChangeRule(member, rule)) return rule;
  throw rule.ownerId === null ? forbidden() : notFound();
}

async function checkReach(trx: Queries, parameterId: string, limits: Bounds, stored?: Bounds): Promise<void> {
  const quantity = await trx
    .selectFrom('parameters')
    .select(['kind', 'unit'])
    .where('id', '=', parameterId)
    .executeTakeFirstOrThrow(notFound);
  refuseIfAny(reachErrors(quantity, limits, stored));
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
      schema: {
        summary: 'Add a rule',
        params: idParams,
        querystring: repeatableQuery,
        body: ruleInputSchema,
        response: { 200: ruleSchema, 201: ruleSchema },
      },
    },
    async ({ plantId, member, query, body: { plantWide, enabled, ...input }, change }, reply) => {
      const ownerId = plantWide ? null : member.id;
      // Neither the parameter nor the owner of a rule can be changed, so with another it is another rule.
      const id = newId(query, 'rule', plantId, input.parameterId, ownerId);
      const { made, isNew } = await editPlant(change, plantId, async ({ trx, now }) => {
        if (!canChangeRule(member, { ownerId })) throw forbidden();
        const earlier = await trx.selectFrom('rules').selectAll().where('id', '=', id).executeTakeFirst();
        if (earlier) return { made: earlier, isNew: false };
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
        await checkReach(trx, input.parameterId, input);
        const row = { ...input, id, plantId, ownerId, fromRange: null, enabled: flag(enabled), createdAt: now };
        await trx.insertInto('rules').values(row).execute();
        return { made: row, isNew: true };
      });
      return reply.code(isNew ? 201 : 200).send(toRule(made));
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
        await checkReach(trx, parameterId, update, old);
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
