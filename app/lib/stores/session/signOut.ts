import { SECOND } from '@biogas/core';
import { accountService } from '../../services/accountService';
import type { ApiError } from '../../services/apiError';
import { onAppState } from '../../services/appState';
import { onNetworkChange } from '../../services/networkChanges';
import { type EndedSession, loadEndedSessions, saveEndedSessions } from '../../services/sessionStorage';
import { discardAcknowledgements } from '../alerts/acknowledgementStore';
import { disarmContactAlarm } from '../alerts/contactAlarm';
import { endSession, useSessionStore } from './sessionStore';

const RETRY_MS = 30 * SECOND;

let retry: ReturnType<typeof setTimeout> | undefined;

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
  tellServer(ended).catch(retryLater);
}

async function tellServer(ended: EndedSession): Promise<void> {
  await accountService.signOut(ended).catch((error: ApiError) => {
    if (error.isTemporary) throw error;
  });
  await saveEndedSessions((await loadEndedSessions()).filter(({ token }) => token !== ended.token));
}

function retryLater(): void {
  clearTimeout(retry);
  retry = setTimeout(finishSignOuts, RETRY_MS);
}

function finishSignOuts(): void {
  loadEndedSessions()
    .then((sessions) => Promise.all(sessions.map(tellServer)))
    .catch(retryLater);
}

/** Keeps trying the sign-outs that their servers have yet to hear of. Gives the function that stops. */
export function startFinishingSignOuts(): () => void {
  const stops = [onNetworkChange(finishSignOuts), onAppState('foreground', finishSignOuts), () => clearTimeout(retry)];
  finishSignOuts();
  return () => stops.forEach((stop) => stop());
}
