import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '../../utils/theme';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { CountBadge } from './Badge';

export interface Segment<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface Props<Value> {
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs switch what the page shows; radios set a value. */
  kind?: 'tab' | 'radio';
  disabled?: boolean;
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  kind = 'tab',
  disabled,
}: Props<Value>): ReactElement {
  return (
    <View
      role={kind === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={tw`w-full max-w-form flex-row self-center rounded-full border border-line bg-white`}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={kind}
            aria-label={option.count ? `${option.label}, ${option.count}` : option.label}
            {...(kind === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={tw`shrink grow rounded-full p-1`}
          >
            <View
              style={[tw`grow flex-row items-center justify-center gap-1.5 rounded-full px-1`, chosen && tw`bg-sage`]}
            >
              <Text
                variant="label"
                colour={chosen ? 'ink' : 'moss'}
                maxFontSizeMultiplier={1.3}
                style={tw`shrink text-center`}
              >
                {option.label}
              </Text>
              {option.count ? <CountBadge count={option.count} /> : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
