import { LIMITS } from '../limits';
import { isAhead } from '../readings/clocks';
import { STALE_AFTER_MS } from '../readings/freshness';
import type { IngestResult } from '../schemas/readings';
import { formatDuration } from '../time';
import { type Fields, isAbsent, isRecord, matchKey, MESSAGE_NAMES, quote, readFields } from './fields';
import { type CollectorMessage, type MessageFields, parseMessage, type RequestContext } from './message';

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

const SHAPE = 'Send {"ts", "readings": [{"tag", "value"}]} or a list of such messages';

function isMessage(fields: Fields): fields is MessageFields {
  const lists = [fields.readings, fields.equipment];
  if (!lists.every((list) => isAbsent(list) || Array.isArray(list))) return false;
  // With neither list it is a keep-alive, unless it carries its data under names that would be lost.
  return lists.some(Array.isArray) || fields.ignored.length === 0;
}

function findMessage(input: unknown): MessageFields | null {
  const fields = isRecord(input) ? readFields(input, MESSAGE_NAMES) : null;
  return fields && isMessage(fields) ? fields : null;
}

function namesAnotherPlant({ plantSiteCode }: Fields, siteCode: string): boolean {
  if (isAbsent(plantSiteCode) || plantSiteCode === siteCode) return false;
  return typeof plantSiteCode === 'object' || matchKey(String(plantSiteCode)) !== matchKey(siteCode);
}

function checkSize(count: number): void {
  if (count <= LIMITS.ingestReadings) return;
  throw new CollectorError('too_many_readings', `Send at most ${LIMITS.ingestReadings} readings in a request`);
}

export function rejectReading({ rejected }: CollectorRequest, refusal: IngestResult['rejected'][number]): void {
  if (rejected.length < LIMITS.ingestListEntries) rejected.push(refusal);
}

/** Reads a collector's JSON. It is written by hand because it runs for every reading and forgives per reading. */
export function parseCollectorRequest(body: unknown, siteCode: string, now: number): CollectorRequest {
  const inputs: unknown[] = Array.isArray(body) ? body : [body];
  checkSize(inputs.length);
  const items = inputs.map(findMessage);
  const valid = items.filter((item) => item !== null);
  if (items.length > 0 && valid.length === 0) throw new CollectorError('not_collector_messages', SHAPE);
  checkSize(valid.reduce((sum, { readings }) => sum + (readings?.length ?? 0), 0));
  const wrongPlant = (message: Fields): string =>
    `plantSiteCode ${quote(message.plantSiteCode)} is not this key’s plant, ${siteCode}`;
  if (valid[0] && valid.every((message) => namesAnotherPlant(message, siteCode))) {
    throw new CollectorError('wrong_plant', wrongPlant(valid[0]));
  }

  const request: CollectorRequest = { messages: [], rejected: [], warnings: new Set() };
  const context: RequestContext = {
    now,
    index: 0,
    warnings: request.warnings,
    unstampedTags: new Set(),
    reject: (reason, tag = null) => rejectReading(request, { message: context.index, tag, reason }),
  };
  for (; context.index < items.length; context.index++) {
    const item = items[context.index];
    if (!item) context.reject(SHAPE);
    else if (item.conflict) context.reject(item.conflict);
    else if (namesAnotherPlant(item, siteCode)) context.reject(wrongPlant(item));
    else for (const message of parseMessage(item, context)) request.messages.push(message);
  }
  // Entries with times of their own have become messages.
  checkSize(request.messages.length);

  request.messages.sort((a, b) => a.ts - b.ts);
  const age = now - (request.messages.find(({ readings }) => readings.length > 0)?.ts ?? now);
  if (age > STALE_AFTER_MS) {
    const warning = `Readings are up to ${formatDuration(age)} old. If this is no backlog, check the collector’s clock`;
    request.warnings = new Set([warning, ...request.warnings]);
  }
  const newest = request.messages.at(-1)?.ts ?? now;
  if (isAhead(newest, now)) {
    const warning = `Stamps are up to ${formatDuration(newest - now)} ahead of the server: check the collector’s clock`;
    request.warnings = new Set([warning, ...request.warnings]);
  }
  return request;
}
