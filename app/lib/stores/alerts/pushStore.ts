import { create } from 'zustand';
import { ApiError } from '../../services/apiError';
import { onAppState } from '../../services/appState';
import { pushDevice } from '../../services/pushDevice';
import { pushService } from '../../services/pushService';
import type { PushTap } from '../../services/pushTypes';
import type { PhoneObstacle } from '../../utils/wakeObstacles';
import { useConnectionStore } from '../live/connectionStore';
import { useSessionStore } from '../session/sessionStore';

export type PushState = 'checking' | 'on' | 'denied' | 'unavailable' | 'failed';

interface Registration {
  state: PushState;
  /** Why it is unavailable, or what the phone or the server said when it failed. */
  reason: string | null;
  obstacles: PhoneObstacle[];
  /** The token that the server was given, until it is found to have lost it. */
  token: string | null;
  /** Set once the server has ended this phone's token, and until a test gets through. */
  wasEnded: boolean;
}

const UNCHECKED: Registration = { state: 'checking', reason: null, obstacles: [], token: null, wasEnded: false };

/** `tapped` waits here until navigation can open it. */
export const usePushStore = create<Registration & { tapped: PushTap | null }>(() => ({ ...UNCHECKED, tapped: null }));

export function listenForTaps(): () => void {
  return pushDevice.listen((tapped) => usePushStore.setState({ tapped }));
}

/** A phone with no signal may never answer, so a new attempt does not wait for the last, but overrules it. */
let attempts = 0;
let isUnderWay = false;

const TOKEN = /Expo(nent)?PushToken\[[^\]]*\]|[\w:-]{60,}/g;

function describeFailure(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return message.replace(TOKEN, '…').slice(0, 300);
}

/** Looks at the phone's settings, and gives the server its token. Never rejects. */
export async function registerDevice({ mayAsk = false, anew = false } = {}): Promise<void> {
  const attempt = ++attempts;
  const note = (outcome: Partial<Registration>): void => {
    if (attempt === attempts) usePushStore.setState(outcome);
  };
  isUnderWay = true;
  try {
    const ability = await pushDevice.checkAbility(mayAsk);
    if (ability.state === 'unavailable') return note(ability);
    const { state, obstacles, criticalAlerts } = ability;
    if (state === 'denied') {
      note({ state, obstacles, reason: null, token: null });
      // Otherwise the server would count this phone among those that can be reached.
      if (obstacles.includes('permission')) await pushService.unregister().catch(() => undefined);
      return;
    }
    note({ obstacles });
    const token = await pushDevice.fetchToken(anew);
    if (attempt === attempts) await pushService.register({ pushToken: token, criticalAlerts });
    note({ state: 'on', reason: null, token });
  } catch (error) {
    // Coming to the front with no signal does not undo a registration.
    const stands = usePushStore.getState().token !== null;
    note(stands ? { state: 'on', reason: null } : { state: 'failed', reason: describeFailure(error) });
  } finally {
    if (attempt === attempts) isUnderWay = false;
  }
}

/** Gives whether Apple or Google has confirmed taking it. */
async function sendTest(): Promise<boolean> {
  try {
    const isConfirmed = await pushService.sendTest();
    usePushStore.setState({ wasEnded: false });
    return isConfirmed;
  } catch (error) {
    if (error instanceof ApiError && error.status === 422) usePushStore.setState({ token: null, wasEnded: true });
    throw error;
  }
}

/** A phone whose token has been ended gets a new one first. One that the test finds ended gets a second try. */
export async function sendTestNotification(): Promise<boolean> {
  if (!usePushStore.getState().wasEnded) {
    try {
      return await sendTest();
    } catch (error) {
      if (!usePushStore.getState().wasEnded) throw error;
    }
  }
  usePushStore.setState({ token: null });
  await registerDevice({ anew: true });
  const { state, reason } = usePushStore.getState();
  if (state === 'failed') throw new ApiError(`This phone could not be registered for push. ${reason}`);
  return sendTest();
}

/** Keeps this device registered for the session. Nothing waits for it, so it can never hold up signing in. */
export function startPush(): () => void {
  const stops = [
    // The user may be coming back from the system's settings, and the server may have ended the token meanwhile.
    onAppState('foreground', () => void registerDevice()),
    useConnectionStore.subscribe(({ status }) => {
      if (status === 'online' && !isUnderWay && usePushStore.getState().state === 'failed') void registerDevice();
    }),
    useSessionStore.subscribe(({ session }, before) => {
      const { token } = usePushStore.getState();
      const [held, wasHeld] = [session, before.session].map((one) => one?.me.member?.pushToken);
      if (token === null || wasHeld !== token || held === token || held === undefined) return;
      // The server names the account's newest token, so another one may only mean that a second phone has registered.
      if (held === null) usePushStore.setState({ token: null, wasEnded: true });
      if (!isUnderWay) void registerDevice();
    }),
  ];
  void registerDevice({ mayAsk: true });
  return () => {
    attempts += 1;
    stops.forEach((stop) => stop());
    usePushStore.setState(UNCHECKED);
  };
}
