import { addSummary, type Buckets, HOUR, type Summary, SUMMARY_MS } from '@biogas/core';

/* A row holds an hour's four summaries, each as these float64s and then these uint32s, all little-endian. */
const DECIMALS = ['min', 'max', 'sum', 'integral'] as const;
const WHOLE_NUMBERS = ['count', 'heldMs', 'inBoundsMs', 'integratedMs'] as const;
const SUMMARY_BYTES = DECIMALS.length * 8 + WHOLE_NUMBERS.length * 4;
const QUARTERS = [0, 1, 2, 3];

const startOf = (hour: number, quarter: number): number => hour * HOUR + quarter * SUMMARY_MS;

/** Null for an hour with nothing in it. */
export function encodeHour(buckets: Buckets, hour: number): Uint8Array | null {
  const summaries = QUARTERS.map((quarter) => buckets.at(startOf(hour, quarter)));
  if (summaries.every(({ count, heldMs, integratedMs }) => count + heldMs + integratedMs === 0)) return null;
  const bytes = Buffer.allocUnsafe(QUARTERS.length * SUMMARY_BYTES);
  let offset = 0;
  for (const summary of summaries) {
    for (const field of DECIMALS) offset = bytes.writeDoubleLE(summary[field], offset);
    for (const field of WHOLE_NUMBERS) offset = bytes.writeUInt32LE(Math.round(summary[field]), offset);
  }
  return bytes;
}

/** The row is the bytes of `view` from `start` on. */
export function addHour(buckets: Buckets, hour: number, view: DataView, start: number): void {
  for (const quarter of QUARTERS) {
    const at = start + quarter * SUMMARY_BYTES;
    const summary: Summary = {
      count: view.getUint32(at + 32, true),
      min: view.getFloat64(at, true),
      max: view.getFloat64(at + 8, true),
      sum: view.getFloat64(at + 16, true),
      heldMs: view.getUint32(at + 36, true),
      inBoundsMs: view.getUint32(at + 40, true),
      integral: view.getFloat64(at + 24, true),
      integratedMs: view.getUint32(at + 44, true),
    };
    addSummary(buckets.at(startOf(hour, quarter)), summary);
  }
}
