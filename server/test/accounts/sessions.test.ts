import { CLOSE_CODES, DAY } from '@biogas/core';
import { hash } from '@node-rs/argon2';
import { expect, test, vi } from 'vitest';
import { newMember, newOrganisation, newPlant, registerDevice, sharedServer, signUp, subscribe } from '../support';
import { readEveryTable } from './everyTable';
import { newEmail, PASSWORD, refusedField, signInAgain, statusOf, tryReset, trySignIn, trySignUp } from './helpers';

vi.mock('@node-rs/argon2', { spy: true });

const server = sharedServer();

test('an unknown address gets the same answer as a wrong password, after the same work', async () => {
  const user = await signUp(server());
  const wrong = await trySignIn({ ...user, password: 'not the password' });
  vi.mocked(hash).mockClear();
  const unknown = await trySignIn({ ...user, email: newEmail() });
  expect(wrong.status).toBe(401);
  expect([unknown.status, unknown.body]).toEqual([wrong.status, wrong.body]);
  expect(hash).toHaveBeenCalledOnce();
});

test('a wrong code or a taken address is refused before any password is hashed', async () => {
  const user = await signUp(server());
  vi.mocked(hash).mockClear();
  expect(refusedField(await tryReset(user, 'AAAA'))).toBe('code');
  expect(refusedField(await trySignUp(server(), { inviteCode: 'AAAA' }))).toBe('inviteCode');
  expect(refusedField(await trySignUp(server(), { email: user.email }))).toBe('email');
  expect(hash).not.toHaveBeenCalled();
});

test('signing out ends that session and its socket alone', async () => {
  const phone = await newOrganisation(server());
  const desk = await signInAgain(phone);
  const live = await subscribe(phone, []);
  await phone.post('/auth/sign-out');
  expect(await live.closed).toBe(CLOSE_CODES.signedOut);
  expect([await statusOf(phone), await statusOf(desk)]).toEqual([401, 200]);
});

test('a session lasts 90 days from its last use, and for good with a push token', async () => {
  const used = await signUp(server());
  const [idle, pushed] = [await signInAgain(used), await signInAgain(used)];
  await registerDevice(pushed);
  await server().advance(89 * DAY);
  expect(await statusOf(used)).toBe(200);
  await server().advance(2 * DAY);
  expect([await statusOf(used), await statusOf(idle), await statusOf(pushed)]).toEqual([200, 401, 200]);
});

test('changing the password needs the present one, and ends the other sessions and any reset code', async () => {
  const here = await newOrganisation(server());
  const elsewhere = await signInAgain(here);
  const live = await subscribe(elsewhere, []);
  const { code } = await here.post(`/members/${here.id}/reset-code`);
  const wrong = await here.try('POST', '/me/password', { currentPassword: 'a guess', password: PASSWORD });
  expect(refusedField(wrong)).toBe('currentPassword');
  expect(await statusOf(elsewhere)).toBe(200);

  await here.post('/me/password', { currentPassword: here.password, password: PASSWORD });
  expect(await live.closed).toBe(CLOSE_CODES.signedOut);
  expect([await statusOf(here), await statusOf(elsewhere)]).toEqual([200, 401]);
  expect((await trySignIn(here)).status).toBe(401);
  expect((await trySignIn({ ...here, password: PASSWORD })).status).toBe(200);
  expect(refusedField(await tryReset(here, code))).toBe('code');
});

test('no password, token, code or ingest key is stored as it is', async () => {
  const admin = await newOrganisation(server());
  const { ingestKey } = await newPlant(admin);
  const invite = await admin.post('/invites', { email: newEmail(), role: 'viewer' });
  const reset = await admin.post(`/members/${admin.id}/reset-code`);
  const tables = await readEveryTable(server());
  const stored = JSON.stringify(tables).replaceAll('-', '');
  expect(stored).toContain(admin.id.replaceAll('-', ''));
  for (const secret of [admin.password, admin.token, ingestKey, invite.code, reset.code]) {
    expect(stored).not.toContain(secret.replaceAll('-', ''));
  }
  expect(tables.users.find(({ id }) => id === admin.id).passwordHash).toMatch(/^\$argon2id\$/);
});

test('expired sessions and codes are swept away', async () => {
  const admin = await newOrganisation(server());
  const viewer = await newMember(admin, 'viewer');
  await admin.post('/invites', { email: newEmail(), role: 'viewer' });
  await admin.post(`/members/${viewer.id}/reset-code`);
  await server().advance(91 * DAY);
  const { sessions, invites, resetCodes } = await readEveryTable(server());
  expect([sessions.filter(({ pushToken }) => !pushToken), invites, resetCodes]).toEqual([[], [], []]);
});

test('a member changes their name and notification preferences, one field at a time too', async () => {
  const viewer = await newMember(await newOrganisation(server()), 'viewer');
  await viewer.patch('/me', { name: ' Vera ', quietStart: '22:00', quietEnd: '07:00' });
  await viewer.patch('/me', { quietEnd: '06:30' });
  expect(await viewer.patch('/me', { notifyLevel: 'critical', role: 'admin' })).toMatchObject({
    user: { name: 'Vera' },
    member: { role: 'viewer', notifyLevel: 'critical', quietStart: '22:00', quietEnd: '06:30' },
  });
  expect(refusedField(await viewer.try('PATCH', '/me', { name: 'Lost', quietStart: null }))).toBe('quietStart');
  expect(refusedField(await viewer.try('PATCH', '/me', { quietEnd: '22:00' }))).toBe('quietEnd');
  expect(await viewer.patch('/me', { quietStart: null, quietEnd: null })).toMatchObject({
    member: { name: 'Vera', quietStart: null, quietEnd: null },
  });
});
