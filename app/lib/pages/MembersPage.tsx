import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { Button } from '../components/commons/Button';
import { FooterPage } from '../components/commons/FooterPage';
import { ListGroup } from '../components/commons/ListRow';
import { OfflineReason } from '../components/commons/OfflineReason';
import { LoadedPage } from '../components/commons/States';
import { InviteList } from '../components/members/InviteList';
import { MemberRow } from '../components/members/MemberRow';
import { useMembers } from '../hooks/data';
import { useIsOffline } from '../hooks/useIsOffline';
import type { RootPageProps } from '../navigation/routes';

export function MembersPage({ navigation }: RootPageProps<'Members'>): ReactElement {
  const offline = useIsOffline();
  const footer = (
    <>
      <OfflineReason />
      <Button
        icon={UserPlus}
        label="Invite a member"
        disabled={offline}
        onPress={() => navigation.navigate('Invite')}
      />
    </>
  );
  return (
    <LoadedPage title="Members" resource={useMembers()}>
      {(members) => (
        <FooterPage title="Members" footer={footer}>
          <ListGroup>
            {members.map((member) => (
              <MemberRow
                key={member.id}
                member={member}
                onPress={() => navigation.navigate('Member', { memberId: member.id })}
              />
            ))}
          </ListGroup>
          <InviteList />
        </FooterPage>
      )}
    </LoadedPage>
  );
}
