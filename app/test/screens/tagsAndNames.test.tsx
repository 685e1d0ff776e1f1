import { floorTo, HOUR, MINUTE, toIso } from '@biogas/core';
import { screen } from '@testing-library/react-native';
import { useLiveStore } from '../../lib/stores/live/liveStore';
import { happen, pass, renderApp, server } from '../support';
import { button, tap, type } from './controls';

test('a changed tag asks about earlier readings, and the former tag’s values leave the sparkline', async () => {
  const plant = server.addPlant({ droppedTag: 'T201' });
  const methane = server.addParameter(plant, { tag: 'AT001' });
  server.unmappedTags = [{ tag: 'AT101', lastValue: 97.4, lastSeenAt: toIso(server.now()) }];
  server.on('GET /plants/:id/sparklines', () => {
    const value = methane.tag === 'AT001' ? 55 : 97.4;
    const from = toIso(floorTo(server.now() - HOUR, MINUTE));
    return { from, series: [{ parameterId: methane.id, minutes: Array(61).fill([value, value]) }] };
  });
  await renderApp('admin');
  await tap(/^Northfield/);
  await tap('Plant set-up');
  expect(screen.getByText(/no room for others, such as T201/)).toBeOnTheScreen();
  await tap(/^Methane/);
  await tap(/^AT101/);
  await tap('Leave them out', 'radio');
  await tap('Save');
  await pass();
  expect(server.callsTo(`PATCH /parameters/${methane.id}`)[0].body).toEqual({ tag: 'AT101', keepHistory: false });
  const { minutes } = useLiveStore.getState().plants[plant.id].trails[methane.id];
  expect(new Set(minutes.flat())).toEqual(new Set([97.4]));
});

test('namesakes show with their site code or tag, and are edited under their own name', async () => {
  server.addPlant();
  const plant = server.addPlant({ siteCode: 'BM-02' });
  const [, second] = ['PT1', 'PT2'].map((tag) =>
    server.addParameter(plant, { kind: 'pressure', name: 'Pressure', tag }),
  );
  server.openAlert(second);
  await renderApp('admin');
  expect(button(/^Acknowledge .* at Northfield \(BM-02\)/)).toBeOnTheScreen();
  await tap(/^BM-02 ·/);
  expect(button(/^Pressure \(PT2\)/)).toBeOnTheScreen();
  await tap('Plant set-up');
  await tap(/^Edit plant/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Northfield');
  await tap('Back');
  await tap(/^Pressure \(PT2\)/);
  expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('');
  await type('Optimal min', '97');

  const gone = { status: 404, data: { error: { code: 'not_found', message: 'Not found' } } };
  server.on('GET /plants/:id/parameters', () => Promise.reject(gone));
  await happen(() => server.live.emit({ type: 'changed', topic: 'plant', plantId: plant.id }));
  expect(screen.getByText('It was deleted, or you no longer have access to it.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
