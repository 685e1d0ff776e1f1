import type { Report, ReportFormat } from '@biogas/core';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { reportFileName } from '../utils/reports';
import { downloadFailed, type ReportFiles } from './reportFileTypes';
import { reportService } from './reportService';

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

async function download(report: Report, format: ReportFormat): Promise<string> {
  const { url, headers } = reportService.file(report.id, format);
  const target = new File(Paths.cache, reportFileName(report, format));
  return (await File.downloadFileAsync(url, target, { headers, idempotent: true }).catch(downloadFailed)).uri;
}

export const reportFiles: ReportFiles = {
  handOverBy: 'Share',
  async handOver(report, format) {
    await shareAsync(await download(report, format), FILE_TYPES[format]);
  },
  async preview(report) {
    await printAsync({ uri: await download(report, 'pdf') }).catch((error: { code?: string }) => {
      // iOS reports a preview that was closed without printing as a failure.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
};
