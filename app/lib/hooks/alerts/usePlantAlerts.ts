import type { Alert } from '@biogas/core';
import { useState } from 'react';
import { oldestFirst } from '../../utils/alerts';
import { type AlertList, useAcknowledge, useActiveAlerts, useAlerts } from '../data';
import { useAcknowledgement } from './useAcknowledgement';
import { type NoteForm, useNoteForm } from './useNoteForm';

export interface PlantAlerts {
  list: AlertList;
  /** Both oldest first. */
  needingAttention: Alert[];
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
  const needingAttention = oldestFirst(list.data ?? []);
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
    lasting,
    form,
    count: alerts.length,
    leftOut: offered.filter(({ id }) => !answered.has(id)).length,
    paused: paused && noted === null,
  };
}
