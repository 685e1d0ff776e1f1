import type { PlantStatus } from '@biogas/core';
import type { ReactElement } from 'react';
import type { LivePlant } from '../../hooks/data';
import type { Tone } from '../../utils/theme';
import { capitalised } from '../../utils/words';
import { Badge } from '../commons/Badge';

const TONES: Record<PlantStatus, Tone> = { online: 'ok', stale: 'warn', offline: 'alarm' };

/** A plant that has never reported is offline, but not a cause for alarm. */
export function statusTone({ status, statusKnown, hasReported }: LivePlant): Tone {
  return statusKnown && hasReported ? TONES[status] : 'idle';
}

export function statusLabel({ status, statusKnown }: LivePlant): string {
  if (statusKnown) return capitalised(status);
  return status === 'online' ? 'Status unknown' : `Was ${status}`;
}

export function PlantStatusBadge({ plant }: { plant: LivePlant }): ReactElement {
  return <Badge label={statusLabel(plant)} tone={statusTone(plant)} />;
}
