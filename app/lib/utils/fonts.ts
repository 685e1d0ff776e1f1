import { InstrumentSans_700Bold } from '@expo-google-fonts/instrument-sans/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Platform } from 'react-native';

export const FONT_FILES = { InstrumentSans_700Bold, Inter_400Regular, Inter_600SemiBold };

// A browser draws a missing glyph, such as the heading font's "₄", in a serif unless told otherwise.
function family(name: keyof typeof FONT_FILES): string {
  return Platform.OS === 'web' ? `${name}, Inter_600SemiBold, sans-serif` : name;
}

export const FONTS = {
  heading: family('InstrumentSans_700Bold'),
  regular: family('Inter_400Regular'),
  strong: family('Inter_600SemiBold'),
};

export const MONO_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });
