import { z } from 'zod';
import { LIMITS } from '../limits';
import { id, instant, name, text } from './fields';
import { timeZone } from './timeZone';

export const ROLES = ['admin', 'operator', 'viewer'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

const notifyLevelSchema = z.enum(['critical', 'all']);
export type NotifyLevel = z.infer<typeof notifyLevelSchema>;

const email = text(1, 254)
  .toLowerCase()
  .regex(/^[^\s@<>,;"]+@[^\s@<>,;"]+$/, 'Enter an e-mail address');
/** Refuses what comes with an address when it is copied: "mailto:", brackets or a sentence's full stop. */
const newEmail = email.regex(/^[^:()[\]]*[^:()[\].]$/, 'Enter the address alone, like name@example.com');
const password = z.string('Required').min(1, 'Required').max(LIMITS.passwordLength, 'Too long');
const newPassword = z
  .string('Required')
  .min(10, 'Use at least 10 characters')
  .max(LIMITS.passwordLength, `Use at most ${LIMITS.passwordLength} characters`);
const code = text(1, 100);
const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Give a time like 22:00');
const plantIds = z.array(id).max(LIMITS.plantsPerOrganisation);

export const signInSchema = z.object({ email, password });
export const signUpSchema = z.object({
  email: newEmail,
  password: newPassword,
  name,
  /** An invite, or the start-up code for a server's first account. */
  inviteCode: text(0, 100).nullish(),
});
export const resetSchema = z.object({ email, code, password: newPassword });
export const passwordChangeSchema = z.object({ currentPassword: password, password: newPassword });
export const tokenSchema = z.object({ token: z.string() });

/** What Sign-in may know about a server before anyone has signed in. */
export const signUpStatusSchema = z.object({
  signUp: z.enum(['open', 'invite', 'first_account', 'first_account_with_code']),
  /** A server counts as new until it has an organisation, which can be after it has accounts. */
  hasAccounts: z.boolean(),
});
export type SignUpStatus = z.infer<typeof signUpStatusSchema>;

export const organisationInputSchema = z.object({ name: text(2, 80), timeZone });
export const organisationPatchSchema = organisationInputSchema.partial();
export const organisationSchema = z.object({
  id,
  name: z.string(),
  timeZone: z.string(),
  createdAt: instant,
  deletionRequestedAt: instant.nullable(),
});
export type Organisation = z.infer<typeof organisationSchema>;

export const memberSchema = z.object({
  /** The same as `userId`: an account has one organisation. */
  id,
  orgId: id,
  userId: id,
  email: z.string(),
  name: z.string(),
  role: roleSchema,
  plantIds: z.array(id),
  pushToken: z.string().nullable(),
  onCall: z.boolean().default(true),
  /** Gets their critical alerts by mail, on a server that sends mail. */
  alertEmail: z.string().nullable().default(null),
  /** Whether they have a phone or an alert address that the server can send to. */
  reachable: z.boolean().default(false),
  notifyLevel: notifyLevelSchema,
  quietStart: z.string().nullable(),
  quietEnd: z.string().nullable(),
  /** What the quiet hours were when they were last switched off. */
  lastQuietStart: z.string().nullable().default(null),
  lastQuietEnd: z.string().nullable().default(null),
});
export type Member = z.infer<typeof memberSchema>;
export const memberPatchSchema = z.object({ role: roleSchema, plantIds, onCall: z.boolean() }).partial();

export const meSchema = z.object({
  user: z.object({ id, email: z.string(), name: z.string() }),
  /** Whether the server has a mail server, without which there are no alert addresses. */
  serverSendsMail: z.boolean().default(false),
  organisation: organisationSchema.nullable(),
  member: memberSchema.nullable(),
  /** The name of the organisation that removed this account, until it joins one again. */
  removedFrom: z.string().nullable().default(null),
});
export type Me = z.infer<typeof meSchema>;
/** An empty field means none. */
const alertEmail = z.preprocess(
  (given) => (typeof given === 'string' && given.trim() === '' ? null : given),
  newEmail.nullable(),
);
export const mePatchSchema = z
  .object({
    name,
    onCall: z.boolean(),
    alertEmail,
    notifyLevel: notifyLevelSchema,
    quietStart: clockTime.nullable(),
    quietEnd: clockTime.nullable(),
  })
  .partial();

export const pushTokenSchema = z.object({
  pushToken: text(1, 300),
  /** Whether this iPhone has allowed the app Apple's critical alerts, which sound on silent. */
  criticalAlerts: z.boolean().default(false),
});

export const inviteInputSchema = z.object({ email: newEmail, role: roleSchema, plantIds: plantIds.default([]) });
export const inviteSchema = z.object({
  id,
  email: z.string(),
  role: roleSchema,
  plantIds: z.array(id),
  issuedBy: id,
  expiresAt: instant,
});
export type Invite = z.infer<typeof inviteSchema>;

/** The mail server had not answered yet. The server goes on trying. */
const mailPending = z.boolean();

export const createdInviteSchema = inviteSchema.extend({
  code: z.string(),
  mailed: z.boolean(),
  mailPending,
  /** Whoever has an account signs in and joins with the code, in place of signing up. */
  hasAccount: z.boolean(),
});
export type CreatedInvite = z.infer<typeof createdInviteSchema>;
export const inviteAcceptSchema = z.object({ code });

/** `code` is null where it went by mail. */
export const resetCodeSchema = z.object({ code: z.string().nullable(), mailPending });
