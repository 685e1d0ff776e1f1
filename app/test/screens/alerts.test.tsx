import { MINUTE, SECOND, toIso } from '@biogas/core';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { device, happen, pass, refusal, renderApp, server, tapNotification } from '../support';
import { button, tap, type } from './controls';

let methane;
beforeEach(() => {
  methane = server.addParameter(server.addPlant());
  server.postReading(methane, 95.5);
});

async function openInbox(user = 'operator') {
  await renderApp(user);
  await tap(/^Alerts/, 'tab');
  await pass(SECOND);
}

test('an alert is acknowledged in one tap, and the tab’s count follows', async () => {
  const alert = server.openAlert(methane);
  await openInbox();
  expect(screen.getByRole('tab', { name: 'Alerts, 1 needs attention' })).toBeOnTheScreen();
  await tap(/^Acknowledge Methane below 96/);
  await pass();
  expect(alert.ackByName).toBe('Otto Operator');
  expect(screen.getByLabelText('Alerts')).toBeOnTheScreen();
  expect(screen.getByText('1 acknowledged, still out of range')).toBeOnTheScreen();
  const muted = await happen(() => server.openAlert(methane, { muted: true }));
  expect(screen.getByText('1 acknowledged and 1 muted, still out of range')).toBeOnTheScreen();
  await happen(() => server.update(alert, { backInRange: true }, 'updated'));
  expect(screen.getByText('1 acknowledged and 1 muted, 1 still out of range')).toBeOnTheScreen();
  await happen(() => server.update(muted, { backInRange: true }, 'updated'));
  expect(screen.getByText('1 acknowledged and 1 muted, back in range')).toBeOnTheScreen();
  await happen(() => [alert, muted].map((one) => server.resolve(one)));
  expect(screen.getByText('Nothing needs attention')).toBeOnTheScreen();
});

test('an inbox that could not be refreshed says so, until Retry works', async () => {
  server.openAlert(methane);
  await openInbox();
  let failing = true;
  server.on('GET /alerts', ({ usual }) => (failing ? Promise.reject(refusal(500)) : usual()));
  await happen(() => server.live.emit({ type: 'changed', topic: 'plant', plantId: methane.plantId }));
  expect(screen.getByText('Alerts may be missing')).toBeOnTheScreen();
  failing = false;
  await tap('Retry');
  await pass();
  expect(screen.queryByText('Alerts may be missing')).toBeNull();
});

test('a double tap does not also acknowledge the alert that moves under the finger', async () => {
  const alerts = [server.openAlert(methane), server.openAlert(server.addParameter(server.addPlant()))];
  await openInbox();
  for (let taps = 0; taps < 2; taps += 1) {
    fireEvent.press(screen.getAllByRole('button', { name: /^Acknowledge / })[0]);
    await act(() => jest.advanceTimersByTimeAsync(200));
  }
  await pass();
  expect(alerts.filter(({ state }) => state === 'open')).toHaveLength(1);
});

test('a note is sent with the acknowledgement, even if a colleague gets there while it is typed', async () => {
  const alert = server.openAlert(methane);
  await openInbox();
  await tap(/^With note/);
  await type('Note (optional)', 'Membrane check');
  await happen(() => server.acknowledge(alert, server.users.admin));
  expect(screen.getAllByText('Acknowledged by Ada Admin')).toHaveLength(2);

  await tap('Acknowledge');
  expect(screen.getByText('Membrane check')).toBeOnTheScreen();
  expect(screen.getByText(/Ada Admin acknowledged .* first/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Note (optional)')).toBeNull();
});

test('offline, an acknowledgement waits and resolving is disabled', async () => {
  const alert = server.openAlert(methane);
  await openInbox();
  await tap(/^With note/);
  await happen(() => server.setLink('cut'));
  expect(button('Resolve')).toBeDisabled();
  await tap('Acknowledge');
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  expect(screen.queryByText('Acknowledged')).toBeNull();

  server.setLink('up');
  await pass(MINUTE);
  expect(alert.state).toBe('acknowledged');
  expect(screen.getByText('Acknowledged')).toBeOnTheScreen();
});

test('resolving says what will follow and keeps the typed note, and notes can be added afterwards', async () => {
  const alert = server.openAlert(methane, {
    delayMin: 15,
    ownerId: server.users.admin.user.id,
    ownerName: 'Ada Admin',
  });
  await openInbox();
  await tap(/^With note/);
  expect(screen.getByText('From Ada Admin’s personal rule')).toBeOnTheScreen();
  await type('Note (optional)', 'Analyser in service');
  await tap('Resolve');
  expect(screen.getByText(/still out of range.*delay of 15 min/)).toBeOnTheScreen();
  await happen(() => fireEvent.press(screen.getAllByRole('button', { name: 'Resolve' }).at(-1)));
  expect(alert).toMatchObject({ state: 'resolved', resolveNote: 'Analyser in service' });
  expect(screen.getByText('“Analyser in service”')).toBeOnTheScreen();

  await tap('Add note');
  await type('Note', 'Back at noon');
  let lost = true;
  server.on('POST /alerts/:id/notes', ({ usual }) => [usual(), lost && Promise.reject(refusal(504))].findLast(Boolean));
  await tap('Save note');
  lost = false;
  await tap('Save note');
  // Once in the summary, and once in the timeline.
  expect(screen.getAllByText('Note by Otto Operator')).toHaveLength(2);
  expect(screen.getByText('Back at noon')).toBeOnTheScreen();
});

test('what only a newer server knows shows in general words', async () => {
  const alert = server.openAlert(methane, { kind: 'drifting', severity: 'critical' });
  server.update(alert, { resolvedAt: toIso(server.now()), resolution: 'recalibrated' });
  alert.timeline.push({ type: 'escalated', at: alert.startedAt, tappedAt: null, byName: 'Ada Admin', note: 'To Eve' });
  await openInbox();
  await tap('With note: Alert on Methane at Northfield');
  expect(screen.getByText('Updated by Ada Admin')).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Timeline')).getByText('Resolved')).toBeOnTheScreen();
});

describe('a trip', () => {
  const openAt = (secondsAgo, parameterName, fields = {}) =>
    server.openAlert(methane, { parameterName, startedAt: toIso(server.now() - secondsAgo * SECOND), ...fields });

  test('is opened by its gathered push, oldest first, and an alert that comes while typing is left out', async () => {
    const trip = [openAt(30, 'Pressure', { severity: 'critical' }), openAt(10, 'Purity'), openAt(20, 'Flow')];
    tapNotification(trip[1].id, 'gathered', { plantId: methane.plantId, count: 3 });
    await renderApp('operator');
    await pass(SECOND);
    const names = screen.getAllByText(/ below 96/).map(({ props }) => props.children.split(' ')[0]);
    expect(names).toEqual(['Pressure', 'Flow', 'Purity']);

    await type('Note (optional)', 'Compressor tripped');
    const gas = await happen(() => openAt(0, 'Gas', { severity: 'critical' }));
    expect(screen.getByText(/^Not included: 1 alert/)).toBeOnTheScreen();
    expect(button(/^New critical alert at Northfield: Gas/)).toBeOnTheScreen();
    await happen(() => server.setLink('cut'));
    await tap('Acknowledge all 3');
    await tap('Back');
    expect(button(/^Acknowledge Gas below/)).toBeOnTheScreen();
    server.setLink('up');
    await pass(10 * SECOND);
    expect(trip.map(({ ackNote }) => ackNote)).toEqual(Array(3).fill('Compressor tripped'));
    expect(gas.state).toBe('open');
  });

  test('pauses its button for a gas alarm, which it names, and not for another warning', async () => {
    await renderApp('operator');
    await happen(() => [openAt(5, 'Pressure', { severity: 'critical' }), openAt(4, 'Flow')]);
    await pass(SECOND);
    await happen(() => openAt(0, 'Purity'));
    expect(button('Acknowledge all 3 new alerts')).toBeEnabled();

    const gas = await happen(() => openAt(0, 'Gas', { severity: 'critical', alwaysNotify: true }));
    expect(button(/^2 critical, 2 warnings at Northfield: [\d:]{8} · Pressure .*Also: Gas/)).toBeOnTheScreen();
    expect(button('Acknowledge all 4 at Northfield')).toBeDisabled();
    await tap('Acknowledge all 4 new alerts');
    expect(gas.state).toBe('open');
    await tap('Acknowledge all 4 new alerts');
    expect(screen.getByText('4 acknowledged, still out of range')).toBeOnTheScreen();
  });

  test('is counted as the rest over one of its alerts, and is found from its plant once acknowledged', async () => {
    await renderApp('operator');
    await happen(() => [openAt(5, 'Pressure'), openAt(4, 'Flow'), openAt(3, 'Level')]);
    await pass(2 * SECOND);
    await tap(/ in 24\sh$/);
    await tap('Show this plant’s 3 alerts');
    await tap(/^Pressure below/);
    expect(screen.getByText('Another 2 warnings at Northfield')).toBeOnTheScreen();
    await tap('Back');
    await tap('Acknowledge all 3');
    await tap('Live values');
    await tap('Show this plant’s 3 alerts');
    expect(button(/^Pressure below/)).toHaveTextContent(/Acknowledged by Otto/);
  });
});

test('a tapped push opens the alert with its chart, and a viewer gets no actions', async () => {
  tapNotification(server.openAlert(methane).id);
  await renderApp('viewer');
  await pass();
  const chart = screen.getByLabelText('Chart of Methane around the alert');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 358 } } });
  expect(screen.UNSAFE_getAllByProps({ children: 'Limit 96\u00a0%' })).not.toHaveLength(0);
  expect(screen.queryByRole('button', { name: /Acknowledge|Resolve/ })).toBeNull();
});

test('a new alert is announced over any screen until a colleague takes it', async () => {
  await renderApp('operator');
  await tap(/^Northfield/);
  const alert = await happen(() => server.openAlert(methane, { severity: 'critical' }));
  expect(button('New critical alert at Northfield: Methane below 96 %')).toBeOnTheScreen();
  await happen(() => server.acknowledge(alert, server.users.admin));
  expect(screen.queryByText(/^New critical alert/)).toBeNull();
});

test('an alert that a backlog withdraws while its page is open says so, and keeps the typed note', async () => {
  server.openAlert(methane);
  await openInbox();
  await tap(/^With note/);
  await type('Note (optional)', 'Checked the analyser');
  server.alerts.pop();
  await happen(() => server.live.emit({ type: 'changed', topic: 'plant', plantId: methane.plantId }));
  expect(screen.getByText('This alert is gone')).toBeOnTheScreen();
  expect(screen.getByText('Checked the analyser')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Acknowledge/ })).toBeNull();
});

test('the latest note added afterwards is in an alert’s summary', async () => {
  const alert = server.openAlert(methane);
  server.acknowledge(alert, server.users.operator);
  for (const note of ['Belt snapped', 'Fitter called']) server.addNote(alert, server.users.operator, { note });
  tapNotification(alert.id);
  await renderApp('viewer');
  await pass();
  expect(screen.getByText('“Fitter called”')).toBeOnTheScreen();
  expect(screen.queryByText('“Belt snapped”')).toBeNull();
});

test('a data loss has a short headline, with its cause under it', async () => {
  const cause = 'its readings are older than those already stored: check the collector’s clock';
  await renderApp('operator');
  await happen(() => server.openAlert(methane, { kind: 'data_loss', severity: 'critical', cause }));
  expect(button('New critical alert at Northfield: Data loss: the collector sends nothing usable')).toBeOnTheScreen();
  expect(screen.getByText(`Cause: ${cause}`)).toBeOnTheScreen();
});

test('a covered warning has no card of its own, and says in the log what covers it', async () => {
  const critical = server.openAlert(methane, { severity: 'critical', low: 94, peakValue: 93 });
  server.openAlert(methane, { peakValue: 93, coveredBy: critical.id });
  await openInbox();
  await tap('Dismiss');
  const titles = () => screen.getAllByText(/^Methane below/).map(({ props }) => props.children);
  expect(titles()).toEqual(['Methane below 94\u00a0%']);
  await tap('All alerts', 'tab');
  expect(titles()).toEqual(['Methane below 94\u00a0%', 'Methane below 96\u00a0%']);
  expect(screen.getByText('Covered by a critical alert, below 94 %')).toBeOnTheScreen();
});

test('the inbox’s count follows its filters, and a filter on a deleted plant clears', async () => {
  const other = server.addPlant({ name: 'Southfield' });
  [methane, methane, server.addParameter(other)].forEach((parameter) => server.openAlert(parameter));
  await openInbox();
  await tap('Plant');
  await tap('Southfield', 'radio');
  expect(screen.getByRole('tab', { name: 'Needs attention, 1' })).toBeOnTheScreen();
  server.plants.pop();
  server.alerts.shift();
  await happen(() => server.live.emit({ type: 'changed', topic: 'organisation', plantId: null }));
  expect(button('Plant')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Needs attention, 2' })).toBeOnTheScreen();
});

test('the inbox filters by severity and state', async () => {
  server.resolve(server.openAlert(methane));
  server.openAlert(methane, { severity: 'critical', low: 94, peakValue: 93 });
  await openInbox();
  await tap('Dismiss');
  await tap('State');
  await tap('Resolved', 'radio');
  expect(screen.getByText('Methane below 96 %')).toBeOnTheScreen();
  expect(screen.queryByText('Methane below 94 %')).toBeNull();
  await tap('Severity');
  await tap('Critical', 'radio');
  await tap('Clear filters');
  expect(screen.getAllByText(/^Methane below/)).toHaveLength(2);
});

test('denied notifications show a banner with a way to the system’s settings', async () => {
  device.promptAnswer = 'denied';
  await openInbox();
  expect(button('Open system settings')).toBeOnTheScreen();
});
