import { DAY, HOUR } from '@biogas/core';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { lowerLimit } from '../operations/lowerLimit';
import { newMember, newOrganisation, ownServer } from '../support';
import { startMailServer } from '../support/mailServer';
import { newEmail, tryReset, trySignUp } from './helpers';

const codeIn = ({ text }) => /^[0-9A-Z]{4}(-[0-9A-Z]{4}){3}$/m.exec(text)[0];

async function withMail({ name = 'Test Gas', env = (url) => ({ SMTP_URL: url }) } = {}) {
  const mail = await startMailServer();
  onTestFinished(() => mail.stop());
  const server = await ownServer({ env: { PUBLIC_URL: 'https://monitor.example.test', ...env(mail.url) } });
  return { mail, server, admin: await newOrganisation(server, { name }) };
}

const invite = (admin) => admin.post('/invites', { email: newEmail(), role: 'operator' });

test('an invite is mailed as well as shown', async () => {
  const { mail, admin } = await withMail();
  const { email, code, mailed } = await invite(admin);
  const [message] = mail.received;
  expect([mailed, message.recipients, codeIn(message)]).toEqual([true, [email], code]);
  expect(message.from.address).toBe('biogas-monitor@monitor.example.test');
  expect(message.text).toContain('Ada Admin has invited you to Test Gas as an operator');
  expect(message.text).toContain('https://monitor.example.test/app/');
});

test.each([
  [undefined, 'plant@example.test'],
  ['alerts@example.test', 'alerts@example.test'],
])('with MAIL_FROM %s and a login, mail comes from %s', async (MAIL_FROM, sender) => {
  const env = (url) => ({ MAIL_FROM, SMTP_URL: url.replace('//', '//plant%40example.test:secret@') });
  const { mail, admin } = await withMail({ env });
  await invite(admin);
  expect(mail.received[0].from.address).toBe(sender);
});

test('names stay text in the headers and the body', async () => {
  const { mail, admin } = await withMail({ name: 'Gärgas <b>\r\nBcc: other@example.test' });
  const { email } = await invite(admin);
  const [message] = mail.received;
  expect(message.recipients).toEqual([email]);
  expect(message.headers.map(({ key }) => key)).not.toContain('bcc');
  expect(message.subject).toMatch(/^Join Gärgas <b> +Bcc: other@example.test on/);
  expect(message.html).toBeUndefined();
});

test('an invite that could not be mailed says so, and its code works', async () => {
  const { mail, server, admin } = await withMail();
  mail.refusing = true;
  const { email, code, mailed } = await invite(admin);
  expect(mailed).toBe(false);
  expect((await trySignUp(server, { email, inviteCode: code })).status).toBe(201);
});

test('nothing is sent in the clear where TLS is required', async () => {
  const { mail, admin } = await withMail({ env: (url) => ({ SMTP_URL: `${url}?requireTLS=true` }) });
  expect([(await invite(admin)).mailed, mail.received]).toEqual([false, []]);
});

test('a reset code goes only by mail, and a failure to mail another leaves it working', async () => {
  const { mail, admin } = await withMail();
  const operator = await newMember(admin, 'operator');
  expect(await admin.post(`/members/${operator.id}/reset-code`)).toEqual({ code: null, mailPending: false });
  const message = mail.received.at(-1);
  expect(message.recipients).toEqual([operator.email]);

  mail.refusing = true;
  expect((await admin.try('POST', `/members/${operator.id}/reset-code`)).status).toBe(503);
  expect((await tryReset(operator, codeIn(message))).status).toBe(200);
});

test('a former member is told to sign in, not to create an account', async () => {
  const { mail, server, admin } = await withMail();
  const { id, email } = await newMember(admin, 'operator');
  expect(mail.received[0].text).toContain('Create an account');
  await admin.delete(`/members/${id}`);
  const { code, hasAccount } = await admin.post('/invites', { email, role: 'viewer' });
  expect([hasAccount, (await invite(admin)).hasAccount]).toEqual([true, false]);
  expect(mail.received[1].text).toContain(`Sign in as ${email}`);
  const { body } = await trySignUp(server, { email, inviteCode: code });
  expect(body.error.fields.email).toContain('Sign in, then join with this code');
});

test('while the mail server is slow, an invite and a reset code are answered, and work once they arrive', async () => {
  const { mail, server, admin } = await withMail();
  const operator = await newMember(admin, 'operator');
  const { mailer } = server.services;
  const send = mailer.send.bind(mailer);
  const held = [];
  vi.spyOn(mailer, 'send').mockImplementation((message) => new Promise(() => held.push(message)));
  const [invited, reset] = await Promise.all([invite(admin), admin.post(`/members/${operator.id}/reset-code`)]);
  expect([invited, reset]).toMatchObject([{ mailed: false, mailPending: true }, { mailPending: true }]);

  await send(held.find(({ kind }) => kind === 'reset'));
  expect((await tryReset(operator, codeIn(mail.received.at(-1)))).status).toBe(200);
  expect((await trySignUp(server, { email: invited.email, inviteCode: invited.code })).status).toBe(201);
});

describe('past the daily limit', () => {
  const tryInvite = (admin, email = newEmail()) => admin.try('POST', '/invites', { email, role: 'viewer' });
  const tryResetCode = (admin) => admin.try('POST', `/members/${admin.id}/reset-code`);

  test('of an organisation, it is told when to try again, and loses no earlier code', async () => {
    lowerLimit('mailsPerOrganisation', 3);
    const { mail, server, admin } = await withMail();
    const first = await invite(admin);
    expect((await tryInvite(admin, admin.email)).status).toBe(422);
    const burst = await Promise.all([tryInvite(admin), tryInvite(admin), tryResetCode(admin), tryResetCode(admin)]);
    expect(burst.map(({ status }) => status).sort()).toEqual([201, 201, 429, 429]);

    await server.advance(HOUR);
    const { body, headers } = await tryInvite(admin, first.email);
    expect(body.error.message).toBe('An organisation can mail 3 invites and reset codes a day. Try again in 23 h.');
    expect([headers.get('retry-after'), mail.received.length]).toEqual(['82800', 3]);
    expect((await trySignUp(server, { email: first.email, inviteCode: first.code })).status).toBe(201);
    expect((await invite(await newOrganisation(server))).mailed).toBe(true);
    await server.advance(DAY - HOUR);
    expect((await invite(admin)).mailed).toBe(true);
  });

  test('of the server, a new organisation gains no mail, while codes and resets still work', async () => {
    lowerLimit('mailsPerServer', 1);
    const { mail, server, admin } = await withMail();
    await invite(admin);
    const other = await newOrganisation(server);
    const { email, code, mailed } = await invite(other);
    expect([mailed, (await trySignUp(server, { email, inviteCode: code })).status]).toEqual([false, 201]);
    expect([(await tryResetCode(other)).status, (await tryResetCode(admin)).status]).toEqual([201, 503]);
    expect(mail.received).toHaveLength(2);
  });

  test('nothing is refused where no mail is sent', async () => {
    lowerLimit('mailsPerOrganisation', 0);
    expect((await tryInvite(await newOrganisation(await ownServer()))).status).toBe(201);
  });
});
