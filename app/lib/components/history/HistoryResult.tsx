import { optimalBounds, type Span } from '@biogas/core';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { type ComparisonRequest, useComparison } from '../../hooks/history/useComparison';
import { useColumns } from '../../hooks/useColumns';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatClock, formatDate } from '../../utils/dates';
import { describeBand } from '../../utils/history';
import { tw } from '../../utils/theme';
import { TimeChart } from '../charts/TimeChart';
import { Banner } from '../commons/Banner';
import { EmptyState, Unloaded } from '../commons/States';
import { ToneLabel } from '../commons/ToneLabel';
import { Card } from '../primitives/Card';
import { Grid } from '../primitives/Grid';
import { Text } from '../primitives/Text';
import { SeriesStats } from './SeriesStats';

const describeSpan = ({ from, to }: Span): string =>
  [from, to].map((at) => `${formatDate(at)}, ${formatClock(at)}`).join(' to ');

export function HistoryResult(request: ComparisonRequest): ReactElement {
  const comparison = useComparison(request);
  const columns = useColumns();
  const saved = useIsOffline() || comparison.error !== null;
  if (!comparison.data) return <Unloaded resource={comparison} />;
  const { series, missing } = comparison.data;
  const [first] = series;
  if (!first || series.every(({ points }) => points.length === 0)) {
    return <EmptyState icon={ChartLine} title="No readings in this period" message="Choose a longer or another one." />;
  }
  const { from, to } = first;
  const previous = series.find(({ dashed }) => dashed);
  const band = optimalBounds(first.parameter);
  return (
    <>
      {saved && <ToneLabel tone="idle" text="Saved history: the newest readings may be missing" />}
      {missing.length > 0 && <Banner tone="idle" icon={Info} title={missing.join('\n')} />}
      <Card style={tw`gap-1 p-2.5`}>
        <Text variant="caption">{describeSpan(first)}</Text>
        {previous && <Text variant="caption">Dashed: {describeSpan(previous)}</Text>}
        <TimeChart
          label={`Chart of ${series.map(({ label }) => label).join(' and ')}`}
          height={columns === 1 ? 220 : 340}
          series={series}
          from={from}
          to={to}
          band={band}
        />
        <Text variant="caption">
          Shaded: the optimal range{series.length > 1 && ` of ${first.label}`}, {describeBand(band, first.unit)}.
        </Text>
      </Card>
      <Grid columns={Math.min(2, columns)}>
        {series.map((one) => (
          <SeriesStats key={one.label} series={one} />
        ))}
      </Grid>
    </>
  );
}
