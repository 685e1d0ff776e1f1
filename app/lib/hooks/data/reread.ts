import type { AlertRule, Equipment, Me, Member, Parameter, Plant } from '@biogas/core';
import { accountService } from '../../services/accountService';
import { ApiError } from '../../services/apiError';
import { equipmentService } from '../../services/equipmentService';
import { memberService } from '../../services/memberService';
import { parameterService } from '../../services/parameterService';
import { plantService } from '../../services/plantService';
import { ruleService } from '../../services/ruleService';

interface OfPlant {
  id: string;
  plantId: string;
}

async function find<Item extends { id: string }>(list: Promise<Item[]>, id: string): Promise<Item> {
  const item = (await list).find((candidate) => candidate.id === id);
  if (!item) throw new ApiError('It was removed meanwhile.', 404);
  return item;
}

/** What the server holds at this moment, for an editor that is about to save. The cache can be behind. */
export const reread = {
  plant: ({ id }: { id: string }): Promise<Plant> => find(plantService.list(), id),
  parameter: ({ id, plantId }: OfPlant): Promise<Parameter> => find(parameterService.list(plantId), id),
  rule: ({ id, plantId }: OfPlant): Promise<AlertRule> => find(ruleService.list(plantId), id),
  equipment: ({ id, plantId }: OfPlant): Promise<Equipment> => find(equipmentService.list(plantId), id),
  member: ({ id }: { id: string }): Promise<Member> => find(memberService.list(), id),
  me: (): Promise<Me> => accountService.me(),
};
