import { DAY } from '@biogas/core';
import { screen } from '@testing-library/react-native';
import { counterpart, planTracks } from '../../lib/utils/history';
import { buildParameter, buildPlant, refusal, renderApp, server } from '../support';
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
  const compared = [1, 2, 3, 4].map((n) => {
    const plant = buildPlant({ siteCode: `BM-${n}` });
    const parameters = ['A', 'B'].map((tag) => buildParameter(plant.id, { kind: 'pressure', name: 'Pressure', tag }));
    return { ...plant, parameters };
  });
  const { tracks } = planTracks(compared[0].parameters, compared);
  expect(new Set(tracks.map(({ label }) => label)).size).toBe(8);
  expect(new Set(tracks.map(({ colour }) => colour)).size).toBe(8);
  expect(tracks.map(({ parameter }) => parameter.tag).join('')).toBe('AAAABBBB');
});
