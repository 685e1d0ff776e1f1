import { MINUTE } from '@biogas/core';
import {
  useCan,
  useCreateOrganisation,
  useCreatePlant,
  useNotice,
  usePlants,
  useServerAddress,
  useSessionStage,
  useSignIn,
  useSignOut,
} from '../../lib/hooks/data';
import { parseServerAddress } from '../../lib/services/serverAddress';
import {
  device,
  happen,
  pass,
  PASSWORD,
  refusal,
  renderData,
  server,
  SERVER_ADDRESS,
  setNetwork,
  signInAs,
} from '../support';

function useApp() {
  return {
    stage: useSessionStage(),
    address: useServerAddress(),
    canAdminister: useCan('administer'),
    notice: useNotice().notice,
    signIn: useSignIn(),
    signOut: useSignOut(),
    createOrganisation: useCreateOrganisation(),
    createPlant: useCreatePlant(),
  };
}

describe('a server’s address', () => {
  test.each([
    ['monitor.example.com', 'https://monitor.example.com'],
    ['  HTTPS://Monitor.Example.com:443/ ', 'https://monitor.example.com'],
    ['https:/monitor.example.com.', 'https://monitor.example.com'],
    ['https://monitor.example.com/app/plants/7?view=live', 'https://monitor.example.com'],
    ['monitor.example.com:8443/ingest', 'https://monitor.example.com:8443'],
    ['example.com/Biogas/app/', 'https://example.com/Biogas'],
    ['example.com/application', 'https://example.com/application'],
    ['biogas-müller.de', 'https://biogas-müller.de'],
    ['localhost:8080', 'http://localhost:8080'],
    ['127.0.0.1:8080/app', 'http://127.0.0.1:8080'],
    ['[::1]:8080', 'http://[::1]:8080'],
    ['http://192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ])('typed as "%s" is %s', (typed, address) => expect(parseServerAddress(typed)).toBe(address));

  test.each(['', 'https://', 'http:', 'my server', 'ada@example.com', 'ftp://example.com', 'example.com:99999'])(
    'typed as "%s" is refused on its field',
    (typed) => {
      expect(() => parseServerAddress(typed)).toThrow(
        expect.objectContaining({ fields: { server: expect.any(String) } }),
      );
    },
  );

  test('in a release build is encrypted unless it is loopback', () => {
    const release = jest.replaceProperty(global, '__DEV__', false);
    expect(() => parseServerAddress('http://192.168.1.20')).toThrow('https://');
    expect(() => parseServerAddress('http://127.0.0.1.example.com')).toThrow('https://');
    expect(parseServerAddress('http://localhost:8080')).toBe('http://localhost:8080');
    release.restore();
  });
});

test('signing in keeps the token in the keychain alone, and lasts over a restart', async () => {
  const app = await renderData(useApp);
  expect(app.result.current.stage).toBe('signedOut');
  await signInAs('admin', app.result.current.signIn);
  app.unmount();

  expect([...device.keychain.values()].join()).toContain('token-admin');
  expect([...device.storage.values()].join()).not.toContain('token-admin');
  expect((await renderData(useApp)).result.current).toMatchObject({ stage: 'ready', canAdminister: true });
});

test('a keychain left over from an uninstalled app signs nobody in', async () => {
  (await renderData(useApp, 'admin')).unmount();
  device.storage.clear();
  expect((await renderData(useApp)).result.current.stage).toBe('signedOut');
});

test.each([
  [{ password: 'wrong' }, 'Wrong e-mail or password'],
  [{ server: 'other.example.test' }, 'cannot be reached'],
])('signing in with %j says what is wrong', async (mistake, message) => {
  const { result } = await renderData(useApp);
  const input = { server: SERVER_ADDRESS, email: 'admin@example.test', password: PASSWORD, ...mistake };
  await expect(happen(() => result.current.signIn.mutateAsync(input))).rejects.toThrow(message);
  expect(result.current).toMatchObject({ stage: 'signedOut', notice: null });
});

test('a new account connects only once it has an organisation', async () => {
  const { result } = await renderData(useApp, 'newcomer');
  expect(result.current.stage).toBe('noOrganisation');
  expect(server.live.handshakes).toEqual([]);
  await happen(() => result.current.createOrganisation.mutateAsync({ name: 'Moor Gas', timeZone: 'Europe/London' }));
  expect(result.current).toMatchObject({ stage: 'ready', canAdminister: true });
  expect(server.live.openCount()).toBe(1);
});

test('a session that the server ends returns to Sign-in, saying why and keeping the address', async () => {
  const { result } = await renderData(useApp, 'admin');
  await happen(() => server.endSessions());
  expect(result.current).toMatchObject({ stage: 'signedOut', address: SERVER_ADDRESS });
  expect(result.current.notice.text).toMatch(/session has ended/);
  expect(device.keychain.size).toBe(0);
});

test('a sign-out made offline reaches the server later, so that its pushes stop', async () => {
  const app = await renderData(useApp, 'admin');
  await happen(() => server.setLink('cut'));
  await happen(() => app.result.current.signOut.mutateAsync());
  app.unmount();
  expect((await renderData(useApp)).result.current.stage).toBe('signedOut');
  expect(server.accepts('token-admin-0')).toBe(true);

  server.setLink('up');
  await happen(() => setNetwork('cellular'));
  expect(server.accepts('token-admin-0')).toBe(false);
  expect(device.keychain.size).toBe(0);
});

test('a sign-out made while the server is down is tried until it is done', async () => {
  const { result } = await renderData(useApp, 'admin');
  await happen(() => server.setLink('cut'));
  await happen(() => result.current.signOut.mutateAsync());
  await pass(10 * MINUTE);
  server.setLink('up');
  await pass(MINUTE);
  expect(server.accepts('token-admin-0')).toBe(false);
});

test('a late 401 for an earlier session does not end the next', async () => {
  let refuse;
  server.on('POST /plants', () => new Promise((_resolve, reject) => (refuse = () => reject(refusal(401)))));
  const { result } = await renderData(useApp, 'admin');
  await happen(() => result.current.createPlant.mutate({}));
  await happen(() => result.current.signOut.mutateAsync());
  expect(server.accepts('token-admin-0')).toBe(false);
  await signInAs('operator', result.current.signIn);
  await happen(refuse);
  expect(result.current.stage).toBe('ready');
});

test('a 403 reads "Not permitted", changes nothing, and brings the role up to date', async () => {
  const { result } = await renderData(useApp, 'admin');
  server.users.admin.member.role = 'viewer';
  await expect(happen(() => result.current.createPlant.mutateAsync({}))).rejects.toThrow('Not permitted');
  expect(result.current).toMatchObject({ stage: 'ready', canAdminister: false });
});

test('a refused change names its fields, and a saved one is in the list when it settles', async () => {
  server.on('POST /plants', ({ body, usual }) => {
    if (body.siteCode === 'taken') throw refusal(422, 'Check the fields', { siteCode: 'Already in use' });
    return usual();
  });
  const { result } = await renderData(() => ({ ...useApp(), plants: usePlants().data }), 'admin');
  const create = (siteCode) => happen(() => result.current.createPlant.mutateAsync({ siteCode }));
  await expect(create('taken')).rejects.toMatchObject({ fields: { siteCode: 'Already in use' } });
  await create('BM-09');
  expect(result.current.plants).toMatchObject([{ siteCode: 'BM-09' }]);
});
