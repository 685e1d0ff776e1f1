import { MINUTE, SECOND } from '@biogas/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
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
}

test('an alert is acknowledged in one tap, and the tab’s count follows', async () => {
  const alert = server.openAlert(methane);
  await openInbox();
  expect(screen.getByRole('tab', { name: 'Alerts, 1 needs attention' })).toBeOnTheScreen();
  await tap(/^Acknowledge Methane below 96/);
  await pass();
  expect(alert.ackByName).toBe('Otto Operator');
  expect(screen.getByText('Nothing needs attention')).toBeOnTheScreen();
  expect(screen.getByLabelText('Alerts')).toBeOnTheScreen();
});

test('an inbox that could not be refreshed says so, until Retry works', async () => {
  server.openAlert(methane);
  await openInbox();
  let failing = true;
  server.on('GET /alerts', ({ usual }) => (failing ? Promise.reject(refusal(500)) : usual()));
  await happen(() => server.setLink('cut'));
  await happen(() => server.setLink('up'));
  await pass(5 * SECOND);
  expect(screen.getByText('Alerts may be missing')).toBeOnTheScreen();
  failing = false;
  await tap('Retry');
  await pass();
  expect(screen.queryByText('Alerts may be missing')).toBeNull();
});

test('a double tap does not also acknowledge the alert that moves under the finger', async () => {
  const alerts = [server.openAlert(methane), server.openAlert(methane, { low: 97 })];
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
  expect(screen.getByText('Acknowledged by Ada Admin')).toBeOnTheScreen();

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

test('resolving says first that the value is still out', async () => {
  const alert = server.openAlert(methane);
  await openInbox();
  await tap(/^With note/);
  await tap('Resolve');
  expect(screen.getByText(/still out of range/)).toBeOnTheScreen();
  await happen(() => fireEvent.press(screen.getAllByRole('button', { name: 'Resolve' }).at(-1)));
  expect(alert.state).toBe('resolved');
  expect(screen.getByText('Resolved by Otto Operator')).toBeOnTheScreen();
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

test('a spike’s critical alert comes first, and its warning says that they go together', async () => {
  const critical = server.openAlert(methane, { severity: 'critical', low: 94, peakValue: 93 });
  server.openAlert(methane, { peakValue: 93 });
  await openInbox();
  await tap('Dismiss');
  const titles = () => screen.getAllByText(/^Methane below/).map(({ props }) => props.children);
  expect(titles()).toEqual(['Methane below 94\u00a0%', 'Methane below 96\u00a0%']);
  await tap('All alerts', 'tab');
  expect(titles()).toEqual(['Methane below 94\u00a0%', 'Methane below 96\u00a0%']);
  expect(screen.getByText('Also critical, below 94 %')).toBeOnTheScreen();

  await tap(/^Acknowledge Methane below 94/);
  expect(screen.getByText('Its critical alert is acknowledged')).toBeOnTheScreen();
  await happen(() => server.resolve(critical));
  expect(screen.queryByText(/critical alert is|Also critical/)).toBeNull();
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
