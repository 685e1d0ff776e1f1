/** A browser cannot set headers on a handshake, and a token in the address would end up in logs. */
export function openSocket(url: string, token: string): WebSocket {
  return new WebSocket(url, ['bearer', token]);
}
