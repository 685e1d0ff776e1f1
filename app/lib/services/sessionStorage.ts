import { type Me, meSchema } from '@biogas/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { deleteSecret, readSecret, writeSecret } from './secretStorage';
import { parseStored } from './storedJson';

const ACCOUNT_KEY = 'biogas.account';
const LAST_SERVER_KEY = 'biogas.server';

const credentialsSchema = z.object({ server: z.string(), token: z.string(), userId: z.string() });

export interface Session {
  server: string;
  token: string;
  me: Me;
}

export async function loadSession(): Promise<Session | null> {
  const [secret, account] = await Promise.all([readSecret(), AsyncStorage.getItem(ACCOUNT_KEY)]);
  const credentials = parseStored(credentialsSchema, secret);
  const me = parseStored(meSchema, account);
  // The iOS keychain outlives an uninstall, so a token counts only beside its account.
  if (!credentials || me?.user.id !== credentials.userId) return null;
  return { server: credentials.server, token: credentials.token, me };
}

export function saveAccount(me: Me): Promise<void> {
  return AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(me));
}

export async function saveSession({ server, token, me }: Session): Promise<void> {
  await writeSecret(JSON.stringify({ server, token, userId: me.user.id }));
  await saveAccount(me);
  await AsyncStorage.setItem(LAST_SERVER_KEY, server);
}

export async function deleteSession(): Promise<void> {
  await Promise.all([deleteSecret(), AsyncStorage.removeItem(ACCOUNT_KEY)]);
}

export function loadLastServer(): Promise<string | null> {
  return AsyncStorage.getItem(LAST_SERVER_KEY);
}
