import type { ReportFormat } from '@biogas/core';
import type { PlantRow, Queries, ReportRow } from '../db/tables';
import { loadSeries, type Series } from '../readings/series';
import { Period } from './period';

/** What a report is about, as it stood at the time of making. */
export interface Subject {
  report: ReportRow;
  organisationName: string;
  plant: PlantRow;
  series: Series[];
  period: Period;
}

export interface FilePart {
  format: ReportFormat;
  position: number;
  data: Uint8Array;
}

/** What the making of one report works with. */
export interface ReportContext extends Subject {
  db: Queries;
  save(part: FilePart): Promise<void>;
  /** Await it between long steps. It rejects once the server is stopping. */
  checkpoint(): Promise<void>;
}

export async function loadSubject(db: Queries, report: ReportRow, now: number): Promise<Subject> {
  const { organisationName, timeZone, ...plant } = await db
    .selectFrom('plants')
    .innerJoin('organisations', 'organisations.id', 'plants.orgId')
    .selectAll('plants')
    .select(['organisations.name as organisationName', 'timeZone'])
    .where('plants.id', '=', report.plantId)
    .executeTakeFirstOrThrow();
  const series = await loadSeries(db, plant.id);
  return { report, organisationName, plant, series, period: new Period(report, timeZone, now) };
}
