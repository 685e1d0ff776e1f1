import { screen } from '@testing-library/react-native';
import { happen, newId, renderApp, server } from '../support';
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
      reportedAt: new Date().toISOString(),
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
