import type { Equipment, EquipmentStatus } from '@biogas/core';
import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useEquipmentReport } from '../../hooks/equipment/useEquipmentReport';
import { type Tone, tw } from '../../utils/theme';
import { capitalised } from '../../utils/words';
import { ToneLabel } from '../commons/ToneLabel';
import { Card } from '../primitives/Card';
import { Text } from '../primitives/Text';

const LOOKS: Record<EquipmentStatus, { tone: Tone; icon: LucideIcon }> = {
  running: { tone: 'ok', icon: CirclePlay },
  standby: { tone: 'idle', icon: CirclePause },
  fault: { tone: 'alarm', icon: OctagonAlert },
  maintenance: { tone: 'warn', icon: Wrench },
  unknown: { tone: 'idle', icon: CircleQuestionMark },
};

export function EquipmentTile({ equipment }: { equipment: Equipment }): ReactElement {
  const { name, statusSource, collectorStatus, reportedAt, note } = equipment;
  const { current, age } = useEquipmentReport(equipment);
  const manual = statusSource === 'manual';
  const status = manual ? equipment.status : collectorStatus;
  const old = !current && !manual && status !== 'unknown';
  const unreported = reportedAt === null && collectorStatus === 'unknown';
  const { icon, tone } = LOOKS[status];
  return (
    <Card
      role="group"
      aria-label={name}
      tone={old ? 'idle' : tone === 'idle' ? 'plain' : tone}
      style={tw`grow gap-1 px-2.5 py-3`}
    >
      <Text variant="label" colour="ink" numberOfLines={2}>
        {name}
      </Text>
      <ToneLabel icon={icon} tone={old ? 'idle' : tone} text={old ? `Was ${status}` : capitalised(status)} />
      {manual && (
        <Text variant="caption" numberOfLines={4}>
          Set by hand{note ? `: ${note}` : ''}
        </Text>
      )}
      {manual && !unreported && (
        <Text variant="caption">{`Collector: ${current ? '' : 'was '}${collectorStatus}`}</Text>
      )}
      {(age || unreported) && <Text variant="caption">{age ? `Last report ${age}` : 'No report yet'}</Text>}
    </Card>
  );
}
