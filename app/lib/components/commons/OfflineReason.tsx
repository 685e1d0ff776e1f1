import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useConnection } from '../../hooks/data';
import { tw } from '../../utils/theme';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';

/** Goes beside controls that are disabled offline, and shows only then. */
export function OfflineReason({ text }: { text?: string }): ReactElement | null {
  const { disabledReason } = useConnection();
  if (!disabledReason) return null;
  return (
    <Row>
      <Icon glyph={WifiOff} colour="slate" size={16} />
      <Text variant="caption" colour="slate" style={tw`flex-1`}>
        {text ?? disabledReason}
      </Text>
    </Row>
  );
}
