import type { Quality } from '@biogas/core';

/*
 * A row holds all of a plant's readings with one timestamp, in order of arrival. Each takes ten
 * little-endian bytes: a uint16 of slot × 4 + quality, then a float64 that is NaN for "no value".
 */
const ENTRY_BYTES = 10;
export const MAX_SLOT = 2 ** 14 - 1;
export const QUALITY_CODES: readonly Quality[] = ['good', 'suspect', 'bad'];

export interface RowEntry {
  slot: number;
  value: number | null;
  quality: Quality;
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function encodeRow(entries: readonly RowEntry[]): Uint8Array {
  const bytes = Buffer.allocUnsafe(entries.length * ENTRY_BYTES);
  const view = viewOf(bytes);
  entries.forEach(({ slot, value, quality }, index) => {
    view.setUint16(index * ENTRY_BYTES, slot * 4 + QUALITY_CODES.indexOf(quality), true);
    view.setFloat64(index * ENTRY_BYTES + 2, value ?? NaN, true);
  });
  return bytes;
}

type EntryVisitor = (slot: number, value: number | null, quality: Quality) => void;

export function forEachEntry(row: Uint8Array, visit: EntryVisitor): void {
  forEachEntryBetween(viewOf(row), 0, row.length, visit);
}

/** For a row that is part of a larger block of bytes. */
export function forEachEntryBetween(view: DataView, start: number, end: number, visit: EntryVisitor): void {
  for (let offset = start; offset < end; offset += ENTRY_BYTES) {
    const head = view.getUint16(offset, true);
    const value = view.getFloat64(offset + 2, true);
    visit(head >> 2, Number.isNaN(value) ? null : value, QUALITY_CODES[head & 3] ?? 'bad');
  }
}
