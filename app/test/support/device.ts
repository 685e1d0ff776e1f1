import { EventEmitter } from 'node:events';

function newPhone() {
  return {
    storage: new Map<string, string>(),
    storageFull: false,
    keychain: new Map<string, string>(),
    /** The build's `extra` settings. */
    extra: { eas: { projectId: 'test-project' }, googleMapsApiKey: 'test-key' },
    appState: 'active',
    network: { type: 'wifi', isConnected: true },
    notificationPermission: 'undetermined',
    /** What the user says when asked for that permission. */
    promptAnswer: 'granted',
    /** What iOS lets the app do. `allowsCriticalAlerts` is null until a build with the entitlement has asked. */
    iosSettings: { allowsSound: true, allowsCriticalAlerts: null },
    /** Android's Do Not Disturb: 1 is off, 2 priority only, 3 total silence and 4 alarms only. */
    interruptionFilter: 1,
    channels: new Map(),
    /** The notifications that are showing, by identifier. */
    tray: new Map(),
    notificationHandler: null,
    /** What the app has played: `{ file, onSilent }`. */
    sounds: [],
    /** The tags under which the screen is kept on. */
    screenHolds: new Set(),
    fetchPushToken: async () => 'ExponentPushToken[test]',
    lastNotificationTap: null,
    locationPermission: 'granted',
    position: { latitude: 52.52, longitude: 13.405 },
  };
}

/** The phone that the app runs on. It outlasts a restart of the app, and is new for each test. */
export const device = newPhone();

const events = new EventEmitter().setMaxListeners(0);
let taps = 0;

export function resetDevice() {
  Object.assign(device, newPhone());
  events.removeAllListeners();
}

export function listen(event, listener) {
  events.on(event, listener);
  return { remove: () => void events.off(event, listener) };
}

export function emit(event, value) {
  events.emit(event, value);
}

export function setAppState(state: 'active' | 'inactive' | 'background') {
  device.appState = state;
  events.emit('appState:change', state);
}

export function setNetwork(type: 'wifi' | 'cellular' | 'none') {
  device.network = { type, isConnected: type !== 'none' };
  events.emit('network', device.network);
}

/** Works with the app open or closed. Gives the push’s identifier, so that a test can deliver it again. */
export function tapNotification(alertId: string, identifier = `push-${++taps}`, more = {}) {
  device.lastNotificationTap = { notification: { request: { identifier, content: { data: { alertId, ...more } } } } };
  events.emit('notificationTap', device.lastNotificationTap);
  return identifier;
}
