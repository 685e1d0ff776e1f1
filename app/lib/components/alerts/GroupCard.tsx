import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAcknowledgement } from '../../hooks/alerts/useAcknowledgement';
import { useNow, usePlantName } from '../../hooks/data';
import { type AlertGroup, secondMention } from '../../utils/alertGroups';
import { headline, SEVERITIES } from '../../utils/alerts';
import { formatToSecond } from '../../utils/dates';
import { tw } from '../../utils/theme';
import { Ago } from '../commons/Ago';
import { Card } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { CountBadges } from './AlertBadges';
import { CardButtons } from './CardButtons';
import { InboxCard } from './InboxCard';

interface Props {
  group: AlertGroup;
  /** In its list. */
  place: number;
}

function SeveralAlerts({ group: { alerts, lead }, place }: Props): ReactElement {
  const navigation = useNavigation();
  const acknowledgement = useAcknowledgement(alerts, place);
  const now = useNow();
  const { plantId, severity } = lead;
  const plantName = usePlantName(lead);
  const mention = secondMention(lead, alerts);
  return (
    <Card
      role="article"
      aria-label={`${alerts.length} alerts at ${plantName}`}
      tone={SEVERITIES[severity].tone}
      style={tw`grow p-0`}
    >
      <Touchable onPress={() => navigation.navigate('PlantAlerts', { plantId })} style={tw`grow gap-2 px-3.5 py-3`}>
        <Row style={tw`items-start`}>
          <CountBadges alerts={alerts} waiting={acknowledgement.waiting} />
          <Text variant="caption" style={tw`pt-0.5`}>
            <Ago at={lead.startedAt} />
          </Text>
        </Row>
        <Row>
          <View style={tw`flex-1 gap-0.5`}>
            <Text variant="strong" style={tw`text-[16px]`}>
              {headline(lead)}
            </Text>
            <Row style={tw`flex-wrap items-baseline gap-y-0`}>
              <Text variant="label" numberOfLines={2} style={tw`shrink`}>
                {plantName}
              </Text>
              <Text variant="caption">{`First ${severity}, ${formatToSecond(lead.startedAt, now)}`}</Text>
            </Row>
            {mention && (
              <Text variant="caption" colour="ink" numberOfLines={2}>
                {`Also: ${headline(mention)}`}
              </Text>
            )}
          </View>
          <Icon glyph={ChevronRight} />
        </Row>
      </Touchable>
      <CardButtons
        acknowledgement={acknowledgement}
        subject={`at ${plantName}`}
        onWithNote={() => navigation.navigate('PlantAlerts', { plantId, focus: 'note' })}
      />
    </Card>
  );
}

/** Groups are made afresh for every change of any alert. */
function isSame({ group, place }: Props, next: Props): boolean {
  const { alerts } = next.group;
  return (
    place === next.place && group.alerts.length === alerts.length && group.alerts.every((one, at) => one === alerts[at])
  );
}

/** One card for a plant's alerts, however many there are. */
export const GroupCard = memo(function GroupCard({ group, place }: Props) {
  return group.alerts.length > 1 ? (
    <SeveralAlerts group={group} place={place} />
  ) : (
    <InboxCard alert={group.lead} place={place} />
  );
}, isSame);
