import { type CSSProperties, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { FONTS } from '../../utils/fonts';
import { COLOURS } from '../../utils/theme';
import { Field, outlineStyle } from './Field';
import type { PickerProps } from './pickerProps';

const INPUT: CSSProperties = {
  width: '100%',
  minWidth: 0,
  height: 44,
  boxSizing: 'border-box',
  padding: '0 8px 0 12px',
  border: 0,
  outline: 0,
  background: 'none',
  color: COLOURS.ink,
  fontFamily: FONTS.regular,
  fontSize: 16,
};

/** A date or a time of day, in the browser's own control. */
export function DateTimeInput({ mode, value, onChange, ...text }: PickerProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Field {...text}>
      <View style={outlineStyle(text.error, focused)}>
        <input
          type={mode}
          aria-label={text.label}
          aria-invalid={Boolean(text.error)}
          // Holds the year to four digits.
          max={mode === 'date' ? '9999-12-31' : undefined}
          value={value}
          onChange={({ target }) => onChange(target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={INPUT}
        />
      </View>
    </Field>
  );
}
