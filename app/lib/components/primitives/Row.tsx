import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { tw } from '../../utils/theme';

export function Row({ style, ...props }: ViewProps): ReactElement {
  return <View style={[tw`flex-row items-center gap-2`, style]} {...props} />;
}
