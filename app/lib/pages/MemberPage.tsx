import type { Member } from '@biogas/core';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { LoadedPage } from '../components/commons/States';
import { FormPage } from '../components/forms/FormPage';
import { AccessFields } from '../components/members/AccessFields';
import { ResetCode } from '../components/members/ResetCode';
import { ProfileHeader } from '../components/settings/ProfileHeader';
import { useMembers } from '../hooks/data';
import { useMemberForm } from '../hooks/members/useMemberForms';
import { useItem } from '../hooks/useItem';
import type { RootPageProps } from '../navigation/routes';

function MemberEditor({ member }: { member: Member }): ReactElement {
  const { form, isMe, remove } = useMemberForm(member);
  const removal = {
    label: 'Remove member',
    title: `Remove ${member.name}?`,
    message: 'They lose access at once, and get no more alerts. Their name stays on past alerts.',
    confirmLabel: 'Remove',
    onConfirm: remove,
  };
  return (
    <FormPage title="Member" form={form} deletion={isMe ? undefined : removal}>
      <ProfileHeader user={member} role={member.role} />
      <FormProvider {...form}>
        <AccessFields />
      </FormProvider>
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
