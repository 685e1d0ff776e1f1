import { SECOND, type Severity } from '@biogas/core';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { AppState, Platform, Vibration } from 'react-native';
import type { PushAbility, PushDevice, PushTap } from './pushTypes';

const VIBRATIONS: Record<Severity, number[]> = { critical: [0, 600, 200, 600, 200, 600], warning: [0, 300] };

/**
 * A warning's push follows its socket message closely, and need not sound a second time. A critical one
 * always does: on Android the app's own sound follows the ringer, and only the push has the alarm volume.
 */
const ECHO_MS = 10 * SECOND;

let lastWarningAt = -Infinity;

async function createChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync('critical', {
    name: 'Critical alerts',
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: VIBRATIONS.critical,
    // The alarm volume still sounds when the ringer is silenced for the night.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  });
  await Notifications.setNotificationChannelAsync('warning', {
    name: 'Warnings',
    importance: Notifications.AndroidImportance.HIGH,
    vibrationPattern: VIBRATIONS.warning,
  });
}

async function isCriticalChannelOff(): Promise<boolean> {
  const channel = await Notifications.getNotificationChannelAsync('critical');
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function checkAbility(mayAsk: boolean): Promise<PushAbility> {
  const isAndroid = Platform.OS === 'android';
  // Android 13 shows its permission prompt only once a channel exists.
  if (isAndroid) await createChannels();
  let permission = await Notifications.getPermissionsAsync();
  // Android reports "denied" before it has ever asked, so the status cannot say whether to ask.
  if (mayAsk && !permission.granted && permission.canAskAgain)
    permission = await Notifications.requestPermissionsAsync();
  if (permission.status !== Notifications.PermissionStatus.GRANTED) {
    return { state: 'denied', reason: 'Notifications are switched off for this app in the system settings.' };
  }
  if (isAndroid && (await isCriticalChannelOff())) {
    return { state: 'denied', reason: 'Critical alerts are switched off for this app in the system settings.' };
  }
  if (isAndroid && isRunningInExpoGo()) return { state: 'unavailable', reason: 'Expo Go cannot receive push.' };
  if (!Constants.expoConfig?.extra?.eas?.projectId) {
    return { state: 'unavailable', reason: 'This build of the app was made without push.' };
  }
  return { state: 'able' };
}

async function presentInOpenApp({ request }: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  const { soundOnly, alertId } = request.content.data ?? {};
  const isEcho = alertId !== undefined && performance.now() - lastWarningAt < ECHO_MS;
  return { shouldShowBanner: !soundOnly, shouldShowList: !soundOnly, shouldPlaySound: !isEcho, shouldSetBadge: false };
}

function listen(onTap: (tap: PushTap) => void): () => void {
  let lastTapped: string | undefined;
  // The tap that starts the app can be both the last response and an event.
  const take = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { identifier, content } = response.notification.request;
    const { alertId, plantId, count } = content.data ?? {};
    if (identifier !== lastTapped && typeof alertId === 'string') {
      onTap({ alertId, plantId: Number(count) > 1 && typeof plantId === 'string' ? plantId : null });
    }
    lastTapped = identifier;
  };
  Notifications.setNotificationHandler({ handleNotification: presentInOpenApp });
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  take(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

async function signal(severity: Severity): Promise<void> {
  if (AppState.currentState !== 'active') return;
  lastWarningAt = severity === 'warning' ? performance.now() : -Infinity;
  Vibration.vibrate(VIBRATIONS[severity]);
  // Where the phone will not sound, it has still vibrated and the screen says why.
  await Notifications.scheduleNotificationAsync({
    content: { title: 'New alert', sound: true, data: { soundOnly: true } },
    trigger: Platform.OS === 'android' ? { channelId: severity } : null,
  }).catch(() => undefined);
}

export const pushDevice: PushDevice = {
  checkAbility,
  fetchToken: async () => (await Notifications.getExpoPushTokenAsync()).data,
  listen,
  signal,
  isSoundLocked: () => false,
  watchSoundLock: () => () => undefined,
};
