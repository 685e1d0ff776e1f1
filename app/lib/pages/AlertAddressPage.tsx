import type { ReactElement } from 'react';
import { TextField } from '../components/forms/fields';
import { FormPage } from '../components/forms/FormPage';
import { useAlertAddressForm } from '../hooks/settings/useAccountForms';

export function AlertAddressPage(): ReactElement {
  const form = useAlertAddressForm();
  return (
    <FormPage title="Alert address" form={form}>
      <TextField
        verbatim
        control={form.control}
        name="alertEmail"
        label="E-mail address"
        hint="It gets your critical alerts and their reminders as short mails. To be woken, use your SMS or pager gateway’s address. Leave it empty for none."
        keyboardType="email-address"
        autoComplete="email"
        onSubmitEditing={form.submit}
      />
    </FormPage>
  );
}
