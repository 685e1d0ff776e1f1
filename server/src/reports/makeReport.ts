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
import type { Making } from './subject';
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
export async function makeReport(making: Making): Promise<Outcome> {
  if (!(await hasReadings(making))) return { status: 'failed', error: 'No data in this period' };

  const { report, plant } = making;
  const contents = CONTENTS[report.type];
  const csv = new CsvFile(making, contents.csvColumns);
  const findings = await findFigures(making, (stretches) => csv.append(stretches.map(stretchRow)));
  const sheet = new Sheet(making);
  await contents.write({ making, findings, sheet, csv });
  await making.save({ format: 'pdf', position: 0, data: await sheet.finish() });
  return {
    status: 'ready',
    plantName: plant.name,
    csv: flag(report.csv === 1 || sheet.refersToCsv),
    summary: JSON.stringify(summaryOf(findings)),
  };
}
