import { MINUTE, type Report, type ReportFormat } from '@biogas/core';
import { reportFileName } from '../utils/reports';
import { http } from './apiClient';
import { downloadFailed, type ReportFiles } from './reportFileTypes';
import { reportService } from './reportService';

const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE;

// A previewing tab reads the file again when its Save is pressed.
const KEPT_MS = 30 * MINUTE;

/** A link cannot carry the token, so the file comes into memory first. */
async function download(report: Report, format: ReportFormat): Promise<string> {
  const { url, headers } = reportService.file(report.id, format);
  const { data } = await http
    .get<Blob>(url, { headers, responseType: 'blob', timeout: DOWNLOAD_TIMEOUT_MS })
    .catch(downloadFailed);
  const address = URL.createObjectURL(data);
  setTimeout(() => URL.revokeObjectURL(address), KEPT_MS);
  return address;
}

export const reportFiles: ReportFiles = {
  handOverBy: 'Download',
  async handOver(report, format) {
    const link = document.createElement('a');
    link.href = await download(report, format);
    link.download = reportFileName(report, format);
    link.click();
  },
  async preview(report) {
    // A browser opens a tab only straight after a click, so this cannot wait for the file.
    const tab = window.open();
    if (!tab) throw new Error('The browser blocked the preview. Allow pop-ups here, or download the PDF.');
    try {
      tab.location.href = await download(report, 'pdf');
    } catch (error) {
      tab.close();
      throw error;
    }
  },
};
