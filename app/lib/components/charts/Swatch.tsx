import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChartSeries } from '../../utils/chart';
import { tw } from '../../utils/theme';

/** A piece of a series' line, level with the first line of the text beside it. */
export function Swatch({ series: { colour, dashed } }: { series: ChartSeries }): ReactElement {
  const dash = <View style={tw`h-[3px] flex-1 rounded-full bg-${colour}`} />;
  return (
    <View style={tw`mt-2 w-4 flex-row gap-1`}>
      {dash}
      {dashed && dash}
    </View>
  );
}
