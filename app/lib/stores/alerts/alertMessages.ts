import type { Alert } from '@biogas/core';
import { keys, refreshSoon, refreshTimelines } from '../cache/queryClient';
import { createBatch } from '../live/batch';
import { nextSequence } from '../sequence';
import { type HeardAlert, recordAlerts, useAlertStore } from './alertStore';

/** A new peak can come with every reading, and changes nothing on a plant's card. */
function changesCard({ alert }: HeardAlert): boolean {
  const held = useAlertStore.getState().known[alert.id]?.alert;
  return held?.state !== alert.state || held.coveredBy !== alert.coveredBy;
}

export const alertBatch = createBatch<HeardAlert>((heard) => {
  if (heard.some(changesCard)) refreshSoon(keys.plants);
  recordAlerts(heard);
  refreshTimelines(heard.map(({ alert }) => alert.id));
});

export function receiveAlert(alert: Alert): void {
  alertBatch.add({ alert, sequence: nextSequence() });
}
