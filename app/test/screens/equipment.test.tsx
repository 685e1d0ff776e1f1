import { DAY, MINUTE, toIso } from '@biogas/core';
import { screen } from '@testing-library/react-native';
import { COLOURS } from '../../lib/utils/theme';
import { happen, newId, pass, renderApp, server } from '../support';
import { button, tap, type } from './controls';

let compressor;
beforeEach(() => {
  const plant = server.addPlant();
  server.postReading(server.addParameter(plant), 97.4);
  compressor = { id: newId(), plantId: plant.id, name: 'Compressor 1', type: 'compressor', note: null };
  server.equipment.push(
    Object.assign(compressor, {
      status: 'running',
      statusSource: 'collector',
      collectorStatus: 'running',
      reportedAt: toIso(server.now()),
    }),
  );
  server.on('PATCH /equipment/:id', ({ body: { status, note } }) =>
    Object.assign(compressor, { note, status: status ?? 'running', statusSource: status ? 'manual' : 'collector' }),
  );
});

async function openDashboard(user) {
  await renderApp(user);
  await tap(/^Northfield/);
  await tap('Dashboard', 'tab');
}

test('an operator overrides a status with a note and clears it, and sends nothing else', async () => {
  await openDashboard('operator');
  await tap(/Compressor 1/);
  await tap('Status: Follow the collector');
  await tap('Maintenance', 'radio');
  await type('Note', 'Oil change');
  await tap('Save');
  expect(screen.getByLabelText('Compressor 1')).toHaveTextContent(/Maintenance.*Oil change.*Collector: running/);
  await tap(/Compressor 1/);
  await tap('Clear override');
  expect(server.callsTo(`PATCH /equipment/${compressor.id}`).map(({ body }) => body)).toEqual([
    { status: 'maintenance', note: 'Oil change' },
    { status: null, note: null },
  ]);
});

test('offline, the editor cannot save and does not show the collector’s word as current', async () => {
  await openDashboard('admin');
  await tap(/Compressor 1/);
  await happen(() => server.setLink('cut'));
  expect(screen.getByText('Was running')).toBeOnTheScreen();
  expect(button('Save')).toBeDisabled();
  expect(button('Delete equipment')).toBeDisabled();
});

test('a viewer sees the status and cannot open the editor', async () => {
  await openDashboard('viewer');
  expect(screen.getByText('Running')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Compressor 1/ })).toBeNull();
});

test('a tile follows the age of its own report, whatever the readings do', async () => {
  const [plant, methane] = [server.plants[0], server.parameters[0]];
  const dryer = {
    ...compressor,
    id: newId(),
    name: 'Dryer',
    status: 'unknown',
    reportedAt: toIso(server.now() - 3 * DAY),
  };
  server.equipment.push(dryer);
  await openDashboard('viewer');
  expect(screen.getByLabelText('Dryer')).toHaveTextContent(/Was running.*Last report 3 days ago/);

  await pass(6 * MINUTE);
  expect(screen.getByLabelText('Compressor 1')).toHaveTextContent(/Was running.*Last report 6 min ago/);
  Object.assign(compressor, { status: 'fault', collectorStatus: 'fault', reportedAt: toIso(server.now()) });
  await happen(() => {
    server.postReading(methane, null, { quality: 'bad' });
    server.live.emit({ type: 'changed', topic: 'equipment', plantId: plant.id });
  });
  expect(screen.getByText('This plant is not reporting')).toBeOnTheScreen();
  expect(screen.getByText('Fault')).toHaveStyle({ color: COLOURS.alarm });
});

test('a plant’s card names its faulty equipment until the fault clears, acknowledged or not', async () => {
  const fields = { kind: 'equipment_fault', parameterId: null, parameterName: 'Compressor 1' };
  const alert = server.acknowledge(server.openAlert(server.parameters[0], fields), server.users.admin);
  await renderApp('viewer');
  expect(button('Equipment fault: Compressor 1')).toBeOnTheScreen();
  await happen(() => server.resolve(alert));
  expect(screen.queryByText(/^Equipment fault/)).toBeNull();
});
