import type { Alert } from '@biogas/core';
import { create } from 'zustand';
import { showNotice, useAcknowledge, useCan, useWaitingAcknowledgement } from '../data';

// The next alert takes the place of one that is acknowledged, where a double tap would silence it unread.
const DOUBLE_TAP_MS = 450;
const usePaused = create(() => false);

function pauseForDoubleTap(): void {
  usePaused.setState(true);
  setTimeout(() => usePaused.setState(false), DOUBLE_TAP_MS);
}

interface Acknowledgement {
  /** Whether this member has an Acknowledge button for the alert. */
  offered: boolean;
  /** The button is disabled for a moment after any alert's was tapped. */
  paused: boolean;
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
    paused: usePaused(),
    acknowledge() {
      pauseForDoubleTap();
      mutateAsync({ alert }).catch((error: Error) => showNotice(error.message, 'error'));
    },
  };
}
