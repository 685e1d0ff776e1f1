import { constants, deflateRawSync } from 'node:zlib';
import type { LiveMessage } from '@biogas/core';
import { Sender } from 'ws';

declare module 'ws' {
  /** The library exports this for broadcasts, and its types leave it out. */
  export const Sender: {
    frame(data: string | Buffer, options: { fin: boolean; opcode: number; rsv1?: boolean }): Buffer[];
  };
}

/** How a subscriber takes its messages. */
export type Packing = 'single' | 'lists' | 'compressedLists';

const WHOLE_TEXT = { fin: true, opcode: 1 };
const COMPRESSED_TEXT = { ...WHOLE_TEXT, rsv1: true };
// A list cannot be read until it is whole, so on a slow link a longer one would hold back a storm's first alerts.
const FULL_LIST_LENGTH = 24_000;
const SHORTEST_COMPRESSED = 512;
const FLUSH_MARK_BYTES = 4;

function toLists(texts: string[]): string[] {
  const lists: string[] = [];
  for (const text of texts) {
    const hasRoom = (lists.at(-1)?.length ?? Infinity) < FULL_LIST_LENGTH;
    lists.push(hasRoom ? `${lists.pop()},${text}` : text);
  }
  return lists.map((list) => `[${list}]`);
}

/** As RFC 7692 has it. It refers to no earlier message, so it suits every connection. */
function compress(text: string): Buffer {
  const options = { level: constants.Z_BEST_SPEED, finishFlush: constants.Z_SYNC_FLUSH };
  return deflateRawSync(text, options).subarray(0, -FLUSH_MARK_BYTES);
}

/** The messages as WebSocket frames, ready to be written to any number of connections. */
export function toFrames(messages: readonly LiveMessage[], packing: Packing): Buffer {
  const texts = messages.map((message) => JSON.stringify(message));
  const frames = (packing === 'single' ? texts : toLists(texts)).flatMap((text) =>
    packing === 'compressedLists' && text.length >= SHORTEST_COMPRESSED
      ? Sender.frame(compress(text), COMPRESSED_TEXT)
      : Sender.frame(text, WHOLE_TEXT),
  );
  return Buffer.concat(frames);
}
