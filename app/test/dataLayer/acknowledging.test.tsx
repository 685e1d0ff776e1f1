import { HOUR, LIMITS, SECOND, toIso } from '@biogas/core';
import {
  useAcknowledge,
  useAlert,
  useNotice,
  useSessionStage,
  useSignIn,
  useSignOut,
  useWaitingAcknowledgements,
  useWaitingCount,
} from '../../lib/hooks/data';
import { device, happen, pass, refusal, renderData, server, signInAs } from '../support';

const ACKNOWLEDGE = 'POST /alerts/acknowledge';

let alerts;
let app;

function useApp() {
  return {
    stage: useSessionStage(),
    first: useAlert(alerts[0].id).data,
    firstWaiting: useWaitingAcknowledgements().get(alerts[0].id) ?? null,
    waiting: useWaitingCount(),
    notice: useNotice().notice,
    acknowledge: useAcknowledge(),
    signIn: useSignIn(),
    signOut: useSignOut(),
  };
}

const acknowledge = (alert, note?) =>
  happen(() => app.result.current.acknowledge.mutateAsync({ alerts: [alert].flat(), note }));
const notesOf = (alert) => alert.timeline.filter(({ type }) => type === 'acknowledged').map(({ note }) => note);

async function acknowledgeOffline(...notes) {
  await happen(() => server.setLink('cut'));
  for (const [index, note] of notes.entries()) await acknowledge(alerts[index], note);
}

async function reconnect() {
  server.setLink('up');
  await pass(30 * SECOND);
}

beforeEach(async () => {
  const methane = server.addParameter(server.addPlant());
  alerts = [1, 2, 3].map(() => server.openAlert(methane));
  app = await renderData(useApp, 'operator');
});

test('online, an acknowledgement shows with its name and note', async () => {
  await acknowledge(alerts[0], '  Membrane check ');
  expect(app.result.current).toMatchObject({
    first: { state: 'acknowledged', ackByName: 'Otto Operator', ackNote: 'Membrane check' },
    firstWaiting: null,
  });
});

test('offline, it waits and the alert stays open; a second tap adds nothing', async () => {
  await acknowledgeOffline('Membrane check');
  await acknowledge(alerts[0], 'Membrane check');
  expect(app.result.current).toMatchObject({
    first: { state: 'open' },
    firstWaiting: { note: 'Membrane check' },
    waiting: 1,
  });

  await reconnect();
  expect(app.result.current).toMatchObject({ first: { state: 'acknowledged' }, waiting: 0 });
  expect(notesOf(alerts[0])).toEqual(['Membrane check']);
});

test('three are queued and the app dies after the server takes the first: all apply once, in order', async () => {
  await acknowledgeOffline('one', 'two', 'three');
  let killed = false;
  server.on(ACKNOWLEDGE, ({ usual }) => {
    const answer = usual();
    return killed ? answer : new Promise(() => {});
  });
  server.setLink('up');
  while (notesOf(alerts[0]).length === 0) await pass(SECOND);
  app.unmount();
  killed = true;

  app = await renderData(useApp);
  expect(alerts.map(notesOf)).toEqual([['one'], ['two'], ['three']]);
  const sent = server.calls.filter(({ route }) => route.endsWith('/acknowledge'));
  expect(sent.map(({ body }) => body.note)).toEqual(['one', 'one', 'two', 'three']);
  expect(app.result.current.waiting).toBe(0);
});

test('when a colleague was first, the sender is told who, and the note is kept', async () => {
  await acknowledgeOffline('On my way');
  server.acknowledge(alerts[0], server.users.admin);
  await reconnect();
  expect(app.result.current.notice.text).toMatch(/^Ada Admin acknowledged “Northfield: Methane below 96\s%” first/);
  expect(app.result.current.first.timeline.at(-1).note).toBe('On my way');
});

test('several are one entry, which answers only those and passes over one that has gone', async () => {
  await happen(() => server.setLink('cut'));
  await acknowledge(alerts, 'Compressor trip');
  expect(app.result.current.waiting).toBe(1);
  const later = server.openAlert(server.parameters[0]);
  server.alerts = server.alerts.filter((alert) => alert !== alerts[1]);
  await reconnect();
  expect([...alerts, later].map(notesOf)).toEqual([['Compressor trip'], [], ['Compressor trip'], []]);
  expect(server.callsTo(ACKNOWLEDGE)).toHaveLength(1);
  expect(app.result.current.waiting).toBe(0);
});

test('more than one call may carry are all answered', async () => {
  const many = Array.from({ length: LIMITS.alertsPerAcknowledgement + 1 }, () =>
    server.openAlert(server.parameters[0]),
  );
  await acknowledge(many);
  expect(many.filter(({ state }) => state !== 'acknowledged')).toEqual([]);
});

test('the time of the tap goes by the server’s clock, though the phone’s is wrong', async () => {
  jest.setSystemTime(Date.now() - 5 * HOUR);
  const tappedAt = toIso(server.now() + SECOND / 2);
  await acknowledgeOffline('one');
  await pass(2 * HOUR);
  await reconnect();
  expect(server.callsTo(ACKNOWLEDGE)[0].body.tappedAt).toBe(tappedAt);
});

test.each([
  ['a refusal', () => Promise.reject(refusal(403)), /^Not permitted\. “Northfield: .*” was not acknowledged/],
  ['an alert that is gone', () => ({ items: [] }), /^The alert is gone/],
])('%s drops that entry with a notice, and the next is sent', async (_name, answer, text) => {
  await acknowledgeOffline('one', 'two');
  server.on(ACKNOWLEDGE, ({ body, usual }) => (body.ids[0] === alerts[0].id ? answer() : usual()));
  await reconnect();
  expect(app.result.current).toMatchObject({
    waiting: 0,
    notice: { tone: 'error', text: expect.stringMatching(text) },
  });
  expect(alerts.map(notesOf)).toEqual([[], ['two'], []]);
});

test.each([
  ['a 429', () => Promise.reject(refusal(429))],
  ['a 503', () => Promise.reject(refusal(503))],
  ['a Wi-Fi login page', () => '<html>Welcome</html>'],
  ['a proxy’s own 403', () => Promise.reject({ status: 403, data: 'Blocked' })],
  ['a proxy’s own 401', () => Promise.reject({ status: 401, data: 'Who are you?' })],
])('%s keeps the entry, which is sent later', async (_name, answer) => {
  let failing = true;
  server.on(ACKNOWLEDGE, ({ usual }) => (failing ? answer() : usual()));
  await acknowledge(alerts[0], 'one');
  expect(app.result.current).toMatchObject({ stage: 'ready', waiting: 1 });
  failing = false;
  await pass(15 * SECOND);
  expect(notesOf(alerts[0])).toEqual(['one']);
});

test('after a 401 it waits for the same account', async () => {
  await acknowledgeOffline('one');
  server.endSessions();
  await reconnect();
  expect(app.result.current.stage).toBe('signedOut');

  await signInAs('admin', app.result.current.signIn);
  expect(app.result.current.waiting).toBe(0);
  await happen(() => app.result.current.signOut.mutateAsync());
  expect(notesOf(alerts[0])).toEqual([]);

  await signInAs('operator', app.result.current.signIn);
  expect(alerts[0]).toMatchObject({ ackByName: 'Otto Operator', ackNote: 'one' });
});

test('signing out by choice discards what is waiting', async () => {
  await acknowledgeOffline('one');
  await happen(() => app.result.current.signOut.mutateAsync());
  server.setLink('up');
  await signInAs('operator', app.result.current.signIn);
  expect(app.result.current).toMatchObject({ stage: 'ready', waiting: 0, first: { state: 'open' } });
});

test('a note that is too long, or storage that is full, is refused at once', async () => {
  await expect(acknowledge(alerts[0], 'x'.repeat(1001))).rejects.toMatchObject({
    fields: { note: expect.any(String) },
  });
  device.storageFull = true;
  await expect(acknowledge(alerts[0])).rejects.toThrow('could not be saved');
  expect(app.result.current.waiting).toBe(0);
});
