import { type Me, meSchema } from '@biogas/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { withAddedFields } from './addedFields';
import { deleteSecret, readSecret, writeSecret } from './secretStorage';
import { parseStored } from './storedJson';

const CREDENTIALS_KEY = 'biogas.credentials';
const ENDED_SESSIONS_KEY = 'biogas.ended-sessions';
const ACCOUNT_KEY = 'biogas.account';
const LAST_SERVER_KEY = 'biogas.server';

const accessSchema = z.object({ server: z.string(), token: z.string() });
const credentialsSchema = accessSchema.extend({ userId: z.string() });
const storedMeSchema = z.preprocess(
  (me: Me) => ({
    ...withAddedFields('me', me),
    member: withAddedFields('member', me.member),
    organisation: withAddedFields('organisation', me.organisation),
  }),
  meSchema,
);

/** One that was signed out of here, and that its server has yet to hear of. */
export type EndedSession = z.infer<typeof accessSchema>;

export interface Session {
  server: string;
  token: string;
  me: Me;
}

export async function loadSession(): Promise<Session | null> {
  const [secret, account] = await Promise.all([readSecret(CREDENTIALS_KEY), AsyncStorage.getItem(ACCOUNT_KEY)]);
  const credentials = parseStored(credentialsSchema, secret);
  const me = parseStored(storedMeSchema, account);
  // The iOS keychain outlives an uninstall, so a token counts only beside its account.
  if (!credentials || me?.user.id !== credentials.userId) return null;
  return { server: credentials.server, token: credentials.token, me };
}

export function saveAccount(me: Me): Promise<void> {
  return AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(me));
}

export async function saveSession({ server, token, me }: Session): Promise<void> {
  await writeSecret(CREDENTIALS_KEY, JSON.stringify({ server, token, userId: me.user.id }));
  await saveAccount(me);
  await AsyncStorage.setItem(LAST_SERVER_KEY, server);
}

export async function deleteSession(): Promise<void> {
  await Promise.all([deleteSecret(CREDENTIALS_KEY), AsyncStorage.removeItem(ACCOUNT_KEY)]);
}

export function loadLastServer(): Promise<string | null> {
  return AsyncStorage.getItem(LAST_SERVER_KEY);
}

export async function loadEndedSessions(): Promise<EndedSession[]> {
  return parseStored(accessSchema.array(), await readSecret(ENDED_SESSIONS_KEY)) ?? [];
}

export function saveEndedSessions(sessions: EndedSession[]): Promise<void> {
  if (sessions.length === 0) return deleteSecret(ENDED_SESSIONS_KEY);
  return writeSecret(ENDED_SESSIONS_KEY, JSON.stringify(sessions));
}
