import { type Alert, LIMITS, pushTag, SECOND, Turns } from '@biogas/core';
import { alertService } from '../../services/alertService';
import { onAppState } from '../../services/appState';
import { pushDevice } from '../../services/pushDevice';
import { useConnectionStore } from '../live/connectionStore';
import { useSessionStore } from '../session/sessionStore';
import { useAcknowledgementStore } from './acknowledgementStore';
import { useAlertStore } from './alertStore';

const GATHER_MS = SECOND / 4;

const isWaiting = (alertId: string): boolean => useAcknowledgementStore.getState().byAlert.has(alertId);

function unansweredTags(alerts: Alert[]): Set<string> {
  return new Set(alerts.filter(({ id, needsAttention }) => needsAttention && !isWaiting(id)).map(pushTag));
}

/** On Android this also ends the push's sound. */
async function dismissAnswered(): Promise<void> {
  const shown = await pushDevice.listTray();
  if (shown.length === 0) return;
  const stillWanted = unansweredTags(Object.values(useAlertStore.getState().known).map(({ alert }) => alert));
  const unsure = [];
  for (const push of shown.filter(({ tag }) => !stillWanted.has(tag))) {
    if (push.onlyAlertId !== null && isWaiting(push.onlyAlertId)) await push.dismiss();
    else unsure.push(push);
  }
  if (unsure.length === 0 || useConnectionStore.getState().status !== 'online') return;

  // A push can be ahead of what the app has heard, so only an answer that is newer than the push may remove it.
  const { items, nextCursor } = await alertService.list({ needsAttention: true, limit: LIMITS.alertsPerPage });
  if (nextCursor) return;
  const wanted = unansweredTags(items);
  for (const push of unsure) if (!wanted.has(push.tag)) await push.dismiss();
}

/** Removes the notifications of alerts that have been answered, and all of them when the member leaves. */
export function keepTrayTidy(): () => void {
  const turns = new Turns();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tidySoon(): void {
    timer ??= setTimeout(() => {
      timer = undefined;
      // What is left over is looked at again after the next change.
      if (turns.isIdle) turns.take(dismissAnswered).catch(() => undefined);
      else tidySoon();
    }, GATHER_MS);
  }

  const stops = [
    onAppState('foreground', tidySoon),
    useAlertStore.subscribe(tidySoon),
    useAcknowledgementStore.subscribe(tidySoon),
    useConnectionStore.subscribe(({ status }, before) => status === 'online' && before.status !== status && tidySoon()),
    useSessionStore.subscribe(({ session }, before) => {
      if (before.session?.me.member && !session?.me.member) pushDevice.clearTray().catch(() => undefined);
    }),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}
