import { CLOSE_CODES, LIMITS, type SubscribeMessage, subscribeSchema } from '@biogas/core';
import websocket from '@fastify/websocket';
import { access, type Api } from '../http/api';
import type { Services } from '../services';

// What browsers and Android offer. Frames are compressed once for everyone, so no client can have terms of its own.
const PLAIN_DEFLATE = /^permessage-deflate(; ?client_max_window_bits)?$/;
/** Of the largest messages. */
const MOST_UNANSWERED = 8;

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
      async onRequest({ headers }) {
        if (!PLAIN_DEFLATE.test(headers['sec-websocket-extensions'] ?? '')) delete headers['sec-websocket-extensions'];
      },
      schema: {
        summary:
          'WebSocket. Send {"type": "subscribe", "plantIds"} to hear of readings, status and alerts. Add "valuesFor", a list of those plants, to hear only the purity and age of the others, and "lists": true to take several messages at a time.',
      },
    },
    (socket, { raw, caller, member }) => {
      const subscriber = hub.join({ socket, stream: raw.socket, sessionId: caller.sessionId, member });
      if (!subscriber) return;
      let unansweredLength = 0;
      socket.on('message', async (data) => {
        if (socket.readyState !== socket.OPEN) return;
        const text = String(data);
        const subscription = parseSubscription(text);
        if (!subscription) return socket.close(CLOSE_CODES.badMessage, 'Send {"type": "subscribe", "plantIds": []}');
        // Reading no more until all is answered keeps a flood out of memory, unless one read unpacks to a flood.
        socket.pause();
        if ((unansweredLength += text.length) > MOST_UNANSWERED * LIMITS.socketFrameBytes) return socket.terminate();
        await hub.subscribe(subscriber, subscription);
        if ((unansweredLength -= text.length) === 0) socket.resume();
      });
    },
  );
}
