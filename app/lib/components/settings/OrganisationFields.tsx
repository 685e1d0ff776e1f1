import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import type { OrganisationForm } from '../../hooks/settings/useOrganisationForms';
import { zoneOptions } from '../../utils/timeZones';
import { SelectField, TextField } from '../forms/fields';

export function OrganisationFields({ form, nameHint }: { form: OrganisationForm; nameHint?: string }): ReactElement {
  const { control } = form;
  const timeZone = useWatch({ control, name: 'timeZone' });
  const options = useMemo(() => zoneOptions(timeZone), [timeZone]);
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Organisation name"
        hint={nameHint}
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      <SelectField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Days, months and quiet hours follow it. Search by city or country."
        options={options}
      />
    </>
  );
}
