import { type Report, REPORT_TITLES } from '@biogas/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePlantName } from '../../hooks/data';
import { periodName } from '../../utils/reports';
import { tw } from '../../utils/theme';
import { Card } from '../primitives/Card';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { FailedReportButtons } from './FailedReportButtons';
import { ReportHeading } from './ReportHeading';

export function ReportCard({ report }: { report: Report }): ReactElement {
  const navigation = useNavigation();
  const name = `${REPORT_TITLES[report.type]}, ${usePlantName(report)}, ${periodName(report)}`;
  return (
    <Card role="article" aria-label={name} style={tw`grow p-0`}>
      <Touchable onPress={() => navigation.navigate('Report', { reportId: report.id })} style={tw`grow px-3.5 py-3`}>
        <ReportHeading report={report} />
      </Touchable>
      {report.status === 'failed' && (
        <View style={tw`mx-3.5 gap-2 border-t border-chalk pb-3 pt-2`}>
          <Text variant="label" colour="alarm">
            {report.error}
          </Text>
          <FailedReportButtons compact report={report} />
        </View>
      )}
    </Card>
  );
}
