import { HOUR, MINUTE, toIso } from '@biogas/core';
import { screen } from '@testing-library/react-native';
import { happen, newId, pass, refusal, renderApp, server } from '../support';
import { button, tap, type } from './controls';

let plant, methane;

function addMute({ parameterId = null, reason = 'Service', until = toIso(server.now() + HOUR) }) {
  const parameterName = server.parameters.find(({ id }) => id === parameterId)?.name ?? null;
  const mute = { id: newId(), plantId: plant.id, parameterId, parameterName, reason, until };
  return plant.mutes[plant.mutes.push({ ...mute, byName: 'Otto Operator', startedAt: toIso(server.now()) }) - 1];
}

beforeEach(() => {
  plant = server.addPlant();
  methane = server.addParameter(plant);
  server.addParameter(plant, { kind: 'custom', name: 'Gas detector', alwaysNotify: true });
  server.on('POST /plants/:id/mutes', ({ body }) => addMute(body));
  server.on('DELETE /mutes/:id', () => void (plant.mutes = []));
});

test('a plant is muted with a reason by the server’s clock, says so on its page and card, and is unmuted', async () => {
  jest.setSystemTime(Date.now() + 5 * HOUR);
  await renderApp('operator');
  await tap(/^Northfield/);
  await tap('Mute alerts');
  expect(screen.getByText(/Never muted: Gas detector/)).toBeOnTheScreen();
  await tap(/^Mute for/);
  expect(screen.getByText('Required')).toBeOnTheScreen();
  await type('Reason', ' Compressor service ');
  await tap('2 d', 'radio');
  await tap(/^Mute for/);
  expect(plant.mutes).toMatchObject([
    { parameterId: null, reason: 'Compressor service', until: '2026-02-05T10:15:00.000Z' },
  ]);
  await pass(MINUTE / 12);
  expect(screen.getByText(/^Whole plant muted until 5 Feb/)).toBeOnTheScreen();

  await tap('Mute alerts');
  expect(screen.getByText(/^This replaces a mute until 5 Feb/)).toBeOnTheScreen();
  await tap('Cancel');

  await tap('Back');
  await tap(/Otto Operator: Compressor service/);
  await tap('End the mute of the whole plant');
  expect(screen.queryByText(/muted until/)).toBeNull();
});

test('one parameter is muted, and a refusal keeps what was typed', async () => {
  await renderApp('operator');
  await tap(/^Northfield/);
  await tap('Mute alerts');
  await tap(/^What/);
  expect(screen.queryByRole('radio', { name: 'Gas detector' })).toBeNull();
  await tap('Methane', 'radio');
  await type('Reason', 'Calibration');
  let refusing = true;
  server.on('POST /plants/:id/mutes', ({ usual }) => (refusing ? Promise.reject(refusal(503, 'Busy')) : usual()));
  await tap(/^Mute for/);
  expect(screen.getByText('Busy')).toBeOnTheScreen();
  refusing = false;
  await tap(/^Mute for/);
  expect(plant.mutes).toMatchObject([{ parameterId: methane.id, reason: 'Calibration' }]);
});

test('a parameter is muted under its history, unless it always notifies', async () => {
  await renderApp('operator');
  await tap(/^Northfield/);
  await tap(/^Gas detector,/);
  expect(screen.queryByRole('button', { name: /^Mute/ })).toBeNull();
  await tap('Live', 'tab');
  await tap(/^Methane,/);
  await tap('Mute Methane');
  await type('Reason', 'Calibration');
  await tap(/^Mute for/);
  expect(plant.mutes).toMatchObject([{ parameterId: methane.id }]);
  expect(button('End the mute of Methane')).toBeOnTheScreen();
});

test('a viewer sees a mute but cannot start or end one, and it goes on time with no connection', async () => {
  plant.alertsLast24h = 3;
  addMute({ parameterId: methane.id, until: toIso(server.now() + 2 * MINUTE) });
  await renderApp('viewer');
  expect(button(/3 alerts in 24\sh/)).toBeOnTheScreen();
  await tap(/Methane muted until/);
  expect(screen.getByText('Otto Operator: Service')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Mute|End)/ })).toBeNull();
  await happen(() => server.setLink('cut'));
  await pass(2 * MINUTE);
  expect(screen.queryByText(/muted until/)).toBeNull();
});
