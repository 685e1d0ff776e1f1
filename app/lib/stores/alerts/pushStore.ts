import { create } from 'zustand';
import { accountService } from '../../services/accountService';
import { ApiError } from '../../services/apiError';
import { onAppState } from '../../services/appState';
import { pushDevice } from '../../services/pushDevice';
import type { PushTap } from '../../services/pushTypes';
import { useConnectionStore } from '../live/connectionStore';

export type PushState = 'checking' | 'on' | 'denied' | 'unavailable' | 'failed';

interface PushStore {
  state: PushState;
  reason: string | null;
  /** Waits here until navigation can open it. */
  tapped: PushTap | null;
}

export const usePushStore = create<PushStore>(() => ({ state: 'checking', reason: null, tapped: null }));

const NOT_REGISTERED = 'This device could not be registered for push. The app keeps trying while it is open.';

export function listenForTaps(): () => void {
  return pushDevice.listen((tapped) => usePushStore.setState({ tapped }));
}

/** The server drops a token that the push service has disowned, so a refused test registers again and is sent once more. */
export async function sendTestNotification(): Promise<void> {
  try {
    return await accountService.sendTestNotification();
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 422)) throw error;
  }
  try {
    await accountService.savePushToken(await pushDevice.fetchToken());
  } catch {
    usePushStore.setState({ state: 'failed', reason: NOT_REGISTERED });
    throw new ApiError(NOT_REGISTERED);
  }
  await accountService.sendTestNotification();
}

/** Keeps this device registered for the session. Nothing waits for it, so it can never hold up signing in. */
export function startPush(): () => void {
  let stopped = false;
  let busy = false;

  async function register(): Promise<Pick<PushStore, 'state' | 'reason'>> {
    const previous = usePushStore.getState().state;
    const ability = await pushDevice.checkAbility(previous === 'checking');
    if (ability.state !== 'able') return ability;
    if (previous !== 'on') {
      const token = await pushDevice.fetchToken();
      if (!stopped) await accountService.savePushToken(token);
    }
    return { state: 'on', reason: null };
  }

  async function check(): Promise<void> {
    if (busy) return;
    busy = true;
    const outcome = await register().catch(() => ({ state: 'failed' as const, reason: NOT_REGISTERED }));
    busy = false;
    if (!stopped) usePushStore.setState(outcome);
  }

  const stops = [
    // The user may be coming back from the system's settings.
    onAppState('foreground', () => void check()),
    useConnectionStore.subscribe(({ status }) => {
      if (status === 'online' && usePushStore.getState().state === 'failed') void check();
    }),
  ];
  void check();
  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
    usePushStore.setState({ state: 'checking', reason: null });
  };
}
