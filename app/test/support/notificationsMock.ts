import { Platform } from 'react-native';
import { device, listen } from './device';

export const AndroidImportance = { NONE: 2, HIGH: 6, MAX: 7 };
export const AndroidAudioUsage = { ALARM: 4 };
export const PermissionStatus = { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' };

function permission() {
  const status = device.notificationPermission;
  const canAskAgain = status === 'undetermined';
  // Android 13 says "denied" until it has been asked and has agreed.
  return {
    status: canAskAgain && Platform.OS === 'android' ? 'denied' : status,
    granted: status === 'granted',
    canAskAgain,
  };
}

export const getPermissionsAsync = jest.fn(async () => permission());
export const requestPermissionsAsync = jest.fn(async () => {
  const canPrompt = Platform.OS !== 'android' || device.channels.size > 0;
  if (canPrompt && device.notificationPermission === 'undetermined')
    device.notificationPermission = device.promptAnswer;
  return permission();
});

export const setNotificationChannelAsync = jest.fn(async (id, channel) => {
  device.channels.set(id, { ...channel, ...device.channels.get(id) });
});
export const getNotificationChannelAsync = jest.fn(async (id) => device.channels.get(id) ?? null);

export const getExpoPushTokenAsync = jest.fn(async () => ({ type: 'expo', data: await device.fetchPushToken() }));
export const scheduleNotificationAsync = jest.fn(async () => 'local');
export const setNotificationHandler = jest.fn();

export const addNotificationResponseReceivedListener = (listener) => listen('notificationTap', listener);
export const getLastNotificationResponse = () => device.lastNotificationTap;
export const clearLastNotificationResponse = () => void (device.lastNotificationTap = null);
