import { floorTo, MINUTE, SECOND } from '@biogas/core';
import { render } from '@testing-library/react-native';
import { memo } from 'react';
import {
  DataProvider,
  useDashboard,
  useHistories,
  useLiveValue,
  useParameters,
  usePlant,
  usePlants,
  useSparkline,
} from '../../lib/hooks/data';
import { happen, holdAnswer, pass, renderData, server, storeSession } from '../support';

let plant;
let methane;

beforeEach(() => {
  plant = server.addPlant();
  methane = server.addParameter(plant);
});

function useMethane() {
  const parameters = useParameters(plant.id);
  return { plant: usePlant(plant.id), parameters, value: useLiveValue(parameters.data?.[0]) };
}

describe('a live value', () => {
  test('follows readings with its level, and brings the plant online', async () => {
    const { result } = await renderData(useMethane, 'operator');
    expect(result.current.plant.data).toMatchObject({ status: 'offline', hasReported: false });

    for (const [value, level] of [
      [97.4, 'optimal'],
      [95.5, 'warning'],
      [93, 'alarm'],
    ]) {
      await happen(() => server.postReading(methane, value));
      expect(result.current.value).toMatchObject({ current: value, level, age: null });
    }
    expect(result.current.plant.data).toMatchObject({ status: 'online', hasReported: true });
  });

  test('turns grey after five minutes while other readings keep the plant online', async () => {
    const pressure = server.addParameter(plant, { kind: 'pressure' });
    server.postReading(methane, 97.4);
    const { result } = await renderData(useMethane, 'operator');
    await pass(4 * MINUTE + 55 * SECOND);
    await happen(() => server.postReading(pressure, 97));
    expect(result.current.value.current).toBe(97.4);

    await pass(6 * SECOND);
    expect(result.current.value).toMatchObject({ current: null, level: null, age: '5 min', latest: { value: 97.4 } });
    expect(result.current.plant.data.status).toBe('online');
  });

  test('is grey at once when its reading is bad', async () => {
    const { result } = await renderData(useMethane, 'operator');
    await happen(() => server.postReading(methane, 97.4, { quality: 'bad' }));
    expect(result.current.value).toMatchObject({ current: null, level: null, latest: { quality: 'bad' } });
  });

  test('of a slow analyser lasts twice its interval', async () => {
    methane.intervalMin = 15;
    server.postReading(methane, 97.4, { at: server.now() - 29 * MINUTE });
    const { result } = await renderData(useMethane, 'operator');
    expect(result.current.value.current).toBe(97.4);
    await pass(61 * SECOND);
    expect(result.current.value.current).toBeNull();
  });

  test('stamped in the future gives way to a correct one, whichever way each arrives', async () => {
    server.postReading(methane, 97, { at: server.now() + 4 * MINUTE });
    const { result } = await renderData(useMethane, 'operator');
    const release = holdAnswer('GET /plants/:id/parameters');
    await happen(() => void result.current.parameters.refetch());
    await happen(() => server.postReading(methane, 90));
    await happen(release);
    expect(result.current.value.current).toBe(90);

    await happen(() => server.postReading(methane, 97, { at: server.now() + 4 * MINUTE }));
    await happen(() => server.setLink('cut'));
    server.postReading(methane, 91);
    server.setLink('up');
    await pass(3 * SECOND);
    expect(result.current.value.current).toBe(91);
  });
});

describe('a plant’s status', () => {
  test('ages by itself, and stays what it was while the app is out of touch', async () => {
    server.postReading(methane, 97.4);
    const { result } = await renderData(useMethane, 'operator');
    await pass(6 * MINUTE);
    expect(result.current.plant.data).toMatchObject({ status: 'stale', statusKnown: true });

    await happen(() => server.setLink('cut'));
    await pass(25 * MINUTE);
    expect(result.current.plant.data).toMatchObject({ status: 'stale', statusKnown: false });
  });

  test('stays unknown after a reconnect until the server has said', async () => {
    server.postReading(methane, 97.4);
    const { result } = await renderData(useMethane, 'operator');
    await happen(() => server.setLink('cut'));
    await pass(40 * MINUTE);
    server.postReading(methane, 97.4);
    const release = holdAnswer('GET /plants');
    server.setLink('up');
    while (server.live.openCount() === 0) await pass(SECOND);
    expect(result.current.plant.data.statusKnown).toBe(false);
    await happen(release);
    expect(result.current.plant.data).toMatchObject({ status: 'online', statusKnown: true });
  });

  test('ages from its newest reading, though an older answer arrives after it', async () => {
    server.postReading(methane, 97.4, { at: server.now() - 4 * MINUTE });
    const { result } = await renderData(useMethane, 'operator');
    const release = holdAnswer('GET /plants');
    await happen(() => void result.current.plant.refetch());
    await happen(() => server.postReading(methane, 97.5));
    await happen(release);
    await pass(2 * MINUTE);
    expect(result.current.plant.data.status).toBe('online');
  });

  test('is not overwritten by an older answer', async () => {
    const { result } = await renderData(useMethane, 'operator');
    const release = holdAnswer('GET /plants');
    await happen(() => void result.current.plant.refetch());
    await happen(() => server.postReading(methane, 97.4));
    server.on('GET /plants', () => new Promise(() => {}));
    await happen(release);
    expect(result.current.plant.data.status).toBe('online');
    expect(result.current.value.current).toBe(97.4);
  });
});

test('only the plant on screen has all its readings sent, and coming back to it shows no old value as live', async () => {
  const pressure = server.addParameter(plant, { kind: 'pressure' });
  [methane, pressure].forEach((parameter) => server.postReading(parameter, 97));
  let isOpen = false;
  const app = await renderData(() => {
    const parameters = useParameters(isOpen ? plant.id : undefined).data;
    return { card: useLiveValue(usePlants().data?.[0].purityParameter), row: useLiveValue(parameters?.[1]) };
  }, 'operator');
  const show = (open) => happen(() => app.rerender((isOpen = open)));
  expect(server.live.valuesFor()).toEqual([]);
  await show(true);
  await happen(() => server.postReading(pressure, 98));
  expect(app.result.current.row.current).toBe(98);

  await show(false);
  await pass(31 * SECOND);
  expect(server.live.valuesFor()).toEqual([]);
  await happen(() => [methane, pressure].forEach((parameter) => server.postReading(parameter, 90)));
  expect(app.result.current.card.current).toBe(90);

  const release = holdAnswer('GET /plants/:id/parameters');
  await show(true);
  expect(app.result.current.row).toMatchObject({ current: null, latest: { value: 98 } });
  await happen(release);
  expect(app.result.current.row.current).toBe(90);
});

test('a sparkline joins the fetched hour to the readings since, and moves on without them', async () => {
  const from = floorTo(server.now(), MINUTE) - 60 * MINUTE;
  const minutes = [...Array(59).fill(null), [96, 97], [97, 97]];
  server.on('GET /plants/:id/sparklines', () => ({
    from: new Date(from).toISOString(),
    series: [{ parameterId: methane.id, minutes }],
  }));
  const { result } = await renderData(() => useSparkline(methane), 'operator');
  await happen(() => server.postReading(methane, 95));
  await happen(() => server.postReading(methane, 10, { quality: 'bad' }));
  expect(result.current.from).toBe(from);
  expect(result.current.minutes.slice(-2)).toEqual([
    [96, 97],
    [95, 97],
  ]);

  await pass(3 * MINUTE);
  expect(result.current.minutes.slice(-3)).toEqual([[95, 97], null, null]);
});

test('a sparkline fills in once a backlog has arrived', async () => {
  const { result } = await renderData(() => useSparkline(methane), 'operator');
  const from = new Date(floorTo(server.now(), MINUTE) - 10 * MINUTE).toISOString();
  server.on('GET /plants/:id/sparklines', () => ({ from, series: [{ parameterId: methane.id, minutes: [[93, 94]] }] }));
  await happen(() => server.live.emit({ type: 'changed', plantId: plant.id, topic: 'backlog' }));
  await pass(4 * SECOND);
  expect(result.current.minutes).toContainEqual([93, 94]);

  server.calls = [];
  for (let posts = 0; posts < 12; posts++) {
    server.live.emit({ type: 'changed', plantId: plant.id, topic: 'backlog' });
    await pass(5 * SECOND);
  }
  expect(server.callsTo(`GET /plants/${plant.id}/sparklines`)).toHaveLength(2);
});

test('an open chart of a span that is over fills in after a backlog', async () => {
  const request = { plantId: plant.id, parameterId: methane.id, from: 0, to: server.now() - MINUTE };
  const { result } = await renderData(() => useHistories([request])[0].data, 'operator');
  expect(result.current.points).toEqual([]);
  server.postReading(methane, 93, { at: server.now() - 10 * MINUTE });
  server.live.emit({ type: 'changed', plantId: plant.id, topic: 'backlog' });
  await pass(4 * SECOND);
  expect(result.current.points).toMatchObject([{ min: 93 }]);
});

test('among 200 rows, one reading redraws one, and the clock redraws none', async () => {
  const parameters = [methane, ...Array.from({ length: 199 }, () => server.addParameter(plant, { kind: 'custom' }))];
  parameters.forEach((parameter) => server.postReading(parameter, 97));
  const drawn = jest.fn();
  const Row = memo(function Row({ parameter }) {
    drawn(parameter.id, useLiveValue(parameter).current, useSparkline(parameter));
    return null;
  });
  function List() {
    drawn('list', usePlant(plant.id));
    return useParameters(plant.id).data?.map((parameter) => <Row key={parameter.id} parameter={parameter} />);
  }
  await storeSession('operator');
  render(
    <DataProvider>
      <List />
    </DataProvider>,
  );
  await pass(SECOND);
  expect(server.callsTo(`GET /plants/${plant.id}/sparklines`).length).toBeLessThan(4);

  drawn.mockClear();
  await happen(() => server.postReading(parameters[7], 98));
  await pass(40 * SECOND);
  expect(drawn.mock.calls).toEqual([[parameters[7].id, 98, expect.anything()]]);
});

test('an open dashboard follows a stream of readings with few calls', async () => {
  const { result } = await renderData(() => useDashboard(plant.id, '24h'), 'operator');
  server.calls = [];
  server.dashboard.efficiencyPct = 91;
  for (let count = 0; count < 20; count++) await happen(() => server.postReading(methane, 97));
  expect(result.current.data.efficiencyPct).toBe(91);
  expect(server.callsTo(`GET /plants/${plant.id}/dashboard`)).toHaveLength(3);
});

describe('a `changed` message', () => {
  test('brings a colleague’s edit', async () => {
    const { result } = await renderData(useMethane, 'operator');
    await happen(() => server.postReading(methane, 97));
    methane.optMin = 98;
    await happen(() => server.live.emit({ type: 'changed', topic: 'plant', plantId: plant.id }));
    expect(result.current.value.level).toBe('warning');
  });

  test('subscribes to a plant that has become visible, and drops one that has gone', async () => {
    const member = server.users.operator.member;
    member.plantIds = [server.addPlant().id];
    const { result } = await renderData(useMethane, 'operator');
    const assign = (plantIds) =>
      happen(() => {
        member.plantIds = plantIds;
        server.live.emit({ type: 'changed', topic: 'organisation', plantId: null });
      });

    await assign([plant.id]);
    await happen(() => server.postReading(methane, 97.4));
    expect(result.current.value.current).toBe(97.4);

    await assign([server.plants[1].id]);
    expect(result.current.plant).toMatchObject({ data: undefined, error: { status: 404 } });
  });
});
