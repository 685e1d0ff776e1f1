import type { Report } from '@biogas/core';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useCan, useRemoveReport, useRetryReport } from '../../hooks/data';
import { noticeOutcome } from '../../hooks/noticeOutcome';
import { useIsOffline } from '../../hooks/useIsOffline';
import { tw } from '../../utils/theme';
import { Button } from '../commons/Button';
import { Row } from '../primitives/Row';

interface Props {
  report: Report;
  compact?: boolean;
  /** Called at the tap, so that a page of the report can close before it has nothing to show. */
  onRemove?: () => void;
}

/** A failed report holds nothing, so removing it asks no question. */
export function FailedReportButtons({ report, compact, onRemove }: Props): ReactElement | null {
  const retry = useRetryReport();
  const remove = useRemoveReport();
  const offline = useIsOffline();
  if (!useCan('operate')) return null;
  const both = { compact, disabled: offline, style: tw`shrink grow` };
  return (
    <Row style={tw`flex-wrap`}>
      <Button
        {...both}
        variant="outline"
        icon={Trash2}
        label="Remove"
        busy={remove.isPending}
        onPress={() => {
          noticeOutcome(remove.mutateAsync(report.id), 'Report removed');
          onRemove?.();
        }}
      />
      <Button
        {...both}
        variant={compact ? 'outline' : 'primary'}
        icon={RotateCw}
        label="Retry"
        busy={retry.isPending}
        onPress={() => noticeOutcome(retry.mutateAsync(report.id))}
      />
    </Row>
  );
}
