import { create } from 'zustand';
import { canKeepScreenOn, keepScreenOn, loadScreenChoice, saveScreenChoice } from '../services/screenLock';
import { useAcknowledgementStore } from './alerts/acknowledgementStore';
import { useAlertStore } from './alerts/alertStore';
import { unanswered, useAnnouncementStore } from './alerts/announcementStore';
import { useContactAlarmStore } from './alerts/contactAlarm';
import { useSessionStore } from './session/sessionStore';

/** Whether this device keeps its screen on all the time, as a control room's does, and whether it can. */
export const useScreenStore = create(() => ({ staysOn: false, isPossible: true }));

export async function chooseScreenOn(staysOn: boolean): Promise<void> {
  await saveScreenChoice(staysOn);
  useScreenStore.setState({ staysOn });
}

function isAlarmShowing(): boolean {
  if (useContactAlarmStore.getState().lost) return true;
  const { alertIds } = useAnnouncementStore.getState();
  const alerts = unanswered(alertIds, useAlertStore.getState().known, useAcknowledgementStore.getState().byAlert);
  return alerts.some(({ severity }) => severity === 'critical');
}

/** A locked screen would end the open app's sound. */
export function keepScreenOnAsNeeded(): () => void {
  let letGo: (() => void) | undefined;
  function hold(isWanted: boolean): void {
    if (isWanted) letGo ??= keepScreenOn();
    if (isWanted || !letGo) return;
    letGo();
    letGo = undefined;
  }
  const follow = (): void =>
    hold((useScreenStore.getState().staysOn && useSessionStore.getState().session !== null) || isAlarmShowing());

  const stores = [
    useScreenStore,
    useSessionStore,
    useContactAlarmStore,
    useAnnouncementStore,
    useAlertStore,
    useAcknowledgementStore,
  ];
  const stops = stores.map((store) => store.subscribe(follow));
  void Promise.all([loadScreenChoice(), canKeepScreenOn()]).then(([staysOn, isPossible]) =>
    useScreenStore.setState({ staysOn, isPossible }),
  );
  return () => {
    stops.forEach((stop) => stop());
    hold(false);
  };
}
