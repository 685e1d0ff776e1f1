import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { type Colour, COLOURS, tw } from '../../utils/theme';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const VARIANTS = {
  primary: { box: 'bg-forest border-forest', colour: 'white' },
  outline: { box: 'bg-white border-edge', colour: 'forest' },
  quiet: { box: 'border-transparent', colour: 'forest' },
  danger: { box: 'bg-alarm border-alarm', colour: 'white' },
  dangerOutline: { box: 'bg-white border-alarm', colour: 'alarm' },
} satisfies Record<string, { box: string; colour: Colour }>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  spokenLabel?: string;
  /** Caps large text, where the button shares a narrow row. */
  largestScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props): ReactElement {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    compact,
    busy,
    disabled,
    spokenLabel,
    largestScale = 2,
    style,
  } = props;
  const { box, colour } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        tw`flex-row items-center justify-center gap-2 rounded-control border py-1.5 ${box}`,
        compact ? tw`px-3` : tw`min-h-13 px-4`,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={COLOURS[colour]} />
      ) : (
        icon && <Icon glyph={icon} colour={colour} size={18} />
      )}
      <Text
        variant={compact ? 'label' : 'strong'}
        colour={colour}
        maxFontSizeMultiplier={largestScale}
        style={tw`shrink text-center`}
      >
        {label}
      </Text>
    </Touchable>
  );
}
