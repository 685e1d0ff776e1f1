import type { Member } from '@biogas/core';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { Banner } from '../components/commons/Banner';
import { LoadedPage } from '../components/commons/States';
import { SwitchField } from '../components/forms/fields';
import { FormPage } from '../components/forms/FormPage';
import { AccessFields } from '../components/members/AccessFields';
import { ResetCode } from '../components/members/ResetCode';
import { ProfileHeader } from '../components/settings/ProfileHeader';
import { useInvites, useMe, useMembers } from '../hooks/data';
import { useMemberForm } from '../hooks/members/useMemberForms';
import { useItem } from '../hooks/useItem';
import type { RootPageProps } from '../navigation/routes';
import { waysToBeReached } from '../utils/members';
import { counted } from '../utils/words';

function MemberEditor({ member }: { member: Member }): ReactElement {
  const { form, isMe, remove } = useMemberForm(member);
  const serverSendsMail = useMe()?.serverSendsMail ?? false;
  const role = useWatch({ control: form.control, name: 'role' });
  const invited = (useInvites().data ?? []).filter(({ issuedBy }) => issuedBy === member.id).map(({ email }) => email);
  const invitesLost =
    invited.length > 0 ? `This cancels ${counted(invited.length, 'invite')} that ${isMe ? 'you' : 'they'} sent` : null;
  const removal = {
    label: 'Remove member',
    title: `Remove ${member.name}?`,
    message: `They lose access at once, and get no more alerts. Their name stays on past alerts.${invitesLost ? ` ${invitesLost}.` : ''}`,
    confirmLabel: 'Remove',
    onConfirm: remove,
  };
  return (
    <FormPage title="Member" form={form} deletion={isMe ? undefined : removal}>
      <ProfileHeader user={member} role={member.role} />
      <FormProvider {...form}>
        <AccessFields />
      </FormProvider>
      {invitesLost && role !== 'admin' && (
        <Banner tone="warn" title={invitesLost}>
          An administrator would have to invite {invited.join(', ')} again.
        </Banner>
      )}
      <SwitchField
        control={form.control}
        name="onCall"
        label="On call"
        hint="Off call, they hear only of critical alerts that nobody answers."
      />
      {!member.reachable && (
        <Banner tone="idle" icon={PhoneOff} title="Cannot be reached">
          To be woken, {isMe ? 'you' : 'they'} need to {waysToBeReached(serverSendsMail)}.
        </Banner>
      )}
      {!isMe && <ResetCode member={member} />}
    </FormPage>
  );
}

export function MemberPage({ route }: RootPageProps<'Member'>): ReactElement {
  return (
    <LoadedPage title="Member" resource={useItem(useMembers(), route.params.memberId)}>
      {({ item }) => item && <MemberEditor member={item} />}
    </LoadedPage>
  );
}
