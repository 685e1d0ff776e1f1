import type { Alert } from '@biogas/core';
import { useState } from 'react';
import { oldestFirst } from '../../utils/alerts';
import { type AlertList, useAcknowledge, useActiveAlerts, useAlerts, useWaitingAcknowledgements } from '../data';
import { useAcknowledgement } from './useAcknowledgement';
import { type NoteForm, useNoteForm } from './useNoteForm';

export interface PlantAlerts {
  list: AlertList;
  /** Each oldest first. */
  needingAttention: Alert[];
  waiting: Alert[];
  lasting: Alert[];
  form: NoteForm;
  /** How many the button answers. */
  count: number;
  /** How many came after the note was begun. They are left for another tap, since the eye was on the keyboard. */
  leftOut: number;
  paused: boolean;
}

export function usePlantAlerts(plantId: string): PlantAlerts {
  const list = useAlerts({ plantId, needsAttention: true });
  const queued = useWaitingAcknowledgements();
  const listed = oldestFirst(list.data ?? []);
  const needingAttention = listed.filter(({ id }) => !queued.has(id));
  const lasting = oldestFirst(useActiveAlerts({ plantId, needsAttention: false }));
  const { offered, paused } = useAcknowledgement(needingAttention);
  const acknowledge = useAcknowledge();
  const [noted, setNoted] = useState<Alert[] | null>(null);
  const alerts = noted ?? offered;
  const form = useNoteForm((note) => acknowledge.mutateAsync({ alerts, note }));
  if (form.dirty !== (noted !== null)) setNoted(form.dirty ? offered : null);
  const answered = new Set(alerts.map(({ id }) => id));
  return {
    list,
    needingAttention,
    waiting: listed.filter(({ id }) => queued.has(id)),
    lasting,
    form,
    count: alerts.length,
    leftOut: offered.filter(({ id }) => !answered.has(id)).length,
    paused: paused && noted === null,
  };
}
