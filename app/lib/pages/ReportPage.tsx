import type { Report } from '@biogas/core';
import type { ReactElement } from 'react';
import { Banner } from '../components/commons/Banner';
import { FooterPage } from '../components/commons/FooterPage';
import { OfflineReason } from '../components/commons/OfflineReason';
import { LoadedPage, LoadingState } from '../components/commons/States';
import { Card } from '../components/primitives/Card';
import { Text } from '../components/primitives/Text';
import { FailedReportButtons } from '../components/reports/FailedReportButtons';
import { FileButtons } from '../components/reports/FileButtons';
import { ReportFigures } from '../components/reports/ReportFigures';
import { ReportHeading } from '../components/reports/ReportHeading';
import { useCan, useReport } from '../hooks/data';
import type { RootPageProps } from '../navigation/routes';
import { tw } from '../utils/theme';

export function ReportPage({ navigation, route }: RootPageProps<'Report'>): ReactElement {
  const mayRetry = useCan('operate');

  function footerOf(report: Report): ReactElement | null {
    if (report.status === 'ready') return <FileButtons report={report} />;
    if (report.status === 'generating' || !mayRetry) return null;
    return (
      <>
        <OfflineReason />
        <FailedReportButtons report={report} onRemove={navigation.goBack} />
      </>
    );
  }

  return (
    <LoadedPage title="Report" resource={useReport(route.params.reportId)}>
      {(report) => (
        <FooterPage title="Report" footer={footerOf(report)}>
          <Card tone="tint" style={tw`px-3.5 py-3`}>
            <ReportHeading report={report} />
          </Card>
          {report.status === 'generating' && (
            <>
              <LoadingState />
              <Text colour="moss" style={tw`-mt-12 text-center`}>
                The server is making it. You can leave, and find it under Past reports.
              </Text>
            </>
          )}
          {report.status === 'failed' && (
            <Banner tone="alarm" title={report.error ?? 'The report could not be made'}>
              {mayRetry ? 'Retry, or go back and choose another period.' : 'An operator can try it again.'}
            </Banner>
          )}
          {report.summary && <ReportFigures type={report.type} summary={report.summary} />}
        </FooterPage>
      )}
    </LoadedPage>
  );
}
