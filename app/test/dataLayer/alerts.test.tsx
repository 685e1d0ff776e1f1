import { HOUR, LIMITS, MINUTE, SECOND, toIso } from '@biogas/core';
import { Vibration } from 'react-native';
import { useAlert, useAlertCounts, useAlerts, useAnnouncement, usePlants } from '../../lib/hooks/data';
import { useAlertStore } from '../../lib/stores/alerts/alertStore';
import { silenceContactAlarm } from '../../lib/stores/alerts/contactAlarm';
import { happen, holdAnswer, pass, renderData, server, setAppState, tapNotification } from '../support';

let methane;

beforeEach(() => {
  methane = server.addParameter(server.addPlant());
});

const ids = (alerts) => alerts.map(({ id }) => id);

function useInbox() {
  return {
    attention: useAlerts({ needsAttention: true }),
    resolved: useAlerts({ state: 'resolved' }).data,
    counts: useAlertCounts(),
    plants: usePlants().data,
  };
}

describe('the inbox', () => {
  test('moves an alert between lists as it changes, with its counts and timeline', async () => {
    const alert = server.openAlert(methane, { severity: 'critical' });
    const { result } = await renderData(() => ({ ...useInbox(), detail: useAlert(alert.id).data }), 'operator');
    expect(result.current).toMatchObject({ counts: { critical: 1 }, plants: [{ openAlerts: 1 }], resolved: [] });

    await happen(() => server.resolve(alert));
    expect(ids(result.current.attention.data)).toEqual([alert.id]);
    expect(result.current).toMatchObject({ resolved: [{ id: alert.id }], plants: [{ openAlerts: 0 }] });

    await happen(() => server.acknowledge(alert, server.users.admin, { note: 'Seen' }));
    expect(result.current).toMatchObject({ attention: { data: [] }, counts: { needsAttention: 0 } });
    expect(result.current.detail.timeline.at(-1)).toMatchObject({ byName: 'Ada Admin', note: 'Seen' });
  });

  test('lets no older answer undo an acknowledgement or hide a new alert', async () => {
    const first = server.openAlert(methane);
    const { result } = await renderData(useInbox, 'operator');
    const release = holdAnswer('GET /alerts');
    await happen(() => void result.current.attention.refetch());
    await happen(() => server.acknowledge(first, server.users.admin));
    const second = await happen(() => server.openAlert(methane));
    await happen(release);
    expect(ids(result.current.attention.data)).toEqual([second.id]);
  });

  test('pages, and puts a late alert in its place only once the pages reach it', async () => {
    const startedAt = (minutesAgo) => toIso(server.now() - minutesAgo * MINUTE);
    for (let ago = 70; ago > 0; ago--) server.openAlert(methane, { startedAt: startedAt(ago) });
    const { result } = await renderData(() => useAlerts(), 'operator');
    const late = await happen(() => server.openAlert(methane, { startedAt: startedAt(60.5), late: true }));
    expect(result.current.data).toHaveLength(50);
    expect(result.current.hasMore).toBe(true);

    await happen(() => result.current.loadMore());
    expect(result.current.data).toHaveLength(71);
    expect(ids(result.current.data).indexOf(late.id)).toBe(60);
    expect(result.current.hasMore).toBe(false);
  });

  test('takes a burst of 100 alerts with one write and one refetch', async () => {
    const { result } = await renderData(useInbox, 'operator');
    const written = jest.fn();
    const stop = useAlertStore.subscribe(written);
    server.calls = [];
    await happen(() => Array.from({ length: 100 }, () => server.openAlert(methane)));
    stop();
    expect(result.current.attention.data).toHaveLength(100);
    expect(result.current.counts.needsAttention).toBe(100);
    expect(server.calls.map(({ route }) => route).sort()).toEqual(['GET /plants']);
    expect(written).toHaveBeenCalledTimes(1);
  });

  test('keeps the highest revision, whichever way it moves the alert', async () => {
    const alert = server.openAlert(methane);
    const { result } = await renderData(useInbox, 'operator');
    const resolved = { ...(await happen(() => server.resolve(alert))) };
    await happen(() => server.update(alert, { resolvedAt: null, resolution: null }));
    await happen(() => server.publish(resolved, 'resolved'));
    expect(result.current.attention.data).toMatchObject([{ state: 'open', revision: 3 }]);
  });

  test('believes a server that was restored from a backup, though its revisions are lower', async () => {
    const alert = server.openAlert(methane);
    const backup = JSON.stringify(server.alerts);
    const { result } = await renderData(useInbox, 'operator');
    await happen(() => server.acknowledge(alert, server.users.admin));
    server.alerts = JSON.parse(backup);
    await happen(() => server.live.closeAll());
    await pass(3 * SECOND);
    expect(ids(result.current.attention.data)).toEqual([alert.id]);
  });

  test('drops every alert that ended during an outage, and one that a backlog deleted', async () => {
    const ending = [{}, { muted: true }, { ackAt: toIso(server.now()) }].map((fields) =>
      server.openAlert(methane, fields),
    );
    const deleted = server.openAlert(methane);
    const held = () => Object.keys(useAlertStore.getState().known);
    await renderData(useAlertCounts, 'operator');
    expect(held()).toHaveLength(4);
    await happen(() => server.setLink('cut'));
    ending.forEach((alert) => server.resolve(alert));
    server.setLink('up');
    await pass(3 * SECOND);
    expect(held()).toEqual([deleted.id]);

    server.alerts = [];
    await happen(() => server.live.emit({ type: 'changed', topic: 'plant', plantId: methane.plantId }));
    expect(held()).toEqual([]);
  });

  test('holds all that need attention, also beyond a page', async () => {
    for (let ago = LIMITS.alertsPerPage + 60; ago > 0; ago--)
      server.openAlert(methane, { startedAt: toIso(server.now() - ago * SECOND) });
    const { result } = await renderData(useInbox, 'operator');
    expect(result.current.attention.data).toHaveLength(560);
    await happen(() => result.current.attention.refetch());
    expect(result.current.counts.needsAttention).toBe(560);
  });

  test('loses the alerts of a plant that the member may no longer see', async () => {
    const alert = server.openAlert(methane);
    const { result } = await renderData(() => ({ ...useInbox(), detail: useAlert(alert.id) }), 'operator');
    server.users.operator.member.plantIds = [server.addPlant().id];
    await happen(() => server.live.emit({ type: 'changed', topic: 'organisation', plantId: null }));
    expect(result.current).toMatchObject({
      attention: { data: [] },
      detail: { data: undefined, error: { status: 404 } },
    });
  });
});

describe('the open app announces', () => {
  test('a new alert, with one vibration for a burst, until it is acknowledged', async () => {
    const { result } = await renderData(useAnnouncement, 'operator');
    const [critical, warning] = await happen(() => [
      server.openAlert(methane, { severity: 'critical' }),
      server.openAlert(server.addParameter(server.plants[0])),
    ]);
    expect(ids(result.current.alerts)).toEqual([critical.id, warning.id]);
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);

    await happen(() => server.acknowledge(critical, server.users.admin));
    expect(ids(result.current.alerts)).toEqual([warning.id]);
    await happen(() => result.current.dismiss());
    expect(result.current.alerts).toEqual([]);
  });

  test('a critical alert aloud, even straight after a warning', async () => {
    await renderData(useAnnouncement, 'operator');
    for (const severity of ['warning', 'warning', 'critical'])
      await happen(() => server.openAlert(methane, { severity }));
    expect(Vibration.vibrate).toHaveBeenCalledTimes(2);
  });

  test('an alert that opened while the socket was down, once', async () => {
    const { result } = await renderData(useAnnouncement, 'operator');
    await happen(() => server.setLink('cut'));
    const alert = server.openAlert(methane);
    await pass(HOUR);
    await happen(silenceContactAlarm);
    Vibration.vibrate.mockClear();
    server.setLink('up');
    await pass(31 * SECOND);
    expect(ids(result.current.alerts)).toEqual([alert.id]);

    await happen(() => server.live.closeAll());
    await pass(10 * SECOND);
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  test('no longer an alert that a colleague took while the socket was down', async () => {
    const { result } = await renderData(useAnnouncement, 'operator');
    const alert = await happen(() => server.openAlert(methane));
    await happen(() => server.setLink('cut'));
    server.acknowledge(alert, server.users.admin);
    expect(result.current.alerts).toHaveLength(1);
    server.setLink('up');
    await pass(3 * SECOND);
    expect(result.current.alerts).toEqual([]);
  });

  test('after a restart what opened meanwhile, but not what it had shown or what was tapped', async () => {
    server.openAlert(methane);
    const app = await renderData(useAnnouncement, 'operator');
    expect(app.result.current.alerts).toEqual([]);
    await happen(() => setAppState('background'));
    app.unmount();

    const missed = server.openAlert(methane);
    tapNotification(server.openAlert(methane).id);
    expect(ids((await renderData(useAnnouncement)).result.current.alerts)).toEqual([missed.id]);
  });

  test('the member’s own personal rule, but no colleague’s and no late alert', async () => {
    const { result } = await renderData(useAnnouncement, 'operator');
    await happen(() => server.openAlert(methane, { ownerId: server.users.admin.user.id }));
    await happen(() => server.openAlert(methane, { late: true, raisedAt: null }));
    expect(Vibration.vibrate).not.toHaveBeenCalled();
    const own = await happen(() => server.openAlert(methane, { ownerId: server.users.operator.user.id }));
    expect(ids(result.current.alerts)).toEqual([own.id]);
  });

  test('of a backlog only what is still open after 30 s', async () => {
    const { result } = await renderData(useAnnouncement, 'operator');
    const backlog = { startedAt: toIso(server.now() - HOUR), raisedAt: toIso(server.now() + 30 * SECOND) };
    const [passing, lasting] = await happen(() => [1, 2].map(() => server.openAlert(methane, backlog)));
    await happen(() => server.resolve(passing));
    expect(Vibration.vibrate).not.toHaveBeenCalled();
    await pass(25 * SECOND);
    expect(result.current.alerts).toEqual([]);
    await pass(5 * SECOND);
    expect(ids(result.current.alerts)).toEqual([lasting.id]);
  });

  test('at once an alert whose rule has a long delay', async () => {
    const { result } = await renderData(useAnnouncement, 'operator');
    await happen(() => server.postReading(methane, 95.5));
    await happen(() => server.openAlert(methane, { startedAt: toIso(server.now() - 20 * MINUTE) }));
    expect(result.current.alerts).toHaveLength(1);
  });

  test('no old alert when the list is fetched again', async () => {
    for (let ago = LIMITS.alertsPerPage + 5; ago > 0; ago--)
      server.openAlert(methane, { startedAt: toIso(server.now() - ago * MINUTE) });
    const { result } = await renderData(useAnnouncement, 'operator');
    await happen(() => server.setLink('cut'));
    server.acknowledge(server.alerts[0], server.users.admin);
    server.setLink('up');
    await pass(3 * SECOND);
    expect(result.current.alerts).toEqual([]);
  });
});
