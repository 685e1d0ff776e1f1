import { IncomingMessage } from 'node:http';

/**
 * Java's HTTP client offers an upgrade to HTTP/2 with its plain requests. Node would hand those to the
 * socket server without their bodies, so every offer but WebSocket is passed over.
 */
export class WebSocketOnlyRequest extends IncomingMessage {
  declare private offersUpgrade: boolean;

  get upgrade(): boolean {
    return this.offersUpgrade && this.headers.upgrade?.toLowerCase() === 'websocket';
  }

  set upgrade(offered: boolean) {
    this.offersUpgrade = offered;
  }
}
