import { chosenName, defaultName, KINDS, parameterInputSchema, type ParameterKind } from '@biogas/core';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { type ParameterInfo, reread, useCreateParameter, useDeleteParameter, useUpdateParameter } from '../data';
import { useClose } from '../forms/useClose';
import { useEditForm } from '../forms/useEditForm';
import { asTyped, type SchemaForm } from '../forms/useSchemaForm';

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
  const close = useClose();
  const create = useCreateParameter(plantId);
  const update = useUpdateParameter(plantId);
  const deletion = useDeleteParameter(plantId);
  const blank = { unit: firstKind && KINDS[firstKind].unit, ...suggestedLimits(firstKind) };
  const form = useEditForm({
    schema: parameterInputSchema,
    item: parameter,
    toValues: (item) => ({
      ...asTyped(item ?? blank, ['tag', 'unit', 'intervalMin', 'deadband', ...LIMIT_FIELDS]),
      name: (item && chosenName(item)) ?? '',
      kind: item?.kind ?? firstKind,
      equipmentId: item?.equipmentId ?? null,
      rangeAlerts: item?.rangeAlerts ?? true,
      alwaysNotify: item?.alwaysNotify ?? false,
    }),
    prefilled: tag ? { tag } : undefined,
    reread: reread.parameter,
    create: create.mutateAsync,
    update: (changes, { id }) => update.mutateAsync({ id, ...changes }),
    onSaved: () => close('Parameter saved'),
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
    remove: (id) => deletion.mutateAsync(id).then(() => close('Parameter deleted')),
  };
}
