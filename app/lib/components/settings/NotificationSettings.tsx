import type { Member, NotifyLevel } from '@biogas/core';
import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUpdateMe } from '../../hooks/data';
import { noticeOutcome } from '../../hooks/noticeOutcome';
import { useIsOffline } from '../../hooks/useIsOffline';
import { tw } from '../../utils/theme';
import { ListGroup, ListRow } from '../commons/ListRow';
import { Section } from '../commons/Section';
import { type Segment, Segments } from '../commons/Segments';
import { Text } from '../primitives/Text';

const LEVELS: Segment<NotifyLevel>[] = [
  { value: 'all', label: 'All alerts' },
  { value: 'critical', label: 'Critical only' },
];

export function NotificationSettings({ member }: { member: Member }): ReactElement {
  const { notifyLevel, quietStart, quietEnd } = member;
  const navigation = useNavigation();
  const offline = useIsOffline();
  const update = useUpdateMe();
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
              ? 'While you are on call, warnings notify you too.'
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
      </ListGroup>
    </Section>
  );
}
