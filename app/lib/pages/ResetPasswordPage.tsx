import type { ReactElement } from 'react';
import { AuthPage, AuthSubmit } from '../components/auth/AuthPage';
import { EmailField, ServerField } from '../components/auth/fields';
import { Button } from '../components/commons/Button';
import { TextField } from '../components/forms/fields';
import { useResetForm } from '../hooks/settings/useResetForm';
import type { RootPageProps } from '../navigation/routes';

export function ResetPasswordPage({ navigation, route }: RootPageProps<'ResetPassword'>): ReactElement {
  const form = useResetForm(route.params);
  const { control } = form;
  return (
    <AuthPage title="Reset your password" subtitle="Ask an administrator, or whoever runs the server, for a code.">
      <ServerField control={control} name="server" />
      <EmailField control={control} name="email" />
      <TextField verbatim control={control} name="code" label="Reset code" hint="It works once, within an hour." />
      <TextField
        secret
        control={control}
        name="password"
        label="New password"
        hint="At least 10 characters."
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      <AuthSubmit form={form} label="Set password and sign in" />
      <Button variant="quiet" label="Back to sign-in" onPress={() => navigation.popTo('SignIn')} />
    </AuthPage>
  );
}
