import { type AlertRule, type RuleInput, type rulePatchSchema, ruleSchema } from '@biogas/core';
import type { z } from 'zod';
import { command, request, route } from './apiClient';

export type RulePatch = z.input<typeof rulePatchSchema>;

export const ruleService = {
  list: (plantId: string, signal?: AbortSignal): Promise<AlertRule[]> =>
    request(ruleSchema.array(), 'GET', route`/plants/${plantId}/rules`, { signal }),
  create: (plantId: string, data: RuleInput, actionId: string): Promise<AlertRule> =>
    request(ruleSchema, 'POST', route`/plants/${plantId}/rules`, { data, params: { actionId } }),
  update: (id: string, data: RulePatch): Promise<AlertRule> =>
    request(ruleSchema, 'PATCH', route`/rules/${id}`, { data }),
  remove: (id: string): Promise<void> => command('DELETE', route`/rules/${id}`),
};
