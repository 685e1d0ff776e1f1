import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DateTimeField } from '../components/forms/DateTimeField';
import { FieldPair } from '../components/forms/Field';
import { SwitchField } from '../components/forms/fields';
import { FormPage } from '../components/forms/FormPage';
import { Text } from '../components/primitives/Text';
import { useQuietHoursForm } from '../hooks/settings/useAccountForms';
import { useTimeZone } from '../hooks/useTimeZone';

export function QuietHoursPage(): ReactElement {
  const form = useQuietHoursForm();
  const { control } = form;
  const on = useWatch({ control, name: 'on' });
  const timeZone = useTimeZone();
  return (
    <FormPage title="Quiet hours" form={form}>
      <SwitchField
        control={control}
        name="on"
        label="Keep quiet hours"
        hint="Warnings wait in the inbox. Critical alerts always come through."
      />
      {on && (
        <>
          <FieldPair>
            <DateTimeField control={control} name="quietStart" mode="time" label="From" />
            <DateTimeField control={control} name="quietEnd" mode="time" label="Until" />
          </FieldPair>
          <Text variant="caption">Every day, in {timeZone} time.</Text>
        </>
      )}
    </FormPage>
  );
}
