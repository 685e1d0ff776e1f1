import { LIMITS, type ReportSummary, type ReportType, toIso } from '@biogas/core';
import { flag, type Flag } from '../db/tables';
import { alarmLog } from './contents/alarms';
import { complianceLog } from './contents/compliance';
import { productionSummary } from './contents/production';
import type { Contents } from './contents/shared';
import { CsvFile } from './csv';
import { stretchRow } from './csvRows';
import { type Findings, findFigures } from './figures';
import { Sheet } from './pdf/sheet';
import type { ReportContext } from './subject';
import { hasReadings } from './totals';

/** The columns of its row that a report's making sets. */
export type Outcome =
  { status: 'ready'; plantName: string; csv: Flag; summary: string } | { status: 'failed'; error: string };

const CONTENTS: Record<ReportType, Contents> = {
  production: productionSummary,
  compliance: complianceLog,
  alarms: alarmLog,
};

function summaryOf({ whole, gaps }: Findings): ReportSummary {
  const { volumeNm3, efficiencyPct, aboveThresholdPct, coveragePct } = whole;
  return {
    volumeNm3,
    efficiencyPct,
    aboveThresholdPct,
    coveragePct,
    gaps: gaps.first.slice(0, LIMITS.reportSummaryGaps).map(({ from, to }) => ({ from: toIso(from), to: toIso(to) })),
    gapCount: gaps.count,
  };
}

/** Saves both files. The CSV is to be kept if it was asked for, or if it holds something that the PDF leaves out. */
export async function makeReport(context: ReportContext): Promise<Outcome> {
  const { report, plant } = context;
  const contents = CONTENTS[report.type];
  const hasData = (await hasReadings(context)) || (await contents.hasOwnData?.(context));
  if (!hasData) return { status: 'failed', error: 'No data in this period' };

  const csv = new CsvFile(context, contents.csvColumns);
  const findings = await findFigures(context, (stretches) => csv.append(stretches.map(stretchRow)));
  const sheet = new Sheet(context);
  const ownSummary = await contents.write({ context, findings, sheet, csv });
  await context.save({ format: 'pdf', position: 0, data: await sheet.finish() });
  return {
    status: 'ready',
    plantName: plant.name,
    csv: flag(report.csv === 1 || sheet.refersToCsv),
    summary: JSON.stringify({ ...summaryOf(findings), ...ownSummary }),
  };
}
