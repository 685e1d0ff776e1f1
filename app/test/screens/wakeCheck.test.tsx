import { MINUTE, SECOND } from '@biogas/core';
import { screen } from '@testing-library/react-native';
import { AndroidImportance, unregisterForNotificationsAsync } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { http } from '../../lib/services/apiClient';
import { device, happen, pass, refusal, renderApp, server, setAppState } from '../support';
import { button, tap } from './controls';

const onAndroid = Platform.OS === 'android' ? test : () => {};
const onIos = Platform.OS === 'ios' ? test : () => {};
const CLEAR = 'Nothing found in the way';

beforeEach(() => void device.channels.set('critical-alarm', { bypassDnd: true }));

async function openSettings() {
  const app = await renderApp('operator');
  await tap('Settings', 'tab');
  return app;
}

async function comeBack(change = () => {}) {
  await happen(() => setAppState('background'));
  change();
  await happen(() => setAppState('active'));
}

const registrations = () => server.callsTo('PUT /me/push-token').map(({ body }) => body);

test('with nothing in the way it says what it cannot see, and registers again on each return', async () => {
  await openSettings();
  expect(screen.getByText(CLEAR)).toBeOnTheScreen();
  expect(screen.getByText(/^The app cannot see the (ringer|silent switch)/)).toBeOnTheScreen();
  const before = registrations().length;
  await comeBack();
  expect(registrations()).toHaveLength(before + 1);

  await comeBack(() => (device.fetchPushToken = () => Promise.reject(new Error('No network'))));
  expect(screen.getByText(CLEAR)).toBeOnTheScreen();
});

test('a permission that is taken away is listed, and the server stops counting on this phone', async () => {
  Linking.openSettings.mockResolvedValue();
  await openSettings();
  await comeBack(() => (device.notificationPermission = 'denied'));
  expect(screen.queryByText(CLEAR)).toBeNull();
  expect(button(/^Send a test notification/)).toBeDisabled();
  expect(server.users.operator.member.pushToken).toBeNull();
  await tap('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  await comeBack(() => (device.notificationPermission = 'granted'));
  expect(screen.getByText(CLEAR)).toBeOnTheScreen();
  expect(server.users.operator.member.pushToken).toBe('ExponentPushToken[test]');
});

onAndroid('a silenced channel and Do Not Disturb each lead to their page of the system’s settings', async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  device.channels.set('critical-alarm', { importance: AndroidImportance.LOW });
  device.interruptionFilter = 3;
  await openSettings();
  for (const mend of ['Switch on their sound', 'Let alarms through', 'Open sound settings']) await tap(mend);
  const channelPage = [
    'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
    expect.arrayContaining([{ key: 'android.provider.extra.CHANNEL_ID', value: 'critical-alarm' }]),
  ];
  expect(sendIntent.mock.calls).toEqual([channelPage, channelPage, ['android.settings.SOUND_SETTINGS']]);

  device.interruptionFilter = 2;
  await comeBack(() => device.channels.set('critical-alarm', { bypassDnd: true, sound: null }));
  expect(screen.getByText('Critical alerts are silenced')).toBeOnTheScreen();
  expect(screen.queryByText(/^Do Not Disturb/)).toBeNull();
  await comeBack(() => device.channels.set('critical-alarm', { bypassDnd: true }));
  expect(screen.getByText(CLEAR)).toBeOnTheScreen();
});

onIos('sounds that are off are listed, until Apple’s critical alerts are asked for and allowed', async () => {
  device.iosSettings.allowsSound = false;
  const app = await openSettings();
  expect(screen.getByText('Sounds are switched off')).toBeOnTheScreen();
  expect(registrations().at(-1).criticalAlerts).toBe(false);

  app.unmount();
  device.extra.criticalAlerts = true;
  await openSettings();
  expect(screen.getByText(CLEAR)).toBeOnTheScreen();
  expect(registrations().at(-1).criticalAlerts).toBe(true);

  await comeBack(() => (device.iosSettings.allowsCriticalAlerts = false));
  expect(button('Allow Critical Alerts')).toBeOnTheScreen();
  expect(registrations().at(-1).criticalAlerts).toBe(false);
});

test('the phone’s own reason for not registering is shown, without its token', async () => {
  const { fetchPushToken } = device;
  device.fetchPushToken = () => Promise.reject(new Error(`Default FirebaseApp is not initialized ${'f'.repeat(140)}`));
  await openSettings();
  expect(screen.getByText(/Default FirebaseApp is not initialized …$/)).toBeOnTheScreen();
  device.fetchPushToken = fetchPushToken;
  await tap('Try again');
  expect(screen.getByText(CLEAR)).toBeOnTheScreen();
});

test('a token that the server ends is registered again at once, and listed until a test gets through', async () => {
  const { member } = server.users.operator;
  const tellApp = () => happen(() => server.live.emit({ type: 'changed', topic: 'organisation', plantId: null }));
  await openSettings();
  await tellApp();
  member.pushToken = null;
  await tellApp();
  expect(member.pushToken).toBe('ExponentPushToken[test]');
  expect(screen.getByText('The push service lost this phone')).toBeOnTheScreen();

  server.on('POST /me/test-notification', () => Promise.reject(refusal(503, 'Not delivered: InvalidCredentials')));
  await tap('Register again and test');
  expect(unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Not delivered: InvalidCredentials')).toBeOnTheScreen();
  server.on('POST /me/test-notification', () => {});
  await tap('Register again and test');
  expect(screen.getByText(CLEAR)).toBeOnTheScreen();

  // A second phone of the same member is no trouble.
  await tellApp();
  member.pushToken = 'ExponentPushToken[tablet]';
  await tellApp();
  expect(screen.getByText(CLEAR)).toBeOnTheScreen();
});

test('a test that Apple or Google has not confirmed is not called a success', async () => {
  await openSettings();
  const { adapter } = http.defaults;
  http.defaults.adapter = async (config) => ({ ...(await adapter(config)), status: 202 });
  await tap(/^Send a test notification/);
  http.defaults.adapter = adapter;
  expect(screen.getByText(/^Test sent, but not confirmed yet/)).toBeOnTheScreen();
});

test('being off call is listed', async () => {
  server.users.operator.member.onCall = false;
  await openSettings();
  await tap('Go on call');
  expect(screen.getByText(CLEAR)).toBeOnTheScreen();
});

test('the screen stays on while an alarm shows, and all the time where that is chosen', async () => {
  const methane = server.addParameter(server.addPlant());
  const app = await openSettings();
  expect(device.screenHolds.size).toBe(0);
  await happen(() => server.openAlert(methane, { severity: 'critical' }));
  await pass(3 * SECOND);
  expect(device.screenHolds.size).toBe(1);
  await tap('Acknowledge the new alert');
  expect(device.screenHolds.size).toBe(0);

  await tap('Keep the screen on', 'switch');
  app.unmount();
  await pass();
  expect(device.screenHolds.size).toBe(0);
  await renderApp();
  expect(device.screenHolds.size).toBe(1);
});

test('closing Control Centre does not cancel the “cannot hear” alarm, but coming back to the app does', async () => {
  await renderApp('operator');
  await happen(() => server.setLink('cut'));
  for (const state of ['inactive', 'active']) await happen(() => setAppState(state));
  await pass(2.5 * MINUTE);
  expect([device.sounds.length > 0, device.screenHolds.size]).toEqual([true, 1]);

  for (const state of ['inactive', 'background', 'inactive', 'active']) await happen(() => setAppState(state));
  device.sounds = [];
  await pass(MINUTE);
  expect([device.sounds, device.screenHolds.size]).toEqual([[], 0]);
});
