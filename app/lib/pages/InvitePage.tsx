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
import { FormPage, LeaveQuestion } from '../components/forms/FormPage';
import { AccessFields } from '../components/members/AccessFields';
import { Text } from '../components/primitives/Text';
import { useServerAddress } from '../hooks/data';
import { leaveUnasked } from '../hooks/forms/useLeaveGuard';
import { useInviteForm } from '../hooks/members/useMemberForms';
import type { RootPageProps } from '../navigation/routes';

const CODE_QUESTION = {
  title: 'Leave without the code?',
  message: 'It is shown only once. If you have not passed it on, you will have to invite them again.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

function MailOutcome({ invite: { email, mailed, mailPending } }: { invite: CreatedInvite }): ReactElement {
  if (mailed) {
    return (
      <Banner tone="ok" icon={MailCheck} title={`Mailed to ${email}`}>
        You can also pass the code on yourself. It is shown only once.
      </Banner>
    );
  }
  return (
    <Banner tone="warn" icon={KeyRound} title="This code is shown only once">
      {mailPending ? 'The mail server is slow, and the mail may not arrive' : 'No mail was sent'}, so pass it on to{' '}
      {email} yourself.
    </Banner>
  );
}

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
  const { email, code, hasAccount } = invite;
  const steps = hasAccount
    ? `sign in as ${email}, and choose “Join by code”`
    : `choose “Create an account”, and use the address ${email}`;
  return (
    <FooterPage title="Invite code" footer={<Button label="Done" onPress={() => leaveUnasked(navigation.goBack)} />}>
      <MailOutcome invite={invite} />
      <CopyBox
        name="invite code"
        text={code}
        message={`Open ${server}/app/ or the Biogas Monitor app, ${steps}. Your invite code: ${code}`}
      />
      <Text selectable colour="moss">
        They open {server} in a browser or give it to the phone app, {steps}. The code works once, within 7 days.
      </Text>
      <LeaveQuestion when={!invite.mailed} question={CODE_QUESTION} />
    </FooterPage>
  );
}
