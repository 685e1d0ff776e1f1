import { resolutionText } from '@biogas/core';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type AlertWithTimeline, useNow, useWaitingAcknowledgements } from '../../hooks/data';
import { formatMoment } from '../../utils/dates';
import { tw } from '../../utils/theme';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';

interface AnswerProps {
  icon: LucideIcon;
  title: string;
  time: string;
  note: string | null;
}

function Answer({ icon, title, time, note }: AnswerProps): ReactElement {
  return (
    <Row style={tw`items-start rounded-control bg-white px-3 py-2.5`}>
      <Icon glyph={icon} />
      <View style={tw`flex-1 gap-0.5`}>
        <Row style={tw`items-baseline`}>
          <Text variant="label" colour="ink" style={tw`flex-1`}>
            {title}
          </Text>
          <Text variant="caption">{time}</Text>
        </Row>
        {note !== null && <Text numberOfLines={4}>{`“${note}”`}</Text>}
      </View>
    </Row>
  );
}

/** Who has the alert in hand, the last word on it, and how it ended: what a colleague opens it to learn. */
export function AlertAnswers({ alert }: { alert: AlertWithTimeline }): ReactElement {
  const now = useNow();
  const waiting = useWaitingAcknowledgements().get(alert.id);
  const { ackAt, ackByName, ackNote, resolvedAt, resolvedByName, resolution, resolveNote } = alert;
  const lastNote = alert.timeline?.filter(({ type }) => type === 'note').at(-1);
  return (
    <>
      {waiting && <Answer icon={CloudUpload} title="Your acknowledgement" time="Not sent yet" note={waiting.note} />}
      {ackAt && (
        <Answer icon={Check} title={`Acknowledged by ${ackByName}`} time={formatMoment(ackAt, now)} note={ackNote} />
      )}
      {lastNote && (
        <Answer
          icon={MessageSquareText}
          title={`Note by ${lastNote.byName}`}
          time={formatMoment(lastNote.at, now)}
          note={lastNote.note}
        />
      )}
      {resolvedAt && (
        <Answer
          icon={CheckCheck}
          title={
            resolution === 'by_hand' && resolvedByName
              ? `Resolved by ${resolvedByName}`
              : resolutionText(resolution ?? '')
          }
          time={formatMoment(resolvedAt, now)}
          note={resolveNote}
        />
      )}
    </>
  );
}
