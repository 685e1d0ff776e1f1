// Browsers have no keychain. The server's content policy keeps other sites' scripts away from this storage.
const KEY = 'biogas.credentials';

export async function readSecret(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeSecret(secret: string): Promise<void> {
  localStorage.setItem(KEY, secret);
}

export async function deleteSecret(): Promise<void> {
  localStorage.removeItem(KEY);
}
