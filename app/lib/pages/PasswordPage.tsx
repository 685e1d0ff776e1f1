import type { ReactElement } from 'react';
import { TextField } from '../components/forms/fields';
import { FormPage } from '../components/forms/FormPage';
import { usePasswordForm } from '../hooks/settings/useAccountForms';

export function PasswordPage(): ReactElement {
  const form = usePasswordForm();
  const { control } = form;
  return (
    <FormPage title="Change password" form={form}>
      <TextField
        secret
        control={control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
      />
      <TextField
        secret
        control={control}
        name="password"
        label="New password"
        hint="At least 10 characters. Your other devices are signed out, and get no push until you sign in there again."
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
    </FormPage>
  );
}
