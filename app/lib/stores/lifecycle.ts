import { SECOND } from '@biogas/core';
import { keepAppFiles } from '../services/appFiles';
import { deleteCache } from '../services/cacheStorage';
import type { Session } from '../services/sessionStorage';
import { loadWasWatching } from '../services/watchStorage';
import { startAcknowledgements } from './alerts/acknowledgementStore';
import { alertBatch } from './alerts/alertMessages';
import { useAlertStore } from './alerts/alertStore';
import { restoreClock, tickClock } from './live/clockStore';
import { useConnectionStore } from './live/connectionStore';
import { resumeWatch, startContactAlarm } from './alerts/contactAlarm';
import { resetLive } from './live/liveStore';
import { startLiveSync } from './live/liveSync';
import { useHistoryStore } from './historyStore';
import { useNoticeStore } from './noticeStore';
import { keepCacheSaved, restoreCache } from './cache/offlineCache';
import { listenForTaps, startPush } from './alerts/pushStore';
import { keepTrayTidy } from './alerts/tray';
import { keepScreenOnAsNeeded } from './screenStore';
import { clearQueries } from './cache/queryClient';
import { ownerOf, refreshMe, restoreSession, useSessionStore } from './session/sessionStore';
import { startFinishingSignOuts } from './session/signOut';

type Stop = () => void;

function cacheOwner(session: Session): string {
  return `${ownerOf(session)} ${session.me.organisation?.id}`;
}

/** Everything held belongs to one session in one organisation, and starts afresh when either changes. */
function scopeOf(session: Session | null): string | null {
  return session && `${session.token} ${cacheOwner(session)}`;
}

function startSession(session: Session | null): Stop[] {
  if (!session) return [];
  if (!session.me.member) {
    void refreshMe();
    return [startAcknowledgements(session)];
  }
  return [startAcknowledgements(session), keepCacheSaved(cacheOwner(session)), startLiveSync(session), startPush()];
}

function forgetData(): void {
  clearQueries();
  resetLive();
  restoreClock(null);
  alertBatch.clear();
  useAlertStore.setState({ known: {} });
  useNoticeStore.setState({ notices: [] });
  useConnectionStore.setState(useConnectionStore.getInitialState());
  useHistoryStore.setState(useHistoryStore.getInitialState());
}

function dropCache(): void {
  // A cache that cannot be deleted still opens for nobody else, since it names its owner.
  deleteCache().catch(() => undefined);
}

/** Runs each session in turn, from the one in the store now. */
function followSessions(): Stop {
  let running: Stop[] = [];
  const stopRunning = (): void => running.forEach((stop) => stop());
  const unsubscribe = useSessionStore.subscribe(({ session }, before) => {
    if (scopeOf(session) === scopeOf(before.session)) return;
    stopRunning();
    forgetData();
    dropCache();
    running = startSession(session);
  });
  running = startSession(useSessionStore.getState().session);
  return () => {
    unsubscribe();
    stopRunning();
  };
}

/** Opens on what is stored, without waiting for the network. Gives the function that shuts everything down. */
export function startApp(): Stop {
  let stopped = false;
  const ticker = setInterval(tickClock, SECOND);
  const stops = [
    listenForTaps(),
    keepTrayTidy(),
    keepScreenOnAsNeeded(),
    startContactAlarm(),
    startFinishingSignOuts(),
    () => clearInterval(ticker),
  ];

  async function open(): Promise<void> {
    const wasWatching = await loadWasWatching().catch(() => false);
    const session = await restoreSession();
    if (session) await restoreCache(cacheOwner(session));
    else dropCache();
    if (stopped) return;
    if (wasWatching) resumeWatch();
    stops.push(followSessions());
    useSessionStore.setState({ restored: true });
  }

  void open();
  // Without them, only reloading the web app needs the server.
  keepAppFiles().catch(() => undefined);
  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
    forgetData();
    useSessionStore.setState(useSessionStore.getInitialState());
  };
}
