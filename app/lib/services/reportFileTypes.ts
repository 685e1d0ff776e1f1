import type { Report, ReportFormat } from '@biogas/core';

/** What the phone and the web each do with a report's files. */
export interface ReportFiles {
  /** The verb on the button. */
  handOverBy: 'Share' | 'Download';
  handOver: (report: Report, format: ReportFormat) => Promise<void>;
  preview: (report: Report) => Promise<void>;
}

export function downloadFailed(): never {
  throw new Error('The report could not be downloaded. Check your connection and try again.');
}
