import { type Role, SECOND } from '@biogas/core';
import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { Services } from '../services';

const PRODUCT = 'Biogas Plant Monitoring';
const AS_ROLE: Record<Role, string> = { admin: 'an administrator', operator: 'an operator', viewer: 'a viewer' };

// An administrator is waiting for the answer, and the app gives up after 15 s.
const STEP_TIMEOUT_MS = 10 * SECOND;

export interface Mail {
  to: string;
  subject: string;
  paragraphs: string[];
}

export function inviteMail(
  { email, role }: { email: string; role: Role },
  names: { inviter: string; organisation: string },
  code: string,
): Mail {
  return {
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
    to: email,
    subject: `Reset your ${PRODUCT} password`,
    paragraphs: [
      `${issuer} has made a code with which you can set a new password for ${email}:`,
      code,
      'The code works once, within an hour. Until it is used, your present password still works.',
    ],
  };
}

/** Options in the address's query win over these defaults. */
function withDefaults(smtpUrl: string): URL {
  const url = new URL(smtpUrl);
  const defaults = {
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
    requireTLS: !/^(localhost|127(\.\d+){3}|\[::1\])$/.test(url.hostname),
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  return url;
}

/** Most mail servers accept only the address that signed in. */
function senderAddress({ MAIL_FROM, PUBLIC_URL }: Config, smtpUrl: URL): string {
  const login = decodeURIComponent(smtpUrl.username);
  return MAIL_FROM ?? (login.includes('@') ? login : `biogas-monitor@${new URL(PUBLIC_URL ?? smtpUrl).hostname}`);
}

/** Whether the organisation's mail server took the message. False where none is set. */
export async function sendMail({ config, log }: Services, { to, subject, paragraphs }: Mail): Promise<boolean> {
  if (!config.SMTP_URL) return false;
  const link = config.PUBLIC_URL ? [`Open ${config.PUBLIC_URL}/app/, or give the phone app ${config.PUBLIC_URL}`] : [];
  try {
    const url = withDefaults(config.SMTP_URL);
    await createTransport(url.href).sendMail({
      from: { name: PRODUCT, address: senderAddress(config, url) },
      to: { name: '', address: to },
      subject,
      text: [...paragraphs, ...link].join('\n\n'),
    });
    return true;
  } catch (error) {
    log.warn({ reason: (error as Error).message }, 'Mail was not sent');
    return false;
  }
}
