import { type AlertRule, type Condition, optionalDecimal, ruleInputSchema } from '@biogas/core';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { coveringRule, likelyCondition } from '../../utils/rules';
import { type ParameterInfo, reread, useCreateRule, useDeleteRule, useUpdateRule } from '../data';
import { useClose } from '../forms/useClose';
import { useEditForm } from '../forms/useEditForm';
import { asTyped, type SchemaForm } from '../forms/useSchemaForm';

export interface RuleStart {
  plantId: string;
  parameters: ParameterInfo[];
  rules: AlertRule[];
  /** The rule to change; a new one otherwise. */
  rule?: AlertRule;
  parameterId?: string;
}

export interface RuleEditing {
  form: SchemaForm<z.input<typeof ruleInputSchema>>;
  parameter: ParameterInfo | undefined;
  chooseParameter: (id: string) => void;
  condition: Condition;
  chooseCondition: (condition: Condition) => void;
  /** Another rule with the limit that is typed. */
  covering: AlertRule | undefined;
  remove: (id: string) => Promise<void>;
}

function readLimit(typed: unknown): number | null {
  return optionalDecimal().safeParse(typed).data ?? null;
}

export function useRuleForm({ plantId, parameters, rules, rule, parameterId }: RuleStart): RuleEditing {
  const close = useClose();
  const create = useCreateRule(plantId);
  const update = useUpdateRule(plantId);
  const deletion = useDeleteRule(plantId);
  const parameterOf = (id: string | undefined): ParameterInfo | undefined => parameters.find((one) => one.id === id);
  const firstId = rule?.parameterId ?? parameterId ?? (parameters.length === 1 ? parameters[0]?.id : undefined);
  const form = useEditForm({
    schema: ruleInputSchema,
    item: rule,
    toValues: (item) => ({
      ...asTyped(item ?? { delayMin: 0 }, ['low', 'high', 'delayMin']),
      parameterId: firstId,
      condition: item?.condition ?? likelyCondition(parameterOf(firstId)),
      severity: item?.severity ?? 'warning',
      enabled: item?.enabled ?? true,
      plantWide: item?.plantWide ?? false,
    }),
    governs: { condition: ['low', 'high'] },
    reread: reread.rule,
    create: create.mutateAsync,
    update: (changes, { id }) => update.mutateAsync({ id, ...changes }),
    onSaved: () => close('Rule saved'),
  });
  const [chosenId, condition, low, high] = useWatch({
    control: form.control,
    name: ['parameterId', 'condition', 'low', 'high'],
  });
  const others = rules.filter(({ id }) => id !== rule?.id);
  return {
    form,
    parameter: parameterOf(chosenId),
    chooseParameter(id) {
      form.setValue('parameterId', id, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
      const isUntouched = !low && !high && condition === likelyCondition(parameterOf(chosenId));
      if (isUntouched) form.setValue('condition', likelyCondition(parameterOf(id)));
    },
    condition,
    chooseCondition(chosen) {
      form.setValue('condition', chosen, { shouldDirty: true });
      // A limit that is now out of sight must not block saving with an error that nobody can see.
      if (chosen !== 'outside') form.setValue(chosen === 'above' ? 'low' : 'high', '');
      form.clearErrors(['low', 'high']);
    },
    covering: coveringRule(others, chosenId, { low: readLimit(low), high: readLimit(high) }),
    remove: (id) => deletion.mutateAsync(id).then(() => close('Rule deleted')),
  };
}
