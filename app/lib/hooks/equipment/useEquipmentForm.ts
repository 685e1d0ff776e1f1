import { type Equipment, equipmentInputSchema, equipmentPatchSchema } from '@biogas/core';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { showNotice, useCan, useCreateEquipment, useDeleteEquipment, useUpdateEquipment } from '../data';
import { asTyped, type SchemaForm, useSchemaForm } from '../forms/useSchemaForm';

const equipmentFormSchema = equipmentPatchSchema.extend(equipmentInputSchema.shape);

interface EquipmentEditing {
  form: SchemaForm<z.input<typeof equipmentFormSchema>>;
  /** Whether the form holds a status set by hand. */
  overriding: boolean;
  clearOverride: () => void;
  remove: (id: string) => Promise<void>;
}

/** With no equipment it adds one. */
export function useEquipmentForm(plantId: string, equipment: Equipment | undefined): EquipmentEditing {
  const navigation = useNavigation();
  const isAdmin = useCan('administer');
  const create = useCreateEquipment(plantId);
  const update = useUpdateEquipment(plantId);
  const deletion = useDeleteEquipment(plantId);
  const defaults = {
    ...asTyped(equipment ?? {}, ['name', 'note']),
    type: equipment?.type,
    status: equipment?.statusSource === 'manual' ? equipment.status : null,
  };
  const form = useSchemaForm(equipmentFormSchema, defaults, async ({ name, type, ...override }) => {
    if (equipment) await update.mutateAsync({ id: equipment.id, ...override, ...(isAdmin && { name, type }) });
    else await create.mutateAsync({ name, type });
    showNotice('Equipment saved');
    navigation.goBack();
  });
  return {
    form,
    overriding: Boolean(useWatch({ control: form.control, name: 'status' })),
    clearOverride() {
      form.setValue('status', null, { shouldDirty: true });
      form.setValue('note', '');
      form.submit();
    },
    async remove(id) {
      await deletion.mutateAsync(id);
      showNotice('Equipment deleted');
      navigation.goBack();
    },
  };
}
