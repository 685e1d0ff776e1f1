import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { tw } from '../../utils/theme';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';

/** For a browser that has not been clicked since the page loaded. The click goes through it. */
export function SoundHint(): ReactElement {
  return (
    <Row role="status" style={[tw`max-w-full rounded-sheet bg-ink px-3.5 py-2`, { pointerEvents: 'none' }]}>
      <Icon glyph={VolumeX} colour="white" size={16} />
      <Text variant="caption" colour="white" style={tw`shrink`}>
        Alerts are silent until you click or tap this page
      </Text>
    </Row>
  );
}
