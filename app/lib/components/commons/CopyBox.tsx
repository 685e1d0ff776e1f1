import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTextSharing } from '../../hooks/data';
import { tw } from '../../utils/theme';
import { Card } from '../primitives/Card';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Button } from './Button';

interface Props {
  /** What it is, as in "Copy ingest key". */
  name: string;
  text: string;
  /** What Share sends, where the text alone would tell its reader too little. */
  message?: string;
}

/** A key, code or command with Copy and Share. */
export function CopyBox({ name, text, message = text }: Props): ReactElement {
  const { copy, share, canShare } = useTextSharing();
  return (
    <Card role="group" aria-label={name} tone="tint" style={tw`gap-3 p-3`}>
      <Text selectable variant="code">
        {text}
      </Text>
      <Row>
        <Button
          compact
          variant="outline"
          icon={Copy}
          label="Copy"
          spokenLabel={`Copy ${name}`}
          onPress={() => copy(text)}
          style={tw`flex-1`}
        />
        {canShare && (
          <Button
            compact
            variant="outline"
            icon={Share2}
            label="Share"
            spokenLabel={`Share ${name}`}
            onPress={() => share(message)}
            style={tw`flex-1`}
          />
        )}
      </Row>
    </Card>
  );
}
