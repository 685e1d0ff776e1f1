import { type ChartPoint, formatValue, withUnit } from '@biogas/core';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ChartSeries, type Plot, pointNear } from '../../utils/chart';
import { formatClock, formatDay } from '../../utils/dates';
import { clamp } from '../../utils/scales';
import { tw } from '../../utils/theme';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Swatch } from './Swatch';

function describePoint(point: ChartPoint | undefined, { unit, bucketSec, shiftMs = 0 }: ChartSeries): string {
  if (!point) return 'No reading here';
  const [min, max] = [formatValue(point.min), formatValue(point.max)];
  const at = point.ts - shiftMs;
  const spread = min === max ? '' : ` (${min} to ${max})`;
  const seconds = bucketSec < 60 ? format(at, ':ss') : '';
  return `${withUnit(formatValue(point.mean), unit)}${spread} · ${formatDay(at)}, ${formatClock(at)}${seconds}`;
}

/** The legend, and once the chart is touched, a cursor and each series' value under it. */
export function ChartReadOut({ plot, touchX }: { plot: Plot; touchX: number | null }): ReactElement {
  const cursor = touchX === null ? null : clamp(touchX, plot.across);
  const entries = plot.lines.map((line) => ({
    ...line,
    point: cursor === null ? undefined : pointNear(line.points, plot.x, cursor),
  }));
  const hasGaps = plot.lines.some(({ series, gaps }) => !series.dashed && gaps.length > 0);
  const [top, bottom] = plot.down;
  return (
    <>
      {cursor !== null && <View style={[tw`absolute w-px bg-moss`, { left: cursor, top, height: bottom - top }]} />}
      {entries.map(
        ({ series, point, y }) =>
          point && (
            <View
              key={series.label}
              style={[
                tw`absolute h-3 w-3 rounded-full border-2 border-white bg-${series.colour}`,
                { left: plot.x(point.ts) - 6, top: y(point.mean) - 6 },
              ]}
            />
          ),
      )}
      <View style={tw`gap-1`}>
        {entries.map(({ series, point }) => (
          <Row key={series.label} style={tw`items-start`}>
            <Swatch series={series} />
            <View style={tw`flex-1`}>
              <Text variant="caption" colour="ink">
                {series.axis === 'right' ? `${series.label} (right axis)` : series.label}
              </Text>
              {cursor !== null && <Text variant="label">{describePoint(point, series)}</Text>}
            </View>
          </Row>
        ))}
        {cursor === null && (
          <Text variant="caption">Touch the chart to read a value.{hasGaps && ' Grey is a gap.'}</Text>
        )}
      </View>
    </>
  );
}
