import { excess } from '@biogas/core';
import { useState } from 'react';
import { isActive } from '../../utils/alerts';
import {
  type AlertWithTimeline,
  type ParameterInfo,
  showNotice,
  useAcknowledge,
  useAddNote,
  useCan,
  useLiveValue,
  useResolveAlert,
  useWaitingAcknowledgements,
} from '../data';
import { type NoteForm, useNoteForm } from './useNoteForm';

type Action = 'acknowledge' | 'note' | 'resolve';

export interface AlertActions {
  /** One note serves every action, so that what was typed for one is not lost on choosing another. */
  form: NoteForm;
  /** What submitting the form does; null while there is nothing to submit. */
  action: Action | null;
  choose: (action: 'note' | 'resolve') => void;
  cancel: () => void;
  mayResolve: boolean;
  /** What resolving will lead to, to be said first. */
  resolveWarning: string;
}

function resolveWarning(alert: AlertWithTimeline, value: number | null): string {
  const { kind, delayMin } = alert;
  if (kind === 'data_loss' || kind === 'sensor_silent') {
    return 'There is still no data. No new alert will be raised until the data has come back and stopped again.';
  }
  if (kind !== 'threshold') return 'It will be marked as resolved for everyone, though its cause may last.';
  if (value === null || excess(value, alert) <= 0) {
    const delay = delayMin ? `, with its delay of ${delayMin} min` : '';
    return `It will be marked as resolved for everyone. The rule goes on watching${delay}.`;
  }
  if (delayMin === 0) return 'The value is still out of range, so the next reading will start a new alert.';
  const delay = delayMin ? ` of ${delayMin} min` : '';
  return `The value is still out of range. If it stays so, a new alert will open after the rule’s delay${delay}.`;
}

/** Null for a member who may only look. */
export function useAlertActions(alert: AlertWithTimeline, parameter: ParameterInfo | undefined): AlertActions | null {
  const mayOperate = useCan('operate');
  const isWaiting = useWaitingAcknowledgements().has(alert.id);
  const acknowledge = useAcknowledge();
  const addNote = useAddNote(alert.id);
  const resolve = useResolveAlert(alert.id);
  const value = useLiveValue(parameter).latest?.value ?? null;
  const [chosen, setChosen] = useState<Action | null>(null);
  const isUnanswered = alert.ackAt === null && isActive(alert) && !isWaiting;

  const form = useNoteForm(async (note) => {
    if (chosen === null) return acknowledge.mutateAsync({ alerts: [alert], note });
    if (chosen === 'resolve') await resolve.mutateAsync({ note }).then(() => showNotice('Alert resolved'));
    else if (note !== null) await addNote.mutateAsync({ note }).then(() => showNotice('Note added'));
    setChosen(null);
  });

  if (!mayOperate) return null;
  return {
    form,
    // A half-typed note can still be sent when a colleague gets there first.
    action: chosen ?? (isUnanswered || form.dirty ? 'acknowledge' : null),
    choose: setChosen,
    cancel() {
      form.clearErrors();
      setChosen(form.dirty && !isUnanswered ? 'note' : null);
    },
    mayResolve: alert.state !== 'resolved',
    resolveWarning: resolveWarning(alert, value),
  };
}
