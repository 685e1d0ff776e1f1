import { HEARTBEAT_MS, type LiveMessage, SECOND } from '@biogas/core';
import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import type { AlertFilter } from '../../services/alertService';
import { onAppState } from '../../services/appState';
import { LiveSocket, SILENCE_LIMIT_MS } from '../../services/liveSocket';
import { onNetworkChange } from '../../services/networkChanges';
import type { Session } from '../../services/sessionStorage';
import { flushAcknowledgements } from '../alerts/acknowledgementStore';
import { forgetAlerts } from '../alerts/alertStore';
import { Announcer } from '../alerts/announcementStore';
import { catchUp } from './catchUp';
import { serverNow, setServerTime, tickClock } from './clockStore';
import { isOffline, markOffline, useConnectionStore } from './connectionStore';
import { applyNews } from './liveMessages';
import { alertListQuery, CURRENT_ALERTS } from '../cache/alertQueries';
import { plantsQuery } from '../cache/queries';
import { keys, queryClient, refresh, refreshSoon, retryFailedQueries } from '../cache/queryClient';
import { useWatchedPlants } from './watchedPlants';
import { nextSequence } from '../sequence';
import { refreshMe } from '../session/sessionStore';

/** An attempt that takes longer than this goes on under the offline banner. */
const PATIENCE_MS = 4 * SECOND;

/** A lead this small is the phone's clock drifting, which would add up over days on one connection. */
const DRIFT_MS = SECOND / 10;

/** Of each list of current alerts. The server pages by time, so a storm's first alert is on its last page. */
const MOST_PAGES = 8;

function followAlerts(filter: AlertFilter): () => void {
  const observer = new InfiniteQueryObserver(queryClient, alertListQuery(filter));
  return observer.subscribe(({ data, hasNextPage, isFetching, isError }) => {
    if (hasNextPage && !isFetching && !isError && (data?.pages.length ?? 0) < MOST_PAGES) void observer.fetchNextPage();
  });
}

/** Fetches what was missed while a plant's readings were not being sent. */
function refreshValues(plantId: string): void {
  void refresh(keys.parameters(plantId));
  [keys.sparklines, keys.dashboards].forEach((keyOf) => refreshSoon(keyOf(plantId)));
}

/** Keeps the stores and queries in step with the server for one session, whichever screen is open. */
class LiveSync {
  private readonly socket: LiveSocket;
  private readonly announcer: Announcer;
  private readonly stops: (() => void)[];
  private patience: ReturnType<typeof setTimeout> | undefined;
  private stopCatchingUp: (() => void) | undefined;
  private plantIds: string[] = [];
  /** Null until this connection's first subscription is confirmed. */
  private subscribed: string[] | null = null;

  constructor(session: Session) {
    this.announcer = new Announcer(session.me.user.id);
    this.socket = new LiveSocket(session, {
      onAttempt: () => this.onAttempt(),
      onMessage: (message, isFirst) => this.onMessage(message, isFirst),
      onDrop: () => this.onDrop(),
    });
    this.stops = [
      this.followPlants(),
      ...CURRENT_ALERTS.map(followAlerts),
      useWatchedPlants.subscribe(() => this.subscribe()),
      onNetworkChange(() => this.connect()),
      onAppState('foreground', () => this.onForeground()),
    ];
    this.connect();
  }

  connect(): void {
    this.socket.connect();
  }

  stop(): void {
    this.stopWaiting();
    this.stops.forEach((stop) => stop());
    this.socket.stop();
    this.announcer.stop();
  }

  private subscribe(): void {
    this.socket.subscribe(
      this.plantIds,
      useWatchedPlants.getState().filter((id) => this.plantIds.includes(id)),
    );
  }

  private followPlants(): () => void {
    const observer = new QueryObserver(queryClient, plantsQuery);
    const follow = (): void => this.setPlants(observer.getCurrentResult().data?.map(({ id }) => id) ?? []);
    follow();
    return observer.subscribe(follow);
  }

  private setPlants(plantIds: string[]): void {
    const gone = this.plantIds.filter((id) => !plantIds.includes(id));
    if (gone.length === 0 && plantIds.length === this.plantIds.length) return;
    this.plantIds = plantIds;
    this.subscribe();
    forgetAlerts(({ plantId }) => gone.includes(plantId));
    gone.forEach((id) => queryClient.removeQueries({ queryKey: keys.plant(id), type: 'inactive' }));
  }

  /** A phone that slept may hold a socket that died without a word. */
  private onForeground(): void {
    tickClock();
    const { status, lastHeardAt } = useConnectionStore.getState();
    const isOverdue = serverNow() - (lastHeardAt ?? 0) > HEARTBEAT_MS + SECOND;
    if (status === 'offline' || isOverdue) this.connect();
    flushAcknowledgements();
  }

  private stopWaiting(): void {
    clearTimeout(this.patience);
    this.stopCatchingUp?.();
  }

  private onAttempt(): void {
    this.subscribed = null;
    this.stopWaiting();
    if (!isOffline()) this.patience = setTimeout(() => markOffline(true), PATIENCE_MS);
    useConnectionStore.setState({ status: isOffline() ? 'offline' : 'connecting', attempting: true });
  }

  private onDrop(): void {
    this.stopWaiting();
    markOffline(false);
    // A refused handshake looks like an outage, so a plain call tells them apart. It may also get through where sockets do not.
    void refreshMe().then((answered) => answered && flushAcknowledgements());
  }

  private onMessage(message: LiveMessage, isFirst: boolean): void {
    if (message.type === 'heartbeat') this.onHeartbeat(Date.parse(message.ts), isFirst);
    else if (message.type === 'subscribed') this.onSubscribed(message.plantIds, message.valuesFor);
    else applyNews(message);
    if (message.type === 'alert') this.onAlert(message);
  }

  private onAlert({ ts, change, alertId }: Extract<LiveMessage, { type: 'alert' }>): void {
    // After a heartbeat that was slow to arrive the clock is behind, and a new alert would seem to be held back.
    if (Date.parse(ts) > serverNow()) setServerTime(Date.parse(ts));
    if (change === 'opened') this.announcer.opened(alertId);
  }

  private onHeartbeat(ts: number, isFirst: boolean): void {
    // A heartbeat that sat in a buffer must not turn the clock back. Only a new connection can tell
    // whether the link is that far behind or the phone's clock has jumped.
    const lag = serverNow() - ts;
    if (!isFirst && lag > SILENCE_LIMIT_MS) return this.connect();
    if (isFirst || lag < DRIFT_MS) setServerTime(ts);
    if (useConnectionStore.getState().status === 'online') useConnectionStore.setState({ lastHeardAt: serverNow() });
    if (isFirst) return this.subscribe();
    retryFailedQueries();
    flushAcknowledgements();
  }

  /** Catching up comes after subscribing, so that nothing can fall between the answers and the messages. */
  private onSubscribed(plantIds: string[], valuesFor = plantIds): void {
    const before = this.subscribed;
    this.subscribed = plantIds;
    const sequence = nextSequence();
    const had = before === null ? {} : useConnectionStore.getState().valuesFrom;
    const valuesFrom = Object.fromEntries(valuesFor.map((id) => [id, had[id] ?? sequence]));
    useConnectionStore.setState(before === null ? { valuesFrom, subscribedAt: sequence } : { valuesFrom });
    if (before === null) this.catchUp(plantIds);
    else if (plantIds.some((id) => !before.includes(id))) void refresh();
    else valuesFor.filter((id) => !(id in had)).forEach(refreshValues);
  }

  private catchUp(plantIds: string[]): void {
    const needed = [keys.plants, ...CURRENT_ALERTS.map(keys.alertList), ...plantIds.map(keys.parameters)];
    this.stopCatchingUp = catchUp(needed, () => {
      this.stopWaiting();
      useConnectionStore.setState({ status: 'online', attempting: false, lastHeardAt: serverNow() });
    });
    void refreshMe();
    flushAcknowledgements();
  }
}

let running: LiveSync | null = null;

export function startLiveSync(session: Session): () => void {
  running = new LiveSync(session);
  return () => {
    running?.stop();
    running = null;
  };
}

export function reconnectNow(): void {
  running?.connect();
}
