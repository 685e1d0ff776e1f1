import { bearerHeader } from './apiClient';

/** React Native's socket takes a third argument that the browser's typings lack. */
type NativeSocket = new (url: string, protocols: null, options: { headers: Record<string, string> }) => WebSocket;

export function openSocket(url: string, token: string): WebSocket {
  return new (WebSocket as unknown as NativeSocket)(url, null, { headers: bearerHeader(token) });
}
