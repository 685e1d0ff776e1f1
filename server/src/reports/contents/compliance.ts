import { type Excursion, formatExactDuration, inBoundsPct, SECOND } from '@biogas/core';
import { figureRows, statistics } from '../csvRows';
import type { Figures, Findings } from '../figures';
import { STANDSTILL_PCT } from '../flowing';
import { drawTrend } from '../pdf/charts';
import { COLOURS } from '../pdf/style';
import { type Column, drawListing } from '../pdf/table';
import { count, ENDING_TEXT, labelled, NONE, percent, purityText } from '../wording';
import {
  type Contents,
  coverageColumn,
  coverageTile,
  type Draft,
  drawDays,
  drawGaps,
  holdNote,
  NO_PURITY,
  numberColumn,
  spanColumns,
  USABLE_NOTE,
} from './shared';

const NOTES = [
  'Time at or above the threshold is a share of the covered time, not of the whole period. A value on the threshold ' +
    'counts as at it. The threshold is the plant’s at the time of making. Min, mean and max are over readings.',
  '“While flowing” leaves out standstills: it counts only the covered time with a biomethane flow of over ' +
    `${STANDSTILL_PCT} % of the plant’s capacity. Time with no flow reading is left out too.`,
  'This log records what the plant’s collector sent. Whether a standard is met is for its reader to judge.',
];

function flowingDetail({ whole: { flowing, purity }, flow }: Findings): string {
  if (flowing.heldMs > 0)
    return `${formatExactDuration(flowing.inBoundsMs)} of the ${formatExactDuration(flowing.heldMs)} with flow`;
  if (purity.heldMs === 0) return '';
  return flow.quarters.total().heldMs > 0 ? 'Nothing flowed in the covered time' : 'No usable flow readings';
}

function drawSummary({ sheet, findings }: Draft, threshold: number): void {
  const { whole, excursions, longestExcursionMs } = findings;
  const { min, mean, max } = statistics(whole.purity);
  const isCovered = whole.purity.heldMs > 0;
  const purity = (value: number | null): string => labelled(purityText(value, threshold), '%');
  sheet.tiles([
    {
      label: 'At or above threshold',
      value: labelled(percent(whole.aboveThresholdPct), '%'),
      detail: isCovered
        ? `${formatExactDuration(whole.aboveMs)} of the ${formatExactDuration(whole.purity.heldMs)} covered`
        : '',
    },
    {
      label: 'At or above threshold while flowing',
      value: labelled(percent(inBoundsPct(whole.flowing)), '%'),
      detail: flowingDetail(findings),
    },
  ]);
  sheet.tiles([
    coverageTile('Coverage', findings),
    {
      label: 'Excursions',
      value: isCovered ? count(excursions.count) : NONE,
      detail: excursions.count > 0 ? `The longest lasted ${formatExactDuration(longestExcursionMs)}` : '',
    },
    { label: 'Mean CH₄', value: purity(mean), detail: min === null ? '' : `${purity(min)} to ${purity(max)}` },
  ]);
}

function drawExcursions({ sheet, findings, context }: Draft, threshold: number): void {
  const columns: Column<Excursion>[] = [
    ...spanColumns(context.period),
    numberColumn('Lowest CH₄ (%)', 95, ({ lowest }) => purityText(lowest, threshold)),
    { heading: 'Ended by', width: 80, align: 'right', text: ({ endedBy }) => ENDING_TEXT[endedBy] },
  ];
  const words = {
    heading: 'Excursions',
    caption: `Each unbroken time with product CH₄ below ${threshold} %, however short, cut to the period.`,
    empty: findings.whole.purity.heldMs > 0 ? 'None in the covered time.' : 'Not known: no time is covered.',
  };
  drawListing(sheet, words, { columns }, findings.excursions);
}

function dayColumns(threshold: number): Column<Figures>[] {
  const below = numberColumn<Figures>('Time below', 88, ({ purity, belowMs }) =>
    purity.heldMs > 0 ? formatExactDuration(belowMs) : NONE,
  );
  const statistic = (heading: string, name: 'min' | 'mean' | 'max'): Column<Figures> =>
    numberColumn(heading, name === 'mean' ? 52 : 47, ({ purity }) => purityText(statistics(purity)[name], threshold));
  return [
    numberColumn('At or above (%)', 78, ({ aboveThresholdPct }) => percent(aboveThresholdPct)),
    numberColumn('While flowing (%)', 86, ({ flowing }) => percent(inBoundsPct(flowing))),
    { ...below, colour: ({ belowMs }) => (belowMs > 0 ? COLOURS.alarm : undefined) },
    statistic('Min (%)', 'min'),
    statistic('Mean (%)', 'mean'),
    statistic('Max (%)', 'max'),
    { ...coverageColumn('Coverage (%)'), width: 72 },
  ];
}

export const complianceLog: Contents = {
  csvColumns: [
    'Threshold (%)',
    'At or above (%)',
    'At or above (s)',
    'Below (s)',
    'Not covered (s)',
    'Coverage (%)',
    'Min CH4 (%)',
    'Mean CH4 (%)',
    'Max CH4 (%)',
    'Ended by',
    'At or above while flowing (%)',
    'Flowing (s)',
  ],

  async write(draft) {
    const { context, findings, sheet, csv } = draft;
    const { purityThresholdPct: threshold, standardName } = context.plant;
    sheet.open({ Standard: standardName ?? 'None named', Threshold: `Product CH₄ ≥ ${threshold} %` });
    if (!findings.purity.series) sheet.notice(NO_PURITY);
    drawSummary(draft, threshold);
    drawTrend(sheet, context.period, {
      heading: 'Product CH₄ (%)',
      ...findings.purity,
      limit: { value: threshold, label: `Threshold, ${threshold} %` },
    });
    drawExcursions(draft, threshold);
    drawGaps(draft, 'product CH₄');
    drawDays(draft, `Product CH₄ against the threshold of ${threshold} %.`, dayColumns(threshold));
    sheet.close([USABLE_NOTE, holdNote(findings), ...NOTES]);

    await csv.finish(
      figureRows(findings, ({ purity, aboveThresholdPct, aboveMs, belowMs, flowing }) => {
        const { min, mean, max } = statistics(purity);
        return {
          'Threshold (%)': threshold,
          'At or above (%)': aboveThresholdPct,
          'At or above (s)': aboveMs / SECOND,
          'Below (s)': belowMs / SECOND,
          'Min CH4 (%)': min,
          'Mean CH4 (%)': mean,
          'Max CH4 (%)': max,
          'At or above while flowing (%)': inBoundsPct(flowing),
          'Flowing (s)': flowing.heldMs / SECOND,
        };
      }),
    );
    return { aboveThresholdFlowingPct: inBoundsPct(findings.whole.flowing) };
  },
};
