import { HEARTBEAT_MS, type LiveMessage, toIso } from '@biogas/core';

interface Host {
  now: () => number;
  link: 'up' | 'cut' | 'silent';
  isPurity: (parameterId: string) => boolean;
  accepts: (authorization: string | undefined) => boolean;
}

/** The in-process stand-in for `/live`. It takes the place of the phone's WebSocket, and sends the same messages. */
export function createLiveEmitter(host: Host) {
  const sockets = new Set<StandInSocket>();
  /** Every attempt to connect, with its time on the server's clock. */
  const handshakes = [];

  class StandInSocket {
    plantIds = [];
    valuesFor = [];
    lists = false;
    onmessage = null;
    onclose = null;
    heartbeat;

    constructor(url, protocols, options) {
      handshakes.push({ url, protocols, headers: options?.headers, at: host.now() });
      void Promise.resolve().then(() => this.open(options?.headers?.Authorization));
    }

    open(authorization) {
      if (host.link === 'silent' || !this.onmessage) return;
      if (host.link === 'cut' || !host.accepts(authorization)) return this.end(1006);
      sockets.add(this);
      const beat = () => this.deliver({ type: 'heartbeat', ts: toIso(host.now()) });
      this.heartbeat = setInterval(beat, HEARTBEAT_MS);
      beat();
    }

    deliver(message: LiveMessage) {
      const sent = this.lists && message.plantId ? [message] : message;
      if (host.link === 'up') this.onmessage?.({ data: JSON.stringify(sent) });
    }

    send(text) {
      const { plantIds, valuesFor, lists } = JSON.parse(text);
      Object.assign(this, { plantIds, valuesFor, lists });
      void Promise.resolve().then(() => this.deliver({ type: 'subscribed', plantIds, valuesFor }));
    }

    close() {
      clearInterval(this.heartbeat);
      sockets.delete(this);
    }

    end(code) {
      this.close();
      this.onclose?.({ code });
    }
  }

  return {
    WebSocket: StandInSocket,
    handshakes,
    /** Reaches the sockets subscribed to the message's plant, or all of them where it has none. */
    emit(message: LiveMessage) {
      const plantId = 'plantId' in message ? message.plantId : null;
      const needsValues = message.type === 'reading' && !host.isPurity(message.parameterId);
      for (const socket of [...sockets]) {
        if (needsValues && !socket.valuesFor.includes(plantId)) continue;
        if (plantId === null || socket.plantIds.includes(plantId)) socket.deliver(message);
      }
    },
    closeAll: (code = 1006) => [...sockets].forEach((socket) => socket.end(code)),
    valuesFor: () => [...sockets].flatMap((socket) => socket.valuesFor),
    openCount: () => sockets.size,
  };
}
