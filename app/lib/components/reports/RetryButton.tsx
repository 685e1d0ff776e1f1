import type { Report } from '@biogas/core';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useCan, useRetryReport } from '../../hooks/data';
import { noticeOutcome } from '../../hooks/noticeOutcome';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Button } from '../commons/Button';

export function RetryButton({ report, compact }: { report: Report; compact?: boolean }): ReactElement | null {
  const retry = useRetryReport();
  const offline = useIsOffline();
  if (!useCan('operate')) return null;
  return (
    <Button
      compact={compact}
      variant={compact ? 'outline' : 'primary'}
      icon={RotateCw}
      label="Retry"
      busy={retry.isPending}
      disabled={offline}
      onPress={() => noticeOutcome(retry.mutateAsync(report.id))}
    />
  );
}
