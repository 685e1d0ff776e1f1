import { type DashboardPeriod, MINUTE } from '@biogas/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type DashboardFigures, type LivePlant, useDashboard, useNow } from '../../hooks/data';
import { useReading } from '../../hooks/live/useReading';
import { useColumns } from '../../hooks/useColumns';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatMoment } from '../../utils/dates';
import { type Colour, tw } from '../../utils/theme';
import { formatEfficiency, formatWhole } from '../../utils/words';
import { PageBody } from '../commons/Page';
import { Section } from '../commons/Section';
import { Segments } from '../commons/Segments';
import { Unloaded } from '../commons/States';
import { ToneLabel } from '../commons/ToneLabel';
import { EquipmentButton } from '../equipment/EquipmentButton';
import { ReadingState } from '../live/ReadingState';
import { ReportingBanner } from '../plants/ReportingBanner';
import { Grid } from '../primitives/Grid';
import { Text } from '../primitives/Text';
import { FigureTile } from './FigureTile';

const PERIODS = [
  { value: '24h', label: '24 h' },
  { value: '7d', label: '7 d' },
  { value: '30d', label: '30 d' },
] as const;
const PERIOD_NAMES: Record<DashboardPeriod, string> = {
  '24h': 'last 24 h',
  '7d': 'last 7 days',
  '30d': 'last 30 days',
};

/** An open dashboard is refetched each minute, so older figures are from the cache. */
const FIGURES_CURRENT_MS = 2 * MINUTE;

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

function EfficiencyTile({
  figures,
  period,
  colour,
}: {
  figures: DashboardFigures;
  period: string;
  colour: Colour;
}): ReactElement {
  const { efficiencyPct, checkSensors } = figures;
  return (
    <FigureTile
      large
      label="Conversion efficiency"
      text={efficiencyPct === null ? null : formatEfficiency(efficiencyPct)}
      unit="%"
      colour={colour}
      caption={
        efficiencyPct === null
          ? 'Needs raw biogas flow and CH₄, and biomethane flow and CH₄'
          : `Methane out over methane in, ${period}`
      }
    >
      {checkSensors && <ToneLabel tone="warn" text="Check sensors: the readings give over 100 %" />}
    </FigureTile>
  );
}

function VolumeTile({
  label,
  volume,
  coverage,
  colour,
}: {
  label: string;
  volume: number | null;
  coverage: number;
  colour: Colour;
}): ReactElement {
  const covered = coverage >= 99.95 ? 'No gaps' : `${coverage < 1 ? 'Under 1' : Math.floor(coverage)} % data coverage`;
  return (
    <FigureTile
      label={label}
      text={volume === null ? null : formatWhole(volume)}
      unit="Nm³"
      colour={colour}
      caption={volume === null ? 'No flow readings' : covered}
    />
  );
}

export function PlantDashboard({ plant }: { plant: LivePlant }): ReactElement {
  const [period, setPeriod] = useState<DashboardPeriod>('24h');
  const dashboard = useDashboard(plant.id, period);
  const figures = dashboard.data;
  const now = useNow();
  const columns = useColumns() === 1 ? 2 : 4;
  const isOld = figures !== undefined && now - Date.parse(figures.computedAt) > FIGURES_CURRENT_MS;
  const saved = useIsOffline() || dashboard.error !== null || isOld;
  const colour = saved ? 'moss' : 'forest';
  const periodName = PERIOD_NAMES[period];
  return (
    <PageBody>
      <View>
        <ReportingBanner plant={plant} />
        <Segments kind="radio" label="Period" options={PERIODS} value={period} onChange={setPeriod} />
      </View>
      {!figures && <Unloaded resource={dashboard} />}
      {figures && (
        <>
          <ToneLabel
            tone="idle"
            text={`${saved ? 'Saved figures,' : 'Figures'} as of ${formatMoment(figures.computedAt, now)}`}
          />
          <EfficiencyTile figures={figures} period={periodName} colour={colour} />
          <Grid columns={columns}>
            <VolumeTile
              label="Produced today"
              volume={figures.producedTodayNm3}
              coverage={figures.todayCoveragePct}
              colour={colour}
            />
            <VolumeTile
              label="Produced this month"
              volume={figures.producedMonthNm3}
              coverage={figures.monthCoveragePct}
              colour={colour}
            />
            <PurityTile plant={plant} />
            <FigureTile
              label="Mean purity"
              text={figures.meanPurity?.toFixed(1) ?? null}
              unit="%"
              colour={colour}
              caption={`Over the ${periodName}`}
            />
          </Grid>
          <Section title="Equipment">
            {figures.equipment.length === 0 ? (
              <Text colour="moss" style={tw`-mt-2`}>
                None yet. An administrator adds it in the plant’s set-up.
              </Text>
            ) : (
              <Grid columns={columns}>
                {figures.equipment.map((equipment) => (
                  <EquipmentButton
                    key={equipment.id}
                    equipment={equipment}
                    current={plant.status === 'online' && !saved}
                  />
                ))}
              </Grid>
            )}
          </Section>
        </>
      )}
    </PageBody>
  );
}
