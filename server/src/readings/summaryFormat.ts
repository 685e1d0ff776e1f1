import { addSummary, type Buckets, HOUR, type Summary, SUMMARY_MS } from '@biogas/core';

/* A row holds an hour's four summaries, each as eight little-endian float64s in this order. */
const FIELDS = ['count', 'min', 'max', 'sum', 'heldMs', 'inBoundsMs', 'integral', 'integratedMs'] as const;
const SUMMARY_BYTES = FIELDS.length * 8;
const QUARTERS = [0, 1, 2, 3];

const startOf = (hour: number, quarter: number): number => hour * HOUR + quarter * SUMMARY_MS;

/** Null for an hour with nothing in it. */
export function encodeHour(buckets: Buckets, hour: number): Uint8Array | null {
  const summaries = QUARTERS.map((quarter) => buckets.at(startOf(hour, quarter)));
  if (summaries.every(({ count, heldMs, integratedMs }) => count + heldMs + integratedMs === 0)) return null;
  const bytes = Buffer.allocUnsafe(QUARTERS.length * SUMMARY_BYTES);
  let offset = 0;
  for (const summary of summaries) for (const field of FIELDS) offset = bytes.writeDoubleLE(summary[field], offset);
  return bytes;
}

/** The row is the bytes of `view` from `start` on. */
export function addHour(buckets: Buckets, hour: number, view: DataView, start: number): void {
  for (const quarter of QUARTERS) {
    const field = (index: number): number => view.getFloat64(start + quarter * SUMMARY_BYTES + index * 8, true);
    const summary: Summary = {
      count: field(0),
      min: field(1),
      max: field(2),
      sum: field(3),
      heldMs: field(4),
      inBoundsMs: field(5),
      integral: field(6),
      integratedMs: field(7),
    };
    addSummary(buckets.at(startOf(hour, quarter)), summary);
  }
}
