import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useConnection, useNow, useWaitingCount } from '../../hooks/data';
import { formatMoment } from '../../utils/dates';
import { tw } from '../../utils/theme';
import { counted } from '../../utils/words';
import { Container } from '../primitives/Container';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

export function OfflineStrip(): ReactElement {
  const { offlineSince, reconnecting, reconnect } = useConnection();
  const waiting = useWaitingCount();
  const now = useNow();
  return (
    <Container style={tw`flex-row items-center gap-2 py-1.5`}>
      <Icon glyph={WifiOff} colour="white" />
      <View role="status" style={tw`flex-1`}>
        <Text variant="label" colour="white" maxFontSizeMultiplier={1.2}>
          You are offline since {formatMoment(offlineSince ?? now, now)}
        </Text>
        <Text variant="caption" colour="white" maxFontSizeMultiplier={1.2}>
          {waiting > 0 ? `${counted(waiting, 'acknowledgement')} to send` : 'Showing saved data'}
        </Text>
      </View>
      {/* Wide enough for either word, so that the strip keeps its height between attempts. */}
      <Touchable aria-busy={reconnecting} onPress={reconnect} style={tw`min-w-24 items-end justify-center`}>
        <Text variant="badge" colour="white" maxFontSizeMultiplier={1.2} style={!reconnecting && tw`underline`}>
          {reconnecting ? 'Reconnecting…' : 'Reconnect'}
        </Text>
      </Touchable>
    </Container>
  );
}
