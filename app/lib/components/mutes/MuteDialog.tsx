import { LIMITS } from '@biogas/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { type ParameterInfo, useMutesInForce, useNow, usePlants } from '../../hooks/data';
import { muteEnd, useMuteForm } from '../../hooks/mutes/useMuteForm';
import { formatMoment } from '../../utils/dates';
import { describeMute } from '../../utils/mutes';
import { tw } from '../../utils/theme';
import { Banner } from '../commons/Banner';
import { SegmentsField, SelectField, TextField } from '../forms/fields';
import { FormDialog } from '../forms/FormDialog';
import { FormFailure } from '../forms/FormPage';
import { Text } from '../primitives/Text';

const LENGTHS = [
  { value: 1, label: '1 h' },
  { value: 4, label: '4 h' },
  { value: 12, label: '12 h' },
  { value: 48, label: '2 d' },
  { value: 168, label: '7 d' },
];

interface Props {
  plantId: string;
  parameters: readonly ParameterInfo[];
  /** What the dialog starts on. Null is the whole plant. */
  parameterId: string | null;
  onClose: () => void;
}

export function MuteDialog({ plantId, parameters, parameterId, onClose }: Props): ReactElement {
  const form = useMuteForm(plantId, parameterId, onClose);
  const { control } = form;
  const [chosenId, hours] = useWatch({ control, name: ['parameterId', 'hours'] });
  const now = useNow();
  const mutes = useMutesInForce(usePlants().data?.find(({ id }) => id === plantId) ?? { mutes: [] });
  const replaced = mutes.find((mute) => mute.parameterId === chosenId);
  const exempt = parameters.filter(({ alwaysNotify }) => alwaysNotify).map(({ name }) => name);
  const options = [
    { value: null, label: 'The whole plant' },
    ...parameters
      .filter(({ alwaysNotify }) => !alwaysNotify)
      .map(({ id, name, tag }) => ({ value: id, label: name, detail: tag })),
  ];
  const plantHint =
    exempt.length > 0 ? `Includes data loss. Never muted: ${exempt.join(', ')}.` : 'Includes data loss.';
  return (
    <FormDialog
      title="Mute alerts"
      form={form}
      submitLabel={`Mute for ${LENGTHS.find(({ value }) => value === hours)?.label}`}
      onClose={onClose}
    >
      <Text style={tw`text-center`}>They are still logged, but nobody is told.</Text>
      <SelectField
        control={control}
        name="parameterId"
        label="What"
        hint={chosenId ? undefined : plantHint}
        options={options}
      />
      <SegmentsField
        control={control}
        name="hours"
        label="For"
        hint={`Until ${formatMoment(muteEnd(hours, now), now)}`}
        options={LENGTHS}
      />
      <TextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Such as compressor service"
        maxLength={LIMITS.muteReasonLength}
        onSubmitEditing={form.submit}
      />
      {replaced && !form.saving && (
        <Banner tone="warn" title={`This replaces a mute until ${formatMoment(replaced.until, now)}`}>
          {describeMute(replaced, now).detail}
        </Banner>
      )}
      <FormFailure form={form} />
    </FormDialog>
  );
}
