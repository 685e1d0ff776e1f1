import NetInfo from '@react-native-community/netinfo';
import { HEARTBEAT_MS, HOUR, MINUTE, SECOND, toIso } from '@biogas/core';
import * as fc from 'fast-check';
import {
  serverNow,
  useAlertCounts,
  useConnection,
  useContactAlarm,
  useCreatePlant,
  useLiveValue,
  useMembers,
  useParameters,
  usePlants,
  useSessionStage,
} from '../../lib/hooks/data';
import { backOffMs } from '../../lib/services/liveSocket';
import { happen, holdAnswer, pass, refusal, renderData, server, setAppState, setNetwork } from '../support';

const netInfoSettings = NetInfo.configure.mock.calls[0][0];

let methane;

beforeEach(() => {
  methane = server.addParameter(server.addPlant());
  server.postReading(methane, 97.4);
});

function useApp() {
  return {
    ...useConnection(),
    stage: useSessionStage(),
    value: useLiveValue(usePlants().data?.[0]?.purityParameter),
    counts: useAlertCounts(),
    createPlant: useCreatePlant(),
  };
}

test('the handshake carries the token in a header, and no outside host is asked about the network', async () => {
  await renderData(useApp, 'operator');
  expect(server.live.handshakes).toMatchObject([
    { url: 'wss://monitor.example.test/live', headers: { Authorization: 'Bearer token-operator-0' } },
  ]);
  expect(netInfoSettings.reachabilityShouldRun()).toBe(false);
});

test('a quiet plant stays connected on heartbeats alone', async () => {
  const { result } = await renderData(useApp, 'operator');
  await pass(HOUR);
  expect(result.current.status).toBe('online');
  expect(server.live.handshakes).toHaveLength(1);
});

test('the network drops packets without closing the socket: the banner within 45 s, then a reconnect', async () => {
  const { result } = await renderData(useApp, 'operator');
  await pass(15 * SECOND);
  const lastHeard = server.now();
  server.setLink('silent');
  await pass(29 * SECOND);
  expect(result.current.status).toBe('online');
  await pass(15 * SECOND);
  expect(result.current).toMatchObject({ status: 'offline', reconnecting: true });
  expect(lastHeard - result.current.offlineSince).toBeLessThan(SECOND);

  server.postReading(methane, 95.5);
  server.openAlert(methane);
  server.setLink('up');
  await pass(20 * SECOND);
  expect(result.current).toMatchObject({ status: 'online', offlineSince: null, counts: { needsAttention: 1 } });
  expect(result.current.value.current).toBe(95.5);
});

test('waits between attempts grow from 1 s to 30 s, and start again after a connection', async () => {
  await renderData(useApp, 'operator');
  await happen(() => server.setLink('cut'));
  await pass(5 * MINUTE);
  const times = server.live.handshakes.slice(1).map(({ at }) => at);
  const waits = times.slice(1).map((at, index) => at - times[index]);
  expect(waits[0]).toBeLessThanOrEqual(4 * SECOND);
  expect(Math.min(...waits.slice(4))).toBeGreaterThanOrEqual(15 * SECOND);
  expect(Math.max(...waits)).toBeLessThanOrEqual(30 * SECOND);
  expect(new Set(waits.slice(4)).size).toBeGreaterThan(1);

  server.setLink('up');
  await pass(30 * SECOND);
  await happen(() => server.live.closeAll());
  await pass(2 * SECOND);
  expect(server.live.openCount()).toBe(1);
});

test('no wait is under 1 s or over 30 s', () => {
  const isInRange = (failures, random) =>
    backOffMs(failures, random) >= SECOND && backOffMs(failures, random) <= 30 * SECOND;
  fc.assert(fc.property(fc.nat(5000), fc.double({ min: 0, max: 1, noNaN: true }), isInRange), { seed: 1 });
});

test.each([
  ['coming to the foreground', () => setAppState('active')],
  ['a change of network', () => setNetwork('cellular')],
  ['the Retry button', (app) => app.reconnect()],
])('%s reconnects at once', async (_name, trigger) => {
  const { result } = await renderData(useApp, 'operator');
  await happen(() => server.setLink('cut'));
  await pass(2 * MINUTE);
  const attempts = server.live.handshakes.length;
  while (server.live.handshakes.length === attempts) await pass(SECOND);
  server.setLink('up');
  await happen(() => trigger(result.current));
  expect(result.current.status).toBe('online');
  expect(server.live.openCount()).toBe(1);
});

test('a phone that slept shows old values as old on waking, and replaces its socket', async () => {
  const { result } = await renderData(useApp, 'operator');
  await happen(() => setAppState('background'));
  server.setLink('silent');
  jest.setSystemTime(Date.now() + HOUR);
  await happen(() => setAppState('active'));
  expect(result.current.value).toMatchObject({ current: null, age: '60 min' });
  await pass(4 * SECOND);
  expect(result.current).toMatchObject({ status: 'offline', reconnecting: true });
});

test('an outage signs nobody out, and a token refused during one does', async () => {
  const { result } = await renderData(useApp, 'operator');
  await happen(() => server.setLink('cut'));
  await pass(HOUR);
  expect(result.current.stage).toBe('ready');

  server.endSessions();
  server.setLink('up');
  await pass(30 * SECOND);
  expect(result.current.stage).toBe('signedOut');
  const attempts = server.live.handshakes.length;
  await pass(MINUTE);
  expect(server.live.handshakes).toHaveLength(attempts);
});

test.each([
  ['GET /alerts', 'fails', () => Promise.reject(refusal(503))],
  ['GET /alerts', 'hangs', () => new Promise(() => {})],
  ['GET /plants', 'hangs', () => new Promise(() => {})],
  ['GET /plants/:id/parameters', 'hangs', () => new Promise(() => {})],
])('while %s %s the app is not online, and it tries again by itself', async (route, _name, answer) => {
  const { result } = await renderData(
    () => ({ ...useApp(), ...useContactAlarm(), _: useParameters(methane.plantId) }),
    'operator',
  );
  await happen(() => server.setLink('cut'));
  const { offlineSince } = result.current;
  server.openAlert(methane);
  let busy = true;
  server.on(route, ({ usual }) => (busy ? answer() : usual()));
  server.setLink('up');
  await pass(2 * MINUTE);
  expect(server.live.openCount()).toBe(1);
  expect(result.current).toMatchObject({
    status: 'offline',
    offlineSince,
    value: { current: null },
    lost: { cause: 'offline' },
  });
  busy = false;
  await pass(45 * SECOND);
  expect(result.current).toMatchObject({ status: 'online', counts: { needsAttention: 1 }, lost: null });
});

test('after an outage, a plant that was not on screen shows no value as live until it is fetched again', async () => {
  const pressure = server.addParameter(server.plants[0], { kind: 'pressure' });
  server.postReading(pressure, 97);
  let plantId = methane.plantId;
  const app = await renderData(() => [useLiveValue(pressure), useParameters(plantId)], 'operator');
  const show = (id) => happen(() => app.rerender((plantId = id)));
  await show(undefined);
  await happen(() => server.setLink('cut'));
  server.postReading(pressure, 90);
  server.setLink('up');
  await pass(3 * SECOND);
  const release = holdAnswer('GET /plants/:id/parameters');
  await show(methane.plantId);
  expect(app.result.current[0]).toMatchObject({ current: null, latest: { value: 97 } });
  await happen(release);
  expect(app.result.current[0].current).toBe(90);
});

test('a change is refused offline, with the reason', async () => {
  const { result } = await renderData(useApp, 'admin');
  await happen(() => server.setLink('cut'));
  expect(result.current.disabledReason).toMatch(/offline/);
  await expect(happen(() => result.current.createPlant.mutateAsync({}))).rejects.toThrow(result.current.disabledReason);
});

test('a slow call loads for 15 s, then fails and can be retried', async () => {
  let slow = true;
  server.on('GET /members', ({ usual }) => (slow ? new Promise(() => {}) : usual()));
  const { result } = await renderData(useMembers, 'admin');
  await pass(14 * SECOND);
  expect(result.current).toMatchObject({ isLoading: true, error: null });
  await pass(2 * SECOND);
  expect(result.current).toMatchObject({ isLoading: false, error: { message: 'The server took too long to answer.' } });
  slow = false;
  await happen(() => result.current.refetch());
  expect(result.current.data).toHaveLength(3);
});

describe('the phone’s clock', () => {
  test.each([-3 * HOUR, 3 * HOUR])('being %d ms out changes no age', async (error) => {
    jest.setSystemTime(Date.now() + error);
    const { result } = await renderData(useApp, 'operator');
    expect(result.current.value.current).toBe(97.4);
    await pass(6 * MINUTE + SECOND);
    expect(result.current.value).toMatchObject({ current: null, age: '6 min' });
  });

  test('set back while offline keeps no value live', async () => {
    const { result } = await renderData(useApp, 'operator');
    await happen(() => server.setLink('cut'));
    jest.setSystemTime(Date.now() - HOUR);
    await pass(6 * MINUTE + SECOND);
    expect(result.current.value).toMatchObject({ current: null, age: '6 min' });
  });

  test('set forward while online is corrected by the next heartbeat', async () => {
    const { result } = await renderData(useApp, 'operator');
    jest.setSystemTime(Date.now() + HOUR);
    await pass(16 * SECOND);
    expect(result.current).toMatchObject({ status: 'online', value: { current: 97.4 } });
  });

  test('running a little fast adds nothing to ages, however long one connection lasts', async () => {
    await renderData(useApp, 'operator');
    for (let beats = 0; beats < 20; beats++) {
      jest.setSystemTime(Date.now() + 50);
      await pass(HEARTBEAT_MS);
    }
    expect(serverNow()).toBe(server.now());
  });

  test('yields to a heartbeat that says it is later', async () => {
    const { result } = await renderData(useApp, 'operator');
    await happen(() => server.live.emit({ type: 'heartbeat', ts: toIso(server.now() + 6 * MINUTE) }));
    expect(result.current.value).toMatchObject({ current: null, age: '6 min' });
  });

  test.each([20, 300])('is not turned back by a heartbeat that sat in a buffer for %i s', async (seconds) => {
    const { result } = await renderData(useApp, 'operator');
    await pass(5 * MINUTE + 2 * SECOND);
    const sentAt = server.now() - seconds * SECOND;
    await happen(() => server.live.emit({ type: 'heartbeat', ts: toIso(sentAt) }));
    expect(result.current.value.current).toBeNull();
  });
});
