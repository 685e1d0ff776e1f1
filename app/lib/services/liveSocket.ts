import { HEARTBEAT_MS, type LiveMessage, SECOND, type SubscribeMessage } from '@biogas/core';
import { REQUEST_TIMEOUT_MS } from './apiClient';
import { openSocket } from './openSocket';

/** Two missed heartbeats, with time for the second to arrive. */
export const SILENCE_LIMIT_MS = 2 * HEARTBEAT_MS + 5 * SECOND;

const SHORTEST_WAIT_MS = SECOND;
const LONGEST_WAIT_MS = 30 * SECOND;

interface SocketEvents {
  onAttempt: () => void;
  /** `isFirst` marks the heartbeat that opens a connection. */
  onMessage: (message: LiveMessage, isFirst: boolean) => void;
  /** The connection, or an attempt at one, has failed. The next attempt is already planned. */
  onDrop: () => void;
}

/** Doubles with each failure, with jitter so that a restarted server is not met by every phone at once. */
export function backOffMs(failures: number, random = Math.random()): number {
  const ceiling = Math.min(LONGEST_WAIT_MS, SHORTEST_WAIT_MS * 2 ** (failures + 1));
  return (ceiling * (1 + random)) / 2;
}

function parseMessages(data: unknown): (LiveMessage | null)[] {
  try {
    return [JSON.parse(String(data)) as LiveMessage | LiveMessage[] | null].flat();
  } catch {
    return [null];
  }
}

/** Keeps one connection to `/live` open until it is stopped. */
export class LiveSocket {
  private socket: WebSocket | null = null;
  /** The watchdog while there is a socket, and the back-off while there is none. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private isGreeted = false;

  constructor(
    private readonly access: { server: string; token: string },
    private readonly events: SocketEvents,
  ) {}

  /** Connects at once, in place of any connection or wait. */
  connect(): void {
    this.stop();
    this.events.onAttempt();
    this.dropAfter(REQUEST_TIMEOUT_MS);
    try {
      this.socket = openSocket(`${this.access.server.replace(/^http/, 'ws')}/live`, this.access.token);
    } catch {
      return this.drop();
    }
    this.socket.onmessage = ({ data }) => this.receive(parseMessages(data));
    this.socket.onclose = () => this.drop();
  }

  /** Does nothing until the server has spoken. */
  subscribe(plantIds: string[], valuesFor: string[]): void {
    const message: SubscribeMessage = { type: 'subscribe', plantIds, valuesFor, lists: true };
    if (this.isGreeted) this.socket?.send(JSON.stringify(message));
  }

  stop(): void {
    clearTimeout(this.timer);
    this.isGreeted = false;
    if (!this.socket) return;
    // On a dead link the closing handshake never ends, so nothing waits for it.
    this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private receive(messages: (LiveMessage | null)[]): void {
    if (!messages.every((message) => message !== null)) return this.drop();
    for (const message of messages) this.take(message);
  }

  private take(message: LiveMessage): void {
    const isFirst = !this.isGreeted;
    this.isGreeted = true;
    if (message.type === 'subscribed') this.failures = 0;
    if (message.type === 'heartbeat') this.dropAfter(SILENCE_LIMIT_MS);
    this.events.onMessage(message, isFirst);
  }

  private dropAfter(ms: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.drop(), ms);
  }

  private drop(): void {
    this.stop();
    this.timer = setTimeout(() => this.connect(), backOffMs(this.failures++));
    this.events.onDrop();
  }
}
