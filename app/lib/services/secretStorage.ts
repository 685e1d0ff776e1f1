import * as SecureStore from 'expo-secure-store';

const KEY = 'biogas.credentials';

// A notification can start the app while the phone is locked, and a backup must not carry the session to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS);
}

export function writeSecret(secret: string): Promise<void> {
  return SecureStore.setItemAsync(KEY, secret, OPTIONS);
}

export function deleteSecret(): Promise<void> {
  return SecureStore.deleteItemAsync(KEY, OPTIONS);
}
