import { DAY, HOUR, MINUTE } from '@biogas/core';
import { screen } from '@testing-library/react-native';
import { counterpart, planTracks } from '../../lib/utils/history';
import { toldApart } from '../../lib/utils/names';
import { buildParameter, buildPlant, holdAnswer, pass, refusal, renderApp, server } from '../support';
import { tap } from './controls';
import { pick } from './pickers';

const NAMES = ['Northfield', 'Southmoor', 'Eastleigh', 'Westwick', 'Midford'];
const lastAsked = (plant) => server.callsTo(`GET /plants/${plant.id}/readings`).at(-1).params;

let plants;
beforeEach(() => {
  plants = NAMES.map((name) => server.addPlant({ name }));
  plants.slice(0, 3).forEach((plant) => server.postReading(server.addParameter(plant), 97.4));
});

async function openHistory() {
  await renderApp('viewer');
  await tap(/^Northfield/);
  await tap(/^Methane,/);
}

test('at most four plants are compared, and one with nothing to compare is named', async () => {
  await openHistory();
  await tap('Compare plants');
  for (const name of NAMES.slice(1, 4)) await tap(name, 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Midford' })).toBeDisabled();
  await tap('Done');
  expect(
    screen.getByLabelText(/^Chart of Northfield · Methane and Southmoor · Methane and Eastleigh/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Westwick has no Methane in % to compare.')).toBeOnTheScreen();
});

test('the previous period ends where this one starts, and custom days are the organisation’s', async () => {
  await openHistory();
  await tap('7 d', 'radio');
  const { from } = lastAsked(plants[0]);
  await tap(/^Previous period/, 'switch');
  expect(lastAsked(plants[0])).toMatchObject({ from: new Date(Date.parse(from) - 7 * DAY).toISOString(), to: from });

  await tap(/^Previous period/, 'switch');
  await tap('Custom', 'radio');
  await pick(/^First day/, '2025-07-01T12:00');
  expect(lastAsked(plants[0])).toMatchObject({ from: '2025-06-30T22:00:00.000Z', to: '2026-02-03T23:00:00.000Z' });
});

test('the previous period is as many whole days, also across a change of clocks, and is dated', async () => {
  await openHistory();
  await tap('Custom', 'radio');
  await pick(/^First day/, '2025-10-26T12:00');
  await pick(/^Last day/, '2025-10-27T12:00');
  await tap(/^Previous period/, 'switch');
  expect(lastAsked(plants[0])).toMatchObject({ from: '2025-10-23T22:00:00.000Z', to: '2025-10-25T22:00:00.000Z' });

  await pick(/^Last day/, '2026-02-03T12:00');
  expect(screen.getByText(/^Dashed: 1\d Jul 2025, .* to 2\d Oct 2025/)).toBeOnTheScreen();
  await pick(/^First day/, '2026-02-04T12:00');
  expect(screen.getByText('Must not be in the future')).toBeOnTheScreen();
});

test('the last hour moves on without leaving the screen, and every choice outlasts leaving History', async () => {
  server.postReading(server.addParameter(plants[0], { kind: 'o2', name: 'Oxygen', tag: 'O2', unit: '%' }), 0.2);
  await openHistory();
  await tap('1 h', 'radio');
  const first = lastAsked(plants[0]);
  expect([Date.parse(first.to) - Date.parse(first.from), first.bucket]).toEqual([HOUR, 10]);
  const release = holdAnswer(`GET /plants/${plants[0].id}/readings`);
  await pass(MINUTE + 15_000);
  expect(lastAsked(plants[0]).to > first.to).toBe(true);
  expect(screen.getByLabelText('Chart of Methane')).toBeOnTheScreen();
  release();

  await tap('Parameter: Methane');
  await tap('Oxygen', 'radio');
  await tap(/^Second parameter/);
  await tap('Methane', 'radio');
  await tap('Back');
  await tap(/^Northfield/);
  await tap('History', 'tab');
  expect(screen.getByRole('radio', { name: '1 h' })).toBeChecked();
  expect(screen.getByLabelText('Chart of Oxygen and Methane')).toBeOnTheScreen();
  expect(screen.getByText('Methane (right axis)')).toBeOnTheScreen();
});

test('a time zone that the device lacks gives way to its own, and History says so', async () => {
  server.users.viewer.organisation.timeZone = 'Europe/Newer';
  await openHistory();
  await tap('Custom', 'radio');
  expect(screen.getByText(/^This device does not know Europe\/Newer time/)).toBeOnTheScreen();
  expect(lastAsked(plants[0]).from).toBe(new Date(2026, 0, 28).toISOString());
});

test('a series that fails to load shows Retry, not a chart without it', async () => {
  let failing = true;
  server.on(`GET /plants/${plants[1].id}/readings`, ({ usual }) => (failing ? Promise.reject(refusal(503)) : usual()));
  await openHistory();
  await tap('Compare plants');
  await tap('Southmoor', 'checkbox');
  await tap('Done');
  expect(screen.queryByLabelText(/^Chart of/)).toBeNull();
  failing = false;
  await tap('Retry');
  expect(screen.getByLabelText('Chart of Northfield · Methane and Southmoor · Methane')).toBeOnTheScreen();
});

test('parameters match by kind and unit, then by name; a custom one only by name or tag', () => {
  const parameter = (kind, name, unit) => buildParameter('plant', { kind, name, unit, tag: `T ${name}` });
  const others = [
    parameter('pressure', 'Outlet', 'mbar'),
    parameter('pressure', 'Inlet', 'bar'),
    parameter('pressure', 'outlet', 'Bar'),
    parameter('custom', 'Level', '%'),
  ];
  expect(counterpart(parameter('pressure', 'Outlet', 'bar'), others)).toBe(others[2]);
  expect(counterpart(parameter('pressure', 'Grid', 'bar'), others)).toBe(others[1]);
  expect(counterpart(parameter('pressure', 'Inlet', 'psi'), others)).toBeUndefined();
  expect(counterpart(parameter('custom', 'Humidity', '%'), others)).toBeUndefined();
});

test('two parameters of four plants have eight labels and colours, even where every name is the same', () => {
  const plants = [1, 2, 3, 4].map((n) => {
    const plant = buildPlant({ siteCode: `BM-${n}` });
    const parameters = ['A', 'B'].map((tag) => buildParameter(plant.id, { kind: 'pressure', name: 'Pressure', tag }));
    return { ...plant, parameters: toldApart(parameters, ({ tag }) => tag) };
  });
  const compared = toldApart(plants, ({ siteCode }) => siteCode);
  const { tracks } = planTracks(compared[0].parameters, compared);
  expect(new Set(tracks.map(({ label }) => label)).size).toBe(8);
  expect(new Set(tracks.map(({ colour }) => colour)).size).toBe(8);
  expect(tracks.map(({ parameter }) => parameter.tag).join('')).toBe('AAAABBBB');
});
