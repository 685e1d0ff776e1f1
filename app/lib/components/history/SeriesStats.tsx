import { formatShare, formatValue, withUnit } from '@biogas/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ComparedSeries } from '../../hooks/history/useComparison';
import { tw } from '../../utils/theme';
import { Swatch } from '../charts/Swatch';
import { Card } from '../primitives/Card';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';

export function SeriesStats({ series }: { series: ComparedSeries }): ReactElement {
  const { label, unit, stats, parameter } = series;
  const limits = [parameter.optMin, parameter.optMax, parameter.alarmMin, parameter.alarmMax];
  const measured = (value: number | null): string => (value === null ? '—' : formatValue(value, limits));
  const figures = {
    Min: measured(stats.min),
    Max: measured(stats.max),
    Mean: measured(stats.mean),
    'Time in range': stats.inOptimalPct === null ? '—' : withUnit(formatShare(stats.inOptimalPct), '%'),
  };
  return (
    <Card role="group" aria-label={label} style={tw`grow gap-2 px-3.5 py-3`}>
      <Row style={tw`items-start`}>
        <Swatch series={series} />
        <Text variant="label" colour="ink" style={tw`flex-1`}>
          {label}
        </Text>
        <Text variant="caption">{unit}</Text>
      </Row>
      {stats.count > 0 && (
        <Row style={tw`flex-wrap`}>
          {Object.entries(figures).map(([name, text]) => (
            <View key={name} style={tw`min-w-14 grow`}>
              <Text variant="caption">{name}</Text>
              <Text variant="value" style={tw`text-[18px] leading-[24px]`}>
                {text}
              </Text>
            </View>
          ))}
        </Row>
      )}
      <Text variant="caption">
        {stats.count > 0 ? `${formatShare(stats.coveragePct)} % data coverage` : 'No readings in this period'}
      </Text>
    </Card>
  );
}
