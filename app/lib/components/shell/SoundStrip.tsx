import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '../../utils/theme';
import { Container } from '../primitives/Container';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

/** For a browser that has not been clicked since the page loaded. */
export function SoundStrip(): ReactElement {
  return (
    <View role="status" style={tw`bg-ink`}>
      <Container style={tw`flex-row items-center justify-center gap-2 py-1`}>
        <Icon glyph={VolumeX} colour="white" size={16} />
        <Text variant="caption" colour="white" style={tw`shrink`}>
          Alerts are silent until you click or tap this page
        </Text>
      </Container>
    </View>
  );
}
