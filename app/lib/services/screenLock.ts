import AsyncStorage from '@react-native-async-storage/async-storage';
import { activateKeepAwakeAsync, deactivateKeepAwake, isAvailableAsync } from 'expo-keep-awake';
import { onAppState } from './appState';

const CHOICE_KEY = 'biogas.keepScreenOn';

export async function loadScreenChoice(): Promise<boolean> {
  return (await AsyncStorage.getItem(CHOICE_KEY).catch(() => null)) === 'true';
}

export function saveScreenChoice(staysOn: boolean): Promise<void> {
  return AsyncStorage.setItem(CHOICE_KEY, String(staysOn));
}

let holds = 0;

/** False in an older browser, and on a page that came over plain HTTP. */
export const canKeepScreenOn = isAvailableAsync;

/** Stops the screen from locking while the app is in front. Gives the function that lets it lock again. */
export function keepScreenOn(): () => void {
  const tag = `screen-${++holds}`;
  // A browser refuses a hidden page, and a device may refuse when its battery is low.
  const hold = (): Promise<void> => activateKeepAwakeAsync(tag).catch(() => undefined);
  let held = hold();
  let isOver = false;
  // A browser lets go whenever the page is hidden.
  const stopListening = onAppState('foreground', () => {
    // The same event can have ended the need, as it does for the "cannot hear" alarm.
    if (!isOver) held = held.then(hold);
  });
  return () => {
    isOver = true;
    stopListening();
    held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  };
}
