import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { tw } from '../../utils/theme';

/** Equal columns for a few cards. A long list uses `CardList`. */
export function Grid({ columns, children }: { columns: number; children: ReactNode }): ReactElement {
  return (
    <View style={tw`-m-1.5 flex-row flex-wrap`}>
      {Children.map(
        children,
        (child) => child && <View style={[tw`p-1.5`, { width: `${100 / columns}%` }]}>{child}</View>,
      )}
    </View>
  );
}
