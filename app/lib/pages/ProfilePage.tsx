import type { ReactElement } from 'react';
import { TextField } from '../components/forms/fields';
import { FormPage } from '../components/forms/FormPage';
import { useProfileForm } from '../hooks/settings/useAccountForms';

export function ProfilePage(): ReactElement {
  const form = useProfileForm();
  return (
    <FormPage title="Edit profile" form={form}>
      <TextField
        control={form.control}
        name="name"
        label="Your name"
        hint="Colleagues see it on the alerts that you acknowledge."
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
    </FormPage>
  );
}
