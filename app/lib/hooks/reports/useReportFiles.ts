import type { Report, ReportFormat } from '@biogas/core';
import { useState } from 'react';
import { reportFiles } from '../../services/reportFiles';
import { noticeOutcome } from '../noticeOutcome';

export type FileAction = ReportFormat | 'preview';

interface ReportFileActions {
  handOverBy: typeof reportFiles.handOverBy;
  /** The action under way. The system shows one sheet at a time. */
  busy: FileAction | null;
  run: (action: FileAction) => void;
}

export function useReportFiles(report: Report): ReportFileActions {
  const [busy, setBusy] = useState<FileAction | null>(null);
  return {
    handOverBy: reportFiles.handOverBy,
    busy,
    run(action) {
      setBusy(action);
      const work = action === 'preview' ? reportFiles.preview(report) : reportFiles.handOver(report, action);
      noticeOutcome(work.finally(() => setBusy(null)));
    },
  };
}
