import type { Queries } from '../db/tables';
import { visiblePlantIds } from './access';
import { listMembers } from './members';

/** While the purge is at work on its deleted plants, the row waits for a later run of the organisation purge. */
export async function dropOrganisationRow(trx: Queries, orgId: string): Promise<void> {
  if (await trx.selectFrom('plants').select('id').where('orgId', '=', orgId).executeTakeFirst()) return;
  await trx.deleteFrom('organisations').where('id', '=', orgId).execute();
}

/** An organisation with no plants and one member has nothing to lose, so it goes at once. The account stays. */
export async function closeIfEmpty(trx: Queries, orgId: string): Promise<boolean> {
  const plantIds = await visiblePlantIds(trx, { orgId, role: 'admin', plantIds: [] });
  if (plantIds.length > 0 || (await listMembers(trx, orgId)).length > 1) return false;
  await trx.deleteFrom('members').where('orgId', '=', orgId).execute();
  await dropOrganisationRow(trx, orgId);
  return true;
}
