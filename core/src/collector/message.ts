import { EQUIPMENT_STATUSES, type EquipmentStatus } from '../schemas/equipment';
import type { Quality } from '../schemas/parameters';
import {
  EQUIPMENT_NAMES,
  type Fields,
  isRecord,
  matchKey,
  quote,
  READING_NAMES,
  readFields,
  readName,
  warnOfIgnored,
} from './fields';
import { readQuality, worseOf } from './quality';
import { type CollectorReading, parseReading, qualityOfPlainReading } from './reading';
import { parseStamp } from './stamp';

/** What a collector said of one moment. */
export interface CollectorMessage {
  ts: number;
  /** False when the server supplied the time. */
  stamped: boolean;
  /** Which of the request's messages it came in. */
  index: number;
  readings: CollectorReading[];
  equipment: { name: string; status: EquipmentStatus }[];
}

export interface MessageFields extends Fields {
  readings?: unknown[] | null;
  equipment?: unknown[] | null;
}

/** What the messages of one request share. */
export interface RequestContext {
  now: number;
  /** The message that is being read. */
  index: number;
  warnings: Set<string>;
  unstampedTags: Set<string>;
  reject(reason: string, tag?: string | null): void;
}

const emptyMessage = (ts: number, stamped: boolean, index: number): CollectorMessage => ({
  ts,
  stamped,
  index,
  readings: [],
  equipment: [],
});

/** Sorts the entries of one message by time. An entry's own time comes before its message's. */
class MessageReader {
  private byOwnTime: Map<number, CollectorMessage> | undefined;

  constructor(
    private readonly context: RequestContext,
    private readonly whole: CollectorMessage,
    private readonly quality: Quality,
  ) {}

  get messages(): CollectorMessage[] {
    const { whole, byOwnTime } = this;
    if (!byOwnTime) return [whole];
    return [...(whole.readings.length + whole.equipment.length > 0 ? [whole] : []), ...byOwnTime.values()];
  }

  takeReading(input: unknown): void {
    const { context } = this;
    if (!isRecord(input)) return context.reject('a reading must be an object with a tag and a value');
    const plainQuality = qualityOfPlainReading(input);
    if (plainQuality) return this.addReading(input, plainQuality, this.whole);

    const fields = readFields(input, READING_NAMES);
    this.addReading(fields, readQuality(fields.qualities, context.warnings), this.placeOf(fields));
  }

  takeEquipment(input: unknown): void {
    const { warnings } = this.context;
    const fields = isRecord(input) ? readFields(input, EQUIPMENT_NAMES) : undefined;
    const name = readName(fields?.name);
    if (!fields || !name) return void warnings.add('An equipment entry needs a name and a status');
    const place = this.placeOf(fields);
    if (typeof place === 'string') return this.context.reject(`equipment ${quote(name)}: ${place}`);
    const given = typeof fields.status === 'string' ? matchKey(fields.status) : null;
    const status = EQUIPMENT_STATUSES.find((known) => known === given);
    if (!status)
      warnings.add(`Equipment status ${quote(fields.status)} is not one of ${EQUIPMENT_STATUSES.join(', ')}`);
    // The status before it no longer holds, whatever this one means.
    place.equipment.push({ name, status: status ?? 'unknown' });
  }

  private addReading(fields: Pick<Fields, 'tag' | 'value'>, quality: Quality, place: CollectorMessage | string): void {
    const { context } = this;
    const reading = parseReading(fields, worseOf(quality, this.quality));
    if ('reason' in reading) return context.reject(reading.reason, reading.tag);
    if (typeof place === 'string') return context.reject(place, reading.tag);
    if (!place.stamped) {
      const key = matchKey(reading.tag);
      if (context.unstampedTags.has(key)) {
        const reason = 'the tag is repeated in this request, so each of its readings needs its own ts';
        return context.reject(reason, reading.tag);
      }
      context.unstampedTags.add(key);
    }
    place.readings.push(reading);
  }

  /** The message that an entry belongs in, or the reason for refusing it. */
  private placeOf(fields: Fields): CollectorMessage | string {
    const { now, warnings } = this.context;
    if (fields.conflict) return fields.conflict;
    warnOfIgnored(fields, warnings);
    const stamp = parseStamp(fields.times, now, warnings);
    if (!stamp) return this.whole;
    if (!stamp.ok) return stamp.reason;
    if (this.whole.stamped && stamp.ts === this.whole.ts) return this.whole;
    this.byOwnTime ??= new Map();
    const place = this.byOwnTime.get(stamp.ts) ?? emptyMessage(stamp.ts, true, this.whole.index);
    this.byOwnTime.set(stamp.ts, place);
    return place;
  }
}

/** One message as it was sent becomes one for each time in it, or none if it is refused. */
export function parseMessage(fields: MessageFields, context: RequestContext): CollectorMessage[] {
  const { now, warnings } = context;
  const stamp = parseStamp(fields.times, now, warnings) ?? { ok: true, ts: now };
  if (!stamp.ok) {
    context.reject(stamp.reason);
    return [];
  }
  warnOfIgnored(fields, warnings);
  const whole = emptyMessage(stamp.ts, fields.times.length > 0, context.index);
  const reader = new MessageReader(context, whole, readQuality(fields.qualities, warnings));
  for (const input of fields.readings ?? []) reader.takeReading(input);
  for (const input of fields.equipment ?? []) reader.takeEquipment(input);
  return reader.messages;
}
