import { can, type Me } from '@biogas/core';
import { create } from 'zustand';
import { accountService } from '../../services/accountService';
import { setApiSession } from '../../services/apiClient';
import type { ApiError } from '../../services/apiError';
import { firstServerAddress, parseServerAddress } from '../../services/serverAddress';
import {
  deleteSession,
  loadLastServer,
  loadSession,
  saveAccount,
  saveSession,
  type Session,
} from '../../services/sessionStorage';
import { showNotice } from '../noticeStore';
import { nextSequence } from '../sequence';

interface SessionState {
  /** False until what was stored has been read. */
  restored: boolean;
  session: Session | null;
  /** The address last signed in to. */
  server: string;
}

export const useSessionStore = create<SessionState>(() => ({ restored: false, session: null, server: '' }));

/** Names the server and account that stored data belongs to. */
export function ownerOf({ server, me }: Session): string {
  return `${me.user.id}@${server}`;
}

/** Whether the member who is signed in answers alerts. */
export function mayOperate(): boolean {
  const role = useSessionStore.getState().session?.me.member?.role;
  return !!role && can(role, 'operate');
}

/** A failure here costs only the copy that the next start opens on, which the server then corrects. */
function ignoreStorageFailure(): void {}

function onRefusal({ status }: ApiError): void {
  if (status === 401) expireSession();
  if (status === 403) void refreshMe();
}

function enter(session: Session): void {
  setApiSession({ server: session.server, token: session.token, onRefusal });
  useSessionStore.setState({ session, server: session.server });
}

export async function restoreSession(): Promise<Session | null> {
  const [session, server] = await Promise.all([loadSession().catch(() => null), loadLastServer().catch(() => null)]);
  useSessionStore.setState({ server: firstServerAddress(server) });
  if (session) enter(session);
  return session;
}

/** Signs in to the server at a typed address, by whichever call `obtainToken` makes. */
export async function beginSession(address: string, obtainToken: (server: string) => Promise<string>): Promise<void> {
  const server = parseServerAddress(address);
  const token = await obtainToken(server);
  const session = { server, token, me: await accountService.me({ server, token }) };
  await saveSession(session);
  enter(session);
}

export function endSession(): void {
  setApiSession(null);
  useSessionStore.setState({ session: null });
  deleteSession().catch(ignoreStorageFailure);
}

/** The server no longer accepts the token. */
function expireSession(): void {
  endSession();
  showNotice('Your session has ended. Sign in again.', 'info');
}

let meSequence = 0;

/** Makes a call that answers with the account, and keeps that answer unless a later one has overtaken it. */
export async function updateMe(ask: () => Promise<Me>): Promise<Me> {
  const token = useSessionStore.getState().session?.token;
  const sequence = nextSequence();
  const me = await ask();
  const { session } = useSessionStore.getState();
  if (session && session.token === token && sequence > meSequence) {
    meSequence = sequence;
    useSessionStore.setState({ session: { ...session, me } });
    saveAccount(me).catch(ignoreStorageFailure);
  }
  return me;
}

/** Whether the server answered. A 401 ends the session on the way. */
export function refreshMe(): Promise<boolean> {
  return updateMe(accountService.me).then(
    () => true,
    () => false,
  );
}
