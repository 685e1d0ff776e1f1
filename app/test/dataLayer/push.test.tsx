import { SECOND } from '@biogas/core';
import { screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import {
  useNotificationTap,
  usePushStatus,
  useSendTestNotification,
  useSessionStage,
  useSignIn,
} from '../../lib/hooks/data';
import {
  device,
  happen,
  pass,
  refusal,
  renderApp,
  renderData,
  server,
  setAppState,
  signInAs,
  tapNotification,
} from '../support';

const openAlert = jest.fn();
const onTap = ({ alertId }) => openAlert(alertId);

function useApp() {
  useNotificationTap(onTap);
  return { push: usePushStatus(), stage: useSessionStage(), signIn: useSignIn() };
}

const savedToken = () => server.users.operator.member.pushToken;

describe('registration', () => {
  test('asks permission after sign-in, with the channels in place, and saves the token', async () => {
    if (Platform.OS === 'android') device.channels.set('critical', { name: 'Of version 0.1.0' });
    const { result } = await renderData(useApp);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    await signInAs('operator', result.current.signIn);
    expect(result.current.push).toMatchObject({ state: 'on', reason: null });
    expect(savedToken()).toBe('ExponentPushToken[test]');
    expect([...device.channels.keys()]).toEqual(Platform.OS === 'android' ? ['critical-alarm', 'warning'] : []);
  });

  test('that never ends does not hold up signing in', async () => {
    device.fetchPushToken = () => new Promise(() => {});
    const { result } = await renderData(useApp);
    await signInAs('operator', result.current.signIn);
    expect(result.current).toMatchObject({ stage: 'ready', push: { state: 'checking' } });
  });

  test('that fails offline is made on reconnecting', async () => {
    server.setLink('cut');
    const { result } = await renderData(useApp, 'operator');
    expect(result.current.push.state).toBe('failed');
    server.setLink('up');
    await pass(3 * SECOND);
    expect(result.current.push.state).toBe('on');
  });

  test('follows the permission as it is changed in the system’s settings, and asks only once', async () => {
    device.promptAnswer = 'denied';
    const { result } = await renderData(useApp, 'operator');
    expect(result.current.push).toMatchObject({ state: 'denied' });
    expect(savedToken()).toBeNull();

    for (const [permission, state] of [
      ['granted', 'on'],
      ['denied', 'denied'],
    ]) {
      device.notificationPermission = permission;
      await happen(() => setAppState('active'));
      expect(result.current.push.state).toBe(state);
    }
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('counts Android’s critical channel being off as denied', async () => {
    device.channels.set('critical-alarm', { importance: Notifications.AndroidImportance.NONE });
    const { result } = await renderData(useApp, 'operator');
    expect(result.current.push.state).toBe(Platform.OS === 'android' ? 'denied' : 'on');
  });

  test('says so when the build has no push project', async () => {
    device.extra = {};
    const { result } = await renderData(useApp, 'operator');
    expect(result.current.push).toMatchObject({
      state: 'unavailable',
      reason: expect.stringContaining('without push'),
    });
  });
});

describe('a tap opens its alert once', () => {
  test('with the app open, and again for a reminder', async () => {
    await renderData(useApp, 'operator');
    await happen(() => tapNotification('a1'));
    await happen(() => tapNotification('a1'));
    expect(openAlert.mock.calls).toEqual([['a1'], ['a1']]);
  });

  test('with the app closed, though the system reports it twice, and not again after a restart', async () => {
    const identifier = tapNotification('a1');
    const app = await renderData(useApp, 'operator');
    await happen(() => tapNotification('a1', identifier));
    app.unmount();
    await renderData(useApp);
    expect(openAlert.mock.calls).toEqual([['a1']]);
  });

  test('on its detail screen, from a cold start', async () => {
    tapNotification(server.openAlert(server.addParameter(server.addPlant())).id);
    await renderApp('operator');
    expect(await screen.findByText('Timeline')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note (optional)')).toBeOnTheScreen();
  });

  test('after sign-in', async () => {
    tapNotification('a1');
    const { result } = await renderData(useApp);
    expect(openAlert).not.toHaveBeenCalled();
    await signInAs('operator', result.current.signIn);
    expect(openAlert.mock.calls).toEqual([['a1']]);
  });
});

describe('a test notification that finds the token gone', () => {
  async function loseToken() {
    const { result } = await renderData(() => ({ test: useSendTestNotification(), push: usePushStatus() }), 'operator');
    server.users.operator.member.pushToken = null;
    server.on('POST /me/test-notification', () => {
      if (!savedToken()) throw refusal(422);
    });
    return result;
  }

  test('registers the device again, and is sent', async () => {
    const result = await loseToken();
    device.fetchPushToken = async () => 'ExponentPushToken[new]';
    await happen(() => result.current.test.mutateAsync());
    expect(savedToken()).toBe('ExponentPushToken[new]');
  });

  test('shows push as off until the device can register', async () => {
    const result = await loseToken();
    device.fetchPushToken = () => Promise.reject(new Error('No network'));
    await expect(happen(() => result.current.test.mutateAsync())).rejects.toThrow('could not be registered');
    expect(result.current.push.state).toBe('failed');
    device.fetchPushToken = async () => 'ExponentPushToken[new]';
    await pass(20 * SECOND);
    expect(result.current.push.state).toBe('on');
  });
});

test('a tap on the test notification opens nothing', async () => {
  await renderData(useApp, 'operator');
  await happen(() => tapNotification(undefined));
  expect(openAlert).not.toHaveBeenCalled();
});
