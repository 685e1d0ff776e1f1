import { MINUTE } from '@biogas/core';
import { expect, test } from 'vitest';
import { MAX_KEYS, Tally } from '../../src/throttling/tally';
import { client, newOrganisation, ownServer, signUp } from '../support';
import { newEmail, PASSWORD, statusOf, tryReset, trySignIn, trySignUp } from './helpers';

const behindProxy = () => ownServer({ env: { TRUST_PROXY: '127.0.0.1' } });
const from = (address) => ({ 'x-forwarded-for': address });
const guess = (user, headers = {}) => trySignIn({ ...user, password: 'a wrong guess' }, headers);

/** How many of `times` concurrent attempts got each status. */
async function burst(times, attempt) {
  const counts = {};
  for (const { status } of await Promise.all(Array.from({ length: times }, (_, index) => attempt(index)))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

test('ten wrong passwords, however many come at once, stop that address for 15 minutes', async () => {
  const server = await ownServer();
  const [user, colleague] = [await signUp(server), await signUp(server)];
  expect(await burst(25, () => guess(user))).toEqual({ 401: 10, 429: 15 });

  await server.advance(5 * MINUTE);
  const refused = await trySignIn(user);
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '600']);
  expect([await statusOf(user), (await trySignIn(colleague)).status]).toEqual([200, 200]);
  await server.advance(10 * MINUTE);
  expect((await trySignIn(user)).status).toBe(200);
});

test('right passwords never count, and one clears the failures before it', async () => {
  const user = await signUp(await ownServer());
  await burst(9, () => guess(user));
  expect(await burst(12, () => trySignIn(user))).toEqual({ 200: 12 });
  expect(await burst(2, () => guess(user))).toEqual({ 401: 2 });
});

test('an unknown address is throttled like a known one', async () => {
  const nobody = { server: await ownServer(), email: newEmail() };
  expect(await burst(11, () => guess(nobody))).toEqual({ 401: 10, 429: 1 });
});

test('guesses from many addresses are slowed, and still do not lock the operator out', async () => {
  const operator = await signUp(await behindProxy());
  for (const host of [1, 2, 3, 4, 5]) await burst(10, () => guess(operator, from(`192.0.2.${host}`)));
  expect(await burst(5, () => guess(operator, from('192.0.2.6')))).toEqual({ 401: 2, 429: 3 });
  expect((await guess(operator, from('198.51.100.1'))).status).toBe(401);
  expect((await trySignIn(operator, from('198.51.100.1'))).status).toBe(200);
});

test('an IPv6 network counts as one address, and is stopped after 100 failures at any accounts', async () => {
  const server = await behindProxy();
  const attempt = (address) =>
    client(server, from(address)).try('POST', '/auth/reset', { email: newEmail(), code: 'AAAA', password: PASSWORD });
  expect(await burst(105, (index) => attempt(`2001:db8::${index}:0:0:1`))).toEqual({ 422: 100, 429: 5 });
  expect((await attempt('2001:db8:0:1::1')).status).toBe(422);
});

test('a forwarded address counts for nothing unless a proxy is trusted', async () => {
  const user = await signUp(await ownServer());
  expect(await burst(11, (index) => guess(user, from(`192.0.2.${index}`)))).toEqual({ 401: 10, 429: 1 });
});

test('every route that checks a code or password is throttled', async () => {
  const server = await ownServer();
  const user = await signUp(server);
  const email = newEmail();
  const attempts = [
    () => tryReset(user, 'AAAA'),
    () => trySignUp(server, { email, inviteCode: 'AAAA' }),
    () => user.try('POST', '/invites/accept', { code: 'AAAA' }),
    () => user.try('POST', '/me/password', { currentPassword: 'a wrong guess', password: PASSWORD }),
  ];
  for (const attempt of attempts) expect(await burst(12, attempt)).toEqual({ 422: 10, 429: 2 });
});

test('someone who has used up their tries at a password can still use a reset code', async () => {
  const admin = await newOrganisation(await ownServer());
  await burst(11, () => guess(admin));
  const { code } = await admin.post(`/members/${admin.id}/reset-code`);
  expect((await tryReset(admin, code)).status).toBe(200);
});

test('the counts take bounded memory: the oldest make room', () => {
  const tally = new Tally({ now: () => 0 }, 1);
  for (let key = 0; key <= MAX_KEYS; key += 1) tally.add(String(key));
  expect([0, 1, MAX_KEYS].map((key) => tally.count(String(key)))).toEqual([0, 1, 1]);
});
