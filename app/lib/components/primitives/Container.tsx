import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { tw } from '../../utils/theme';

export type ContentWidth = 'form' | 'reading' | 'page';

/** The centred column that content sits in, also for a list's `contentContainerStyle`. */
export function containerStyle(width: ContentWidth = 'page'): ReturnType<typeof tw.style> {
  return tw`w-full self-center px-4 max-w-${width}`;
}

export function Container({ width, style, ...props }: ViewProps & { width?: ContentWidth }): ReactElement {
  return <View style={[containerStyle(width), style]} {...props} />;
}
