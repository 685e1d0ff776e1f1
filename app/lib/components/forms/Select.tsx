import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { tw } from '../../utils/theme';
import { type Choice, OptionDialog } from '../commons/OptionDialog';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { Field, type FieldText, outlineStyle } from './Field';

export interface SelectProps<Value> extends Choice<Value>, FieldText {
  disabled?: boolean;
}

export function Select<Value>({ hint, error, disabled, ...choice }: SelectProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const current = choice.options.find(({ value }) => value === choice.value)?.label;
  return (
    <Field label={choice.label} hint={hint} error={error}>
      <Touchable
        aria-label={`${choice.label}: ${current ?? 'Choose'}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[outlineStyle(error), tw`gap-2 px-3`]}
      >
        <Text colour={current ? 'ink' : 'idle'} style={tw`flex-1 py-2`}>
          {current ?? 'Choose…'}
        </Text>
        <Icon glyph={ChevronDown} />
      </Touchable>
      {open && <OptionDialog {...choice} onClose={() => setOpen(false)} />}
    </Field>
  );
}
