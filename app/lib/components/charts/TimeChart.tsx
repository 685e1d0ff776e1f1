import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { type ChartData, layOutChart } from '../../utils/chart';
import { tw } from '../../utils/theme';
import { ChartPlot } from './ChartPlot';
import { ChartReadOut } from './ChartReadOut';

interface Props extends ChartData {
  /** What the chart shows, for screen readers. */
  label: string;
  height?: number;
}

/** Values over time: each series' mean as a line, inside the envelope of its minima and maxima. */
export function TimeChart({ label, height = 220, series, from, to, limits, band, highlight }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState<number | null>(null);
  const data = useMemo(
    () => ({ series, from, to, limits, band, highlight }),
    [series, from, to, limits, band, highlight],
  );
  const plot = useMemo(() => layOutChart(data, width, height), [data, width, height]);
  // Only a sideways drag is taken, so the page still scrolls under a finger on the chart.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-6, 6])
        .failOffsetY([-12, 12])
        .onBegin(({ x }) => setTouchX(x))
        .onUpdate(({ x }) => setTouchX(x)),
    [],
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={tw`gap-2`}>
        <View accessible role="img" aria-label={label} style={{ height }}>
          {width > 0 && <ChartPlot data={data} plot={plot} width={width} height={height} />}
        </View>
        <ChartReadOut plot={plot} touchX={touchX} />
      </View>
    </GestureDetector>
  );
}
