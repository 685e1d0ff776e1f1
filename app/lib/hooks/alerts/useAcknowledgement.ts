import type { Alert } from '@biogas/core';
import { showNotice, useAcknowledge, useCan, useWaitingAcknowledgement } from '../data';

interface Acknowledgement {
  /** Whether this member has an Acknowledge button for the alert. */
  offered: boolean;
  /** Queued on this device, and not yet with the server. */
  waiting: { note: string | null } | null;
  /** The one-tap form, with no note. */
  acknowledge: () => void;
}

export function useAcknowledgement(alert: Alert): Acknowledgement {
  const mayOperate = useCan('operate');
  const waiting = useWaitingAcknowledgement(alert.id);
  const { mutateAsync } = useAcknowledge();
  return {
    offered: mayOperate && alert.needsAttention && !waiting,
    waiting,
    acknowledge: () => void mutateAsync({ alert }).catch((error: Error) => showNotice(error.message, 'error')),
  };
}
