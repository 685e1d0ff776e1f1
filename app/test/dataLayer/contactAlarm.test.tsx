import { MINUTE, SECOND } from '@biogas/core';
import { Vibration } from 'react-native';
import { useContactAlarm, useDeleteAccount, useSessionStage, useSignIn, useSignOut } from '../../lib/hooks/data';
import { happen, pass, renderData, server, setAppState, signInAs, soundsInAMinute } from '../support';

function useApp() {
  return {
    ...useContactAlarm(),
    stage: useSessionStage(),
    signIn: useSignIn(),
    signOut: useSignOut().mutateAsync,
    deleteAccount: useDeleteAccount().mutateAsync,
  };
}

async function cutFor(ms) {
  await happen(() => server.setLink('cut'));
  await pass(ms);
}

test.each([
  ['it is silenced', (app) => app.silence()],
  ['the connection is back', () => server.setLink('up')],
])('after two minutes offline the app sounds every 20 s until %s', async (_name, end) => {
  const { result } = await renderData(useApp, 'operator');
  await cutFor(2 * MINUTE - SECOND);
  expect(Vibration.vibrate).not.toHaveBeenCalled();
  expect(await soundsInAMinute()).toBe(3);
  expect(result.current.lost.cause).toBe('offline');

  await happen(() => end(result.current));
  await pass(30 * SECOND);
  expect(result.current.lost).toBeNull();
  expect(await soundsInAMinute()).toBe(0);
});

test('restarts of the server make no sound, however many', async () => {
  await renderData(useApp, 'admin');
  for (let restarts = 0; restarts < 3; restarts++) {
    await cutFor(80 * SECOND);
    server.setLink('up');
    await pass(40 * SECOND);
  }
  expect(Vibration.vibrate).not.toHaveBeenCalled();
});

test('a silenced outage stays silent, and the next one sounds', async () => {
  const { result } = await renderData(useApp, 'operator');
  await cutFor(3 * MINUTE);
  await happen(() => result.current.silence());
  await pass(10 * MINUTE);
  expect(result.current.lost).toBeNull();
  server.setLink('up');
  await pass(MINUTE);
  await cutFor(3 * MINUTE);
  expect(result.current.lost.cause).toBe('offline');
});

test('a screen that restarts during an outage sounds if it was watching, unless that outage was silenced', async () => {
  (await renderData(useApp, 'operator')).unmount();
  server.setLink('cut');
  const app = await renderData(useApp);
  await pass(2 * MINUTE);
  expect(await soundsInAMinute()).toBe(3);
  await happen(() => app.result.current.silence());
  app.unmount();

  await renderData(useApp);
  await pass(2 * MINUTE);
  expect(await soundsInAMinute()).toBe(0);
});

describe.each([
  ['no signal', () => server.setLink('cut')],
  ['an ended session', () => server.endSessions()],
])('finding %s makes no sound', (_name, lose) => {
  test('on starting an app that had been put away', async () => {
    const app = await renderData(useApp, 'operator');
    await happen(() => setAppState('background'));
    app.unmount();
    setAppState('active');
    lose();
    await renderData(useApp);
    await pass(5 * MINUTE);
    expect(Vibration.vibrate).not.toHaveBeenCalled();
  });

  test('on coming back to it', async () => {
    await renderData(useApp, 'operator');
    await happen(() => setAppState('background'));
    await happen(lose);
    await pass(MINUTE);
    await happen(() => setAppState('active'));
    await pass(5 * MINUTE);
    expect(Vibration.vibrate).not.toHaveBeenCalled();
  });

  test('for a viewer', async () => {
    await renderData(useApp, 'viewer');
    await happen(lose);
    await pass(5 * MINUTE);
    expect(Vibration.vibrate).not.toHaveBeenCalled();
  });
});

test('a session that the server ends sounds at once, until someone signs in', async () => {
  const { result } = await renderData(useApp, 'operator');
  await happen(() => server.endSessions());
  expect(result.current).toMatchObject({ stage: 'signedOut', lost: { cause: 'signedOut' } });
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  expect(await soundsInAMinute()).toBe(3);
  await signInAs('operator', result.current.signIn);
  expect(await soundsInAMinute()).toBe(0);
});

test('being removed from the organisation sounds too', async () => {
  const { result } = await renderData(useApp, 'operator');
  Object.assign(server.users.operator, { member: null, organisation: null });
  await happen(() => server.live.closeAll());
  expect(result.current).toMatchObject({ stage: 'noOrganisation', lost: { cause: 'signedOut' } });
});

test.each(['signOut', 'deleteAccount'])('leaving by %s makes no sound', async (leave) => {
  server.on('DELETE /me', () => server.endSessions());
  const { result } = await renderData(useApp, 'operator');
  await happen(() => result.current[leave]());
  await pass(5 * MINUTE);
  expect(result.current).toMatchObject({ stage: 'signedOut', lost: null });
  expect(Vibration.vibrate).not.toHaveBeenCalled();
});
