import { randomUUID } from 'node:crypto';
import { DAY, HOUR, type Span } from '@biogas/core';
import type { AlertRow, Tables } from '../db/tables';

// Late readings further apart are replayed apart, so that what lies between them is left alone.
const LONGEST_GAP_MS = 3 * HOUR;
// Bounds the alerts that one commit corrects.
const LONGEST_SPAN_MS = 7 * DAY;

/** A run of late readings. Both ends are times of readings. */
export interface LateSpan extends Span {
  parameterIds: Set<string>;
  /** The stored rows that it stands for. */
  ids: string[];
}

/** Gives the span to which the late readings from `from` to `to` now belong. They must come in order of `from`. */
export function extendSpans(spans: LateSpan[], from: number, to: number): LateSpan {
  let span = spans.at(-1);
  if (!span || from - span.to > LONGEST_GAP_MS || to - span.from > LONGEST_SPAN_MS) {
    spans.push((span = { from, to, parameterIds: new Set(), ids: [] }));
  }
  span.to = Math.max(span.to, to);
  return span;
}

export function toSpanRow(plantId: string, { from, to, parameterIds }: LateSpan): Tables['lateSpans'] {
  return { id: randomUUID(), plantId, parameterIds: JSON.stringify([...parameterIds]), fromTs: from, toTs: to };
}

/** A replay goes on to the end of the alert, and finds any recovery and new breach that its acknowledger did not see. */
export function sinceAcknowledged({ plantId, parameterId, ackReadingTs, startedAt }: AlertRow): Tables['lateSpans'] {
  const ts = ackReadingTs ?? startedAt;
  return { id: randomUUID(), plantId, parameterIds: JSON.stringify([parameterId]), fromTs: ts, toTs: ts };
}

/** `rows` are one plant's, in order of time. */
export function joinSpanRows(rows: Tables['lateSpans'][]): LateSpan[] {
  const spans: LateSpan[] = [];
  for (const { id, parameterIds, fromTs, toTs } of rows) {
    const span = extendSpans(spans, fromTs, toTs);
    span.ids.push(id);
    for (const parameterId of JSON.parse(parameterIds) as string[]) span.parameterIds.add(parameterId);
  }
  return spans;
}
