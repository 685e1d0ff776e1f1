import { alertPeak, alertTitle, DAY, HOUR, SECOND, type Severity } from '@biogas/core';
import type { AlertRow, PushRow } from '../db/tables';
import { REMINDER_EVERY_MS } from './outbox';
import type { PushMessage } from './pushService';

const HEADINGS: Record<Severity, string> = { critical: 'Critical', warning: 'Warning' };
const KEPT_FOR_MS: Record<Severity, number> = { critical: DAY, warning: HOUR };

function envelope(to: string, severity: Severity, keptForMs: number): Omit<PushMessage, 'title' | 'body' | 'data'> {
  return {
    to,
    // Android holds anything less back while the phone dozes.
    priority: 'high',
    sound: 'default',
    channelId: severity,
    interruptionLevel: severity === 'critical' ? 'time-sensitive' : 'active',
    ttl: keptForMs / SECOND,
  };
}

/** It is worded when it is sent, so one that an outage delayed says what has happened since. */
export function alertMessage(
  to: string,
  alert: AlertRow & { plantName: string },
  reason: PushRow['reason'],
): PushMessage {
  const { id: alertId, severity, state, plantName } = alert;
  const isReminder = reason === 'reminder';
  const peak = alertPeak(alert);
  return {
    // The next reminder takes this one's place, so a phone that was out of reach is not flooded.
    ...envelope(to, severity, isReminder ? REMINDER_EVERY_MS : KEPT_FOR_MS[severity]),
    title: `${HEADINGS[severity]}${isReminder ? ', not yet acknowledged' : ''}: ${plantName}`,
    body: `${alertTitle(alert)}${peak ? `, reached ${peak}` : ''}${state === 'open' ? '' : ` (since ${state})`}`,
    data: { alertId },
  };
}

/** It takes a critical alert's path, since that is the one that must wake someone. */
export function testMessage(to: string): PushMessage {
  return {
    ...envelope(to, 'critical', REMINDER_EVERY_MS),
    title: 'Test notification',
    body: 'Critical alerts will reach this device like this.',
    data: {},
  };
}
