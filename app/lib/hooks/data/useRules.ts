import type { AlertRule, RuleInput } from '@biogas/core';
import { type RulePatch, ruleService } from '../../services/ruleService';
import { KEPT_OFFLINE, keys, plantAndItsAlerts } from '../../stores/cache/queryClient';
import { type Change, type Resource, useChange, useResource } from './resource';
import { useCreation } from './useCreation';

export function useRules(plantId: string): Resource<AlertRule[]> {
  return useResource({
    ...KEPT_OFFLINE,
    queryKey: keys.rules(plantId),
    queryFn: ({ signal }) => ruleService.list(plantId, signal),
  });
}

export function useCreateRule(plantId: string): Change<RuleInput, AlertRule> {
  return useCreation(
    (input, actionId) => ruleService.create(plantId, input, actionId),
    ruleService.update,
    plantAndItsAlerts(plantId),
  );
}

export function useUpdateRule(plantId: string): Change<RulePatch & { id: string }, AlertRule> {
  return useChange(({ id, ...patch }) => ruleService.update(id, patch), plantAndItsAlerts(plantId));
}

export function useDeleteRule(plantId: string): Change<string> {
  return useChange(ruleService.remove, plantAndItsAlerts(plantId));
}
