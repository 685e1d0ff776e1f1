import { MINUTE, toIso } from '@biogas/core';
import { screen } from '@testing-library/react-native';
import { useReading } from '../../lib/hooks/live/useReading';
import { COLOURS } from '../../lib/utils/theme';
import { happen, holdAnswer, pass, renderApp, server } from '../support';
import { button, tap } from './controls';

// Each row calls this once a drawing, so its calls count the rows drawn.
jest.mock('../../lib/hooks/live/useReading', () => ({
  useReading: jest.fn(jest.requireActual('../../lib/hooks/live/useReading').useReading),
}));

async function openPlant(user = 'operator') {
  await renderApp(user);
  await tap(/^Northfield/);
}

test.each([
  [97.4, 'In range', COLOURS.ok],
  [95.5, 'Below optimal', COLOURS.warn],
  [93, 'Below alarm limit', COLOURS.alarm],
  [100.5, 'Above alarm limit', COLOURS.alarm],
])('%s shows as "%s" in its colour', async (value, state, color) => {
  const methane = server.addParameter(server.addPlant());
  await openPlant();
  expect(button('Methane, No reading yet')).toBeOnTheScreen();

  await happen(() => server.postReading(methane, value));
  expect(button(`Methane, ${value} %, ${state}`)).toBeOnTheScreen();
  expect(screen.getByText(String(value))).toHaveStyle({ color });
  expect(screen.getByText('Online')).toBeOnTheScreen();
});

test('one reading redraws one row, and time passing redraws none', async () => {
  const plant = server.addPlant();
  const sensors = [1, 2, 3, 4, 5].map((n) => server.addParameter(plant, { kind: 'custom', name: `Sensor ${n}` }));
  sensors.forEach((sensor) => server.postReading(sensor, 97));
  await openPlant();
  expect(screen.getAllByRole('button', { name: /^Sensor \d, 97/ })).toHaveLength(5);
  useReading.mockClear();

  await happen(() => server.postReading(sensors[2], 95));
  await pass(MINUTE / 6);
  expect(new Set(useReading.mock.calls.map(([parameter]) => parameter?.name))).toEqual(new Set(['Sensor 3']));
});

test('a value turns grey with its age, and the plant says that it is not reporting', async () => {
  server.postReading(server.addParameter(server.addPlant()), 97.4);
  await openPlant();
  await pass(6 * MINUTE);
  expect(button('Methane, 97.4 %, Last read 6 min ago')).toBeOnTheScreen();
  expect(screen.getByText('97.4')).toHaveStyle({ color: COLOURS.idle });
  expect(screen.getByText('This plant is not reporting')).toBeOnTheScreen();
});

test('suspect, bad and unwatched values say so', async () => {
  const methane = server.addParameter(server.addPlant(), { watched: false });
  await openPlant();
  await happen(() => server.postReading(methane, 97, { quality: 'suspect' }));
  expect(button('Methane, 97 %, In range, Suspect, No rule watches this')).toBeOnTheScreen();
  await happen(() => server.postReading(methane, 98, { quality: 'bad' }));
  expect(screen.getByText(/^Bad reading/)).toBeOnTheScreen();
  expect(screen.getByText('98')).toHaveStyle({ color: COLOURS.idle });
});

test.each([
  ['ch4', 655.3499755859375, /^Sensor, 655.35\s%, Impossible value$/],
  ['h2s', -32768, /^Sensor, -32768\s%, Impossible value$/],
  ['raw_flow', 2147483647, /^Sensor, 2147483647\s%, Impossible value, Over ten times the plant’s capacity$/],
  ['raw_flow', -3.4028234663852886e38, /^Sensor, -3.4e\+38\s%, Impossible value$/],
])('an impossible %s of %s is grey, with its number', async (kind, value, name) => {
  const { id, plantId } = server.addParameter(server.addPlant(), { kind, name: 'Sensor' });
  await openPlant();
  const latest = { ts: toIso(server.now()), value, quality: 'bad', impossible: true };
  await happen(() => server.live.emit({ type: 'reading', plantId, parameterId: id, ...latest }));
  expect(button(name)).toBeOnTheScreen();
  expect(screen.getByText(/^Impossible value/)).toHaveStyle({ color: COLOURS.idle });
  await happen(() => server.setLink('cut'));
  expect(screen.getByText(/^Impossible value \d+\ss ago$/)).toBeOnTheScreen();
});

test('frozen values are grey on the card and the page, however fresh their stamps, until one changes', async () => {
  const plant = server.addPlant();
  const methane = server.addParameter(plant);
  const announce = (frozenSince) =>
    happen(() => {
      Object.assign(plant, { frozenSince });
      server.postReading(methane, 97.4);
      server.live.emit({ type: 'changed', topic: 'plant', plantId: plant.id });
    });
  await renderApp('operator');
  await announce(toIso(server.now() - 30 * MINUTE));
  expect(screen.queryByText('Online')).toBeNull();
  expect(screen.getByText('97.4')).toHaveStyle({ color: COLOURS.idle });
  await tap(/^Northfield/);
  expect(screen.getByText('This plant’s values are frozen')).toBeOnTheScreen();
  expect(button('Methane, 97.4 %, Frozen')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '1 out of range or grey' })).toBeOnTheScreen();

  await happen(() => server.setLink('cut'));
  expect(button(/^Methane, 97.4\s%, Was frozen \d+\ss ago$/)).toBeOnTheScreen();
  await happen(() => server.setLink('up'));
  await pass(MINUTE);
  await announce(null);
  expect(button('Methane, 97.4 %, In range')).toBeOnTheScreen();
  expect(screen.queryByText(/frozen/i)).toBeNull();
});

test('the filter shows what is out of range or grey, counts it, and moves no row', async () => {
  const plant = server.addPlant();
  const [a, b, c, d] = [...'ABCD'].map((name) =>
    server.addParameter(plant, { kind: 'custom', name: `Sensor ${name}` }),
  );
  [a, b].forEach((sensor) => server.postReading(sensor, 97));
  server.postReading(c, 93);
  server.postReading(d, 97, { quality: 'bad' });
  const shown = () =>
    screen
      .getAllByText(/^Sensor /)
      .map(({ props }) => props.children.at(-1))
      .join('');
  await openPlant();
  await tap('2 out of range or grey', 'radio');
  expect(shown()).toBe('CD');

  await happen(() => [server.postReading(a, 95), server.postReading(c, 97), server.postReading(d, 97)]);
  expect(shown()).toBe('CDA');
  await tap('All 4', 'radio');
  await tap('1 out of range or grey', 'radio');
  expect(shown()).toBe('A');
  await happen(() => server.setLink('cut'));
  expect(shown()).toBe('ABCD');
  await happen(() => server.setLink('up'));
  await pass(MINUTE / 6);
  expect(shown()).toBe('A');
  await pass(6 * MINUTE);
  expect(shown()).toBe('ABCD');
});

test('plants are listed worst first', async () => {
  for (const name of ['Alder', 'Birch', 'Cedar'])
    server.postReading(server.addParameter(server.addPlant({ name })), 97);
  server.openAlert(server.parameters[1]);
  server.acknowledge(server.openAlert(server.parameters[2], { severity: 'critical' }), server.users.admin);
  await renderApp('viewer');
  // The alerts above the list name their plants too.
  const names = screen.getAllByText(/^(Alder|Birch|Cedar)$/).slice(-3);
  expect(names.map(({ props }) => props.children)).toEqual(['Cedar', 'Birch', 'Alder']);
});

test('the dashboard caps efficiency, and marks its figures as saved when offline', async () => {
  server.postReading(server.addParameter(server.addPlant()), 97.4);
  await openPlant();
  await tap('Dashboard', 'tab');
  expect(screen.getByText('98.8')).toBeOnTheScreen();
  expect(screen.getByText('32 480')).toBeOnTheScreen();

  Object.assign(server.dashboard, { efficiencyPct: 104.2, checkSensors: true });
  await tap('7 d', 'radio');
  expect(screen.getByText('100.0')).toBeOnTheScreen();
  expect(screen.getByText(/^Check sensors/)).toBeOnTheScreen();

  await happen(() => server.setLink('cut'));
  expect(screen.getByText(/^You are offline since/)).toBeOnTheScreen();
  expect(screen.getByText(/^Saved figures/)).toBeOnTheScreen();
  expect(screen.queryByText('This plant is not reporting')).toBeNull();
});

test('figures from an earlier visit are marked as saved until the server has answered', async () => {
  server.addPlant();
  await openPlant();
  await pass(10 * MINUTE);
  const release = holdAnswer('GET /plants/:id/dashboard');
  await tap('Dashboard', 'tab');
  expect(screen.getByText(/^Saved figures/)).toBeOnTheScreen();
  await happen(release);
  expect(screen.getByText(/^Figures as of/)).toBeOnTheScreen();
});

test('a silent plant says so when its collector is in touch, though the socket does not', async () => {
  const plant = server.addPlant();
  server.addParameter(plant);
  await openPlant();
  expect(screen.getByText(/The collector has not made contact/)).toBeOnTheScreen();

  plant.lastContactAt = new Date(server.now()).toISOString();
  await pass(MINUTE / 5);
  expect(screen.getByText(/made contact just now.*check its clock/s)).toBeOnTheScreen();
});
