import type { LucideIcon } from 'lucide-react-native';
import LogOut from 'lucide-react-native/icons/log-out';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useConnection, useContactAlarm, useMe, useNow, useWaitingCount } from '../../hooks/data';
import { formatMoment } from '../../utils/dates';
import { tw } from '../../utils/theme';
import { counted } from '../../utils/words';
import { Button } from '../commons/Button';
import { Container } from '../primitives/Container';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface StripProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  children: ReactNode;
}

function Strip({ icon, title, detail, children }: StripProps): ReactElement {
  return (
    <Container style={tw`flex-row items-center gap-2 py-1.5`}>
      <Icon glyph={icon} colour="white" />
      <View role="status" style={tw`flex-1`}>
        <Text variant="label" colour="white" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        <Text variant="caption" colour="white" maxFontSizeMultiplier={1.2}>
          {detail}
        </Text>
      </View>
      {/* Wide enough for each of its words, so that the strip keeps its height. */}
      <View style={tw`min-w-24`}>{children}</View>
    </Container>
  );
}

/** Says that the app is offline, or that it was signed out or removed while it kept watch. */
export function ContactStrip(): ReactElement {
  const { offlineSince, reconnecting, reconnect } = useConnection();
  const { lost, silence } = useContactAlarm();
  const waiting = useWaitingCount();
  const now = useNow();
  const ending = useMe()?.removedFrom ? 'removed' : 'signed out';
  const title =
    lost?.cause === 'signedOut'
      ? `You were ${ending} at ${formatMoment(lost.at, now)}`
      : `You are offline since ${formatMoment(offlineSince ?? now, now)}`;
  if (lost) {
    return (
      <Strip icon={lost.cause === 'offline' ? WifiOff : LogOut} title={title} detail="Alerts cannot reach you">
        <Button compact largestScale={1.2} variant="outline" label="Silence" onPress={silence} />
      </Strip>
    );
  }
  const detail = waiting > 0 ? `${counted(waiting, 'acknowledgement')} to send` : 'Showing saved data';
  return (
    <Strip icon={WifiOff} title={title} detail={detail}>
      <Touchable aria-busy={reconnecting} onPress={reconnect} style={tw`items-end justify-center`}>
        <Text variant="badge" colour="white" maxFontSizeMultiplier={1.2} style={!reconnecting && tw`underline`}>
          {reconnecting ? 'Reconnecting…' : 'Reconnect'}
        </Text>
      </Touchable>
    </Strip>
  );
}
