import { CLOSE_CODES, LIMITS, type SubscribeMessage, subscribeSchema } from '@biogas/core';
import websocket from '@fastify/websocket';
import { access, type Api } from '../http/api';
import type { Services } from '../services';

export async function acceptSockets(api: Api): Promise<void> {
  await api.register(websocket, {
    options: {
      maxPayload: LIMITS.socketFrameBytes,
      perMessageDeflate: true,
      handleProtocols: (offered) => offered.has('bearer') && 'bearer',
    },
    errorHandler(error, socket, request) {
      // A frame that breaks the protocol or a limit is the client's fault, and its socket is already closing.
      if (socket.readyState !== socket.OPEN) return;
      request.log.error({ err: error }, 'Socket failed');
      socket.terminate();
    },
  });
}

function parseSubscription(text: string): SubscribeMessage | undefined {
  try {
    return subscribeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function liveRoutes(api: Api, { hub }: Services): void {
  api.get(
    '/live',
    {
      websocket: true,
      config: access('view'),
      schema: {
        summary:
          'WebSocket. Send {"type": "subscribe", "plantIds"} to hear of readings, status and alerts. Add "valuesFor", a list of those plants, to hear only the purity and age of the others, and "lists": true to take several messages at a time.',
      },
    },
    (socket, { raw, caller, member }) => {
      // Frames are compressed once for everyone, with a window that a client may not ask to be smaller.
      const takesCompressed =
        socket.extensions !== '' && !raw.headers['sec-websocket-extensions']?.includes('server_max_window_bits');
      const subscriber = hub.join({ socket, stream: raw.socket, takesCompressed, sessionId: caller.sessionId, member });
      if (!subscriber) return;
      socket.on('message', (data) => {
        const subscription = parseSubscription(String(data));
        if (!subscription) return socket.close(CLOSE_CODES.badMessage, 'Send {"type": "subscribe", "plantIds": []}');
        // Reading no more until this is answered keeps a flood of messages out of memory.
        socket.pause();
        void hub.subscribe(subscriber, subscription).then(() => socket.resume());
      });
    },
  );
}
