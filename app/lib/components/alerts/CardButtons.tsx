import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import type { Acknowledgement } from '../../hooks/alerts/useAcknowledgement';
import { tw } from '../../utils/theme';
import { Button } from '../commons/Button';
import { Row } from '../primitives/Row';

interface Props {
  acknowledgement: Acknowledgement;
  /** Tells this card's buttons from the others' for a screen reader. */
  subject: string;
  onWithNote: () => void;
}

export function CardButtons({ acknowledgement, subject, onWithNote }: Props): ReactElement | null {
  const { offered, label, paused, acknowledge } = acknowledgement;
  if (offered.length === 0) return null;
  return (
    <Row style={tw`flex-wrap px-3.5 pb-3.5`}>
      <Button
        compact
        label={label}
        spokenLabel={`${label} ${subject}`}
        disabled={paused}
        onPress={acknowledge}
        style={{ flexGrow: 4 }}
      />
      <Button
        compact
        variant="outline"
        // A small phone has no room for it beside the longer label.
        icon={offered.length > 1 ? undefined : MessageSquareText}
        label="With note"
        spokenLabel={`With note: ${subject}`}
        onPress={onWithNote}
        style={tw`grow`}
      />
    </Row>
  );
}
