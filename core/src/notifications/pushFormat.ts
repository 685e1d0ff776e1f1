import type { Alert } from '../schemas/alerts';
import type { Severity } from '../schemas/rules';

// What the server's pushes and the phone app must agree on.

/** The file that the app bundles. */
export const ALARM_SOUND = 'alarm.wav';

/** Android fixes a channel's sound when it is created, so another sound needs another id. */
export const PUSH_CHANNELS = { critical: 'critical-alarm', warning: 'warning' } as const satisfies Record<
  Severity,
  string
>;

/** A test notification carries none of it. */
export interface PushData {
  alertId: string;
  plantId: string;
  /** How many alerts the push stands for. One opens that alert, and more open the plant's alerts. */
  count: number;
  /** That of the alert `alertId`, as `pushTag` gives it. */
  tag: string;
}

/** A push takes the place of an earlier one with its tag. Apple allows 64 bytes. */
export function pushTag(
  alert: Pick<Alert, 'parameterId' | 'plantId' | 'severity'> & { alwaysNotify: boolean | number },
): string {
  return `${alert.severity}-${alert.alwaysNotify ? alert.parameterId : alert.plantId}`;
}
