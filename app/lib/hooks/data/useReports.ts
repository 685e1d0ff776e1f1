import type { Report, ReportInput } from '@biogas/core';
import { reportService } from '../../services/reportService';
import { KEPT_OFFLINE, keys, queryClient } from '../../stores/cache/queryClient';
import { type Change, type Resource, useChange, useResource } from './resource';

/** One plant's reports, or every plant's. The socket says when one is ready. */
export function useReports(plantId?: string): Resource<Report[]> {
  return useResource({
    ...KEPT_OFFLINE,
    queryKey: keys.reportList(plantId),
    queryFn: ({ signal }) => reportService.list(plantId, signal),
  });
}

/** Opens on what a list holds of it, so that it also shows offline. */
export function useReport(reportId: string): Resource<Report> {
  return useResource({
    queryKey: keys.report(reportId),
    queryFn: ({ signal }) => reportService.read(reportId, signal),
    initialData: () =>
      queryClient
        .getQueriesData<Report | Report[]>({ queryKey: keys.reports })
        .flatMap(([, held]) => held ?? [])
        .find(({ id }) => id === reportId),
    initialDataUpdatedAt: 0,
  });
}

export function useCreateReport(): Change<ReportInput, Report> {
  return useChange(reportService.create, [keys.reports]);
}

export function useRetryReport(): Change<string, Report> {
  return useChange(reportService.retry, [keys.reports]);
}

export function useRemoveReport(): Change<string> {
  return useChange(reportService.remove, [keys.reports]);
}
