import { formatDuration, formatValue, SECOND } from '@biogas/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type AlertWithTimeline, type ParameterInfo, useNow, usePlantName } from '../../hooks/data';
import { useReading } from '../../hooks/live/useReading';
import { headline, isActive, peakLabel, SEVERITIES } from '../../utils/alerts';
import { formatMoment } from '../../utils/dates';
import { tw } from '../../utils/theme';
import { Quantity } from '../commons/Quantity';
import { ReadingState } from '../live/ReadingState';
import { Card } from '../primitives/Card';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { AlertAnswers } from './AlertAnswers';
import { AlertBadges } from './AlertBadges';
import { AlertRemarks } from './AlertRemarks';

function Fact({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={tw`shrink grow gap-0.5 rounded-control bg-white px-3 py-2.5`}>
      <Text variant="caption">{label}</Text>
      {children}
    </View>
  );
}

function ValueNow({ parameter }: { parameter: ParameterInfo }): ReactElement {
  const reading = useReading(parameter);
  const { text, tone, current } = reading;
  return (
    <Fact label={current === null ? 'Last value' : 'Now'}>
      <Quantity text={text} unit={parameter.unit} colour={tone} />
      <ReadingState reading={reading} />
    </Fact>
  );
}

/** What went wrong, how far, and how things stand now. */
export function AlertSummary({
  alert,
  parameter,
}: {
  alert: AlertWithTimeline;
  parameter: ParameterInfo | undefined;
}): ReactElement {
  const now = useNow(SECOND);
  const { tone } = SEVERITIES[alert.severity];
  const lasted = formatDuration((alert.resolvedAt ? Date.parse(alert.resolvedAt) : now) - Date.parse(alert.startedAt));
  return (
    <Card tone={isActive(alert) ? tone : 'tint'} style={tw`gap-3 p-3.5`}>
      <Row>
        <AlertBadges alert={alert} />
      </Row>
      <View style={tw`gap-1`}>
        <Text role="heading" aria-level={2} variant="strong" style={tw`text-[18px] leading-[24px]`}>
          {headline(alert)}
        </Text>
        <Text variant="label">{usePlantName(alert)}</Text>
        <Text variant="caption">
          Started {formatMoment(alert.startedAt, now)} · {alert.resolvedAt ? `lasted ${lasted}` : `${lasted} ago`}
        </Text>
        <AlertRemarks alert={alert} />
      </View>
      <AlertAnswers alert={alert} />
      {(parameter || alert.peakValue !== null) && (
        <Row style={tw`items-stretch`}>
          {parameter && <ValueNow parameter={parameter} />}
          {alert.peakValue !== null && (
            <Fact label={peakLabel(alert)}>
              <Quantity
                text={formatValue(alert.peakValue, [alert.low, alert.high])}
                unit={alert.unit ?? ''}
                colour="ink"
              />
              <Text variant="caption">during this alert</Text>
            </Fact>
          )}
        </Row>
      )}
      {alert.muted && !alert.resolvedAt && <Text variant="caption">Nobody is notified while it is muted.</Text>}
      {alert.late && <Text variant="caption">Found in readings that arrived late, so nobody was notified.</Text>}
    </Card>
  );
}
