import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, type TextStyle, View } from 'react-native';
import { FONTS } from '../../utils/fonts';
import { COLOURS, tw } from '../../utils/theme';
import { IconButton } from '../commons/IconButton';
import { Text } from '../primitives/Text';
import { Field, type FieldText, outlineStyle } from './Field';

export interface InputProps extends FieldText, TextInputProps {
  /** A unit, shown inside the box. */
  suffix?: string;
  /** A password, with an eye that reveals it. */
  secret?: boolean;
  /** Codes, tags and addresses, which the keyboard must not correct. */
  verbatim?: boolean;
  ref?: Ref<TextInput>;
}

// The box shows focus, so the browser's own ring is left out.
const TYPED: TextStyle = { fontFamily: FONTS.regular, fontSize: 16, outlineStyle: 'solid', outlineWidth: 0 };

export function Input(input: InputProps): ReactElement {
  const { label, hint, caution, error, suffix, secret, verbatim, onBlur, ...props } = input;
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} caution={caution} error={error}>
      <View style={outlineStyle(error, focused)}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? caution ?? hint}
          secureTextEntry={secret && !revealed}
          {...((verbatim || secret) && { autoCapitalize: 'none', autoCorrect: false })}
          placeholderTextColor={COLOURS.idle}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          style={[tw`min-h-11 min-w-0 flex-1 px-3 py-2.5 text-ink`, TYPED, props.multiline && tw`min-h-20`]}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {suffix ? (
          <Text variant="caption" numberOfLines={1} style={tw`max-w-20 pr-3`}>
            {suffix}
          </Text>
        ) : null}
        {secret && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={revealed ? 'Hide what is typed' : 'Show what is typed'}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}
