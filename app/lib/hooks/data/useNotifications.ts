import type { Alert } from '@biogas/core';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { accountService } from '../../services/accountService';
import { useAcknowledgementStore } from '../../stores/acknowledgementStore';
import { useAlertStore } from '../../stores/alertStore';
import { dismissAnnouncement, useAnnouncementStore } from '../../stores/announcementStore';
import { type PushState, usePushStore } from '../../stores/pushStore';
import { type Change, useChange } from './resource';
import { useSessionStage } from './useSession';

export interface PushStatus {
  /** `denied` calls for the banner that links to the system's settings. */
  state: PushState;
  /** Why push is off, as a sentence; null when it is on or being checked. */
  reason: string | null;
  openSystemSettings: () => void;
}

function openSystemSettings(): void {
  void Linking.openSettings();
}

export function usePushStatus(): PushStatus {
  return usePushStore(useShallow(({ state, reason }) => ({ state, reason, openSystemSettings })));
}

export function useSendTestNotification(): Change {
  return useChange(accountService.sendTestNotification);
}

/** Calls `open` once for each tapped notification. A tap waits until someone is signed in and `navigationReady`. */
export function useNotificationTap(open: (alertId: string) => void, navigationReady = true): void {
  const alertId = usePushStore(({ tappedAlertId }) => tappedAlertId);
  const canOpen = useSessionStage() === 'ready' && navigationReady;
  useEffect(() => {
    if (!canOpen || alertId === null || usePushStore.getState().tappedAlertId !== alertId) return;
    usePushStore.setState({ tappedAlertId: null });
    open(alertId);
  }, [alertId, canOpen, open]);
}

/**
 * The new alerts to point out over any screen, critical ones first and then the newest. They have
 * already sounded, and each leaves by itself once it is acknowledged or resolved.
 */
export function useAnnouncement(): { alerts: Alert[]; dismiss: () => void } {
  const alertIds = useAnnouncementStore((state) => state.alertIds);
  const waiting = useAcknowledgementStore((state) => state.waiting);
  const alerts = useAlertStore(
    useShallow(({ known }) =>
      alertIds
        .flatMap((id) => known[id]?.alert ?? [])
        .filter(({ id, state }) => state === 'open' && !waiting.some(({ alertId }) => alertId === id))
        .sort((a, b) => Number(b.severity === 'critical') - Number(a.severity === 'critical')),
    ),
  );
  return { alerts, dismiss: dismissAnnouncement };
}
