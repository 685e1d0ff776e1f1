import { z } from 'zod';
import { between, decimal, type FieldErrors, id, optionalDecimal, reportFields } from './fields';

export const conditionSchema = z.enum(['above', 'below', 'outside'], 'Choose a condition');
export type Condition = z.infer<typeof conditionSchema>;
export const severitySchema = z.enum(['warning', 'critical'], 'Choose a severity');
export type Severity = z.infer<typeof severitySchema>;

const ruleFields = {
  condition: conditionSchema,
  low: optionalDecimal(),
  high: optionalDecimal(),
  delayMin: decimal(between(0, 60).int('Use whole minutes')),
  severity: severitySchema,
  enabled: z.boolean(),
};

function thresholdErrors(condition: Condition, low: number | null, high: number | null): FieldErrors {
  if (condition !== 'above' && low === null) return { low: 'Enter the lower limit' };
  if (condition !== 'below' && high === null) return { high: 'Enter the upper limit' };
  if (condition === 'outside' && low !== null && high !== null && low >= high) {
    return { low: 'Must be below the upper limit' };
  }
  return {};
}

export const ruleInputSchema = z
  .object({
    ...ruleFields,
    parameterId: z.uuid('Choose a parameter'),
    low: ruleFields.low.default(null),
    high: ruleFields.high.default(null),
    enabled: ruleFields.enabled.default(true),
    plantWide: z.boolean().default(false),
  })
  .superRefine(({ condition, low, high }, context) => reportFields(thresholdErrors(condition, low, high), context))
  .transform((rule) => ({
    ...rule,
    low: rule.condition === 'above' ? null : rule.low,
    high: rule.condition === 'below' ? null : rule.high,
  }));
export type RuleInput = z.infer<typeof ruleInputSchema>;
export const rulePatchSchema = z.object(ruleFields).partial();

export const ruleSchema = z.object({
  id,
  plantId: id,
  parameterId: id,
  /** Null for a plant-wide rule. */
  ownerId: id.nullable(),
  plantWide: z.boolean(),
  /** Set on the rules that follow a parameter's ranges. Only their delay can be changed. */
  fromRange: z.enum(['optimal', 'alarm']).nullable(),
  condition: conditionSchema,
  low: z.number().nullable(),
  high: z.number().nullable(),
  delayMin: z.number(),
  severity: severitySchema,
  enabled: z.boolean(),
});
export type AlertRule = z.infer<typeof ruleSchema>;
