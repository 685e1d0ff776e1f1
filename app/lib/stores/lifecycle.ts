import { SECOND } from '@biogas/core';
import type { Session } from '../services/sessionStorage';
import { discardAcknowledgements, startAcknowledgements } from './acknowledgementStore';
import { accountService } from '../services/accountService';
import { setServerTime, tickClock } from './clockStore';
import { clearQueries } from './queryClient';
import { endSession, restoreSession, useSessionStore } from './sessionStore';

export function startApp(): () => void {
  let stop: (() => void) | undefined;
  const follow = (session: Session | null): void => {
    stop?.();
    clearQueries();
    stop = session ? startAcknowledgements(session) : undefined;
  };
  setServerTime(Date.now());
  const ticker = setInterval(tickClock, SECOND);
  const unsubscribe = useSessionStore.subscribe(({ session }, before) => {
    if (session?.token !== before.session?.token) follow(session);
  });
  void restoreSession().then(() => useSessionStore.setState({ restored: true }));
  return () => {
    clearInterval(ticker);
    unsubscribe();
    follow(null);
  };
}

export async function signOut(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  await discardAcknowledgements();
  endSession();
  accountService.signOut(session).catch(() => undefined);
}
