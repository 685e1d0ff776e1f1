import { setTimeout as sleep } from 'node:timers/promises';
import { type Role, SECOND } from '@biogas/core';
import { type Mail, PRODUCT } from '../mail/mailer';

const AS_ROLE: Record<Role, string> = { admin: 'an administrator', operator: 'an operator', viewer: 'a viewer' };

// An administrator is waiting, and the app gives up after 15 s.
const PATIENCE_MS = 5 * SECOND;

/** How a mail stands after a short wait. One that is pending goes on being sent. */
export function awaitBriefly(sending: Promise<boolean>): Promise<{ mailed: boolean; mailPending: boolean }> {
  return Promise.race([
    sending.then((mailed) => ({ mailed, mailPending: false })),
    sleep(PATIENCE_MS, { mailed: false, mailPending: true }, { ref: false }),
  ]);
}

export function inviteMail(
  { email, role, hasAccount }: { email: string; role: Role; hasAccount: boolean },
  names: { inviter: string; organisation: string },
  code: string,
): Mail {
  return {
    kind: 'invite',
    to: email,
    subject: `Join ${names.organisation} on ${PRODUCT}`,
    paragraphs: [
      `${names.inviter} has invited you to ${names.organisation} as ${AS_ROLE[role]}.`,
      hasAccount
        ? `Sign in as ${email}, and join with this invite code:`
        : `Create an account with the address ${email} and this invite code:`,
      code,
      'The code works once, within 7 days.',
    ],
  };
}

export function resetMail(email: string, issuer: string, code: string): Mail {
  return {
    kind: 'reset',
    to: email,
    subject: `Reset your ${PRODUCT} password`,
    paragraphs: [
      `${issuer} has made a code with which you can set a new password for ${email}:`,
      code,
      'The code works once, within an hour. Until it is used, your present password still works.',
    ],
  };
}
