// Browsers have no keychain. The server's content policy keeps other sites' scripts away from this storage.

export async function readSecret(key: string): Promise<string | null> {
  return localStorage.getItem(key);
}

export async function writeSecret(key: string, secret: string): Promise<void> {
  localStorage.setItem(key, secret);
}

export async function deleteSecret(key: string): Promise<void> {
  localStorage.removeItem(key);
}
