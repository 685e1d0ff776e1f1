import { type Report, REPORT_TITLES } from '@biogas/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { periodName } from '../../utils/reports';
import { tw } from '../../utils/theme';
import { Card } from '../primitives/Card';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { ReportHeading } from './ReportHeading';
import { RetryButton } from './RetryButton';

export function ReportCard({ report }: { report: Report }): ReactElement {
  const navigation = useNavigation();
  const name = `${REPORT_TITLES[report.type]}, ${report.plantName}, ${periodName(report)}`;
  return (
    <Card role="article" aria-label={name} style={tw`grow p-0`}>
      <Touchable onPress={() => navigation.navigate('Report', { reportId: report.id })} style={tw`grow px-3.5 py-3`}>
        <ReportHeading report={report} />
      </Touchable>
      {report.status === 'failed' && (
        <Row style={tw`mx-3.5 min-h-11 border-t border-chalk py-2`}>
          <Text variant="label" colour="alarm" style={tw`flex-1`}>
            {report.error}
          </Text>
          <RetryButton compact report={report} />
        </Row>
      )}
    </Card>
  );
}
