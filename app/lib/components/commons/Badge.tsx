import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Colour, type Tone, tw } from '../../utils/theme';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface Props {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  solid?: boolean;
}

export function Badge({ label, tone, icon, solid }: Props): ReactElement {
  const colour = solid ? 'white' : tone;
  return (
    <View
      style={tw`shrink flex-row items-center gap-1 rounded-full border px-2 py-0.5 border-${tone} bg-${solid ? tone : `${tone}-soft`}`}
    >
      {icon && <Icon glyph={icon} colour={colour} size={13} />}
      <Text variant="badge" colour={colour} style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count, ground = 'forest' }: { count: number; ground?: Colour }): ReactElement {
  return (
    <View style={tw`min-h-5 min-w-5 items-center justify-center rounded-full px-1.5 bg-${ground}`}>
      <Text variant="badge" colour="white" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
