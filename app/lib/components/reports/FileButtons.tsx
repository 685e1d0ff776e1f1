import type { Report } from '@biogas/core';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { type FileAction, useReportFiles } from '../../hooks/reports/useReportFiles';
import { useIsOffline } from '../../hooks/useIsOffline';
import { tw } from '../../utils/theme';
import { Button } from '../commons/Button';
import { OfflineReason } from '../commons/OfflineReason';
import { Row } from '../primitives/Row';

export function FileButtons({ report }: { report: Report }): ReactElement {
  const { handOverBy, busy, run } = useReportFiles(report);
  const offline = useIsOffline();
  const icon = handOverBy === 'Share' ? Share2 : Download;
  const does = (action: FileAction): { busy: boolean; disabled: boolean; onPress: () => void } => ({
    busy: busy === action,
    disabled: offline || busy !== null,
    onPress: () => run(action),
  });
  const secondary = { compact: true, variant: 'outline', largestScale: 1.3, style: tw`shrink grow` } as const;
  return (
    <>
      <OfflineReason text="Fetching the file needs a connection." />
      <Row style={tw`flex-wrap`}>
        <Button {...secondary} icon={Eye} label="Preview" {...does('preview')} />
        {report.csv && <Button {...secondary} icon={icon} label={`${handOverBy} CSV`} {...does('csv')} />}
      </Row>
      <Button icon={icon} label={`${handOverBy} PDF`} {...does('pdf')} />
    </>
  );
}
