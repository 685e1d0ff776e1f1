import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '../../utils/theme';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { FieldNote } from './Field';

export interface SwitchProps {
  label: string;
  hint?: string;
  error?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control, since the platform's switch alone is too small for a glove. */
export function Switch({ label, hint, error, value, onChange, disabled }: SwitchProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={tw`flex-row items-center gap-3 py-1`}
    >
      <View style={tw`flex-1`}>
        <Text variant="strong">{label}</Text>
        <FieldNote hint={hint} error={error} />
      </View>
      <View style={tw`h-8 w-13 justify-center rounded-full px-1 ${value ? 'items-end bg-forest' : 'bg-idle'}`}>
        <View style={tw`h-6 w-6 rounded-full bg-white`} />
      </View>
    </Touchable>
  );
}
