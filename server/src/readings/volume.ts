import { MAX_HOLD_MS, MINUTE, type NoVolume, type Span, type Summary, volumeOf } from '@biogas/core';
import type { Queries } from '../db/tables';
import { SampleReader } from './sampleReader';
import type { Series } from './series';

export interface Volume {
  volumeNm3: number | null;
  noVolume: NoVolume | null;
  coveragePct: number;
  uncoveredMs: number;
}

/** What a flow's summary of a span says of the volume in it. */
export type VolumeReader = (total: Summary, span: Span) => Volume;

/**
 * An interval is integrated once its second reading has come. So while that can still be in time, the time since the
 * newest reading is neither covered nor missing.
 */
export async function volumeReader(db: Queries, flow: Series | undefined, now: number): Promise<VolumeReader> {
  const [samples] = await new SampleReader(db, flow ? [flow] : []).read({ from: now, to: now });
  const newest = Math.min(samples?.ts.at(-1) ?? -Infinity, now);
  const isAwaited = now - newest <= MAX_HOLD_MS;
  const isSlow = (flow?.intervalMin ?? 0) * MINUTE > MAX_HOLD_MS;

  function whyNone({ count, heldMs }: Summary, span: Span): NoVolume {
    if (!flow) return 'no_parameter';
    if (count > 1 || (isSlow && count + heldMs > 0)) return 'too_far_apart';
    if (isAwaited && newest < span.to) return 'awaiting_next';
    return count > 0 ? 'too_far_apart' : 'no_readings';
  }

  return (total, span) => {
    const volumeNm3 = volumeOf(total);
    const settledMs = Math.max(0, Math.min(span.to, isAwaited ? newest : now) - span.from);
    const uncoveredMs = settledMs - total.integratedMs;
    return {
      volumeNm3,
      noVolume: volumeNm3 === null ? whyNone(total, span) : null,
      coveragePct: settledMs > 0 ? (100 * total.integratedMs) / settledMs : isAwaited ? 100 : 0,
      uncoveredMs,
    };
  };
}
