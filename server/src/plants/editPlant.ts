import type { PlantRow } from '../db/tables';
import { notFound } from '../http/errors';
import type { Commit } from '../monitor/commit';
import type { Monitor } from '../monitor/monitor';

/** Changes a plant's set-up. Its rules and alerts follow in the same transaction, and its viewers refetch. */
export function editPlant<Result>(
  change: Monitor['change'],
  plantId: string,
  edit: (commit: Commit, plant: PlantRow) => Promise<Result>,
): Promise<Result> {
  return change([plantId], async (commit) => {
    const plant = await commit.trx
      .selectFrom('plants')
      .selectAll()
      .where('id', '=', plantId)
      .where('deletedAt', 'is', null)
      .executeTakeFirstOrThrow(notFound);
    commit.announceChange(plantId, 'plant');
    return edit(commit, plant);
  });
}
