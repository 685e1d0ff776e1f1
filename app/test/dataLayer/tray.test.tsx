import { pushTag, SECOND } from '@biogas/core';
import { Platform } from 'react-native';
import { useNotificationTap } from '../../lib/hooks/data';
import { acknowledge } from '../../lib/stores/alerts/acknowledgementStore';
import { device, happen, holdAnswer, pass, renderData, server, setAppState } from '../support';
import { deliverPush, tapPush } from '../support/pushes';

const open = jest.fn();
const useApp = () => useNotificationTap(open);
const shown = () => [...device.tray.keys()];

function push(alert, count = 1) {
  const tag = pushTag(alert);
  const data = { alertId: alert.id, plantId: alert.plantId, count, tag };
  return deliverPush({ tag, collapseId: tag, sound: 'default', channelId: 'warning', data });
}

let methane;
const openAlert = (severity = 'critical') => server.openAlert(methane, { severity });
const answer = (alert) => server.acknowledge(alert, server.users.admin);
beforeEach(() => void (methane = server.addParameter(server.addPlant())));

test('a notification goes once a colleague has answered every alert that it stands for', async () => {
  const [first, second, warning] = [openAlert(), openAlert(), openAlert('warning')];
  await push(second, 2);
  await push(warning);
  await deliverPush({ tag: 'test', collapseId: 'test', data: {} });
  await renderData(useApp, 'operator');
  await happen(() => answer(second));
  await pass();
  expect(shown()).toEqual([pushTag(first), pushTag(warning), 'test']);
  await happen(() => answer(first));
  await pass();
  expect(shown()).toEqual([pushTag(warning), 'test']);
});

test('what was answered while the app was closed goes when it opens, also if Android drew it', async () => {
  const alert = openAlert('warning');
  await push(alert);
  const identifier = `expo-notifications://foreign_notifications?tag=critical-${alert.plantId}&id=0`;
  device.tray.set(identifier, { date: 1, request: { identifier, content: { data: { 'android.title': 'North' } } } });
  server.resolve(answer(alert));
  await renderData(useApp, 'operator');
  await pass();
  expect(shown()).toEqual([]);
});

test('an acknowledgement made offline removes its notification, and nothing else does', async () => {
  const [critical, warning] = [openAlert(), openAlert('warning')];
  await renderData(useApp, 'operator');
  await happen(() => server.setLink('cut'));
  await push(critical);
  await push({ ...warning, id: 'unheard', plantId: 'another' });
  await happen(() => acknowledge([critical]));
  expect(shown()).toEqual(['warning-another']);
});

test('a push that takes the place of an answered one, while the app is asking about that, stays', async () => {
  const first = openAlert();
  await push(first);
  await renderData(useApp, 'operator');
  const release = holdAnswer('GET /alerts');
  await happen(() => answer(first));
  await pass(SECOND);
  await push({ ...first, id: 'not heard of yet' });
  await happen(release);
  expect([...device.tray.values()]).toMatchObject([
    { request: { content: { data: { alertId: 'not heard of yet' } } } },
  ]);
});

test('a second push with the same tag opens its page too', async () => {
  await renderData(useApp, 'operator');
  const alert = await happen(openAlert);
  for (let taps = 1; taps <= 2; taps++) {
    await happen(async () => tapPush(await push(alert)));
    expect(open).toHaveBeenCalledTimes(taps);
  }
});

test('the open app sounds on silent, and only a warning’s push is spared from sounding over it', async () => {
  await renderData(useApp, 'operator');
  const warning = await happen(() => openAlert('warning'));
  await pass(3 * SECOND);
  expect(device.sounds).toEqual([{ file: 'warning.wav', onSilent: true }]);
  expect((await push(warning)).sound).toBeNull();

  // Control Centre covers the app, but does not put it away.
  if (Platform.OS === 'ios') setAppState('inactive');
  const critical = await happen(openAlert);
  expect((await push(critical)).sound).not.toBeNull();
  await pass(30 * SECOND);
  expect(device.sounds.slice(1, 3)).toEqual(Array(2).fill({ file: 'alarm_short.wav', onSilent: true }));
  expect((await push(warning)).sound).not.toBeNull();
});
