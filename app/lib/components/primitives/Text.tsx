import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { FONTS, MONO_FONT } from '../../utils/fonts';
import { type Colour, COLOURS } from '../../utils/theme';

const TABULAR: TextStyle = { fontFamily: FONTS.strong, fontVariant: ['tabular-nums'] };

const VARIANTS = StyleSheet.create({
  title: { fontFamily: FONTS.heading, fontSize: 22, lineHeight: 28, color: COLOURS.forest },
  heading: { fontFamily: FONTS.heading, fontSize: 18, lineHeight: 24, color: COLOURS.forest },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22, color: COLOURS.ink },
  strong: { fontFamily: FONTS.strong, fontSize: 15, lineHeight: 21, color: COLOURS.ink },
  label: { fontFamily: FONTS.strong, fontSize: 14, lineHeight: 20, color: COLOURS.forest },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18, color: COLOURS.moss },
  badge: { fontFamily: FONTS.strong, fontSize: 12, lineHeight: 16, color: COLOURS.forest },
  value: { ...TABULAR, fontSize: 24, lineHeight: 28, color: COLOURS.forest },
  figure: { ...TABULAR, fontSize: 34, lineHeight: 40, color: COLOURS.forest },
  code: { fontFamily: MONO_FONT, fontSize: 12, lineHeight: 18, color: COLOURS.ink },
});

// As on a phone, a long word breaks. A browser would let it push its neighbours out of the row.
const { breakable } = StyleSheet.create({ breakable: { minWidth: 0 } });

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  colour?: Colour;
}

const HEADING_LEVELS: Partial<Record<keyof typeof VARIANTS, number>> = { title: 1, heading: 2 };

export function Text({ variant = 'body', colour, style, ...props }: Props): ReactElement {
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={2}
      style={[breakable, VARIANTS[variant], colour && { color: COLOURS[colour] }, style]}
      {...props}
    />
  );
}
