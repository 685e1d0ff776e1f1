import type { PlantStatus } from '@biogas/core';
import type { ReactElement } from 'react';
import type { LivePlant } from '../../hooks/data';
import type { Tone } from '../../utils/theme';
import { capitalised } from '../../utils/words';
import { Badge } from '../commons/Badge';

const TONES: Record<PlantStatus, Tone> = { online: 'ok', stale: 'warn', offline: 'alarm' };

/** A plant that has never reported is offline, but not a cause for alarm. */
export function statusTone({ status, statusKnown, hasReported, frozenSince }: LivePlant): Tone {
  if (!statusKnown || !hasReported) return 'idle';
  return frozenSince ? 'alarm' : TONES[status];
}

export function statusLabel({ status, statusKnown, frozenSince }: LivePlant): string {
  const word = status === 'online' && frozenSince ? 'frozen' : status;
  if (statusKnown) return capitalised(word);
  return word === 'online' ? 'Status unknown' : `Was ${word}`;
}

export function PlantStatusBadge({ plant }: { plant: LivePlant }): ReactElement {
  return <Badge label={statusLabel(plant)} tone={statusTone(plant)} />;
}
