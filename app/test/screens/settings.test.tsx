import { CLOSE_CODES } from '@biogas/core';
import { screen } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { Share } from 'react-native';
import { showNotice } from '../../lib/hooks/data';
import { device, happen, newId, pass, refusal, renderApp, server, setAppState } from '../support';
import { button, tap, type } from './controls';
import { pick } from './pickers';

async function openSettings(user = 'operator') {
  await renderApp(user);
  await tap('Settings', 'tab');
}

const lastBody = (route) => server.callsTo(route).at(-1)?.body;

test('quiet hours are set with the phone’s picker, must differ, and can be turned off', async () => {
  await openSettings();
  await tap(/^Quiet hours/);
  await tap('Keep quiet hours', 'switch');
  const picker = await pick('Until: 07:00', '2026-01-15T22:00');
  expect([picker.mode, picker.value.getHours()]).toEqual(['time', 7]);
  await tap('Save');
  expect(screen.getByText('Must differ from the start')).toBeOnTheScreen();
  await pick('Until: 22:00', '2026-01-15T06:30');
  await tap('Save');
  expect(lastBody('PATCH /me')).toEqual({ quietStart: '22:00', quietEnd: '06:30' });

  await tap(/^22:00 to 06:30/);
  await tap('Keep quiet hours', 'switch');
  await tap('Save');
  expect(lastBody('PATCH /me')).toEqual({ quietStart: null, quietEnd: null });
});

test('a level that could not be saved says so, and is not shown as chosen', async () => {
  server.on('PATCH /me', () => Promise.reject(refusal(503, 'The database is busy')));
  await openSettings();
  await tap('Critical only', 'radio');
  expect(screen.getByText('The database is busy')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'All alerts' })).toBeChecked();

  await tap('Send a test notification');
  expect(screen.getByText(/^Test sent/)).toBeOnTheScreen();
  await pass(5000);
  expect(screen.queryByText('The database is busy')).toBeNull();
});

test('a failure that has yet to be read holds back no later notice, and outlasts it', async () => {
  await openSettings();
  await happen(() => showNotice('It was not acknowledged', 'error'));
  await tap('Critical only', 'radio');
  expect(screen.getByText('Notifications saved')).toBeOnTheScreen();
  expect(screen.getByText('It was not acknowledged')).toBeOnTheScreen();
  await pass(5000);
  expect(screen.queryByText('Notifications saved')).toBeNull();
  expect(screen.getByText('It was not acknowledged')).toBeOnTheScreen();
});

test('quiet hours come back on with the times that they had', async () => {
  Object.assign(server.users.operator.member, { lastQuietStart: '20:30', lastQuietEnd: '05:15' });
  await openSettings();
  await tap(/^Quiet hours/);
  await tap('Keep quiet hours', 'switch');
  await tap('Save');
  expect(lastBody('PATCH /me')).toEqual({ quietStart: '20:30', quietEnd: '05:15' });
});

test('a member who is removed while watching is told so, and is offered Join first', async () => {
  await renderApp('operator');
  Object.assign(server.users.operator, { member: null, organisation: null, removedFrom: 'Test Biogas' });
  await happen(() => server.live.closeAll(CLOSE_CODES.signedOut));
  expect(screen.getByText(/^You were removed at/)).toBeOnTheScreen();
  expect(screen.getByText('You were removed from Test Biogas')).toBeOnTheScreen();
  expect(button('Join organisation')).toBeOnTheScreen();
});

test('a plant that would wake nobody says how to mend that, and Members shows who is on call', async () => {
  const { admin, operator } = server.users;
  const plant = server.addPlant({ responders: 0 });
  Object.assign(admin.member, { onCall: true, reachable: false });
  Object.assign(operator.member, { onCall: false, reachable: true });
  server.on('PATCH /members/:id', ({ body }) => {
    plant.responders = 1;
    return Object.assign(operator.member, body);
  });
  await renderApp('admin');
  expect(button('Nobody on call would be woken')).toHaveTextContent(/sign in to the phone app/);
  await tap('Settings', 'tab');
  await tap(/^Members/);
  expect(button(/^Ada/)).toHaveTextContent(/On call.*Cannot be reached/);
  expect(button(/^Otto/)).toHaveTextContent(/Off call.*Reachable/);
  await tap(/^Otto/);
  await tap('On call', 'switch');
  await tap('Save');
  expect(server.callsTo(`PATCH /members/${operator.member.id}`)).toMatchObject([{ body: { onCall: true } }]);
  expect(button(/^Otto/)).toHaveTextContent(/On call.*Reachable/);
  await tap('Back');
  await tap('Plants', 'tab');
  expect(screen.queryByText(/would be woken/)).toBeNull();
});

test('demoting an administrator names the invites that it cancels', async () => {
  const { member } = server.users.operator;
  member.role = 'admin';
  const invite = { role: 'viewer', plantIds: [], expiresAt: '2026-02-10T10:15:00Z' };
  server.invites.push(
    { ...invite, id: newId(), email: 'theirs@example.test', issuedBy: member.id },
    { ...invite, id: newId(), email: 'mine@example.test', issuedBy: server.users.admin.member.id },
  );
  await openSettings('admin');
  await tap(/^Members/);
  await tap(/^Otto/);
  expect(screen.queryByText(/^This cancels/)).toBeNull();
  await tap('Viewer', 'radio');
  expect(screen.getByText('This cancels 1 invite that they sent')).toBeOnTheScreen();
  expect(screen.getByText(/invite theirs@example.test again/)).toBeOnTheScreen();
});

test('the location permission is shown without asking for it, and follows the system', async () => {
  device.locationPermission = 'denied';
  await openSettings();
  expect(button('Denied')).toBeOnTheScreen();
  device.locationPermission = 'granted';
  await happen(() => setAppState('active'));
  expect(button('Allowed')).toBeOnTheScreen();
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('offline, changes are disabled, and signing out asks about a waiting acknowledgement', async () => {
  server.openAlert(server.addParameter(server.addPlant()));
  await renderApp('operator');
  await happen(() => server.setLink('cut'));
  await tap(/^Acknowledge /);
  await tap('Settings', 'tab');
  for (const name of [/^Quiet hours/, 'Change password', /^Delete my account/]) expect(button(name)).toBeDisabled();

  await tap('Sign out');
  expect(screen.getByText(/^1 acknowledgement waiting to send will be lost/)).toBeOnTheScreen();
  await tap('Stay');
  await tap('Sign out');
  await tap('Sign out anyway');
  expect(button('Sign in')).toBeOnTheScreen();
});

test('the name and the password are changed', async () => {
  server.on('POST /me/password', () => {});
  await openSettings();
  await tap('Edit profile');
  await type('Your name', ' Otto Ørsted ');
  await tap('Save');
  expect(screen.getByText('Otto Ørsted')).toBeOnTheScreen();
  await tap('Change password');
  await type('Current password', 'the old secret');
  await type('New password', 'the new secret');
  await tap('Save');
  expect(lastBody('POST /me/password')).toEqual({ currentPassword: 'the old secret', password: 'the new secret' });
});

test('a reset code signs in, with the address that was typed at Sign-in', async () => {
  server.on('POST /auth/reset', () => ({ token: server.issueToken('operator') }));
  await renderApp();
  await type('Server address', 'monitor.example.test');
  await type('E-mail', 'operator@example.test');
  await tap('Forgot password?');
  await type('Reset code', 'ABCD');
  await type('New password', 'the new secret');
  await tap('Set password and sign in');
  expect(lastBody('POST /auth/reset')).toEqual({
    email: 'operator@example.test',
    code: 'ABCD',
    password: 'the new secret',
  });
  expect(screen.getByText('Hello, Otto Operator')).toBeOnTheScreen();
});

test('an invite’s code goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const unmailed = { mailed: false, mailPending: false, hasAccount: false };
  const expiresAt = '2026-02-10T10:15:00Z';
  server.on('POST /invites', ({ body }) => ({
    ...body,
    ...unmailed,
    id: newId(),
    issuedBy: newId(),
    expiresAt,
    code: 'JOIN-123',
  }));
  await openSettings('admin');
  await tap(/^Members/);
  await tap('Invite a member');
  await type('E-mail', 'new@example.test');
  await tap('Viewer', 'radio');
  await tap('Create invite');
  expect(lastBody('POST /invites')).toEqual({ email: 'new@example.test', role: 'viewer', plantIds: [] });
  await tap('Share invite code');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/monitor.example.test.*new@example.test.*JOIN-123$/),
  });
});

test('a member whose plants were all deleted gains none by a change of role', async () => {
  const { member } = server.users.operator;
  const deletedPlantId = newId();
  member.plantIds = [deletedPlantId];
  server.addPlant();
  server.on('PATCH /members/:id', ({ body }) => Object.assign(member, body));
  server.on('POST /members/:id/reset-code', () => ({ code: null, mailPending: false }));
  await openSettings('admin');
  await tap(/^Members/);
  await tap(/Operator · No plants/);
  await tap('Make reset code');
  expect(screen.getByText('A code was mailed to operator@example.test')).toBeOnTheScreen();
  await tap('Viewer', 'radio');
  await tap('Save');
  expect(member).toMatchObject({ role: 'viewer', plantIds: [deletedPlantId] });
});
