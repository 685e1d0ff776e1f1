import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { type PressableProps, View } from 'react-native';
import { tw } from '../../utils/theme';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { type Choice, OptionDialog } from './OptionDialog';

interface Props extends Omit<PressableProps, 'style'> {
  label: string;
  icon?: LucideIcon;
  dark?: boolean;
  /** For a label whose end matters as much as its start. */
  wraps?: boolean;
}

export function Chip({ label, icon, dark, wraps, ...props }: Props): ReactElement {
  const colour = dark ? 'white' : 'forest';
  return (
    <Touchable aria-label={label} style={tw`max-w-full shrink justify-center py-1`} {...props}>
      <View
        style={tw`min-h-9 flex-row items-center gap-1 rounded-control border px-2.5 ${dark ? 'border-forest bg-forest' : 'border-line bg-white'}`}
      >
        <Text
          variant="label"
          colour={colour}
          numberOfLines={wraps ? undefined : 1}
          maxFontSizeMultiplier={1.3}
          style={tw`shrink py-1`}
        >
          {label}
        </Text>
        {icon && <Icon glyph={icon} colour={colour} size={16} />}
      </View>
    </Touchable>
  );
}

/** A chip that shows the current choice and opens the others. `text` replaces the choice's own label. */
export function SelectChip<Value>({
  dark = true,
  text,
  icon = ChevronDown,
  ...choice
}: Choice<Value> & { dark?: boolean; text?: string; icon?: LucideIcon }): ReactElement {
  const [open, setOpen] = useState(false);
  const shown = text ?? choice.options.find(({ value }) => value === choice.value)?.label ?? choice.label;
  return (
    <>
      <Chip
        dark={dark}
        icon={icon}
        label={shown}
        aria-label={shown === choice.label ? shown : `${choice.label}: ${shown}`}
        onPress={() => setOpen(true)}
      />
      {open && <OptionDialog {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
