import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { AuthPage, AuthSubmit } from '../components/auth/AuthPage';
import { EmailField, ServerField } from '../components/auth/fields';
import { WaitingBanner } from '../components/auth/WaitingBanner';
import { Banner } from '../components/commons/Banner';
import { Button } from '../components/commons/Button';
import { TextField } from '../components/forms/fields';
import { useSignInForm } from '../hooks/auth/useAuthForms';
import type { RootPageProps } from '../navigation/routes';
import { tw } from '../utils/theme';

export function SignInPage({ navigation }: RootPageProps<'SignIn'>): ReactElement {
  const { form, status, askServer } = useSignInForm();
  const { control } = form;
  const isNewServer = status?.hasAccounts === false;
  return (
    <AuthPage
      title="Biogas Monitor"
      subtitle={
        isNewServer ? 'Live readings and alerts for biomethane plants.' : 'Sign in with your organisation’s account.'
      }
    >
      <WaitingBanner />
      <ServerField control={control} name="server" onBlur={askServer} />
      {isNewServer ? (
        <Banner tone="ok" icon={Info} title="This server has no accounts yet">
          Create the first one to set up your organisation.
        </Banner>
      ) : (
        <>
          <EmailField control={control} name="email" />
          <TextField
            secret
            control={control}
            name="password"
            label="Password"
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={form.submit}
          />
          <Button
            compact
            variant="quiet"
            label="Forgot password?"
            onPress={() =>
              navigation.navigate('ResetPassword', { server: form.getValues('server'), email: form.getValues('email') })
            }
            style={tw`-my-3 -mr-3 self-end`}
          />
          <AuthSubmit form={form} label="Sign in" />
        </>
      )}
      <Button
        variant={isNewServer ? 'primary' : 'quiet'}
        label="Create an account"
        onPress={() => navigation.navigate('SignUp', { server: form.getValues('server') })}
      />
    </AuthPage>
  );
}
