import type { Role } from '@biogas/core';
import { type Mail, PRODUCT } from '../mail/mailer';

const AS_ROLE: Record<Role, string> = { admin: 'an administrator', operator: 'an operator', viewer: 'a viewer' };

export function inviteMail(
  { email, role }: { email: string; role: Role },
  names: { inviter: string; organisation: string },
  code: string,
): Mail {
  return {
    kind: 'invite',
    to: email,
    subject: `Join ${names.organisation} on ${PRODUCT}`,
    paragraphs: [
      `${names.inviter} has invited you to ${names.organisation} as ${AS_ROLE[role]}.`,
      `Create an account with the address ${email} and this invite code:`,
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
