import { hash, randomBytes } from 'node:crypto';

/** A session token or ingest key. */
export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Secrets are random, so a fast hash is enough to make a stolen database useless. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}

const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A code that people read out and type: 80 bits, as XXXX-XXXX-XXXX-XXXX. */
export function newCode(): string {
  const letters = Array.from(randomBytes(16), (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join('');
  return letters.replace(/(.{4})(?=.)/g, '$1-');
}

/** Ignores letter case and separators, and reads O as 0, and I and L as 1. */
export function hashCode(code: string): string {
  const letters = code.toUpperCase().replace(/[^0-9A-Z]/g, '');
  return hashSecret(letters.replaceAll('O', '0').replace(/[IL]/g, '1'));
}
