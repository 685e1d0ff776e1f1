import type { Member, NotifyLevel } from '@biogas/core';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePushStatus, useSendTestNotification, useUpdateMe } from '../../hooks/data';
import { noticeOutcome } from '../../hooks/noticeOutcome';
import { useIsOffline } from '../../hooks/useIsOffline';
import { tw } from '../../utils/theme';
import { Badge } from '../commons/Badge';
import { ListGroup, ListRow } from '../commons/ListRow';
import { Section } from '../commons/Section';
import { type Segment, Segments } from '../commons/Segments';
import { Text } from '../primitives/Text';

const LEVELS: Segment<NotifyLevel>[] = [
  { value: 'all', label: 'All alerts' },
  { value: 'critical', label: 'Critical only' },
];

const PUSH_BADGES = {
  checking: { label: 'Checking', tone: 'idle' },
  on: { label: 'On', tone: 'ok' },
  denied: { label: 'Off', tone: 'warn' },
  failed: { label: 'Off', tone: 'warn' },
  unavailable: { label: 'Off', tone: 'idle' },
} as const;

export function NotificationSettings({ member }: { member: Member }): ReactElement {
  const { notifyLevel, quietStart, quietEnd } = member;
  const navigation = useNavigation();
  const offline = useIsOffline();
  const push = usePushStatus();
  const update = useUpdateMe();
  const test = useSendTestNotification();
  return (
    <Section title="Notifications">
      <ListGroup>
        <View style={tw`gap-2 py-3`}>
          <Segments
            kind="radio"
            label="Notify me about"
            options={LEVELS}
            value={notifyLevel}
            disabled={offline || update.isPending}
            onChange={(level) => noticeOutcome(update.mutateAsync({ notifyLevel: level }), 'Notifications saved')}
          />
          <Text variant="caption">
            {notifyLevel === 'all'
              ? 'Warnings and critical alerts notify you.'
              : 'Warnings are not pushed. An open app still shows them.'}
          </Text>
        </View>
        <ListRow
          icon={Moon}
          title="Quiet hours"
          detail={quietStart && quietEnd ? `${quietStart} to ${quietEnd}, except critical alerts` : 'Off'}
          disabled={offline}
          onPress={() => navigation.navigate('QuietHours')}
        />
        <ListRow
          icon={push.reason ? BellOff : Bell}
          title="Push on this device"
          detail={push.reason ?? undefined}
          trailing={<Badge {...PUSH_BADGES[push.state]} />}
        />
        {push.state === 'denied' && (
          <ListRow icon={Settings} title="Open system settings" onPress={push.openSystemSettings} />
        )}
        <ListRow
          icon={Send}
          title="Send a test notification"
          detail={push.state === 'on' ? undefined : 'Needs push on this device'}
          disabled={offline || push.state !== 'on' || test.isPending}
          onPress={() => noticeOutcome(test.mutateAsync(), 'Test sent. It should arrive in a moment.')}
        />
      </ListGroup>
    </Section>
  );
}
