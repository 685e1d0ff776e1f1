import { type Report, REPORT_TITLES } from '@biogas/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatMomentIn } from '../../utils/calendar';
import { periodName } from '../../utils/reports';
import { tw } from '../../utils/theme';
import { capitalised } from '../../utils/words';
import { Badge } from '../commons/Badge';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';

const TONES = { generating: 'idle', ready: 'ok', failed: 'alarm' } as const;

export function ReportHeading({ report }: { report: Report }): ReactElement {
  const { type, status, plantName, csv, createdAt } = report;
  return (
    <View style={tw`gap-0.5`}>
      <Row style={tw`items-start`}>
        <Text variant="strong" style={tw`flex-1`}>
          {REPORT_TITLES[type]}
        </Text>
        <Badge label={capitalised(status)} tone={TONES[status]} />
      </Row>
      <Text>
        {plantName} · {periodName(report)}
      </Text>
      <Text variant="caption">
        {csv ? 'PDF and CSV' : 'PDF'} · {formatMomentIn(createdAt, useTimeZone())}
      </Text>
    </View>
  );
}
