import { type Report, REPORT_TITLES } from '@biogas/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow, usePlantName } from '../../hooks/data';
import { formatMoment } from '../../utils/dates';
import { periodName } from '../../utils/reports';
import { tw } from '../../utils/theme';
import { capitalised } from '../../utils/words';
import { Badge } from '../commons/Badge';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';

const TONES = { generating: 'idle', ready: 'ok', failed: 'alarm' } as const;

export function ReportHeading({ report }: { report: Report }): ReactElement {
  const { type, status, csv, createdAt } = report;
  const plantName = usePlantName(report);
  const now = useNow();
  return (
    <View style={tw`gap-0.5`}>
      <Row style={tw`items-start`}>
        <Text variant="strong" style={tw`flex-1`}>
          {REPORT_TITLES[type]}
        </Text>
        <Badge label={capitalised(status)} tone={TONES[status]} />
      </Row>
      <Text numberOfLines={2}>{plantName}</Text>
      <Row style={tw`flex-wrap justify-between gap-y-0`}>
        <Text variant="label">{periodName(report)}</Text>
        <Text variant="caption">
          {csv ? 'PDF, CSV' : 'PDF'} · {formatMoment(createdAt, now)}
        </Text>
      </Row>
    </View>
  );
}
