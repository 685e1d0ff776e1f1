/**
 * Runs the app on the stand-ins, with fake timers:
 *
 *   const methane = server.addParameter(server.addPlant());
 *   await renderApp('operator');
 *   await happen(() => server.postReading(methane, 97.4));
 */
import { MINUTE, SECOND } from '@biogas/core';
import { act, render, renderHook } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { DataProvider } from '../../lib/hooks/data';
import { saveSession } from '../../lib/services/sessionStorage';
import { server, SERVER_ADDRESS } from './standInServer';
import { PASSWORD, type UserName } from './users';

export * from './builders';
export { device, setAppState, setNetwork, tapNotification } from './device';
export { refusal } from './routes';
export * from './standInServer';
export * from './users';

/** Lets time pass, redrawing as it goes. The default is long enough for batches and refetches to land. */
export async function pass(ms = SECOND / 2) {
  const step = Math.max(SECOND / 10, ms / 20);
  for (let left = ms; left > 0; left -= step) await act(() => jest.advanceTimersByTimeAsync(Math.min(step, left)));
}

/** Makes something happen outside the app, and waits for the app to take it in. */
export async function happen<T>(event: () => T): Promise<Awaited<T>> {
  let result;
  await act(async () => {
    result = event();
    // A failure is for the caller to see, after the wait.
    Promise.resolve(result).catch(() => {});
  });
  await pass();
  return result;
}

export async function soundsInAMinute() {
  Vibration.vibrate.mockClear();
  await pass(MINUTE);
  return Vibration.vibrate.mock.calls.length;
}

/** Works out a route's answers now, and delivers them only when the function that it gives is called. */
export function holdAnswer(route: string) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  server.on(route, ({ usual }) => {
    const answer = JSON.parse(JSON.stringify(usual()));
    return released.then(() => answer);
  });
  return release;
}

/** Signs in through the result of `useSignIn`. */
export function signInAs(user: UserName, signIn) {
  const { email } = server.users[user].user;
  return happen(() => signIn.mutateAsync({ server: SERVER_ADDRESS, email, password: PASSWORD }));
}

export async function storeSession(user?: UserName) {
  if (user) await saveSession({ server: SERVER_ADDRESS, token: server.issueToken(user), me: server.users[user] });
}

/** Starts the whole app, signed in as `user`. Without one it opens on what the device holds, as after a restart. */
export async function renderApp(user?: UserName) {
  await storeSession(user);
  // Loaded here, so that tests of hooks alone do not pay for every screen.
  const { App } = jest.requireActual('../../App');
  const app = render(<App />);
  await pass();
  return app;
}

/** The same, with one hook in place of the screens. `unmount` is the app being killed. */
export async function renderData<T>(useData: () => T, user?: UserName) {
  await storeSession(user);
  const app = renderHook(useData, { wrapper: DataProvider });
  await pass();
  return app;
}
