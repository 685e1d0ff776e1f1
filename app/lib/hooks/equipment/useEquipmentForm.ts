import { type Equipment, equipmentInputSchema, equipmentPatchSchema, type EquipmentStatus } from '@biogas/core';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { reread, useCan, useCreateEquipment, useDeleteEquipment, useUpdateEquipment } from '../data';
import { useClose } from '../forms/useClose';
import { useEditForm } from '../forms/useEditForm';
import { asTyped, type SchemaForm } from '../forms/useSchemaForm';

const equipmentFormSchema = equipmentPatchSchema.extend(equipmentInputSchema.shape);

interface EquipmentEditing {
  form: SchemaForm<z.input<typeof equipmentFormSchema>>;
  /** Whether the form holds a status set by hand. */
  overriding: boolean;
  chooseStatus: (status: EquipmentStatus | null) => void;
  clearOverride: () => void;
  remove: (id: string) => Promise<void>;
}

/** With no equipment it adds one. */
export function useEquipmentForm(
  plantId: string,
  equipment: Equipment | undefined,
  newName?: string,
): EquipmentEditing {
  const close = useClose();
  const isAdmin = useCan('administer');
  const create = useCreateEquipment(plantId);
  const update = useUpdateEquipment(plantId);
  const deletion = useDeleteEquipment(plantId);
  const form = useEditForm({
    schema: equipmentFormSchema,
    item: equipment,
    toValues: (item) => ({
      ...asTyped(item ?? { name: newName }, ['name', 'note']),
      type: item?.type,
      status: item?.statusSource === 'manual' ? item.status : null,
    }),
    governs: { status: ['note'] },
    reread: reread.equipment,
    create: ({ name, type }) => create.mutateAsync({ name, type }),
    update: ({ name, type, ...override }, { id }) =>
      update.mutateAsync({ id, ...override, ...(isAdmin && { name, type }) }),
    onSaved: () => close('Equipment saved'),
  });

  function chooseStatus(status: EquipmentStatus | null): void {
    form.setValue('status', status, { shouldDirty: true });
    if (status === null) form.setValue('note', '', { shouldDirty: true });
    form.clearErrors();
  }

  return {
    form,
    overriding: Boolean(useWatch({ control: form.control, name: 'status' })),
    chooseStatus,
    clearOverride() {
      chooseStatus(null);
      form.submit();
    },
    remove: (id) => deletion.mutateAsync(id).then(() => close('Equipment deleted')),
  };
}
