import { SECOND } from '@biogas/core';
import * as Notifications from 'expo-notifications';
import { msSinceWarningSounded } from './alarmSound';
import { checkAbility, openSettings } from './pushAbility';
import type { PushDevice, PushTap, ShownPush } from './pushTypes';

/**
 * A warning's push follows its socket message closely, and need not sound a second time. A critical one
 * always does, since the app's own sound has the media volume, which may be down.
 */
const ECHO_MS = 10 * SECOND;

/** A push that Android drew without the app has none of its data, and only this names its tag. */
const TAG_OF_FOREIGN = /^expo-notifications:\/\/foreign_notifications\?tag=((?:critical|warning|alert)-[\w-]+)/;

/** The identifier is the tag, which later pushes share, so only the date tells them apart. */
const keyOf = ({ date, request }: Notifications.Notification): string => `${request.identifier} ${date}`;

async function presentInOpenApp({ request }: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  const isEcho = String(request.content.data?.tag).startsWith('warning-') && msSinceWarningSounded() < ECHO_MS;
  return { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: !isEcho, shouldSetBadge: false };
}

function listen(onTap: (tap: PushTap) => void): () => void {
  let lastTapped: string | undefined;
  // The tap that starts the app can be both the last response and an event.
  const take = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const key = keyOf(response.notification);
    const { alertId, plantId, count } = response.notification.request.content.data ?? {};
    if (key !== lastTapped && typeof alertId === 'string') {
      onTap({ alertId, plantId: Number(count) > 1 && typeof plantId === 'string' ? plantId : null });
    }
    lastTapped = key;
  };
  Notifications.setNotificationHandler({ handleNotification: presentInOpenApp });
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  take(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

async function dismiss(shown: Notifications.Notification): Promise<void> {
  const isStillThere = (await Notifications.getPresentedNotificationsAsync()).some(
    (now) => keyOf(now) === keyOf(shown),
  );
  if (isStillThere) await Notifications.dismissNotificationAsync(shown.request.identifier);
}

async function listTray(): Promise<ShownPush[]> {
  return (await Notifications.getPresentedNotificationsAsync()).flatMap((shown) => {
    const { identifier, content } = shown.request;
    const { alertId, count, tag = TAG_OF_FOREIGN.exec(identifier)?.[1] } = content.data ?? {};
    if (typeof tag !== 'string') return [];
    return [{ tag, onlyAlertId: count === 1 ? String(alertId) : null, dismiss: () => dismiss(shown) }];
  });
}

async function fetchToken(anew: boolean): Promise<string> {
  if (anew) await Notifications.unregisterForNotificationsAsync();
  return (await Notifications.getExpoPushTokenAsync()).data;
}

export const pushDevice: PushDevice = {
  checkAbility,
  openSettings,
  fetchToken,
  listen,
  listTray,
  clearTray: () => Notifications.dismissAllNotificationsAsync(),
};
