import { formatDuration, formatShare, needsSensorCheck, type ReportSummary, type ReportType } from '@biogas/core';
import type { ReactElement } from 'react';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatSpanIn } from '../../utils/calendar';
import { formatEfficiency, formatWhole } from '../../utils/words';
import { ListGroup, ListRow } from '../commons/ListRow';
import { Section } from '../commons/Section';
import { ToneLabel } from '../commons/ToneLabel';
import { FigureTile } from '../dashboard/FigureTile';
import { Grid } from '../primitives/Grid';
import { Text } from '../primitives/Text';

const MOST_GAPS_SHOWN = 20;

function Gaps({ summary: { gaps, gapCount } }: { summary: ReportSummary }): ReactElement {
  const timeZone = useTimeZone();
  const shown = gaps.slice(0, MOST_GAPS_SHOWN);
  if (gapCount === 0) return <Section title="Gaps" caption="There are no gaps in the data." />;
  return (
    <Section title={`Gaps (${gapCount})`} caption={`Times with no usable reading, in ${timeZone} time.`}>
      <ListGroup>
        {shown.map(({ from, to }) => (
          <ListRow
            key={from}
            title={formatDuration(Date.parse(to) - Date.parse(from))}
            detail={formatSpanIn(from, to, timeZone)}
          />
        ))}
      </ListGroup>
      {gapCount > shown.length && (
        <Text variant="caption">The PDF goes on with the other {gapCount - shown.length}.</Text>
      )}
    </Section>
  );
}

export function ReportFigures({ type, summary }: { type: ReportType; summary: ReportSummary }): ReactElement {
  const { aboveThresholdPct, coveragePct, volumeNm3, efficiencyPct } = summary;
  return (
    <>
      <Grid columns={2}>
        {type === 'production' && (
          <FigureTile label="Produced" text={volumeNm3 === null ? null : formatWhole(volumeNm3)} unit="Nm³" />
        )}
        {type === 'production' && (
          <FigureTile
            label="Efficiency"
            text={efficiencyPct === null ? null : formatEfficiency(efficiencyPct)}
            unit="%"
          >
            {needsSensorCheck(efficiencyPct) && <ToneLabel tone="warn" text="Check sensors" />}
          </FigureTile>
        )}
        <FigureTile
          label="Above threshold"
          text={aboveThresholdPct === null ? null : formatShare(aboveThresholdPct)}
          unit="%"
          caption="of covered time at or above the purity threshold"
        />
        <FigureTile
          label="Coverage"
          text={formatShare(coveragePct)}
          unit="%"
          caption={`of the period has ${type === 'production' ? 'flow' : 'methane'} readings`}
        />
      </Grid>
      <Gaps summary={summary} />
    </>
  );
}
