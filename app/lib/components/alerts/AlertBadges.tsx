import type { Alert } from '@biogas/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useWaitingAcknowledgements } from '../../hooks/data';
import { severityCounts } from '../../utils/alertGroups';
import { isActive, SEVERITIES } from '../../utils/alerts';
import { tw } from '../../utils/theme';
import { Badge } from '../commons/Badge';
import { TONE_ICONS } from '../commons/ToneLabel';
import { Row } from '../primitives/Row';

const WAITING = <Badge label="Waiting to send" tone="idle" icon={CloudUpload} solid />;

/** How many of some alerts there are of each severity. */
export function CountBadges({ alerts, waiting }: { alerts: Alert[]; waiting?: boolean }): ReactElement {
  return (
    <Row style={tw`flex-1 flex-wrap gap-1.5`}>
      {severityCounts(alerts).map(({ severity, label }) => {
        const { tone } = SEVERITIES[severity];
        return <Badge key={severity} solid label={label} tone={tone} icon={TONE_ICONS[tone]} />;
      })}
      {waiting && WAITING}
    </Row>
  );
}

/** An alert's severity and state. */
export function AlertBadges({ alert }: { alert: Alert }): ReactElement {
  const waiting = useWaitingAcknowledgements().has(alert.id);
  const { label, tone } = SEVERITIES[alert.severity];
  return (
    <Row style={tw`flex-1 flex-wrap gap-1.5`}>
      <Badge label={label} tone={tone} icon={TONE_ICONS[tone]} solid={isActive(alert)} />
      {alert.state === 'open' && !waiting && <Badge label="Open" tone={tone} />}
      {alert.state === 'acknowledged' && <Badge label="Acknowledged" tone="ok" icon={Check} />}
      {alert.state === 'resolved' && <Badge label="Resolved" tone="idle" />}
      {waiting && WAITING}
      {alert.muted && alert.ackAt === null && <Badge label="Muted" tone="idle" icon={BellOff} />}
      {alert.late && <Badge label="Late data" tone="idle" />}
    </Row>
  );
}
