import { create } from 'zustand';
import { serverNow } from './clockStore';

interface ConnectionState {
  /** `connecting` lasts a few seconds at most: at start-up, and when a connection is replaced. */
  status: 'connecting' | 'online' | 'offline';
  /** Whether an attempt to connect is under way. */
  attempting: boolean;
  /** The server's time when it was last heard. */
  lastHeardAt: number | null;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  status: 'connecting',
  attempting: false,
  lastHeardAt: null,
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
