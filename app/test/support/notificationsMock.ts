// expo-notifications, answering as its native source does.
import { Platform } from 'react-native';
import { device, listen } from './device';

export const AndroidImportance = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
export const AndroidAudioUsage = { ALARM: 4 };
export const PermissionStatus = { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' };

function permission() {
  const status = device.notificationPermission;
  const canAskAgain = status === 'undetermined';
  const common = { status, granted: status === 'granted', canAskAgain };
  if (Platform.OS === 'ios') return { ...common, ios: { ...device.iosSettings } };
  // Android 13 says "denied" until it has been asked and has agreed.
  return {
    ...common,
    status: canAskAgain ? 'denied' : status,
    android: { interruptionFilter: device.interruptionFilter },
  };
}

export const getPermissionsAsync = jest.fn(async () => permission());
export const requestPermissionsAsync = jest.fn(async ({ ios }) => {
  const canPrompt = Platform.OS !== 'android' || device.channels.size > 0;
  if (canPrompt && device.notificationPermission === 'undetermined')
    device.notificationPermission = device.promptAnswer;
  if (ios.allowCriticalAlerts) device.iosSettings.allowsCriticalAlerts ??= device.promptAnswer === 'granted';
  return permission();
});

// An existing channel keeps its settings, and only the user can let one pass Do Not Disturb.
export const setNotificationChannelAsync = jest.fn(async (id, channel) => {
  device.channels.set(id, { sound: 'default', ...channel, bypassDnd: false, ...device.channels.get(id) });
});
export const getNotificationChannelAsync = jest.fn(async (id) => device.channels.get(id) ?? null);
export const deleteNotificationChannelAsync = async (id) => void device.channels.delete(id);

export const getExpoPushTokenAsync = jest.fn(async () => ({ type: 'expo', data: await device.fetchPushToken() }));
export const unregisterForNotificationsAsync = jest.fn(async () => {});
export const setNotificationHandler = (handler) => void (device.notificationHandler = handler);

export const getPresentedNotificationsAsync = async () => [...device.tray.values()];
export const dismissNotificationAsync = async (identifier) => void device.tray.delete(identifier);
export const dismissAllNotificationsAsync = async () => device.tray.clear();

export const addNotificationResponseReceivedListener = (listener) => listen('notificationTap', listener);
export const getLastNotificationResponse = () => device.lastNotificationTap;
export const clearLastNotificationResponse = () => void (device.lastNotificationTap = null);
