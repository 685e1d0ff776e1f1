import { DAY, HOUR, MINUTE, SECOND } from '@biogas/core';
import { describe, expect, it } from 'vitest';
import { iso } from '../support';
import { night, times } from './night';

// Outages, wrong clocks and people's actions together, judged by what reaches the phone.

const SECOND_TRIP = expect.stringContaining('reached 0.2');

describe.each([0, 10 * SECOND, 4 * MINUTE, -6 * MINUTE])('with a gateway %d ms ahead, a second trip wakes', (lead) => {
  async function tripped() {
    const scene = await night({ lead });
    await scene.post(0.5);
    await scene.post(0.5, MINUTE);
    return { ...scene, from: scene.server.now() };
  }
  async function expectWoken({ post, woken, criticals }) {
    for (const ms of [SECOND, 30 * SECOND]) await post(0.2, ms);
    expect(woken().at(-1)).toEqual(SECOND_TRIP);
    const [first, second] = await criticals();
    expect([first.startedAt <= first.ackAt, second.state]).toEqual([true, 'open']);
  }

  it('when it is in a backlog that follows the live value', async () => {
    const scene = await tripped();
    await scene.acknowledgeAll();
    await scene.post(0.2, 15 * MINUTE);
    await scene.backlog(scene.from, [...times(10, 14), ...times(4, 0.2)]);
    await expectWoken(scene);
  });

  it('when it is in a short backlog, in order', async () => {
    const scene = await tripped();
    await scene.acknowledgeAll();
    await scene.server.advance(3 * MINUTE);
    await scene.backlog(scene.from, [...times(5, 14), 0.2], 30 * SECOND);
    await expectWoken(scene);
  });

  it('when the first was acknowledged offline', async () => {
    const scene = await tripped();
    const ids = (await scene.unanswered()).map(({ id }) => id);
    for (const value of [14, 14, 14, 0.2, 0.2]) await scene.post(value, MINUTE);
    await scene.operator.post('/alerts/acknowledge', { ids, tappedAt: iso(scene.from) });
    await expectWoken(scene);
  });
});

it.each([false, true])('an alert acknowledged as over answers no later dip (live first: %s)', async (liveFirst) => {
  const { server, post, backlog, acknowledgeAll, unanswered, woken } = await night();
  await post(0.5);
  await post(14, MINUTE);
  const from = server.now();
  await server.advance(6 * MINUTE);
  await acknowledgeAll();
  await server.advance(10 * MINUTE);
  if (liveFirst) await post(0.2);
  await backlog(from, [...times(3, 14), ...times(12, 0.2)]);
  await post(0.2, MINUTE);
  expect([woken().at(-1), (await unanswered()).length]).toEqual([SECOND_TRIP, 1]);
});

it('a separate dip behind an alert that was resolved by hand has its own', async () => {
  const { server, operator, post, backlog, criticals } = await night();
  await post(9);
  const from = server.now();
  await server.advance(25 * MINUTE);
  await operator.post(`/alerts/${(await criticals())[0].id}/resolve`);
  await post(14, MINUTE);
  await backlog(from, [...times(12, 14), 0.1, ...times(12, 14)]);
  expect(await criticals()).toMatchObject([{ peakValue: 9 }, { peakValue: 0.1, needsAttention: true }]);
});

describe('a late reading undoes no real alert', () => {
  it('after its rule’s delay has been made longer', async () => {
    const { post, setDelay, criticals } = await night();
    await post(0.5);
    const [{ id }] = await criticals();
    await setDelay(30);
    await post(0.5, MINUTE);
    await post(0.5, SECOND, -20 * SECOND);
    expect(await criticals()).toMatchObject([{ id, state: 'open' }]);
  });

  it('that a tightened limit is about to open', async () => {
    const { admin, plant, pressure, post, setDelay, unanswered } = await night({ fields: { intervalMin: 60 } });
    await plant.parameter('OTHER');
    await setDelay(15);
    await post({ P: 5, OTHER: 1 });
    await post({ P: 5, OTHER: 1 }, 20 * MINUTE);
    await post({ OTHER: 1 }, 6 * MINUTE);
    await admin.patch(`/parameters/${pressure.id}`, { alarmMin: 11 });
    await post(5, SECOND, -15 * MINUTE);
    await post({ OTHER: 1 }, 10 * MINUTE);
    expect(await unanswered()).toMatchObject([{ low: 11, state: 'open' }]);
  });

  it('that a former tag raised', async () => {
    const { server, admin, pressure, post, criticals } = await night();
    for (const P of [14, 0.5, 14, 14]) await post({ P, Q: 13 }, 4 * MINUTE);
    await admin.patch(`/parameters/${pressure.id}`, { tag: 'Q' });
    await post({ Q: 13 }, SECOND, -7 * MINUTE);
    await server.advance();
    expect(await criticals()).toMatchObject([{ peakValue: 0.5 }]);
  });

  it('that two gateways with different clocks raised', async () => {
    const { server, plant, post, setDelay, criticals } = await night();
    await setDelay(3);
    for (const P of [...times(8, 14), ...times(8, 0.5), ...times(12, 14)]) {
      await server.settleAlerts(30 * SECOND);
      for (const skew of [4 * MINUTE + 7, -SECOND]) await plant.send({ P }, server.now() + skew);
    }
    await post(0.5, SECOND, -7 * MINUTE);
    expect(await criticals()).toMatchObject([{ state: 'resolved', late: false }]);
  });
});

describe('nobody is woken', () => {
  it('by a two-day backlog over a link that takes 35 s for each piece', async () => {
    const { server, plant, woken } = await night();
    const from = server.now() - 2 * DAY;
    const rows = times(288).map((_, step) => [
      from + step * 10 * MINUTE,
      { P: step % 12 > 3 && step % 12 < 10 ? 0.5 : 14 },
    ]);
    for (let start = 0; start < rows.length; start += 10) {
      await plant.sendAll(rows.slice(start, start + 10));
      await server.advance(35 * SECOND);
    }
    expect(woken()).toEqual([]);
  });

  it('by a piece of a backlog that ends in a dip, and seems to carry a live one past its delay', async () => {
    const { server, post, backlog, setDelay, woken, criticals } = await night();
    await setDelay(15);
    await post(14);
    const from = server.now();
    await post(9, 28 * MINUTE);
    await backlog(from, [...times(4, 14), 9]);
    await backlog(from + 5 * MINUTE, times(22, 14));
    await post(14, MINUTE);
    expect([woken(), await criticals()]).toEqual([[], []]);
  });

  it('by an hourly analyser’s excursion that ended within its backlog', async () => {
    const { server, backlog, woken } = await night({ fields: { intervalMin: 60 } });
    await backlog(server.now() - 3 * HOUR, [14, 0.5, 14, 14], 45 * MINUTE);
    await server.advance(3 * MINUTE);
    expect(woken()).toEqual([]);
  });

  it('by two stragglers ten minutes apart', async () => {
    const { post, woken } = await night();
    await post(14);
    await post(14, SECOND, -3 * MINUTE);
    await post(14, 10 * MINUTE, -12 * MINUTE);
    expect(woken()).toEqual([]);
  });

  it.each([
    [null, (server) => server.restart(28 * MINUTE)],
    [60, (server) => server.advance(3 * HOUR)],
  ])('by a sensor that reports every %s minutes, once the server has been away', async (intervalMin, beAway) => {
    const { server, plant, post, criticals } = await night({ fields: { intervalMin }, noticesJumps: true });
    await plant.parameter('OTHER');
    await post({ P: 14, OTHER: 1 });
    await post({ OTHER: 1 }, 3 * MINUTE);
    await beAway(server);
    for (let minute = 0; minute < (intervalMin ? 10 : 2); minute += 1) await post({ OTHER: 1 }, MINUTE);
    expect(await criticals()).toEqual([]);
  });

  it('by a steady tag that lags behind five which keep changing', async () => {
    const { server, plant, post, backlog, woken } = await night();
    const tags = [...'ABCDE'];
    for (const tag of tags) await plant.parameter(tag);
    for (const value of [97.1, 97.2]) await post(Object.fromEntries(tags.map((tag) => [tag, value])));
    await backlog(server.now() - 45 * MINUTE, times(40, 14));
    for (let round = 0; round < 10; round += 1) {
      await post({ A: 97.2 });
      await post(14, SECOND, -4 * MINUTE);
    }
    expect(woken()).toEqual([]);
  });
});

it('a spike that another request overtook on the way still wakes', async () => {
  const { post, woken } = await night();
  await post(14);
  await post(0.2, SECOND, -5 * SECOND);
  expect(woken()).toEqual([SECOND_TRIP]);
});

describe('a mute', () => {
  it.each([
    ['that has been ended stays so', true, 1],
    ['that is in force stays so', false, 0],
  ])('%s when the server’s clock steps back', async (_, isEnded, count) => {
    const { server, admin, plant, post, mute, woken } = await night();
    const { id } = await mute(DAY);
    await post(14, isEnded ? 2 * HOUR : SECOND);
    if (isEnded) await admin.delete(`/mutes/${id}`);
    await server.advance(-HOUR);
    await post(0.5);
    expect([woken().length, (await plant.read()).mutes.length]).toEqual([count, 1 - count]);
  });

  it('does not reach past its end for a gateway whose clock is slow', async () => {
    const { server, post, mute, criticals } = await night({ lead: -12 * MINUTE });
    await mute(20 * MINUTE);
    await post(0.5, 21 * MINUTE);
    await post(14, MINUTE);
    await server.advance(5 * MINUTE);
    expect(await criticals()).toMatchObject([{ state: 'resolved', muted: false, needsAttention: true }]);
  });
});

it.each([false, true])('a mute that ran out stays ended when the clock steps back (restart: %s)', async (restart) => {
  const { server, plant, mute, post, woken } = await night();
  await mute(20 * MINUTE);
  await post(14, 25 * MINUTE);
  await (restart ? server.restart(-2 * HOUR) : server.advance(-2 * HOUR));
  await post(0.5);
  expect([woken().length, (await plant.read()).mutes]).toEqual([1, []]);
  await mute(HOUR);
  expect(await plant.alerts()).toMatchObject([{ muted: true }, { muted: true }]);
});

it('a mute that ran out while the server was down wakes nobody for what the backlog shows to be over', async () => {
  const { server, mute, post, backlog, told } = await night();
  await mute(HOUR);
  await post(0.5);
  const from = server.now();
  await server.restart(2 * HOUR);
  await server.advance(5 * SECOND);
  await backlog(from, times(120, 14));
  await post(14, 3 * MINUTE);
  expect(told()).toEqual([]);
});

it('the server’s own downtime does not count as a run of refused readings, but a real run does', async () => {
  const { server, post, told, woken } = await night();
  await post(14);
  await post({ P: 'n/a' });
  await server.restart(6 * MINUTE);
  await post({ P: 'n/a' });
  expect(told()).toEqual([]);
  await post({ P: 'n/a' }, 2 * MINUTE);
  expect(woken()).toEqual([expect.stringContaining('refused')]);
});

it('an acknowledged alert says whether its value is back in range, for as long as it lasts', async () => {
  const { post, acknowledgeAll, criticals } = await night();
  await post(0.5);
  await acknowledgeAll();
  const seen = [];
  for (const [value, ms] of [
    [1, SECOND],
    [14, SECOND],
    [1, SECOND],
    [14, SECOND],
    [14, 6 * MINUTE],
  ]) {
    await post(value, ms);
    seen.push(...(await criticals()).map(({ state, backInRange }) => (backInRange ? 'back' : state)));
  }
  expect(seen).toEqual(['acknowledged', 'back', 'acknowledged', 'back', 'resolved']);
});

it.each([
  ['green', 14, 4, {}, []],
  ['amber, within its deadband', 10.3, 30, { deadband: 0.5 }, [expect.stringMatching(/^Warning/)]],
])(
  'a mute that ends over a value that is %s wakes nobody, until it is out again',
  async (_, value, minutes, fields, warnings) => {
    const { mute, post, told, woken } = await night({ fields });
    await mute(minutes * MINUTE);
    await post(0.5);
    for (const ms of [SECOND, minutes * MINUTE - SECOND]) await post(value, ms);
    expect(told()).toEqual(warnings);
    await post(0.5);
    expect(woken()).toHaveLength(1);
  },
);

it('a critical alert from a backlog, of which nobody was told, does not silence a value that is still amber', async () => {
  const { server, setDelay, post, backlog, told } = await night({ fields: { deadband: 0.5 } });
  await setDelay(2);
  await post(14);
  const from = server.now();
  await post(10.3, 20 * MINUTE);
  await backlog(from, [...times(10, 5), ...times(9, 10.3)]);
  await post(10.3, MINUTE);
  expect(told()).toEqual([expect.stringMatching(/^Warning/)]);
});

it('a piece of a backlog that ends inside a short dip wakes nobody before the next is in', async () => {
  const { server, setDelay, post, backlog, told } = await night();
  await setDelay(1);
  await post(14);
  const from = server.now();
  await post(14, 10 * MINUTE);
  await backlog(from, [...times(31, 14), ...times(5, 5)], 10 * SECOND);
  await backlog(from + 6 * MINUTE, times(23, 14), 10 * SECOND);
  await post(14, MINUTE);
  expect(told()).toEqual([]);
});

it('a detector that always notifies takes one place in the tray, however often it trips', async () => {
  const { push, plant, post } = await night({ fields: { alwaysNotify: true } });
  for (const value of [11, 16, 11]) await post(value);
  const tags = push.sent.map(({ tag }) => tag);
  expect(tags).toEqual(times(3, tags[0]));
  expect(tags[0]).not.toContain(plant.id);
});
