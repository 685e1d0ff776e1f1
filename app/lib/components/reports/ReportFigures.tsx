import { formatShare, needsSensorCheck, NO_VOLUME_TEXT, type ReportSummary, type ReportType } from '@biogas/core';
import type { ReactElement } from 'react';
import { describeCoverage, formatVolume } from '../../utils/figures';
import { formatEfficiency, formatWhole } from '../../utils/words';
import { ToneLabel } from '../commons/ToneLabel';
import { FigureGrid } from '../dashboard/FigureGrid';
import { FigureTile } from '../dashboard/FigureTile';
import { Gaps, Mutes } from './ReportLists';

function ShareTile({ label, pct, caption }: { label: string; pct: number | null; caption: string }): ReactElement {
  return <FigureTile label={label} text={pct === null ? null : formatShare(pct)} unit="%" caption={caption} />;
}

function CountTile({ label, count, caption }: { label: string; count: number; caption: string }): ReactElement {
  return <FigureTile label={label} text={formatWhole(count)} unit="" caption={caption} />;
}

export function ReportFigures({ type, summary }: { type: ReportType; summary: ReportSummary }): ReactElement {
  const { alarms, noVolume, efficiencyPct, efficiencyCoveragePct, aboveThresholdFlowingPct } = summary;
  const isProduction = type === 'production';
  const volume = isProduction ? formatVolume(summary.volumeNm3) : null;
  const measured = isProduction ? 'flow' : 'methane';
  return (
    <>
      <FigureGrid columns={2} texts={[volume, formatShare(100)]}>
        {isProduction && (
          <FigureTile label="Produced" text={volume} unit="Nm³" caption={noVolume ? NO_VOLUME_TEXT[noVolume] : ''} />
        )}
        {isProduction && (
          <FigureTile
            label="Efficiency"
            text={efficiencyPct === null ? null : formatEfficiency(efficiencyPct)}
            unit="%"
            caption={efficiencyCoveragePct ? describeCoverage(efficiencyCoveragePct) : ''}
          >
            {needsSensorCheck(efficiencyPct) && <ToneLabel tone="warn" text="Check sensors" />}
          </FigureTile>
        )}
        {alarms && (
          <CountTile
            label="Alerts"
            count={alarms.count}
            caption={`${formatWhole(alarms.critical)} critical, ${formatWhole(alarms.muted)} muted`}
          />
        )}
        {alarms && <CountTile label="Not acknowledged" count={alarms.unacknowledged} caption="of those not muted" />}
        {alarms && <CountTile label="Not resolved" count={alarms.unresolved} caption="when the log was made" />}
        {type !== 'alarms' && (
          <ShareTile
            label="Above threshold"
            pct={summary.aboveThresholdPct}
            caption="of covered time at or above the purity threshold"
          />
        )}
        {aboveThresholdFlowingPct !== undefined && (
          <ShareTile
            label="While flowing"
            pct={aboveThresholdFlowingPct}
            caption={
              aboveThresholdFlowingPct === null
                ? 'No flow was read in the covered time'
                : 'the same, for the time when biomethane flowed'
            }
          />
        )}
        <ShareTile label="Coverage" pct={summary.coveragePct} caption={`of the period has ${measured} readings`} />
      </FigureGrid>
      {alarms && <Mutes {...alarms} />}
      <Gaps summary={summary} of={measured} />
    </>
  );
}
