import { SECOND } from '@biogas/core';
import { Vibration } from 'react-native';
import { useAcknowledge, useAnnouncement } from '../../lib/hooks/data';
import { happen, pass, renderData, server, setAppState, soundsInAMinute, tapNotification } from '../support';

let methane;

beforeEach(() => {
  methane = server.addParameter(server.addPlant());
});

const useApp = () => ({ ...useAnnouncement(), acknowledge: useAcknowledge().mutateAsync });
const openCritical = () => server.openAlert(methane, { severity: 'critical' });

test.each([
  ['a colleague acknowledges it', (alert) => server.acknowledge(alert, server.users.admin)],
  ['it resolves', (alert) => server.resolve(alert)],
  ['it is dismissed', (_alert, app) => app.dismiss()],
  [
    'it is acknowledged with no signal',
    (alert, app) => {
      server.setLink('cut');
      return app.acknowledge({ alert });
    },
  ],
])('a critical alert sounds every 20 s until %s', async (_name, answer) => {
  const { result } = await renderData(useApp, 'operator');
  const alert = await happen(openCritical);
  expect(await soundsInAMinute()).toBe(3);
  await happen(() => answer(alert, result.current));
  expect(await soundsInAMinute()).toBe(0);
});

test.each([
  ['warning', 'operator'],
  ['critical', 'viewer'],
])('a %s alert sounds once for the %s', async (severity, user) => {
  await renderData(useApp, user);
  await happen(() => server.openAlert(methane, { severity }));
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  expect(await soundsInAMinute()).toBe(0);
});

test('a restart does not silence a critical alert, unless it was answered meanwhile or its push was tapped', async () => {
  const [lasting, answered, tapped] = [1, 2, 3].map(openCritical);
  const app = await renderData(useApp, 'operator');
  expect(app.result.current.alerts).toHaveLength(3);
  await happen(() => setAppState('background'));
  app.unmount();

  server.acknowledge(answered, server.users.admin);
  tapNotification(tapped.id);
  setAppState('active');
  const { result } = await renderData(useApp);
  expect(result.current.alerts).toMatchObject([{ id: lasting.id }]);
  expect(await soundsInAMinute()).toBe(3);
});

test('the cache alone raises no alarm', async () => {
  openCritical();
  const app = await renderData(useApp, 'operator');
  await happen(() => setAppState('background'));
  app.unmount();

  server.setLink('cut');
  const { result } = await renderData(useApp);
  await pass(5 * SECOND);
  expect(result.current.alerts).toEqual([]);
});

test('a critical alert under a flood of newer warnings is still announced', async () => {
  const critical = openCritical();
  for (let count = 0; count < 120; count++) server.openAlert(methane);
  const { result } = await renderData(useApp, 'operator');
  expect(result.current.alerts).toMatchObject([{ id: critical.id }]);
});

describe('a warning beside a critical alert', () => {
  test.each([0, 10 * SECOND])(
    'for the same value, %i ms before it, is not announced with it or after it',
    async (lead) => {
      const { result } = await renderData(useApp, 'operator');
      server.openAlert(methane);
      await pass(lead);
      const critical = await happen(openCritical);
      expect(result.current.alerts).toMatchObject([{ id: critical.id }]);
      await happen(() => result.current.acknowledge({ alert: critical }));
      expect(result.current.alerts).toEqual([]);
    },
  );

  test.each([
    ['another parameter', () => server.openAlert(server.addParameter(server.plants[0]), { severity: 'critical' })],
    ['the other side', () => server.openAlert(methane, { severity: 'critical', low: null, high: 100, peakValue: 101 })],
    [
      'a colleague’s own rule',
      () => server.openAlert(methane, { severity: 'critical', ownerId: server.users.admin.user.id }),
    ],
  ])('for %s is announced', async (_name, openOther) => {
    const { result } = await renderData(useApp, 'operator');
    const warning = server.openAlert(methane);
    await happen(openOther);
    expect(result.current.alerts.at(-1).id).toBe(warning.id);
  });
});
