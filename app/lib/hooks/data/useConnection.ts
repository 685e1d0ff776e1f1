import { useShallow } from 'zustand/react/shallow';
import { OFFLINE_REASON, useConnectionStore } from '../../stores/live/connectionStore';
import { type LostContact, silenceContactAlarm, useContactAlarmStore } from '../../stores/alerts/contactAlarm';
import { reconnectNow } from '../../stores/live/liveSync';

interface Connection {
  status: 'connecting' | 'online' | 'offline';
  /** The server's time when it was last heard; null unless offline. */
  offlineSince: number | null;
  /** Offline, with an attempt under way. */
  reconnecting: boolean;
  /** Why changes are disabled, to show beside them; null when they are not. Acknowledging always works. */
  disabledReason: string | null;
  reconnect: () => void;
}

export function useConnection(): Connection {
  return useConnectionStore(
    useShallow(({ status, attempting, lastHeardAt }) => {
      const offline = status === 'offline';
      return {
        status,
        offlineSince: offline ? lastHeardAt : null,
        reconnecting: offline && attempting,
        disabledReason: offline ? OFFLINE_REASON : null,
        reconnect: reconnectNow,
      };
    }),
  );
}

/** `lost` is set while the app sounds because it can no longer hear of alerts. */
export function useContactAlarm(): { lost: LostContact | null; silence: () => void } {
  return { lost: useContactAlarmStore(({ lost }) => lost), silence: silenceContactAlarm };
}
