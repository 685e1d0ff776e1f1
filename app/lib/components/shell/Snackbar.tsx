import { SECOND } from '@biogas/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { type Notice, useNotice } from '../../hooks/data';
import { setFailureHeight } from '../../hooks/useFailureHeight';
import { tw } from '../../utils/theme';
import { IconButton } from '../commons/IconButton';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

// A failure stays until it is closed: it may arrive while the phone is in a pocket.
const LOOKS = {
  success: { icon: CircleCheck, ground: 'ink', lastsMs: 3 * SECOND },
  info: { icon: Info, ground: 'ink', lastsMs: 10 * SECOND },
  error: { icon: CircleAlert, ground: 'alarm', lastsMs: null },
};

const touches = StyleSheet.create({ through: { pointerEvents: 'none' }, around: { pointerEvents: 'box-none' } });

function Bar({ notice, dismiss }: { notice: Notice; dismiss: (id: number) => void }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.text);
    const { lastsMs } = LOOKS[notice.tone];
    const timer = lastsMs === null ? undefined : setTimeout(() => dismiss(notice.id), lastsMs);
    return () => clearTimeout(timer);
  }, [notice, dismiss]);
  const isFailure = notice.tone === 'error';
  useEffect(() => (isFailure ? () => setFailureHeight(0) : undefined), [isFailure]);
  const { icon, ground } = LOOKS[notice.tone];
  const closable = notice.tone !== 'success';
  return (
    <View
      onLayout={({ nativeEvent }) => isFailure && setFailureHeight(nativeEvent.layout.height)}
      style={[tw`w-full items-center`, closable ? touches.around : touches.through]}
    >
      <Animated.View
        entering={FadeInDown.duration(150)}
        role={isFailure ? 'alert' : 'status'}
        style={tw`min-h-12 w-full max-w-form flex-row items-center gap-2.5 rounded-control pl-3.5 pr-1 bg-${ground}`}
      >
        <Icon glyph={icon} colour="white" />
        <Text variant="label" colour="white" style={tw`flex-1 py-3`}>
          {notice.text}
        </Text>
        {closable && <IconButton icon={X} colour="white" label="Close message" onPress={() => dismiss(notice.id)} />}
      </Animated.View>
    </View>
  );
}

export function Snackbar(): ReactElement {
  const { notice, success, dismiss } = useNotice();
  return <>{[success, notice].map((one) => one && <Bar key={one.id} notice={one} dismiss={dismiss} />)}</>;
}
