import { type Alert, alertPeak } from '@biogas/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAcknowledgement } from '../../hooks/alerts/useAcknowledgement';
import { usePlantName } from '../../hooks/data';
import { headline, peakLabel, SEVERITIES } from '../../utils/alerts';
import { tw } from '../../utils/theme';
import { Ago } from '../commons/Ago';
import { Card } from '../primitives/Card';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { AlertBadges } from './AlertBadges';
import { AlertRemarks } from './AlertRemarks';
import { CardButtons } from './CardButtons';

function handling({ ackByName, ackAt, ackNote, needsAttention, state }: Alert): string | null {
  if (ackAt) return `Acknowledged by ${ackByName}${ackNote ? `: “${ackNote}”` : ''}`;
  return needsAttention && state === 'resolved' ? 'It ended with nobody acknowledging it.' : null;
}

/** `place` is the card's place in its list. */
export function InboxCard({ alert, place }: { alert: Alert; place: number }): ReactElement {
  const navigation = useNavigation();
  const acknowledgement = useAcknowledgement([alert], place);
  const title = headline(alert);
  const plantName = usePlantName(alert);
  const peak = alertPeak(alert);
  const footnote = acknowledgement.waiting ? 'Your acknowledgement is saved on this device.' : handling(alert);
  const subject = `${title} at ${plantName}`;
  return (
    <Card
      role="article"
      aria-label={subject}
      tone={alert.needsAttention ? SEVERITIES[alert.severity].tone : 'plain'}
      style={tw`grow p-0`}
    >
      <Touchable onPress={() => navigation.navigate('Alert', { alertId: alert.id })} style={tw`grow gap-2 px-3.5 py-3`}>
        <Row style={tw`items-start`}>
          <AlertBadges alert={alert} />
          <Text variant="caption" style={tw`pt-0.5`}>
            <Ago at={alert.startedAt} />
          </Text>
        </Row>
        <View style={tw`gap-0.5`}>
          <Text variant="strong" style={tw`text-[16px]`}>
            {title}
          </Text>
          <Row style={tw`flex-wrap items-baseline justify-between gap-y-0`}>
            <Text variant="label" numberOfLines={2} style={tw`shrink`}>
              {plantName}
            </Text>
            {peak && <Text variant="caption">{`${peakLabel(alert)} ${peak}`}</Text>}
          </Row>
          <AlertRemarks brief alert={alert} />
          {footnote && (
            <Text variant="caption" colour="ink" numberOfLines={2}>
              {footnote}
            </Text>
          )}
        </View>
      </Touchable>
      <CardButtons
        acknowledgement={acknowledgement}
        subject={subject}
        onWithNote={() => navigation.navigate('Alert', { alertId: alert.id, focus: 'note' })}
      />
    </Card>
  );
}
