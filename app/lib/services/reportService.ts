import { type Report, type ReportInput, reportSchema } from '@biogas/core';
import { command, locate, request, route } from './apiClient';

export const reportService = {
  list: (plantId: string | undefined, signal?: AbortSignal): Promise<Report[]> =>
    request(reportSchema.array(), 'GET', '/reports', { params: { plantId }, signal }),
  read: (id: string, signal?: AbortSignal): Promise<Report> =>
    request(reportSchema, 'GET', route`/reports/${id}`, { signal }),
  create: (data: ReportInput): Promise<Report> => request(reportSchema, 'POST', '/reports', { data }),
  retry: (id: string): Promise<Report> => request(reportSchema, 'POST', route`/reports/${id}/retry`),
  remove: (id: string): Promise<void> => command('DELETE', route`/reports/${id}`),
  /** Where to download a report from, and the headers to send. */
  file: (id: string, format: 'pdf' | 'csv'): ReturnType<typeof locate> =>
    locate(route`/reports/${id}/file?format=${format}`),
};
