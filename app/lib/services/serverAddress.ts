import { Platform } from 'react-native';
import { ApiError } from './apiError';

const ADDRESS =
  /^(?:(https?):\/*)?(\[[\da-f:.]+\]|[\p{L}\d_-]+(?:\.[\p{L}\d_-]+)*)\.?(?::(\d{1,5}))?(\/[^?#\s]*)?([?#].*)?$/iu;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;
const DEFAULT_PORTS: Record<string, string> = { http: '80', https: '443' };

/** The server's content policy lets the web app that it serves call no other server. */
export const IS_SERVER_FIXED = Platform.OS === 'web' && !__DEV__;

function refuse(message: string): never {
  throw new ApiError(message, 422, { server: message });
}

/**
 * A server's address from what someone typed or pasted: in any letter case, with or without its
 * scheme, or as a link to a page of the web app.
 */
export function parseServerAddress(typed: string): string {
  if (typed.trim() === '') refuse('Enter your server’s address');
  const [, typedScheme, typedHost, port, path = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (!typedHost || Number(port) > 65535) refuse('Enter an address like monitor.example.com');

  const host = typedHost.toLowerCase();
  const isLoopback = LOOPBACK.test(host);
  const scheme = typedScheme?.toLowerCase() ?? (isLoopback ? 'http' : 'https');
  if (scheme === 'http' && !isLoopback && Platform.OS !== 'web' && !__DEV__) {
    refuse('Use an https:// address, so that your password and readings are encrypted');
  }
  const portPart = port && port !== DEFAULT_PORTS[scheme] ? `:${port}` : '';
  return `${scheme}://${host}${portPart}${path.replace(/\/(app|ingest)(\/.*)?$|\/+$/i, '')}`;
}

/** The address that Sign-in starts with. */
export function firstServerAddress(lastUsed: string | null): string {
  return IS_SERVER_FIXED ? window.location.origin : (lastUsed ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '');
}
