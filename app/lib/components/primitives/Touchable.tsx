import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { tw } from '../../utils/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        tw`min-h-11 min-w-11`,
        style,
        pressed && tw`opacity-70`,
        props.disabled && tw`opacity-50`,
      ]}
      {...props}
    />
  );
}
