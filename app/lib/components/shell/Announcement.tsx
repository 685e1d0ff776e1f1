import { type Alert, alertTitle } from '@biogas/core';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useAcknowledgement } from '../../hooks/alerts/useAcknowledgement';
import { SEVERITIES } from '../../utils/alerts';
import { tw } from '../../utils/theme';
import { Button } from '../commons/Button';
import { IconButton } from '../commons/IconButton';
import { Container } from '../primitives/Container';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface Props {
  alert: Alert;
  /** How many more new alerts wait behind this one. */
  others: number;
  onDismiss: () => void;
}

/** A new alert, which stays until it is acknowledged, resolved or dismissed. */
export function Announcement({ alert, others, onDismiss }: Props): ReactElement {
  const navigation = useNavigation();
  const { offered, paused, acknowledge } = useAcknowledgement(alert);
  const { label, tone } = SEVERITIES[alert.severity];
  const title = alertTitle(alert);
  const heading = `New ${alert.severity} alert at ${alert.plantName}`;
  const spoken = `${heading}: ${title}`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);
  return (
    <View role="alert" style={tw`bg-${tone}`}>
      <Container style={tw`pb-2 pr-1 pt-1.5`}>
        <Text variant="caption" colour="white" numberOfLines={1} maxFontSizeMultiplier={1.2} style={tw`pr-3`}>
          {others > 0 ? `${others + 1} new alerts · ${label} at ${alert.plantName}` : heading}
        </Text>
        <Row style={tw`gap-1 pt-0.5`}>
          <Touchable
            aria-label={spoken}
            onPress={() => navigation.navigate('Alert', { alertId: alert.id, focus: 'note' })}
            style={tw`flex-1 justify-center pr-1`}
          >
            <Text variant="label" colour="white" numberOfLines={3} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          </Touchable>
          {offered && (
            <Button
              compact
              largestScale={1.2}
              variant="outline"
              label="Acknowledge"
              spokenLabel="Acknowledge the new alert"
              disabled={paused}
              onPress={acknowledge}
              style={tw`border-white px-2.5`}
            />
          )}
          <IconButton icon={X} colour="white" label="Dismiss" onPress={onDismiss} />
        </Row>
      </Container>
    </View>
  );
}
