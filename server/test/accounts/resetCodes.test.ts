import { CLOSE_CODES, HOUR } from '@biogas/core';
import { expect, test } from 'vitest';
import { issueResetCode } from '../../src/accounts/resetCodes';
import { client, newMember, newOrganisation, sharedServer, subscribe } from '../support';
import { newEmail, PASSWORD, refusedField, statusOf, tryReset, trySignIn } from './helpers';

const server = sharedServer();
const codeFor = async (admin, member) => (await admin.post(`/members/${member.id}/reset-code`)).code;

async function team() {
  const admin = await newOrganisation(server());
  return { admin, issuer: await newMember(admin, 'admin'), holder: await newMember(admin, 'operator') };
}

test('a code sets a new password once, signs in, and ends every other session', async () => {
  const { admin, holder } = await team();
  const live = await subscribe(holder, []);
  const code = await codeFor(admin, holder);
  expect((await trySignIn(holder)).status).toBe(200);

  const answers = await Promise.all([tryReset(holder, code), tryReset(holder, code)]);
  expect(answers.map(refusedField).sort()).toEqual([200, 'code']);
  const { token } = answers.find(({ status }) => status === 200).body;
  expect(await statusOf(client(server(), { authorization: `Bearer ${token}` }))).toBe(200);
  expect(await live.closed).toBe(CLOSE_CODES.signedOut);
  expect([await statusOf(holder), (await trySignIn(holder)).status]).toEqual([401, 401]);
  expect((await trySignIn({ ...holder, password: PASSWORD })).status).toBe(200);
});

test('a code is for one account, survives a password that is too short, and lasts an hour', async () => {
  const { admin, issuer, holder } = await team();
  const [early, late] = [await codeFor(admin, holder), await codeFor(admin, issuer)];
  expect(refusedField(await tryReset(admin, early))).toBe('code');
  expect(refusedField(await tryReset(holder, early, 'short'))).toBe('password');
  await server().advance(HOUR - 1);
  expect((await tryReset(holder, early)).status).toBe(200);
  await server().advance(1);
  expect(refusedField(await tryReset(issuer, late))).toBe('code');
});

test.each([
  ['it is revoked', ({ admin, holder }) => admin.delete(`/members/${holder.id}/reset-code`)],
  ['another is made', ({ admin, holder }) => codeFor(admin, holder)],
  ['its issuer is demoted', ({ admin, issuer }) => admin.patch(`/members/${issuer.id}`, { role: 'viewer' })],
  ['its issuer is removed', ({ admin, issuer }) => admin.delete(`/members/${issuer.id}`)],
  ['its holder is demoted', ({ admin, holder }) => admin.patch(`/members/${holder.id}`, { role: 'viewer' })],
  ['its holder is removed', ({ admin, holder }) => admin.delete(`/members/${holder.id}`)],
])('a code ends when %s', async (_when, end) => {
  const people = await team();
  const code = await codeFor(people.issuer, people.holder);
  await end(people);
  expect(refusedField(await tryReset(people.holder, code))).toBe('code');
});

test('whoever runs the server can make a code for a locked-out administrator', async () => {
  const admin = await newOrganisation(server());
  const issue = (email) => server().db.write((trx) => issueResetCode(trx, email, server().now()));
  expect(await issue(newEmail())).toBeUndefined();
  expect((await tryReset(admin, await issue(` ${admin.email.toUpperCase()}`))).status).toBe(200);
});
