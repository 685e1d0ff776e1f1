import { type Alert, alertPeak } from '@biogas/core';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/data';
import { headline, peakLabel, SEVERITIES } from '../../utils/alerts';
import { formatToSecond } from '../../utils/dates';
import { tw } from '../../utils/theme';
import { ToneLabel } from '../commons/ToneLabel';
import { cardStyle } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

function standing({ state, ackByName, muted }: Alert): string | null {
  if (state === 'resolved') return 'Resolved';
  if (state === 'acknowledged') return `Acknowledged by ${ackByName}`;
  return muted ? 'Muted' : null;
}

/** An alert in a plant's sequence of events. */
export const AlertRow = memo(function AlertRow({ alert }: { alert: Alert }) {
  const navigation = useNavigation();
  const now = useNow();
  const { label, tone } = SEVERITIES[alert.severity];
  const peak = alertPeak(alert);
  const details = [peak && `${peakLabel(alert)} ${peak}`, standing(alert)];
  return (
    <Touchable
      onPress={() => navigation.navigate('Alert', { alertId: alert.id })}
      style={[cardStyle(alert.needsAttention ? tone : 'plain'), tw`flex-row items-center gap-1 py-2 pl-3 pr-2`]}
    >
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="strong">{headline(alert)}</Text>
        <Row style={tw`flex-wrap gap-y-0`}>
          <ToneLabel tone={tone} text={`${label}, ${formatToSecond(alert.startedAt, now)}`} />
          <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
        </Row>
      </View>
      <Icon glyph={ChevronRight} />
    </Touchable>
  );
});
