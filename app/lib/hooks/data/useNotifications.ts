import type { Alert } from '@biogas/core';
import { useEffect, useSyncExternalStore } from 'react';
import { Linking } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { alarmSound } from '../../services/alarmSound';
import type { PushTap } from '../../services/pushTypes';
import { useAcknowledgementStore } from '../../stores/alerts/acknowledgementStore';
import { useAlertStore } from '../../stores/alerts/alertStore';
import { dismissAnnouncement, unanswered, useAnnouncementStore } from '../../stores/alerts/announcementStore';
import { type PushState, sendTestNotification, usePushStore } from '../../stores/alerts/pushStore';
import { criticalFirst } from '../../utils/alerts';
import { type Change, useChange } from './resource';
import { useSessionStage } from './useSession';

interface PushStatus {
  /** `denied` calls for the banner that links to the system's settings. */
  state: PushState;
  /** Why push is unavailable, or why registering failed. */
  reason: string | null;
  openSystemSettings: () => void;
}

function openSystemSettings(): void {
  void Linking.openSettings();
}

export function usePushStatus(): PushStatus {
  return usePushStore(useShallow(({ state, reason }) => ({ state, reason, openSystemSettings })));
}

export function useSendTestNotification(): Change<void, boolean> {
  return useChange(sendTestNotification);
}

/** Whether the browser is keeping the page silent until it is clicked. */
export function useIsSoundLocked(): boolean {
  return useSyncExternalStore(alarmSound.watchLock, alarmSound.isLocked);
}

/** Calls `open` once for each tapped notification. A tap waits until someone is signed in and `navigationReady`. */
export function useNotificationTap(open: (tap: PushTap) => void, navigationReady = true): void {
  const tap = usePushStore(({ tapped }) => tapped);
  const canOpen = useSessionStage() === 'ready' && navigationReady;
  useEffect(() => {
    if (!canOpen || tap === null || usePushStore.getState().tapped !== tap) return;
    usePushStore.setState({ tapped: null });
    open(tap);
  }, [tap, canOpen, open]);
}

/**
 * The new alerts to point out over any screen, critical ones first and then the newest. Each
 * leaves by itself once it is acknowledged, resolved, covered or muted.
 */
export function useAnnouncement(): { alerts: Alert[]; dismiss: () => void } {
  const alertIds = useAnnouncementStore((state) => state.alertIds);
  const waiting = useAcknowledgementStore((state) => state.byAlert);
  const alerts = useAlertStore(useShallow(({ known }) => criticalFirst(unanswered(alertIds, known, waiting))));
  return { alerts, dismiss: dismissAnnouncement };
}
