import type { ReactElement } from 'react';
import { AuthPage, AuthSubmit } from '../components/auth/AuthPage';
import { EmailField, ServerField } from '../components/auth/fields';
import { Button } from '../components/commons/Button';
import { TextField } from '../components/forms/fields';
import { useSignUpForm } from '../hooks/auth/useAuthForms';
import type { RootPageProps } from '../navigation/routes';

const CODE_FIELDS = {
  invite: { label: 'Invite code', hint: 'Your administrator gives you this.' },
  open: { label: 'Invite code (optional)', hint: 'Leave it empty to start an organisation of your own.' },
  first_account_with_code: { label: 'Start-up code', hint: 'The server printed this when it started.' },
};

export function SignUpPage({ navigation, route }: RootPageProps<'SignUp'>): ReactElement {
  const { form, status, askServer } = useSignUpForm(route.params?.server);
  const { control } = form;
  const signUp = status?.signUp ?? 'invite';
  return (
    <AuthPage
      title="Create an account"
      subtitle={
        signUp.startsWith('first_account')
          ? 'It will set up this server’s organisation.'
          : 'With an invite, use the address it is for.'
      }
    >
      <ServerField control={control} name="server" onBlur={askServer} />
      <TextField control={control} name="name" label="Your name" autoComplete="name" autoCapitalize="words" />
      <EmailField control={control} name="email" />
      <TextField
        secret
        control={control}
        name="password"
        label="Password"
        hint="At least 10 characters."
        autoComplete="new-password"
        onSubmitEditing={signUp === 'first_account' ? form.submit : undefined}
      />
      {signUp !== 'first_account' && (
        <TextField
          verbatim
          control={control}
          name="inviteCode"
          onSubmitEditing={form.submit}
          {...CODE_FIELDS[signUp]}
        />
      )}
      <AuthSubmit form={form} label="Create account" />
      <Button variant="quiet" label="Back to sign-in" onPress={() => navigation.popTo('SignIn')} />
    </AuthPage>
  );
}
