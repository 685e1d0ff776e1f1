import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useAcknowledgement } from '../../hooks/alerts/useAcknowledgement';
import type { Strip } from '../../hooks/alerts/useAttention';
import { useNow, usePlantName } from '../../hooks/data';
import { severityCounts } from '../../utils/alertGroups';
import { headline, SEVERITIES } from '../../utils/alerts';
import { formatToSecond } from '../../utils/dates';
import { tw } from '../../utils/theme';
import { counted } from '../../utils/words';
import { Button } from '../commons/Button';
import { IconButton } from '../commons/IconButton';
import { Container } from '../primitives/Container';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const ON_STRIP = { colour: 'white', maxFontSizeMultiplier: 1.2 } as const;

/** A plant's new alerts, which stay until they are acknowledged, resolved or dismissed. */
export function Announcement({ strip }: { strip: Strip }): ReactElement {
  const { group, isPartial, mention, otherPlants, dismiss } = strip;
  const navigation = useNavigation();
  const now = useNow();
  const { alerts, lead } = group;
  const { offered, label, paused, acknowledge } = useAcknowledgement(alerts);
  const plantName = usePlantName(lead);
  const isOne = alerts.length === 1;
  const counts = severityCounts(alerts).map((count) => count.label);
  const several = `${isPartial ? 'Another ' : ''}${counts.join(', ')}`;
  const heading = `${isOne ? `New ${lead.severity} alert` : several} at ${plantName}`;
  const title = isOne ? headline(lead) : `${formatToSecond(lead.startedAt, now)} · ${headline(lead)}`;
  const also = mention && `Also: ${headline(mention)}`;
  const spoken = [`${heading}: ${title}`, also].filter(Boolean).join('. ');
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);

  function open(): void {
    if (isOne) navigation.navigate('Alert', { alertId: lead.id, focus: 'note' });
    else navigation.navigate('PlantAlerts', { plantId: lead.plantId });
  }

  const button = offered.length > 0 && (
    <Button
      compact
      largestScale={1.2}
      variant="outline"
      label={label}
      spokenLabel={isOne ? 'Acknowledge the new alert' : `${label} new alerts`}
      disabled={paused}
      onPress={acknowledge}
      style={[tw`border-white px-2.5`, !isOne && tw`grow`]}
    />
  );
  return (
    <View role="alert" style={tw`bg-${SEVERITIES[lead.severity].tone}`}>
      <Container style={tw`pb-2 pr-1 pt-1.5`}>
        <Row style={tw`pr-3`}>
          <Text variant="caption" numberOfLines={1} style={tw`flex-1`} {...ON_STRIP}>
            {heading}
          </Text>
          {otherPlants > 0 && <Text variant="badge" {...ON_STRIP}>{`+ ${counted(otherPlants, 'plant')}`}</Text>}
        </Row>
        <Row style={tw`gap-1 pt-0.5`}>
          <Touchable aria-label={spoken} onPress={open} style={tw`flex-1 justify-center pr-1`}>
            <Text variant="label" numberOfLines={isOne ? 3 : 2} {...ON_STRIP}>
              {title}
            </Text>
            {also && (
              <Text variant="caption" numberOfLines={1} {...ON_STRIP}>
                {also}
              </Text>
            )}
          </Touchable>
          {isOne && button}
          <IconButton icon={X} colour="white" label="Dismiss" onPress={dismiss} />
        </Row>
        {!isOne && button && (
          <Row style={tw`max-w-form pr-3 pt-2`}>
            {button}
            <Button
              compact
              largestScale={1.2}
              variant="outline"
              label="With note"
              spokenLabel="With note: the new alerts"
              onPress={() => navigation.navigate('PlantAlerts', { plantId: lead.plantId, focus: 'note' })}
              style={tw`border-white px-2.5`}
            />
          </Row>
        )}
      </Container>
    </View>
  );
}
