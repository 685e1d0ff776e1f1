import { SECOND, toIso } from '@biogas/core';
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
  ['it is muted', (alert) => server.update(alert, { muted: true })],
  ['it is dismissed', (_alert, app) => app.dismiss()],
  [
    'it is acknowledged with no signal',
    (alert, app) => {
      server.setLink('cut');
      return app.acknowledge({ alerts: [alert] });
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

test('an alert sounds at once, though the last heartbeat was slow to arrive', async () => {
  const { result } = await renderData(useApp, 'operator');
  const asHeard = server.now.bind(server);
  jest.spyOn(server, 'now').mockImplementation(() => asHeard() + 8 * SECOND);
  const { id } = await happen(openCritical);
  expect(result.current.alerts).toMatchObject([{ id }]);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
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

test('a warning leaves the strip when a critical alert covers it, and is news again if it outlasts that', async () => {
  const { result } = await renderData(useApp, 'operator');
  const warning = await happen(() => server.openAlert(methane));
  const critical = await happen(openCritical);
  await happen(() => server.update(warning, { coveredBy: critical.id }));
  expect(result.current.alerts).toMatchObject([{ id: critical.id }]);

  await happen(() => result.current.dismiss());
  await happen(() => server.resolve(critical));
  await happen(() => server.update(warning, { coveredBy: null, raisedAt: toIso(server.now()) }));
  expect(result.current.alerts).toMatchObject([{ id: warning.id }]);
});

test('a muted alert is silent, and sounds when the mute ends', async () => {
  const { result } = await renderData(useApp, 'operator');
  const alert = await happen(() => server.openAlert(methane, { severity: 'critical', muted: true }));
  expect(result.current.alerts).toEqual([]);
  expect(Vibration.vibrate).not.toHaveBeenCalled();
  await happen(() => server.update(alert, { muted: false, raisedAt: toIso(server.now()) }));
  expect(result.current.alerts).toHaveLength(1);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

test('a tapped push does not silence its alert for when a later mute ends', async () => {
  const { result } = await renderData(useApp, 'operator');
  const alert = await happen(openCritical);
  await happen(() => tapNotification(alert.id));
  await happen(() => result.current.dismiss());
  await happen(() => server.update(alert, { muted: true }));
  await happen(() => server.update(alert, { muted: false, raisedAt: toIso(server.now()) }));
  expect(result.current.alerts).toHaveLength(1);
});

// The tests start at 11:15 in the organisation's zone.
test.each([
  [{ notifyLevel: 'critical' }, 0],
  [{ quietStart: '11:00', quietEnd: '12:00' }, 0],
  [{ quietStart: '22:00', quietEnd: '11:30' }, 0],
  [{ quietStart: '10:00', quietEnd: '11:00' }, 1],
])('with %j a warning shows and sounds %i times, and a critical alert always sounds', async (wishes, sounds) => {
  Object.assign(server.users.operator.member, wishes);
  const { result } = await renderData(useApp, 'operator');
  await happen(() => server.openAlert(methane));
  expect(result.current.alerts).toHaveLength(1);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(sounds);
  await happen(openCritical);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(sounds + 1);
});
