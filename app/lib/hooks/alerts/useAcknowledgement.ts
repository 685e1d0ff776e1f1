import type { Alert } from '@biogas/core';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { showNotice, useAcknowledge, useCan, useWaitingAcknowledgements } from '../data';

// The next alert takes the place of one that is acknowledged, where a double tap would silence it unread.
const DOUBLE_TAP_MS = 450;
const useJustTapped = create(() => false);

function pauseForDoubleTap(): void {
  useJustTapped.setState(true);
  setTimeout(() => useJustTapped.setState(false), DOUBLE_TAP_MS);
}

/** Longer than it takes to stop a finger that is already on its way. */
const PAUSE_MS = 800;

/** True for a moment after `subject` first shows, and after each change of it. */
function useIsNew(subject: string): boolean {
  const [settled, setSettled] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(subject), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [subject]);
  return settled !== subject;
}

export interface Acknowledgement {
  /** Those of the alerts that this member's button would answer. With none, there is no button. */
  offered: Alert[];
  /** Whether any is queued on this device, and not yet with the server. */
  waiting: boolean;
  /** "Acknowledge" or "Acknowledge all 12" */
  label: string;
  /** The button is disabled for a moment when what it would answer changes, and after any such button was tapped. */
  paused: boolean;
  /** The one-tap form, with no note. */
  acknowledge: () => void;
}

/** For one alert, or several of one plant. `place` is the card's place in its list, since moving is a change too. */
export function useAcknowledgement(alerts: Alert[], place = 0): Acknowledgement {
  const mayOperate = useCan('operate');
  const waiting = useWaitingAcknowledgements();
  const { mutateAsync } = useAcknowledge();
  const offered = alerts.filter(({ id, needsAttention }) => mayOperate && needsAttention && !waiting.has(id));
  // A trip's warnings keep coming, and pausing for each would leave no moment to tap.
  const weighty = offered.filter(
    ({ severity, alwaysNotify }, at) => at === 0 || severity === 'critical' || alwaysNotify,
  );
  const isNew = useIsNew([place, ...weighty.map(({ id }) => id)].join());
  const paused = useJustTapped() || isNew;
  return {
    offered,
    waiting: alerts.some(({ id }) => waiting.has(id)),
    label: offered.length > 1 ? `Acknowledge all ${offered.length}` : 'Acknowledge',
    paused,
    acknowledge() {
      // A press that began before the pause still ends in this call.
      if (paused) return;
      pauseForDoubleTap();
      mutateAsync({ alerts: offered }).catch((error: Error) => showNotice(error.message, 'error'));
    },
  };
}
