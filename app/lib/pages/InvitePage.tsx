import type { CreatedInvite } from '@biogas/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { EmailField } from '../components/auth/fields';
import { Banner } from '../components/commons/Banner';
import { Button } from '../components/commons/Button';
import { CopyBox } from '../components/commons/CopyBox';
import { FooterPage } from '../components/commons/FooterPage';
import { FormPage } from '../components/forms/FormPage';
import { AccessFields } from '../components/members/AccessFields';
import { Text } from '../components/primitives/Text';
import { useServerAddress } from '../hooks/data';
import { useInviteForm } from '../hooks/members/useMemberForms';
import type { RootPageProps } from '../navigation/routes';

export function InvitePage({ navigation }: RootPageProps<'Invite'>): ReactElement {
  const [invite, setInvite] = useState<CreatedInvite | null>(null);
  const form = useInviteForm(setInvite);
  const server = useServerAddress();
  if (!invite) {
    return (
      <FormPage title="Invite a member" form={form} submitLabel="Create invite">
        <EmailField control={form.control} name="email" />
        <FormProvider {...form}>
          <AccessFields />
        </FormProvider>
      </FormPage>
    );
  }
  return (
    <FooterPage title="Invite code" footer={<Button label="Done" onPress={navigation.goBack} />}>
      {invite.mailed ? (
        <Banner tone="ok" icon={MailCheck} title={`Mailed to ${invite.email}`}>
          You can also pass the code on yourself. It is shown only once.
        </Banner>
      ) : (
        <Banner tone="warn" icon={KeyRound} title="This code is shown only once">
          No mail was sent, so pass it on to {invite.email} yourself.
        </Banner>
      )}
      <CopyBox
        name="invite code"
        text={invite.code}
        message={`Open ${server}/app/ or the Biogas Monitor app, and create an account with ${invite.email} and this invite code: ${invite.code}`}
      />
      <Text selectable colour="moss">
        They open {server} in a browser or give it to the phone app, choose “Create an account”, and use that e-mail
        address and the code. It works once, within 7 days.
      </Text>
    </FooterPage>
  );
}
