import type { LiveMessage } from '@biogas/core';
import { Sender } from 'ws';

declare module 'ws' {
  /** The library exports this for broadcasts, and its types leave it out. */
  export const Sender: { frame(data: string, options: { fin: boolean; opcode: number }): Buffer[] };
}

const WHOLE_TEXT = { fin: true, opcode: 1 };

/** The messages as WebSocket frames, ready to be written to any number of connections. */
export function toFrames(messages: readonly LiveMessage[]): Buffer {
  return Buffer.concat(messages.flatMap((message) => Sender.frame(JSON.stringify(message), WHOLE_TEXT)));
}
