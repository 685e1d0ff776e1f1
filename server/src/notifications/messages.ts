import { ALARM_SOUND, DAY, HOUR, MINUTE, PUSH_CHANNELS, pushTag, SECOND, type Severity } from '@biogas/core';
import type { Letter } from './carrier';
import type { PushMessage } from './pushService';
import type { Destination } from './recipients';

type Phone = Pick<Destination, 'address' | 'criticalAlerts'>;
type Loudness = Pick<PushMessage, 'sound' | 'interruptionLevel'>;

function loudness({ criticalAlerts }: Phone, severity: Severity): Loudness {
  if (severity === 'warning') return { sound: 'default', interruptionLevel: 'active' };
  if (!criticalAlerts) return { sound: ALARM_SOUND, interruptionLevel: 'time-sensitive' };
  return { sound: { critical: true, name: ALARM_SOUND, volume: 1 }, interruptionLevel: 'critical' };
}

function envelope(
  phone: Phone,
  severity: Severity,
  tag: string,
  keptForMs: number,
): Omit<PushMessage, 'title' | 'body' | 'data'> {
  return {
    to: phone.address,
    // Android holds anything less back while the phone dozes.
    priority: 'high',
    channelId: PUSH_CHANNELS[severity],
    ...loudness(phone, severity),
    tag,
    collapseId: tag,
    ttl: keptForMs / SECOND,
  };
}

export function alertMessage({ to, notice: { lead, alerts }, words }: Letter): PushMessage {
  const { id: alertId, plantId, severity } = lead;
  const tag = pushTag(lead);
  return {
    ...envelope(to, severity, tag, severity === 'critical' || words.carriesCritical ? DAY : HOUR),
    title: words.title,
    body: words.body,
    data: { alertId, plantId, count: alerts.length, tag },
  };
}

/** It takes a critical alert's path, since that is the one that must wake someone. */
export function testMessage(phone: Phone): PushMessage {
  return {
    ...envelope(phone, 'critical', 'test', 10 * MINUTE),
    title: 'Test notification',
    body: 'Critical alerts will reach this device like this.',
    data: {},
  };
}
