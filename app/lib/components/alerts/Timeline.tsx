import { RESOLUTION_TEXT } from '@biogas/core';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type AlertWithTimeline, useNow, useWaitingAcknowledgement } from '../../hooks/data';
import { knownEntries, SEVERITIES } from '../../utils/alerts';
import { formatMoment } from '../../utils/dates';
import { type Colour, tw } from '../../utils/theme';
import { capitalised } from '../../utils/words';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';

interface Step {
  icon: LucideIcon;
  ground: Colour;
  title: string;
  time: string;
  note: string | null;
}

const ICONS = { opened: BellRing, acknowledged: Check, note: Check, resolved: CheckCheck };

export function Timeline({ alert }: { alert: AlertWithTimeline }): ReactElement {
  const now = useNow();
  const waiting = useWaitingAcknowledgement(alert.id);
  const known = knownEntries(alert);
  const entries = alert.timeline && alert.timeline.length >= known.length ? alert.timeline : known;
  const reason = alert.resolution && RESOLUTION_TEXT[alert.resolution];
  const steps = entries.map(({ type, at, byName, note }): Step => ({
    icon: ICONS[type],
    ground: type === 'opened' ? SEVERITIES[alert.severity].tone : 'forest',
    title: capitalised(byName ? `${type} by ${byName}` : type),
    time: formatMoment(at, now),
    note: note ?? (type === 'resolved' && !byName ? reason : null),
  }));
  if (waiting) {
    steps.push({
      icon: CloudUpload,
      ground: 'idle',
      title: 'Your acknowledgement',
      time: 'Not sent yet',
      note: waiting.note,
    });
  }
  return (
    <View role="list" aria-label="Timeline">
      {steps.map(({ icon, ground, title, time, note }, index) => (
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
