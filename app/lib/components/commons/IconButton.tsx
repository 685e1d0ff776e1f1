import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type Colour, tw } from '../../utils/theme';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  filled?: boolean;
  colour?: Colour;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, filled, colour, disabled }: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[tw`h-11 w-11 items-center justify-center rounded-full`, filled && tw`bg-forest`]}
    >
      <Icon glyph={icon} colour={filled ? 'white' : colour} size={24} />
    </Touchable>
  );
}
