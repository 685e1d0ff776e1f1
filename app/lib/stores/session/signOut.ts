import { accountService } from '../../services/accountService';
import type { ApiError } from '../../services/apiError';
import { type EndedSession, loadEndedSessions, saveEndedSessions } from '../../services/sessionStorage';
import { discardAcknowledgements } from '../alerts/acknowledgementStore';
import { disarmContactAlarm } from '../alerts/contactAlarm';
import { endSession, useSessionStore } from './sessionStore';

/** Takes effect on this device at once. The server is told now or when it can be, since until then it goes on pushing. */
export async function signOut(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  const ended = { server: session.server, token: session.token };
  await discardAcknowledgements();
  // Full storage must not keep anyone signed in.
  await saveEndedSessions([...(await loadEndedSessions()), ended]).catch(() => undefined);
  disarmContactAlarm();
  endSession();
  tellServer(ended).catch(() => undefined);
}

async function tellServer(ended: EndedSession): Promise<void> {
  await accountService.signOut(ended).catch((error: ApiError) => {
    if (error.isTemporary) throw error;
  });
  await saveEndedSessions((await loadEndedSessions()).filter(({ token }) => token !== ended.token));
}

/** Those that fail again stay for the next time. */
export function finishSignOuts(): void {
  loadEndedSessions()
    .then((sessions) => Promise.all(sessions.map(tellServer)))
    .catch(() => undefined);
}
