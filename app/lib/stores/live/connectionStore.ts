import { create } from 'zustand';
import { serverNow } from './clockStore';

interface ConnectionState {
  /**
   * `online` begins once the app has caught up. `connecting` lasts a few seconds at most: at start-up, and
   * when a connection is replaced.
   */
  status: 'connecting' | 'online' | 'offline';
  /** Whether an attempt to connect is under way. */
  attempting: boolean;
  /** The server's time when the app was last known to be up to date. */
  lastHeardAt: number | null;
  /** What has a higher sequence number was learnt on the latest connection. */
  subscribedAt: number;
  /** For each plant whose every reading is being sent, the sequence number from which that is so. */
  valuesFrom: Record<string, number>;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  status: 'connecting',
  attempting: false,
  lastHeardAt: null,
  subscribedAt: 0,
  valuesFrom: {},
}));

export const OFFLINE_REASON = 'You are offline. This needs a connection.';

export function isOffline(): boolean {
  return useConnectionStore.getState().status === 'offline';
}

/** Whether the socket would have told of any change since the answer or message with this number. */
export function isUpToDate({ status, subscribedAt }: ConnectionState, sequence = 0): boolean {
  return status === 'online' && sequence > subscribedAt;
}

/** The same for a value. `watchedId` is its plant, unless it is one that the socket always carries. */
export function isNewestValue(connection: ConnectionState, watchedId: string | null, sequence = 0): boolean {
  const sentFrom = watchedId === null ? 0 : (connection.valuesFrom[watchedId] ?? Infinity);
  return isUpToDate(connection, sequence) && sequence > sentFrom;
}

export function markOffline(attempting: boolean): void {
  useConnectionStore.setState(({ lastHeardAt }) => ({
    status: 'offline',
    attempting,
    lastHeardAt: lastHeardAt ?? serverNow(),
  }));
}
