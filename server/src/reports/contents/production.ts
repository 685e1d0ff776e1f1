import { coveragePct, inBoundsPct, meanOf, needsSensorCheck, NO_VOLUME_TEXT, optimalBounds } from '@biogas/core';
import type { CsvRow } from '../csv';
import { figureRows, spanRow, statistics } from '../csvRows';
import type { Figures } from '../figures';
import { drawDailyBars, drawTrend } from '../pdf/charts';
import { COLOURS } from '../pdf/style';
import { type Column, drawTable } from '../pdf/table';
import type { Period } from '../period';
import type { Totals } from '../totals';
import { labelled, NONE, percent, purityText, reading, volume } from '../wording';
import {
  type Contents,
  coverageColumn,
  coverageTile,
  type Draft,
  drawDays,
  drawGaps,
  numberColumn,
  USABLE_NOTE,
} from './shared';

type Measured = Totals['parameters'][number];

// Over fewer days than this, the flow itself says more than a bar a day.
const FEWEST_BARS = 4;
const FULL_DAY_PCT = 99;

const NOTES = [
  USABLE_NOTE,
  'Volume is the time integral of biomethane flow by the trapezoid rule, with negative flow as 0. A pause of over ' +
    '10 minutes is not interpolated and adds nothing. Flow coverage is the share of the period that was integrated, up to ' +
    'the newest reading while the next can still be in time.',
  'Efficiency is methane out over methane in, totalled over the time in which both flows and both methane contents ' +
    'held a value. A result above 100 % is printed as 100 with an asterisk; the CSV has it uncapped.',
  'Min, mean and max are over readings. For shares of time, a value holds until the next reading, for at most ' +
    '10 minutes or, if that is longer, twice its parameter’s reporting interval. The share is of the time so covered. ' +
    'Ranges and threshold are those at the time of making.',
];

const efficiency = (pct: number | null): string => (needsSensorCheck(pct) ? '100.00*' : percent(pct));

function efficiencyDetail({ efficiencyPct, efficiencyCoveragePct }: Figures): string {
  if (efficiencyCoveragePct === 0) return 'Needs both flows and both CH₄ contents at one time';
  if (efficiencyPct === null) return 'No methane went in';
  return `over ${labelled(percent(efficiencyCoveragePct), '%')} of the period`;
}

function optimalRange({ series }: Measured): string {
  const { low, high } = optimalBounds(series);
  if (high === null) return `≥ ${low}`;
  return low === null ? `≤ ${high}` : `${low} to ${high}`;
}

function drawSummary({ sheet, findings, context }: Draft): void {
  const { whole, days } = findings;
  const threshold = context.plant.purityThresholdPct;
  sheet.tiles([
    {
      label: 'Biomethane produced',
      value: labelled(volume(whole.volumeNm3), 'Nm³'),
      detail: whole.noVolume ? NO_VOLUME_TEXT[whole.noVolume] : whole.uncoveredMs > 0 ? 'in the covered time' : '',
    },
    coverageTile('Flow coverage', findings),
    {
      label: 'Conversion efficiency',
      value: labelled(efficiency(whole.efficiencyPct), '%'),
      detail: efficiencyDetail(whole),
    },
    {
      label: 'Mean CH₄',
      value: labelled(purityText(meanOf(whole.purity), threshold), '%'),
      detail:
        whole.aboveThresholdPct === null
          ? ''
          : `≥ ${threshold} % for ${labelled(percent(whole.aboveThresholdPct), '%')} of its covered time`,
    },
  ]);
  if ([whole, ...days].some(({ efficiencyPct }) => needsSensorCheck(efficiencyPct))) {
    sheet.notice('* Check sensors: where efficiency has an asterisk, more methane was measured going out than in.');
  }
}

function drawChart({ sheet, findings, context: { period } }: Draft): void {
  const { days, whole, flow } = findings;
  if (days.length < FEWEST_BARS || whole.volumeNm3 === null) {
    return drawTrend(sheet, period, { heading: 'Biomethane flow (Nm³/h)', ...flow });
  }
  const volumes = (full: boolean): number[] =>
    days.map((day, index) => {
      const isOver = !period.isCutShort || index < days.length - 1;
      return full === (isOver && day.coveragePct >= FULL_DAY_PCT) ? (day.volumeNm3 ?? 0) : 0;
    });
  drawDailyBars(sheet, period, {
    heading: 'Biomethane produced each day (Nm³)',
    layers: [
      { label: `At least ${FULL_DAY_PCT} % of the day covered`, colour: COLOURS.sage, values: volumes(true) },
      { label: 'Less covered', colour: COLOURS.warnFill, values: volumes(false) },
    ],
  });
}

function parameterColumns(period: Period): Column<Measured>[] {
  const statistic = (heading: string, name: 'min' | 'mean' | 'max'): Column<Measured> =>
    numberColumn(heading, 48, ({ series, total }) =>
      reading(statistics(total)[name], Object.values(optimalBounds(series))),
    );
  return [
    { heading: 'Parameter', width: 116, text: ({ series }) => series.name },
    { heading: 'Unit', width: 50, text: ({ series }) => series.unit || NONE },
    statistic('Min', 'min'),
    statistic('Mean', 'mean'),
    statistic('Max', 'max'),
    numberColumn('Optimal', 62, optimalRange),
    numberColumn('In range (%)', 61, ({ total }) => percent(inBoundsPct(total))),
    numberColumn('Coverage (%)', 66, ({ total }) => percent(coveragePct(total.heldMs, period, period.now))),
  ];
}

function dayColumns(threshold: number): Column<Figures>[] {
  return [
    numberColumn('Volume (Nm³)', 80, ({ volumeNm3 }) => volume(volumeNm3)),
    { ...coverageColumn('Flow coverage (%)'), width: 92 },
    numberColumn('Efficiency (%)', 80, ({ efficiencyPct }) => efficiency(efficiencyPct)),
    numberColumn('Mean CH₄ (%)', 80, ({ purity }) => purityText(meanOf(purity), threshold)),
    numberColumn('At or above (%)', 85, ({ aboveThresholdPct }) => percent(aboveThresholdPct)),
  ];
}

function parameterRow({ series, total }: Measured, period: Period): CsvRow {
  const { min, mean, max } = statistics(total);
  const { low, high } = optimalBounds(series);
  return {
    ...spanRow('parameter', period),
    'Coverage (%)': coveragePct(total.heldMs, period, period.now),
    Parameter: series.name,
    Tag: series.tag,
    Unit: series.unit,
    Readings: total.count,
    Min: min,
    Mean: mean,
    Max: max,
    'Optimal min': low,
    'Optimal max': high,
    'In range (%)': inBoundsPct(total),
  };
}

export const productionSummary: Contents = {
  csvColumns: [
    ...['Volume (Nm3)', 'Coverage (%)', 'Not covered (s)', 'Efficiency (%)', 'Mean CH4 (%)', 'At or above (%)'],
    ...['Parameter', 'Tag', 'Unit', 'Readings', 'Min', 'Mean', 'Max', 'Optimal min', 'Optimal max', 'In range (%)'],
  ],

  async write(draft) {
    const { context, findings, sheet, csv } = draft;
    const { plant, period } = context;
    const threshold = plant.purityThresholdPct;
    sheet.open({ Capacity: `${plant.capacityNm3h} Nm³/h`, Threshold: `Product CH₄ ≥ ${threshold} %` });
    drawSummary(draft);
    drawChart(draft);
    sheet.section(
      'Parameters',
      'Each over the whole period. “In range” is the share of its covered time in the optimal range.',
    );
    drawTable(sheet, { columns: parameterColumns(period) }, findings.parameters);
    drawGaps(draft, 'biomethane flow');
    drawDays(
      draft,
      `“At or above” is the share of its covered time with product CH₄ ≥ ${threshold} %.`,
      dayColumns(threshold),
    );
    sheet.close(NOTES);

    await csv.finish([
      ...figureRows(findings, (figures) => ({
        'Volume (Nm3)': figures.volumeNm3,
        'Efficiency (%)': figures.efficiencyPct,
        'Mean CH4 (%)': meanOf(figures.purity),
        'At or above (%)': figures.aboveThresholdPct,
      })),
      ...findings.parameters.map((parameter) => parameterRow(parameter, period)),
    ]);
    const { noVolume, efficiencyCoveragePct } = findings.whole;
    return { noVolume, efficiencyCoveragePct };
  },
};
