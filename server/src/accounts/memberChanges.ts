import { can, type Member, ROLES, seesPlant } from '@biogas/core';
import type { FastifyRequest } from 'fastify';
import type { Queries } from '../db/tables';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import type { Membership } from './access';
import { checkPlantIds } from './members';
import { revokeResetCode } from './resetCodes';

type Commit = Parameters<Parameters<FastifyRequest['change']>[1]>[0];

async function plantsWithRulesOf(db: Queries, ownerId: string): Promise<string[]> {
  const rules = await db.selectFrom('rules').select('plantId').distinct().where('ownerId', '=', ownerId).execute();
  return rules.map(({ plantId }) => plantId);
}

/** Runs `edit` through the monitor, so that the alerts of personal rules follow, then holds open sockets to it. */
export async function editMember(
  services: Services,
  change: FastifyRequest['change'],
  { id, orgId }: { id: string; orgId: string | undefined },
  edit: (commit: Commit) => Promise<void>,
): Promise<void> {
  const { db, hub } = services;
  const plantIds = await plantsWithRulesOf(db.read, id);
  const edited = await change(plantIds, async (commit) => {
    const addedRuleMeanwhile = (await plantsWithRulesOf(commit.trx, id)).some((plantId) => !plantIds.includes(plantId));
    if (!addedRuleMeanwhile) await edit(commit);
    return !addedRuleMeanwhile;
  });
  if (!edited) return editMember(services, change, { id, orgId }, edit);
  await hub.recheckUser(id);
  if (orgId) hub.announceOrganisation(orgId);
}

/** Call before `userId` stops being an administrator, or a member. */
export async function refuseLastAdministrator(trx: Queries, userId: string): Promise<void> {
  const administrators = await trx
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', trx.selectFrom('members').select('orgId').where('id', '=', userId))
    .where('role', '=', 'admin')
    .execute();
  if (administrators.length === 1 && administrators[0]?.id === userId) {
    throw new ApiError(
      409,
      'last_administrator',
      'An organisation needs an administrator. Make someone else one first, or request the organisation’s deletion.',
    );
  }
}

/** Such a rule would raise alerts that notify nobody, and nobody could change it. Its owner can switch it on again. */
async function disableRulesOutOfReach(trx: Queries, member: Membership): Promise<void> {
  const lost = (await plantsWithRulesOf(trx, member.id)).filter(
    (plantId) => !can(member.role, 'operate') || !seesPlant(member, plantId),
  );
  if (lost.length === 0) return;
  await trx
    .updateTable('rules')
    .set({ enabled: 0 })
    .where('ownerId', '=', member.id)
    .where('plantId', 'in', lost)
    .execute();
}

export async function changeAccess(
  trx: Queries,
  member: Membership,
  { role = member.role, plantIds: wanted = member.plantIds }: Partial<Pick<Member, 'role' | 'plantIds'>>,
): Promise<void> {
  const { id, orgId } = member;
  const plantIds = await checkPlantIds(trx, orgId, wanted, member.plantIds);
  const isDemoted = ROLES.indexOf(role) > ROLES.indexOf(member.role);
  if (isDemoted) {
    await refuseLastAdministrator(trx, id);
    await revokeResetCode(trx, id);
    await trx.deleteFrom('resetCodes').where('issuedBy', '=', id).execute();
    await trx.deleteFrom('invites').where('issuedBy', '=', id).execute();
  }
  await trx
    .updateTable('members')
    .set({ role, plantIds: JSON.stringify(plantIds) })
    .where('id', '=', id)
    .execute();
  await disableRulesOutOfReach(trx, { id, orgId, role, plantIds });
}

/** The account stays. Personal rules and the codes that they issued go with the member's row. */
export async function removeMember(trx: Queries, { id, orgId }: Membership): Promise<void> {
  await refuseLastAdministrator(trx, id);
  await revokeResetCode(trx, id);
  await trx.deleteFrom('members').where('id', '=', id).execute();
  await trx.updateTable('users').set({ removedFromOrgId: orgId }).where('id', '=', id).execute();
}

/** Also takes the names off alerts and mutes, in organisations that these people have left too. */
export async function deleteAccounts({ trx, ledger }: Commit, userIds: string[]): Promise<void> {
  await ledger.forgetPeople(userIds);
  await trx.deleteFrom('users').where('id', 'in', userIds).execute();
}
