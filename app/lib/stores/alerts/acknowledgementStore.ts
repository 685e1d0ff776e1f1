import { acknowledgeSchema, type Alert, type AlertDetail, alertTitle } from '@biogas/core';
import { create } from 'zustand';
import { acknowledgementStorage, type QueuedAcknowledgement } from '../../services/acknowledgementStorage';
import { alertService } from '../../services/alertService';
import { ApiError } from '../../services/apiError';
import { randomUUID } from '../../services/randomId';
import type { Session } from '../../services/sessionStorage';
import { AcknowledgementQueue } from './acknowledgementQueue';
import { showNotice } from '../noticeStore';
import { recordAlertDetail } from '../cache/queries';
import { keys, refreshSoon } from '../cache/queryClient';
import { nextSequence } from '../sequence';
import { ownerOf } from '../session/sessionStore';

export const useAcknowledgementStore = create<{ waiting: QueuedAcknowledgement[] }>(() => ({ waiting: [] }));

let queue: AcknowledgementQueue | null = null;

function reportSent({ title, note }: QueuedAcknowledgement, alert: AlertDetail, userId: string): void {
  if (alert.ackBy === userId) return showNotice('Acknowledgement sent');
  const noteKept = note === null ? '' : ' Your note is in its timeline.';
  showNotice(`${alert.ackByName ?? 'A colleague'} acknowledged “${title}” first.${noteKept}`, 'info');
}

function reportRefused({ title }: QueuedAcknowledgement, { status, message }: ApiError): void {
  const reason = status === 404 ? 'The alert is gone, or you no longer see its plant' : message.replace(/\.$/, '');
  showNotice(`${reason}. “${title}” was not acknowledged.`, 'error');
}

/** Takes up the account's queue, and gives the function that puts it down again. */
export function startAcknowledgements(session: Session): () => void {
  let sentAt = 0;
  const started = new AcknowledgementQueue({
    owner: ownerOf(session),
    storage: acknowledgementStorage,
    send({ alertId, note, actionId }) {
      sentAt = nextSequence();
      return alertService.acknowledge(alertId, { note, actionId });
    },
    onChange: (waiting) => useAcknowledgementStore.setState({ waiting }),
    onSent(entry, alert) {
      recordAlertDetail(alert, sentAt);
      refreshSoon(keys.alertCounts);
      reportSent(entry, alert, session.me.user.id);
    },
    onRefused: reportRefused,
  });
  queue = started;
  void started.flush();
  return () => {
    started.stop();
    queue = null;
    useAcknowledgementStore.setState({ waiting: [] });
  };
}

export async function acknowledge(alert: Alert, typedNote: string | null = null): Promise<void> {
  const input = acknowledgeSchema.safeParse({ note: typedNote });
  if (!input.success) {
    const message = input.error.issues[0]?.message ?? 'Not a valid note';
    throw new ApiError(message, 422, { note: message });
  }
  if (!queue) throw new ApiError('Sign in first.', 401);
  const title = `${alert.plantName}: ${alertTitle(alert)}`;
  await queue.add({ actionId: randomUUID(), alertId: alert.id, title, note: input.data.note }).catch(() => {
    throw new ApiError('The acknowledgement could not be saved on this device. Free some space and try again.');
  });
  flushAcknowledgements();
}

export function flushAcknowledgements(): void {
  void queue?.flush();
}

export async function discardAcknowledgements(): Promise<void> {
  await queue?.discard();
}
