import { type Equipment, EQUIPMENT_STATUSES, EQUIPMENT_TYPES } from '@biogas/core';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCan } from '../../hooks/data';
import { useEquipmentForm } from '../../hooks/equipment/useEquipmentForm';
import { useIsOffline } from '../../hooks/useIsOffline';
import { tw } from '../../utils/theme';
import { capitalised } from '../../utils/words';
import { Button } from '../commons/Button';
import { Section } from '../commons/Section';
import { SelectField, TextField } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { EquipmentTile } from './EquipmentTile';

const TYPES = EQUIPMENT_TYPES.map((value) => ({
  value,
  label: value === 'membrane' || value === 'scrubber' ? `${capitalised(value)} unit` : capitalised(value),
}));
const STATUSES = [
  { value: null, label: 'Follow the collector' },
  ...EQUIPMENT_STATUSES.map((value) => ({ value, label: capitalised(value) })),
];

interface Props {
  plantId: string;
  equipment?: Equipment;
  /** The name that a new item starts with. */
  name?: string;
}

/** Operators set the status by hand. Administrators also change the rest. */
export function EquipmentEditor({ plantId, equipment, name }: Props): ReactElement {
  const { form, overriding, chooseStatus, clearOverride, remove } = useEquipmentForm(plantId, equipment, name);
  const { control } = form;
  const isAdmin = useCan('administer');
  const offline = useIsOffline();
  const deletion = equipment && {
    label: 'Delete equipment',
    title: `Delete ${equipment.name}?`,
    message: 'Its status will no longer be shown. Parameters that are linked to it stay.',
    confirmLabel: 'Delete',
    onConfirm: () => remove(equipment.id),
  };
  const identity = (
    <>
      <TextField control={control} name="name" label="Name" hint="As the collector sends it, such as Compressor 1." />
      <SelectField control={control} name="type" label="Type" options={TYPES} />
    </>
  );
  if (!equipment) {
    return (
      <FormPage title="New equipment" form={form}>
        {identity}
      </FormPage>
    );
  }
  return (
    <FormPage title="Equipment" form={form} deletion={isAdmin ? deletion : undefined}>
      <View style={tw`gap-2`}>
        <EquipmentTile equipment={equipment} />
        {equipment.statusSource === 'manual' && (
          <Button
            compact
            variant="outline"
            icon={Undo2}
            label="Clear override"
            disabled={offline}
            onPress={clearOverride}
          />
        )}
      </View>
      <SelectField
        control={control}
        name="status"
        label="Status"
        hint="One set by hand lasts until it is cleared."
        options={STATUSES}
        onChange={chooseStatus}
      />
      {overriding && <TextField multiline control={control} name="note" label="Note" hint="Tell colleagues why." />}
      {isAdmin && <Section title="Details">{identity}</Section>}
    </FormPage>
  );
}
