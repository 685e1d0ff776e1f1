import { acknowledgeSchema, type Alert, toIso } from '@biogas/core';
import { create } from 'zustand';
import { acknowledgementStorage, type QueuedAcknowledgement } from '../../services/acknowledgementStorage';
import { alertService } from '../../services/alertService';
import { ApiError } from '../../services/apiError';
import { randomUUID } from '../../services/randomId';
import type { Session } from '../../services/sessionStorage';
import { headline } from '../../utils/alerts';
import { refreshTimelines } from '../cache/queryClient';
import { markClock } from '../live/clockStore';
import { showNotice } from '../noticeStore';
import { nextSequence } from '../sequence';
import { ownerOf } from '../session/sessionStore';
import { AcknowledgementQueue } from './acknowledgementQueue';
import { forgetAlerts, recordAlerts } from './alertStore';

export type WaitingByAlert = ReadonlyMap<string, QueuedAcknowledgement>;

interface Waiting {
  entries: QueuedAcknowledgement[];
  byAlert: WaitingByAlert;
}

export const useAcknowledgementStore = create<Waiting>(() => ({ entries: [], byAlert: new Map() }));

let queue: AcknowledgementQueue | null = null;

/** The queue is read afresh at every heartbeat, which should redraw nothing. */
function setWaiting(entries: QueuedAcknowledgement[]): void {
  const actionIds = (list: QueuedAcknowledgement[]): string => list.map(({ actionId }) => actionId).join();
  if (actionIds(entries) === actionIds(useAcknowledgementStore.getState().entries)) return;
  const byAlert = new Map(entries.flatMap((entry) => entry.alertIds.map((id) => [id, entry] as const)));
  useAcknowledgementStore.setState({ entries, byAlert });
}

function reportRefused({ title }: QueuedAcknowledgement, reason: string): void {
  showNotice(`${reason.replace(/\.$/, '')}. “${title}” was not acknowledged.`, 'error');
}

function reportSent(entry: QueuedAcknowledgement, alerts: Alert[], userId: string): void {
  const [first] = alerts;
  if (!first) return reportRefused(entry, 'The alert is gone, or you no longer see its plant');
  if (alerts.some(({ ackBy }) => ackBy === userId)) return showNotice('Acknowledgement sent');
  const noteKept = entry.note === null ? '' : ' Your note is in its timeline.';
  showNotice(`${first.ackByName ?? 'A colleague'} acknowledged “${entry.title}” first.${noteKept}`, 'info');
}

/** Takes up the account's queue, and gives the function that puts it down again. */
export function startAcknowledgements(session: Session): () => void {
  let sequence = 0;
  const started = new AcknowledgementQueue({
    owner: ownerOf(session),
    storage: acknowledgementStorage,
    send({ alertIds, note, actionId, tappedAt }) {
      sequence = nextSequence();
      return alertService.acknowledgeAll(alertIds, { note, actionId, tappedAt });
    },
    onChange: setWaiting,
    onSent(entry, alerts) {
      const gone = new Set(entry.alertIds);
      alerts.forEach(({ id }) => gone.delete(id));
      recordAlerts(alerts.map((alert) => ({ alert, sequence })));
      forgetAlerts(({ id }) => gone.has(id));
      refreshTimelines(entry.alertIds);
      reportSent(entry, alerts, session.me.user.id);
    },
    onRefused: (entry, { message }) => reportRefused(entry, message),
  });
  queue = started;
  void started.flush();
  return () => {
    started.stop();
    queue = null;
    setWaiting([]);
  };
}

/** Queues one entry for exactly these alerts, which are of one plant. */
export async function acknowledge(alerts: Alert[], typedNote: string | null = null): Promise<void> {
  const input = acknowledgeSchema.safeParse({ note: typedNote });
  if (!input.success) {
    const message = input.error.issues[0]?.message ?? 'Not a valid note';
    throw new ApiError(message, 422, { note: message });
  }
  if (!queue) throw new ApiError('Sign in first.', 401);
  const [first] = alerts;
  if (!first) return;
  const entry = {
    actionId: randomUUID(),
    alertIds: alerts.map(({ id }) => id),
    title: `${first.plantName}: ${headline(first)}${alerts.length > 1 ? ` and ${alerts.length - 1} more` : ''}`,
    note: input.data.note,
    tappedAt: toIso(markClock()?.server ?? null),
  };
  await queue.add(entry).catch(() => {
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
