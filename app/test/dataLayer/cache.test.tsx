import { HOUR, MINUTE, SECOND, toIso } from '@biogas/core';
import {
  showNotice,
  useAcknowledge,
  useAlert,
  useAlerts,
  useConnection,
  useDashboard,
  useLiveValue,
  useNotice,
  useParameters,
  useParametersOfPlants,
  usePlant,
  usePlants,
  useSessionStage,
  useSignOut,
  useSparkline,
  useWaitingCount,
} from '../../lib/hooks/data';
import { device, happen, holdAnswer, pass, renderData, server, setAppState } from '../support';

const CACHE_KEY = 'biogas.cache';

let plant;
let methane;
let alert;

beforeEach(() => {
  plant = server.addPlant();
  methane = server.addParameter(plant);
  server.postReading(methane, 95);
  alert = server.openAlert(methane);
});

function useEverything() {
  return {
    stage: useSessionStage(),
    connection: useConnection(),
    plant: usePlant(plant.id).data,
    value: useLiveValue(useParameters(plant.id).data?.[0]),
    sparkline: useSparkline(methane),
    dashboard: useDashboard(plant.id, '24h').data,
    alerts: useAlerts({ needsAttention: true }).data,
    criticals: useAlerts({ severity: 'critical' }).data,
    warnings: useAlerts({ severity: 'warning' }).data,
    detail: useAlert(alert.id).data,
    waiting: useWaitingCount(),
  };
}

/** Opens only the plant's page, takes in a reading, and leaves the app. */
async function visitAndLeave() {
  const app = await renderData(() => usePlant(plant.id), 'operator');
  await happen(() => server.postReading(methane, 95.5));
  await happen(() => setAppState('background'));
  app.unmount();
}

test.each(['cut', 'silent'])('a cold start on a %s link opens on what was viewed', async (link) => {
  await visitAndLeave();
  const leftAt = server.now();
  server.setLink(link);
  await pass(MINUTE);
  const { result } = await renderData(useEverything);

  expect(result.current).toMatchObject({
    stage: 'ready',
    plant: { name: 'Northfield', status: 'online', statusKnown: false },
    value: { current: null, latest: { value: 95.5 }, age: '1 min' },
    dashboard: { efficiencyPct: 98.8 },
    alerts: [{ id: alert.id }],
    detail: { id: alert.id },
  });
  expect(result.current.sparkline.minutes).toContainEqual([95.5, 95.5]);

  await pass(5 * MINUTE);
  expect(result.current).toMatchObject({ value: { current: null, age: '6 min' }, connection: { status: 'offline' } });
  expect(leftAt - result.current.connection.offlineSince).toBeLessThan(15 * SECOND);
  // A filter that was never fetched shows what is known, and never claims that there is nothing.
  expect(result.current).toMatchObject({ warnings: [{ id: alert.id }], criticals: undefined });
});

test('an app that is killed without warning has saved its last heartbeat’s values', async () => {
  const app = await renderData(useEverything, 'operator');
  await pass(5 * SECOND);
  await happen(() => server.postReading(methane, 96.5));
  await pass(16 * SECOND);
  app.unmount();
  server.setLink('cut');
  expect((await renderData(useEverything)).result.current.value.latest.value).toBe(96.5);
});

test('a cached list with no alerts says nothing until the server has answered', async () => {
  server.acknowledge(alert, server.users.admin);
  await visitAndLeave();
  const release = holdAnswer('GET /alerts');
  const { result } = await renderData(useEverything);
  expect(result.current).toMatchObject({ connection: { status: 'connecting' }, alerts: undefined });
  await happen(release);
  expect(result.current.alerts).toEqual([]);
});

test('a notice about one account’s alert is not left for the next', async () => {
  const { result } = await renderData(() => ({ ...useNotice(), signOut: useSignOut() }), 'operator');
  await happen(() => showNotice('“Northfield: Methane below 96 %” was not acknowledged.', 'error'));
  await happen(() => result.current.signOut.mutateAsync());
  expect(result.current.notice).toBeNull();
});

test('the server’s answers replace what was cached', async () => {
  await visitAndLeave();
  server.postReading(methane, 97.4);
  server.resolve(alert);
  const { result } = await renderData(useEverything);
  expect(result.current).toMatchObject({ value: { current: 97.4 }, alerts: [], detail: { state: 'resolved' } });
});

test('a phone whose clock is always hours slow ages cached values rightly', async () => {
  jest.setSystemTime(Date.now() - 3 * HOUR);
  await visitAndLeave();
  server.setLink('cut');
  await pass(10 * MINUTE);
  expect((await renderData(useEverything)).result.current.value).toMatchObject({ current: null, age: '10 min' });
});

test('a phone whose clock went back while the app was closed shows nothing as live', async () => {
  await visitAndLeave();
  server.setLink('cut');
  await pass(HOUR);
  jest.setSystemTime(Date.now() - 2 * HOUR);
  const { result } = await renderData(useEverything);
  expect(result.current.value).toMatchObject({ current: null, latest: { value: 95.5 } });
  expect(result.current.plant).toMatchObject({ statusKnown: false });
});

test.each([
  ['cut short', (text) => text.slice(0, -20)],
  ['changed inside', (text) => text.replace('98.8', '18.8')],
  ['from a later release', (text) => text.replace('"format":1', '"format":2')],
  ['not ours', () => '\u0000?'],
])('a cache that is %s is dropped, and the session and queue are not', async (_name, damage) => {
  const app = await renderData(() => ({ ...useEverything(), acknowledge: useAcknowledge() }), 'operator');
  await happen(() => server.setLink('cut'));
  await happen(() => app.result.current.acknowledge.mutateAsync({ alerts: [alert] }));
  await pass(2 * SECOND);
  app.unmount();
  device.storage.set(CACHE_KEY, damage(device.storage.get(CACHE_KEY)));

  const { result } = await renderData(useEverything);
  expect(result.current).toMatchObject({ stage: 'ready', plant: undefined, dashboard: undefined, waiting: 1 });
});

test('the cache opens for no other account', async () => {
  await visitAndLeave();
  server.setLink('cut');
  expect((await renderData(usePlants, 'viewer')).result.current.data).toBeUndefined();
});

test('signing out leaves only the server’s address on the device', async () => {
  const { result } = await renderData(() => ({ plants: usePlants(), signOut: useSignOut() }), 'operator');
  await pass(2 * SECOND);
  expect(device.storage.get(CACHE_KEY)).toContain('Northfield');
  await happen(() => server.openAlert(methane));
  await happen(() => result.current.signOut.mutateAsync());
  await pass(MINUTE);
  expect([...device.storage.keys(), ...device.keychain.keys()]).toEqual(['biogas.server']);
});

test('with more than fits, it stays under 2 MB and keeps the plant list and the alerts', async () => {
  const plants = Array.from({ length: 10 }, () => server.addPlant());
  const latest = { ts: toIso(server.now()), value: 1, quality: 'good' };
  for (const { id } of plants) {
    for (let count = 0; count < 400; count++)
      server.addParameter({ id }, { kind: 'custom', name: '沼'.repeat(80), latest });
  }
  const usePlantsParameters = () => useParametersOfPlants(plants.map(({ id }) => id));
  const app = await renderData(usePlantsParameters, 'operator');
  await happen(() => setAppState('background'));
  app.unmount();
  expect(new TextEncoder().encode(device.storage.get(CACHE_KEY)).length).toBeLessThan(2_000_000);

  server.setLink('cut');
  const { result } = await renderData(() => [usePlants().data, useAlert(alert.id).data, usePlantsParameters()]);
  const [listed, detail, parameters] = result.current;
  expect(listed).toHaveLength(11);
  expect(detail.id).toBe(alert.id);
  expect(new Set(parameters.map(({ data }) => data?.length))).toEqual(new Set([400, undefined]));
});
