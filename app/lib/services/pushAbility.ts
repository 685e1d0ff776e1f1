import { ALARM_SOUND, PUSH_CHANNELS } from '@biogas/core';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PhoneObstacle } from '../utils/wakeObstacles';
import { VIBRATIONS } from './alarmTypes';
import type { PushAbility } from './pushTypes';

type Permission = Notifications.NotificationPermissionsStatus;

const { AndroidImportance } = Notifications;
/** Android's "total silence" and "alarms only", in which no channel is an exception. */
const FILTERS_WITH_NO_EXCEPTIONS = [3, 4];
/** Version 0.1.0's, with the ordinary chime. */
const FORMER_CHANNEL = 'critical';

async function createChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync(PUSH_CHANNELS.critical, {
    name: 'Critical alerts',
    importance: AndroidImportance.MAX,
    sound: ALARM_SOUND,
    enableVibrate: true,
    vibrationPattern: VIBRATIONS.critical,
    // Both are requests. The first needs the user's leave, and Android 15 ignores the second.
    bypassDnd: true,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  });
  await Notifications.setNotificationChannelAsync(PUSH_CHANNELS.warning, {
    name: 'Warnings',
    importance: AndroidImportance.HIGH,
    vibrationPattern: VIBRATIONS.warning,
  });
  await Notifications.deleteNotificationChannelAsync(FORMER_CHANNEL);
}

async function readPermission(mayAsk: boolean): Promise<Permission> {
  const permission = await Notifications.getPermissionsAsync();
  const allowCriticalAlerts = Constants.expoConfig?.extra?.criticalAlerts === true;
  // Android reports "denied" before it has ever asked, so the status cannot say whether to ask.
  const isUnasked = !permission.granted && permission.canAskAgain;
  const isCriticalUnasked = allowCriticalAlerts && permission.ios?.allowsCriticalAlerts === null;
  if (!mayAsk || !(isUnasked || isCriticalUnasked)) return permission;
  return Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true, allowCriticalAlerts } });
}

function abilityOnIos({ granted, ios }: Permission): PushAbility {
  // Apple's critical alerts sound whatever the other settings are.
  const criticalAlerts = ios?.allowsCriticalAlerts === true;
  const obstacles: PhoneObstacle[] = granted ? [] : ['permission'];
  if (ios?.allowsSound === false && !criticalAlerts) obstacles.push('sound');
  if (ios?.allowsCriticalAlerts === false) obstacles.push('criticalAlerts');
  return { state: 'able', obstacles, criticalAlerts };
}

async function abilityOnAndroid({ android }: Permission): Promise<PushAbility> {
  // Null before Android 8, which has no channels.
  const channel = await Notifications.getNotificationChannelAsync(PUSH_CHANNELS.critical);
  const obstacles: PhoneObstacle[] = [];
  if (channel && (channel.importance < AndroidImportance.DEFAULT || channel.sound === null)) obstacles.push('channel');
  // Also while it is off, since it is at night that it comes on.
  if (channel && !channel.bypassDnd) obstacles.push('doNotDisturb');
  if (FILTERS_WITH_NO_EXCEPTIONS.includes(android?.interruptionFilter ?? 0)) obstacles.push('totalSilence');
  const state = channel?.importance === AndroidImportance.NONE ? 'denied' : 'able';
  return { state, obstacles, criticalAlerts: false };
}

export async function checkAbility(mayAsk: boolean): Promise<PushAbility> {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid && isRunningInExpoGo()) return { state: 'unavailable', reason: 'Expo Go cannot receive push.' };
  if (!Constants.expoConfig?.extra?.eas?.projectId) {
    return { state: 'unavailable', reason: 'This build of the app was made without push.' };
  }
  // Android 13 shows its permission prompt only once a channel exists.
  if (isAndroid) await createChannels();
  const permission = await readPermission(mayAsk);
  // iOS lets critical alerts through even where other notifications are not allowed.
  if (permission.status !== Notifications.PermissionStatus.GRANTED && !permission.ios?.allowsCriticalAlerts) {
    return { state: 'denied', obstacles: ['permission'], criticalAlerts: false };
  }
  return isAndroid ? abilityOnAndroid(permission) : abilityOnIos(permission);
}

export function openSettings(obstacle: PhoneObstacle): Promise<void> {
  if (obstacle === 'totalSilence') return Linking.sendIntent('android.settings.SOUND_SETTINGS');
  if (obstacle !== 'channel' && obstacle !== 'doNotDisturb') return Linking.openSettings();
  return Linking.sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
    { key: 'android.provider.extra.APP_PACKAGE', value: Constants.expoConfig?.android?.package ?? '' },
    { key: 'android.provider.extra.CHANNEL_ID', value: PUSH_CHANNELS.critical },
  ]);
}
