import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { type Colour, COLOURS } from '../../utils/theme';

interface Props {
  glyph: LucideIcon;
  colour?: Colour;
  size?: number;
}

/** Decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ glyph: Glyph, colour = 'forest', size = 20 }: Props) {
  return (
    <View aria-hidden>
      <Glyph color={COLOURS[colour]} size={size} />
    </View>
  );
});
