import { create } from 'zustand';
import { serverNow } from './clockStore';

interface ConnectionState {
  /** `connecting` lasts a few seconds at most: at start-up, and when a connection is replaced. */
  status: 'connecting' | 'online' | 'offline';
  /** Whether an attempt to connect is under way. */
  attempting: boolean;
  /** The server's time when it was last heard. */
  lastHeardAt: number | null;
  /** What has a higher sequence number was learnt since the app last came online. */
  onlineFrom: number;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  status: 'connecting',
  attempting: false,
  lastHeardAt: null,
  onlineFrom: 0,
}));

export const OFFLINE_REASON = 'You are offline. This needs a connection.';

export function isOffline(): boolean {
  return useConnectionStore.getState().status === 'offline';
}

export function markOffline(attempting: boolean): void {
  useConnectionStore.setState(({ lastHeardAt }) => ({
    status: 'offline',
    attempting,
    lastHeardAt: lastHeardAt ?? serverNow(),
  }));
}
