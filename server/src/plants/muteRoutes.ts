import { randomUUID } from 'node:crypto';
import { DAY, idParams, LIMITS, MINUTE, muteInputSchema, muteSchema } from '@biogas/core';
import type { UpdateQueryBuilder, UpdateResult } from 'kysely';
import { toMute } from '../alerts/mutes';
import type { MuteRow, Tables } from '../db/tables';
import { access, type Api, NO_CONTENT } from '../http/api';
import { invalid } from '../http/errors';
import type { Commit } from '../monitor/commit';
import { editPlant } from './editPlant';

/** A device whose clock is a little fast may ask for the longest mute, and gets just that. */
function checkEnd(until: number, now: number): number {
  const latest = now + LIMITS.muteDays * DAY;
  if (until <= now) throw invalid({ until: 'Choose a time that is still to come' });
  if (until > latest + MINUTE) throw invalid({ until: `Mute for at most ${LIMITS.muteDays} days` });
  return Math.min(until, latest);
}

async function nameOfMutable(commit: Commit, plantId: string, parameterId: string): Promise<string> {
  const parameter = (await commit.plant(plantId))?.parametersById.get(parameterId);
  if (!parameter) throw invalid({ parameterId: 'Choose one of this plant’s parameters' });
  const { name, alwaysNotify } = parameter;
  if (alwaysNotify) throw invalid({ parameterId: `${name} is set to always notify, so it cannot be muted` });
  return name;
}

function endMutes(
  { trx, now }: Commit,
  by: { id: string; name: string },
): UpdateQueryBuilder<Tables, 'mutes', 'mutes', UpdateResult> {
  return trx
    .updateTable('mutes')
    .set({ until: now, isOver: 1, endedById: by.id, endedByName: by.name })
    .where('isOver', '=', 0)
    .where('until', '>', now);
}

export function muteRoutes(api: Api): void {
  api.post(
    '/plants/:id/mutes',
    {
      config: access('operate', 'plant'),
      schema: {
        summary: 'Mute a plant or one parameter. It replaces a mute of the same thing.',
        params: idParams,
        body: muteInputSchema,
        response: { 201: muteSchema },
      },
    },
    async ({ plantId, caller: { user }, body: { parameterId, reason, until }, change }, reply) => {
      const mute = await editPlant(change, plantId, async (commit) => {
        const { trx, now } = commit;
        const row: MuteRow = {
          id: randomUUID(),
          plantId,
          parameterId,
          parameterName: parameterId && (await nameOfMutable(commit, plantId, parameterId)),
          reason,
          byId: user.id,
          byName: user.name,
          startedAt: now,
          until: checkEnd(Date.parse(until), now),
          isOver: 0,
          endedById: null,
          endedByName: null,
        };
        await endMutes(commit, user)
          .where('plantId', '=', plantId)
          .where('parameterId', parameterId === null ? 'is' : '=', parameterId)
          .execute();
        await trx.insertInto('mutes').values(row).execute();
        return toMute(row);
      });
      return reply.code(201).send(mute);
    },
  );

  api.delete(
    '/mutes/:id',
    {
      config: access('operate', 'mute'),
      schema: { summary: 'End a mute early. It stays in the alarm log.', params: idParams, response: NO_CONTENT },
    },
    async ({ plantId, params, caller, change }, reply) => {
      await editPlant(change, plantId, (commit) => endMutes(commit, caller.user).where('id', '=', params.id).execute());
      return reply.code(204).send();
    },
  );
}
