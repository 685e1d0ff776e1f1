import {
  chosenName,
  defaultName,
  KINDS,
  matchKey,
  parameterInputSchema,
  type ParameterKind,
  retagSchema,
} from '@biogas/core';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { ownName } from '../../utils/names';
import {
  type ParameterInfo,
  reread,
  useCreateParameter,
  useDeleteParameter,
  useParameters,
  useUpdateParameter,
} from '../data';
import { useClose } from '../forms/useClose';
import { useEditForm } from '../forms/useEditForm';
import { asTyped, type SchemaForm } from '../forms/useSchemaForm';

const parameterFormSchema = parameterInputSchema.safeExtend(retagSchema.shape);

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

export interface ParameterEditing {
  form: SchemaForm<z.input<typeof parameterFormSchema>>;
  /** Set once a stored parameter's tag is changed. `holder` is another parameter that has the new one. */
  retag: { from: string; holder: ParameterInfo | undefined } | undefined;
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
  const others = useParameters(plantId).data?.filter(({ id }) => id !== parameter?.id);
  const holderOf = (wanted: string): ParameterInfo | undefined =>
    others?.find((other) => matchKey(other.tag) === matchKey(wanted));
  const blank = { unit: firstKind && KINDS[firstKind].unit, ...suggestedLimits(firstKind) };
  const form = useEditForm({
    schema: parameterFormSchema,
    item: parameter,
    toValues: (item) => ({
      ...asTyped(item ?? blank, ['tag', 'unit', 'intervalMin', 'deadband', ...LIMIT_FIELDS]),
      name: (item && chosenName({ ...item, name: ownName(item) })) ?? '',
      kind: item?.kind ?? firstKind,
      equipmentId: item?.equipmentId ?? null,
      rangeAlerts: item?.rangeAlerts ?? true,
      alwaysNotify: item?.alwaysNotify ?? false,
      keepHistory: true,
      swapTags: false,
    }),
    prefilled: tag ? { tag } : undefined,
    reread: reread.parameter,
    create: create.mutateAsync,
    update({ keepHistory, swapTags, ...changes }, { id, tag: stored }) {
      // An answer counts only while its question is shown.
      const { tag: wanted = stored } = changes;
      const answer = holderOf(wanted) ? { swapTags } : { keepHistory };
      return update.mutateAsync({ id, ...changes, ...(matchKey(wanted) !== matchKey(stored) && answer) });
    },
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

  const isRetagged = parameter && typedTag.trim() !== '' && matchKey(typedTag) !== matchKey(parameter.tag);
  return {
    form,
    retag: isRetagged ? { from: parameter.tag, holder: holderOf(typedTag) } : undefined,
    kind,
    unit,
    fallbackName: kind && defaultName({ kind, tag: typedTag }),
    chooseKind,
    chooseTag: (chosen) => form.setValue('tag', chosen, typed),
    remove: (id) => deletion.mutateAsync(id).then(() => close('Parameter deleted')),
  };
}
