import { type DashboardPeriod, formatShare, MINUTE } from '@biogas/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type DashboardFigures, type LivePlant, type Resource, useNow, usePlantFigures } from '../../hooks/data';
import { useReading } from '../../hooks/live/useReading';
import { useColumns } from '../../hooks/useColumns';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTimeZone, useToday } from '../../hooks/useTimeZone';
import { dateIn } from '../../utils/calendar';
import { formatMoment } from '../../utils/dates';
import { describeEfficiency, describeVolume, formatVolume, volumeTitles } from '../../utils/figures';
import { tw } from '../../utils/theme';
import { formatEfficiency } from '../../utils/words';
import { Button } from '../commons/Button';
import { PageBody } from '../commons/Page';
import { Section } from '../commons/Section';
import { Segments } from '../commons/Segments';
import { Unloaded } from '../commons/States';
import { ToneLabel } from '../commons/ToneLabel';
import { EquipmentButton } from '../equipment/EquipmentButton';
import { ReadingState } from '../live/ReadingState';
import { MuteBanners } from '../mutes/MuteBanners';
import { ReportingBanner } from '../plants/ReportingBanner';
import { Grid } from '../primitives/Grid';
import { Text } from '../primitives/Text';
import { FigureGrid } from './FigureGrid';
import { FigureTile } from './FigureTile';

const PERIODS = [
  { value: '24h', label: '24 h' },
  { value: '7d', label: '7 d' },
  { value: '30d', label: '30 d' },
] as const;
const PERIOD_NAMES: Record<DashboardPeriod, string> = { '24h': '24 h', '7d': '7 days', '30d': '30 days' };

/** An open dashboard is refetched each minute, so older figures are from the cache. */
const FIGURES_CURRENT_MS = 2 * MINUTE;

const isOld = ({ computedAt }: DashboardFigures, now: number): boolean =>
  now - Date.parse(computedAt) > FIGURES_CURRENT_MS;

function PurityTile({ plant }: { plant: LivePlant }): ReactElement {
  const reading = useReading(plant.purityParameter);
  const { text, tone } = reading;
  return (
    <FigureTile
      label="Purity"
      text={text}
      unit="%"
      colour={tone}
      caption={plant.purityParameter ? undefined : 'Needs a methane parameter'}
    >
      {plant.purityParameter && <ReadingState reading={reading} />}
    </FigureTile>
  );
}

interface PeriodProps {
  resource: Resource<DashboardFigures>;
  period: DashboardPeriod;
}

/** How a period's tiles are worded and coloured: it may be an earlier one than the other figures', or missing. */
function usePeriodLook({ resource: { data, error }, period }: PeriodProps): {
  name: string;
  colour: 'moss' | 'forest';
  absence: string;
} {
  const now = useNow();
  const offline = useIsOffline();
  const isPast = data !== undefined && isOld(data, now);
  return {
    name: isPast ? `${PERIOD_NAMES[period]} to ${formatMoment(data.computedAt, now)}` : `last ${PERIOD_NAMES[period]}`,
    colour: isPast || offline || error ? 'moss' : 'forest',
    absence: offline ? 'This period is not saved on this device' : (error?.message ?? 'Loading…'),
  };
}

function EfficiencyTile(props: PeriodProps): ReactElement {
  const { data: figures, error, isLoading, refetch } = props.resource;
  const { name, colour, absence } = usePeriodLook(props);
  const mayRetry = !useIsOffline() && !figures && error;
  const pct = figures?.efficiencyPct ?? null;
  return (
    <FigureTile
      large
      label="Conversion efficiency"
      text={pct === null ? null : formatEfficiency(pct)}
      unit="%"
      colour={colour}
      caption={figures ? describeEfficiency(figures, name) : absence}
    >
      {figures?.checkSensors && <ToneLabel tone="warn" text="Check sensors: the readings give over 100 %" />}
      {mayRetry && <Button compact variant="outline" label="Retry" busy={isLoading} onPress={refetch} />}
    </FigureTile>
  );
}

function MeanPurityTile(props: PeriodProps): ReactElement {
  const { data: figures } = props.resource;
  const { name, colour, absence } = usePeriodLook(props);
  return (
    <FigureTile
      label="Mean purity"
      text={figures?.meanPurity?.toFixed(1) ?? null}
      unit="%"
      colour={colour}
      caption={figures ? `Over the ${name}` : absence}
    />
  );
}

export function PlantDashboard({ plant }: { plant: LivePlant }): ReactElement {
  const [period, setPeriod] = useState<DashboardPeriod>('24h');
  const { ofPeriod, newest: figures } = usePlantFigures(plant.id, period);
  const now = useNow();
  const today = useToday();
  const titles = volumeTitles(dateIn(figures ? Date.parse(figures.computedAt) : now, useTimeZone()), today);
  const columns = useColumns() === 1 ? 2 : 4;
  const saved = useIsOffline() || ofPeriod.error !== null || (figures !== undefined && isOld(figures, now));
  const volume = { unit: 'Nm³', colour: saved ? 'moss' : 'forest' } as const;
  return (
    <PageBody>
      <View>
        <ReportingBanner plant={plant} />
        <MuteBanners plant={plant} />
        <Segments kind="radio" label="Period" options={PERIODS} value={period} onChange={setPeriod} />
      </View>
      {!figures && <Unloaded resource={ofPeriod} />}
      {figures && (
        <>
          <ToneLabel
            tone="idle"
            text={`${saved ? 'Saved figures,' : 'Figures'} as of ${formatMoment(figures.computedAt, now)}`}
          />
          <EfficiencyTile resource={ofPeriod} period={period} />
          <FigureGrid columns={columns} texts={[formatVolume(figures.producedMonthNm3), formatShare(100)]}>
            <FigureTile
              {...volume}
              label={titles.day}
              text={formatVolume(figures.producedTodayNm3)}
              caption={describeVolume(figures.noVolumeToday, figures.todayCoveragePct)}
            />
            <FigureTile
              {...volume}
              label={titles.month}
              text={formatVolume(figures.producedMonthNm3)}
              caption={describeVolume(figures.noVolumeMonth, figures.monthCoveragePct)}
            />
            <PurityTile plant={plant} />
            <MeanPurityTile resource={ofPeriod} period={period} />
          </FigureGrid>
          <Section title="Equipment">
            {figures.equipment.length === 0 ? (
              <Text colour="moss" style={tw`-mt-2`}>
                None yet. An administrator adds it in the plant’s set-up.
              </Text>
            ) : (
              <Grid columns={columns}>
                {figures.equipment.map((equipment) => (
                  <EquipmentButton key={equipment.id} equipment={equipment} />
                ))}
              </Grid>
            )}
          </Section>
        </>
      )}
    </PageBody>
  );
}
