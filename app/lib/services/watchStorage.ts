import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'biogas.watching';

/** Whether the app was keeping watch for someone when it last ran. */
export async function loadWasWatching(): Promise<boolean> {
  return (await AsyncStorage.getItem(KEY)) !== null;
}

export function saveIsWatching(isWatching: boolean): Promise<void> {
  return isWatching ? AsyncStorage.setItem(KEY, 'true') : AsyncStorage.removeItem(KEY);
}
