import { LIMITS } from '../limits';
import { STALE_AFTER_MS } from '../readings/freshness';
import { EQUIPMENT_STATUSES, type EquipmentStatus } from '../schemas/equipment';
import type { IngestResult } from '../schemas/readings';
import { formatDuration } from '../time';
import { type CollectorReading, isRecord, matchKey, parseReading, quote } from './reading';
import { parseStamp } from './stamp';

export interface CollectorMessage {
  ts: number;
  /** False when the server supplied the time. */
  stamped: boolean;
  readings: CollectorReading[];
  equipment: { name: string; status: EquipmentStatus }[];
}

export interface CollectorRequest {
  /** In time order. */
  messages: CollectorMessage[];
  rejected: IngestResult['rejected'];
  warnings: Set<string>;
}

/** Refuses a request as a whole. Anything less is reported in `rejected`. */
export class CollectorError extends Error {
  constructor(
    readonly code: 'not_collector_messages' | 'wrong_plant' | 'too_many_readings',
    message: string,
  ) {
    super(message);
  }
}

interface RawMessage {
  plantSiteCode?: unknown;
  ts?: unknown;
  readings?: unknown[] | null;
  equipment?: unknown[] | null;
}

const isAbsent = (input: unknown): input is null | undefined => input === undefined || input === null;

function isMessage(input: unknown): input is RawMessage {
  if (!isRecord(input)) return false;
  const lists = [input.readings, input.equipment];
  if (lists.some(Array.isArray)) return lists.every((list) => isAbsent(list) || Array.isArray(list));
  // With neither list it is a keep-alive, unless it carries its data under names that would be lost.
  return Object.entries(input).every(([key, value]) => key === 'ts' || key === 'plantSiteCode' || value === null);
}

function namesAnotherPlant({ plantSiteCode }: RawMessage, siteCode: string): boolean {
  if (isAbsent(plantSiteCode) || plantSiteCode === siteCode) return false;
  return typeof plantSiteCode === 'object' || matchKey(String(plantSiteCode)) !== matchKey(siteCode);
}

function parseEquipment(items: unknown[], warnings: Set<string>): CollectorMessage['equipment'] {
  return items.flatMap((item) => {
    if (!isRecord(item) || typeof item.name !== 'string') {
      warnings.add('An equipment entry needs a name and a status');
      return [];
    }
    const given = typeof item.status === 'string' ? matchKey(item.status) : null;
    const status = EQUIPMENT_STATUSES.find((known) => known === given);
    if (!status) warnings.add(`Equipment status ${quote(item.status)} is not one of ${EQUIPMENT_STATUSES.join(', ')}`);
    // The status before it no longer holds, whatever this one means.
    return [{ name: item.name, status: status ?? 'unknown' }];
  });
}

const SHAPE = 'Send {"ts", "readings": [{"tag", "value"}]} or a list of such messages';

/** Reads a collector's JSON. It is written by hand because it runs for every reading and forgives per reading. */
export function parseCollectorRequest(body: unknown, siteCode: string, now: number): CollectorRequest {
  const items: unknown[] = Array.isArray(body) ? body : [body];
  const valid = items.filter(isMessage);
  if (items.length > 0 && valid.length === 0) throw new CollectorError('not_collector_messages', SHAPE);
  const size = valid.reduce((sum, { readings }) => sum + (readings?.length ?? 0), 0);
  if (Math.max(size, items.length) > LIMITS.ingestReadings) {
    throw new CollectorError('too_many_readings', `Send at most ${LIMITS.ingestReadings} readings in a request`);
  }
  const wrongPlant = (message: RawMessage): string =>
    `plantSiteCode ${quote(message.plantSiteCode)} is not this key’s plant, ${siteCode}`;
  if (valid[0] && valid.every((message) => namesAnotherPlant(message, siteCode))) {
    throw new CollectorError('wrong_plant', wrongPlant(valid[0]));
  }

  const request: CollectorRequest = { messages: [], rejected: [], warnings: new Set() };
  const unstampedTags = new Set<string>();
  items.forEach((item, index) => {
    const reject = (reason: string, tag: string | null = null): void => {
      if (request.rejected.length < LIMITS.ingestListEntries) request.rejected.push({ message: index, tag, reason });
    };
    if (!isMessage(item)) return reject(SHAPE);
    if (namesAnotherPlant(item, siteCode)) return reject(wrongPlant(item));
    const stamped = !isAbsent(item.ts);
    const stamp = stamped ? parseStamp(item.ts, now) : ({ ok: true, ts: now } as const);
    if (!stamp.ok) return reject(stamp.reason);

    const readings: CollectorReading[] = [];
    for (const input of item.readings ?? []) {
      const reading = parseReading(input, request.warnings);
      if ('reason' in reading) reject(reading.reason, reading.tag);
      else if (!stamped && unstampedTags.has(matchKey(reading.tag))) {
        reject('the tag is repeated in this request, so each of its readings needs its own ts', reading.tag);
      } else {
        if (!stamped) unstampedTags.add(matchKey(reading.tag));
        readings.push(reading);
      }
    }
    const equipment = parseEquipment(item.equipment ?? [], request.warnings);
    request.messages.push({ ts: stamp.ts, stamped, readings, equipment });
  });

  request.messages.sort((a, b) => a.ts - b.ts);
  const age = now - (request.messages.find(({ readings }) => readings.length > 0)?.ts ?? now);
  if (age > STALE_AFTER_MS) {
    const warning = `Readings are up to ${formatDuration(age)} old. If this is no backlog, check the collector’s clock`;
    request.warnings = new Set([warning, ...request.warnings]);
  }
  return request;
}
