import { chosenName, defaultName, KINDS, parameterInputSchema, type ParameterKind } from '@biogas/core';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { type ParameterInfo, showNotice, useCreateParameter, useDeleteParameter, useUpdateParameter } from '../data';
import { asTyped, type SchemaForm, useSchemaForm } from '../forms/useSchemaForm';

const LIMIT_FIELDS = ['optMin', 'optMax', 'alarmMin', 'alarmMax'] as const;

function suggestedLimits(kind: ParameterKind | undefined): Record<(typeof LIMIT_FIELDS)[number], string> {
  return asTyped((kind && KINDS[kind].suggested) ?? {}, LIMIT_FIELDS);
}

export interface ParameterStart {
  plantId: string;
  /** The parameter to change; a new one otherwise. */
  parameter?: ParameterInfo;
  kind?: ParameterKind;
  /** An unmapped tag for it to take. */
  tag?: string;
}

interface ParameterEditing {
  form: SchemaForm<z.input<typeof parameterInputSchema>>;
  kind: ParameterKind | undefined;
  unit: string;
  /** What it will be called if the name is left blank. */
  fallbackName: string | undefined;
  chooseKind: (kind: ParameterKind) => void;
  chooseTag: (tag: string) => void;
  remove: (id: string) => Promise<void>;
}

export function useParameterForm({ plantId, parameter, kind: firstKind, tag }: ParameterStart): ParameterEditing {
  const navigation = useNavigation();
  const create = useCreateParameter(plantId);
  const update = useUpdateParameter(plantId);
  const deletion = useDeleteParameter(plantId);
  const start = parameter ?? { unit: firstKind && KINDS[firstKind].unit, ...suggestedLimits(firstKind) };
  const defaults = {
    ...asTyped(start, ['unit', 'intervalMin', ...LIMIT_FIELDS]),
    name: (parameter && chosenName(parameter)) ?? '',
    tag: tag ?? parameter?.tag ?? '',
    kind: parameter?.kind ?? firstKind,
    equipmentId: parameter?.equipmentId ?? null,
    rangeAlerts: parameter?.rangeAlerts ?? true,
  };
  const form = useSchemaForm(parameterInputSchema, defaults, async (input) => {
    await (parameter ? update.mutateAsync({ id: parameter.id, ...input }) : create.mutateAsync(input));
    showNotice('Parameter saved');
    navigation.goBack();
  });
  const [kind, unit, typedTag] = useWatch({ control: form.control, name: ['kind', 'unit', 'tag'] });
  const typed = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };

  /** Brings the kind's unit and suggested limits along, but never over what somebody typed. */
  function chooseKind(chosen: ParameterKind): void {
    const before = suggestedLimits(kind);
    if (!parameter && LIMIT_FIELDS.every((field) => form.getValues(field) === before[field])) {
      LIMIT_FIELDS.forEach((field) => form.setValue(field, suggestedLimits(chosen)[field], typed));
    }
    if (unit === (kind ? KINDS[kind].unit : '')) form.setValue('unit', KINDS[chosen].unit, typed);
    form.setValue('kind', chosen, typed);
  }

  return {
    form,
    kind,
    unit,
    fallbackName: kind && defaultName({ kind, tag: typedTag }),
    chooseKind,
    chooseTag: (chosen) => form.setValue('tag', chosen, typed),
    async remove(id) {
      await deletion.mutateAsync(id);
      showNotice('Parameter deleted');
      navigation.goBack();
    },
  };
}
