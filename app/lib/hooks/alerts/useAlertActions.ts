import { acknowledgeSchema, type Alert, excess } from '@biogas/core';
import { useEffect } from 'react';
import type { z } from 'zod';
import {
  type ParameterInfo,
  showNotice,
  useAcknowledge,
  useCan,
  useLiveValue,
  useResolveAlert,
  useWaitingAcknowledgement,
} from '../data';
import { type SchemaForm, useSchemaForm } from '../forms/useSchemaForm';

const noteSchema = acknowledgeSchema.pick({ note: true });

export interface AlertActions {
  form: SchemaForm<z.input<typeof noteSchema>>;
  /** Stays true under a half-typed note when a colleague gets there first, so that the note can still be sent. */
  mayAcknowledge: boolean;
  mayResolve: boolean;
  resolve: () => Promise<void>;
  /** What resolving will lead to, to be said first. */
  resolveWarning: string;
}

const WARNINGS = {
  stillOut: 'The value is still out of range, so the next reading will start a new alert.',
  threshold: 'It will be marked as resolved for everyone. The rule goes on watching.',
  silence: 'There is still no data. No new alert will be raised until the data has come back and stopped again.',
};

export function useAlertActions(alert: Alert, parameter: ParameterInfo | undefined): AlertActions {
  const mayOperate = useCan('operate');
  const waiting = useWaitingAcknowledgement(alert.id);
  const acknowledge = useAcknowledge();
  const resolve = useResolveAlert();
  const value = useLiveValue(parameter).latest?.value ?? null;
  const form = useSchemaForm(noteSchema, { note: '' }, ({ note }) => acknowledge.mutateAsync({ alert, note }));
  const { reset, formState } = form;
  const { isSubmitSuccessful } = formState;
  useEffect(() => {
    if (isSubmitSuccessful) reset();
  }, [isSubmitSuccessful, reset]);
  const stillOut = value !== null && excess(value, alert) > 0;
  return {
    form,
    mayAcknowledge: mayOperate && ((alert.ackAt === null && !waiting) || form.dirty),
    mayResolve: mayOperate && alert.state !== 'resolved',
    async resolve() {
      await resolve.mutateAsync(alert.id);
      showNotice('Alert resolved');
    },
    resolveWarning: WARNINGS[alert.kind !== 'threshold' ? 'silence' : stillOut ? 'stillOut' : 'threshold'],
  };
}
