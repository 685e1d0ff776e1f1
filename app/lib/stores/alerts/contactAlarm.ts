import { MINUTE } from '@biogas/core';
import { AppState, Platform } from 'react-native';
import { create } from 'zustand';
import { onAppState } from '../../services/appState';
import { alarmSound } from '../../services/alarmSound';
import { saveIsWatching } from '../../services/watchStorage';
import { ALARM_REPEAT_MS } from './announcementStore';
import { serverNow } from '../live/clockStore';
import { useConnectionStore } from '../live/connectionStore';
import { mayOperate, useSessionStore } from '../session/sessionStore';

/** Outlasts a restart of the server and the longest wait before reconnecting. */
const OUTAGE_MS = 2 * MINUTE;

export interface LostContact {
  cause: 'offline' | 'signedOut';
  at: number;
}

/** Set while the app is sounding because it can no longer hear of alerts. */
export const useContactAlarmStore = create<{ lost: LostContact | null }>(() => ({ lost: null }));

/** Whether the server has been heard since the user last came to the app, so that they may be relying on it. */
let isReliedOn = false;
/** The wait for an outage to count, and then the wait between sounds. */
let timer: ReturnType<typeof setTimeout> | undefined;

/** For the next start. Where storage fails, that start is as quiet as a first one. */
function rememberWatch(isWatching: boolean): void {
  saveIsWatching(isWatching).catch(() => undefined);
}

/** A browser sounds from a hidden tab too. A phone's app keeps watch only while it is in front. */
function watchesNow(): boolean {
  return Platform.OS === 'web' || AppState.currentState !== 'background';
}

function stopSounding(): void {
  clearTimeout(timer);
  useContactAlarmStore.setState({ lost: null });
}

export function silenceContactAlarm(): void {
  stopSounding();
  rememberWatch(false);
}

/** For a user who is at the screen, or is leaving by choice: what follows is no surprise to them. */
export function disarmContactAlarm(): void {
  isReliedOn = false;
  silenceContactAlarm();
}

function keepSounding(): void {
  clearTimeout(timer);
  timer = setTimeout(keepSounding, ALARM_REPEAT_MS);
  void alarmSound.play('critical');
}

function raise(cause: LostContact['cause']): void {
  useContactAlarmStore.setState({ lost: { cause, at: serverNow() } });
  keepSounding();
}

function awaitOutage(): void {
  timer = setTimeout(() => raise('offline'), OUTAGE_MS);
}

/** For a screen that restarted while it kept watch: nobody may be there to see that it cannot connect. */
export function resumeWatch(): void {
  isReliedOn = mayOperate();
  if (isReliedOn) awaitOutage();
}

/** Sounds when an app that was left watching goes deaf. It outlasts the session, whose end is one cause. */
export function startContactAlarm(): () => void {
  const stops = [
    onAppState('foreground', disarmContactAlarm),
    onAppState('background', () => watchesNow() || rememberWatch(false)),
    useConnectionStore.subscribe(({ status }, before) => {
      if (status === 'online') {
        const wasWatching = isReliedOn && before.status === 'online';
        isReliedOn = mayOperate();
        stopSounding();
        if (isReliedOn !== wasWatching) rememberWatch(isReliedOn && watchesNow());
      } else if (before.status === 'online' && isReliedOn) {
        awaitOutage();
      }
    }),
    useSessionStore.subscribe(({ session }, before) => {
      const [isMember, wasMember] = [session, before.session].map((one) => !!one?.me.member);
      if (isMember && !wasMember) disarmContactAlarm();
      if (isMember || !isReliedOn) return;
      isReliedOn = false;
      rememberWatch(false);
      raise('signedOut');
    }),
  ];
  return () => {
    stops.forEach((stop) => stop());
    isReliedOn = false;
    stopSounding();
  };
}
