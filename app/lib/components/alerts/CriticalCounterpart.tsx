import { type Alert, brokenBounds, describeBounds } from '@biogas/core';
import type { ReactElement } from 'react';
import { useCriticalCounterpart } from '../../hooks/data';
import { ToneLabel } from '../commons/ToneLabel';

/** Ties a warning to the critical alert of the same value, so that it reads as neither a second fault nor the worst. */
export function CriticalCounterpart({ alert }: { alert: Alert }): ReactElement | null {
  const critical = useCriticalCounterpart(alert);
  if (!critical) return null;
  if (critical.state !== 'open') return <ToneLabel tone="alarm" text="Its critical alert is acknowledged" />;
  const limit = describeBounds(brokenBounds(critical), critical.unit ?? '');
  return <ToneLabel tone="alarm" text={`Also critical, ${limit}`} />;
}
