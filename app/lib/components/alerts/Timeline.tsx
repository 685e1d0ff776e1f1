import { resolutionText, type TimelineEntry } from '@biogas/core';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Info from 'lucide-react-native/icons/info';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type AlertWithTimeline, useNow } from '../../hooks/data';
import { knownEntries, SEVERITIES } from '../../utils/alerts';
import { formatMoment } from '../../utils/dates';
import { type Colour, tw } from '../../utils/theme';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';

interface Step {
  icon: LucideIcon;
  ground: Colour;
  title: string;
  time: string;
  /** For an acknowledgement that waited for a connection. */
  tapped: string | null;
  note: string | null;
}

const LOOKS: Record<TimelineEntry['type'], { icon: LucideIcon; word: string }> = {
  opened: { icon: BellRing, word: 'Opened' },
  acknowledged: { icon: Check, word: 'Acknowledged' },
  note: { icon: MessageSquareText, word: 'Note' },
  resolved: { icon: CheckCheck, word: 'Resolved' },
};
/** For an entry that only a newer server knows. */
const GENERAL_LOOK = { icon: Info, word: 'Updated' };

export function Timeline({ alert }: { alert: AlertWithTimeline }): ReactElement {
  const now = useNow();
  const known = knownEntries(alert);
  const { timeline = [] } = alert;
  // A saved timeline can be older than the alert.
  const entries = [...timeline, ...known.filter(({ type }) => !timeline.some((entry) => entry.type === type))];
  const reason = alert.resolution && resolutionText(alert.resolution);
  const steps = entries.map(({ type, at, tappedAt, byName, note }): Step => {
    const { icon, word } = LOOKS[type] ?? GENERAL_LOOK;
    return {
      icon,
      ground: type === 'opened' ? SEVERITIES[alert.severity].tone : 'forest',
      title: byName ? `${word} by ${byName}` : word,
      time: formatMoment(at, now),
      tapped: tappedAt && `Tapped at ${formatMoment(tappedAt, now)}, and sent later`,
      note: note ?? (type === 'resolved' && !byName && reason !== word ? reason : null),
    };
  });
  return (
    <View role="list" aria-label="Timeline">
      {steps.map(({ icon, ground, title, time, tapped, note }, index) => (
        <View key={index} role="listitem" style={tw`flex-row gap-3`}>
          <View style={tw`items-center`}>
            <View style={tw`h-7 w-7 items-center justify-center rounded-full bg-${ground}`}>
              <Icon glyph={icon} colour="white" size={15} />
            </View>
            {index < steps.length - 1 && <View style={tw`w-0.5 grow bg-line`} />}
          </View>
          <View style={tw`flex-1 gap-1.5 pb-5 pt-1`}>
            <Row style={tw`items-baseline`}>
              <Text variant="strong" style={tw`flex-1`}>
                {title}
              </Text>
              <Text variant="caption">{time}</Text>
            </Row>
            {tapped && <Text variant="caption">{tapped}</Text>}
            {note && (
              <View style={tw`rounded-control bg-tint px-3 py-2`}>
                <Text selectable>{note}</Text>
              </View>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
