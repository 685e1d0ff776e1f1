// How a push from the server reaches the app, after the native source of expo-notifications.
import { mapNotification } from 'expo-notifications/build/utils/mapNotificationResponse';
import { Platform } from 'react-native';
import { device, emit } from './device';

function asAndroidGivesIt({ title, body, data, tag, channelId }, sentAt) {
  const content = { title, body, dataString: JSON.stringify(data ?? {}) };
  const trigger = { type: 'push', channelId };
  return { date: sentAt, request: { identifier: tag ?? `message-${sentAt}`, content, trigger } };
}

function asIosGivesIt({ title, body, data, collapseId }, sentAt) {
  const request = { identifier: collapseId ?? `message-${sentAt}`, content: { title, body, data } };
  // In seconds, where Android's is in milliseconds.
  return { date: sentAt / 1000, request: { ...request, trigger: { type: 'push' } } };
}

function soundOf(message) {
  if (Platform.OS === 'ios') return message.sound?.name ?? message.sound ?? null;
  // A channel that the app has not made is replaced by one with the usual chime.
  return device.channels.get(message.channelId)?.sound ?? 'default';
}

let lastSentAt = 0;

/** Delivers a message as the push service took it. Gives the notification, and the sound that the phone played. */
export async function deliverPush(message) {
  lastSentAt = Math.max(Date.now(), lastSentAt + 1);
  const notification = mapNotification((Platform.OS === 'ios' ? asIosGivesIt : asAndroidGivesIt)(message, lastSentAt));
  const isAskingApp = device.appState === 'active' && device.notificationHandler;
  const behaviour = isAskingApp
    ? await device.notificationHandler.handleNotification(notification)
    : { shouldShowList: true, shouldPlaySound: true };
  if (behaviour.shouldShowList) device.tray.set(notification.request.identifier, notification);
  return { notification, sound: behaviour.shouldPlaySound ? soundOf(message) : null };
}

/** Works with the app open or closed. */
export function tapPush({ notification }) {
  device.tray.delete(notification.request.identifier);
  device.lastNotificationTap = { actionIdentifier: 'expo.modules.notifications.actions.DEFAULT', notification };
  emit('notificationTap', device.lastNotificationTap);
}
