import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { BandPage } from '../components/commons/BandPage';
import { ListGroup, ListRow } from '../components/commons/ListRow';
import { OfflineReason } from '../components/commons/OfflineReason';
import { Section } from '../components/commons/Section';
import { DeletionBanner } from '../components/plants/DeletionBanner';
import { DataDeletion } from '../components/settings/DataDeletion';
import { LocationRow } from '../components/settings/LocationRow';
import { NotificationSettings } from '../components/settings/NotificationSettings';
import { OnCallSettings } from '../components/settings/OnCallSettings';
import { ProfileHeader } from '../components/settings/ProfileHeader';
import { SignOutButton } from '../components/settings/SignOutButton';
import { WakeCheck } from '../components/settings/WakeCheck';
import { useCan, useMe } from '../hooks/data';
import { useIsOffline } from '../hooks/useIsOffline';
import { formatZone } from '../utils/timeZones';

export function SettingsPage(): ReactElement | null {
  const navigation = useNavigation();
  const { user, member, organisation } = useMe() ?? {};
  const isAdmin = useCan('administer');
  const offline = useIsOffline();
  if (!user || !member || !organisation) return null;
  const opens = (
    page: 'Profile' | 'Password' | 'Organisation' | 'Members',
  ): { disabled: boolean; onPress: () => void } => ({
    disabled: offline,
    onPress: () => navigation.navigate(page),
  });
  return (
    <BandPage title="Settings" subtitle={organisation.name} ground="pale" width="reading">
      <ProfileHeader user={user} role={member.role} />
      <DeletionBanner />
      <OfflineReason text="Changing settings needs a connection." />
      <OnCallSettings member={member} />
      <NotificationSettings member={member} />
      <WakeCheck />
      <Section title="Organisation">
        <ListGroup>
          {isAdmin && <ListRow icon={Users} title="Members" detail="Invite, change and remove" {...opens('Members')} />}
          <ListRow
            icon={Globe}
            title="Name and time zone"
            detail={`${organisation.name} · ${formatZone(organisation.timeZone)}`}
            {...(isAdmin && opens('Organisation'))}
          />
        </ListGroup>
      </Section>
      <Section title="Account">
        <ListGroup>
          <ListRow icon={User} title="Edit profile" {...opens('Profile')} />
          <ListRow icon={KeyRound} title="Change password" {...opens('Password')} />
          <LocationRow />
        </ListGroup>
      </Section>
      <DataDeletion organisation={organisation} />
      <SignOutButton />
    </BandPage>
  );
}
