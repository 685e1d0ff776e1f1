import { LIMITS } from '../limits';

type Json = Record<string, unknown>;

/** What stands in a message, a reading or an equipment entry, under whichever names it came. */
export interface Fields {
  plantSiteCode?: unknown;
  readings?: unknown;
  equipment?: unknown;
  tag?: unknown;
  value?: unknown;
  name?: unknown;
  status?: unknown;
  /** Each with the name that it was sent under, `ts` first. */
  times: [name: string, time: unknown][];
  qualities: unknown[];
  /** Names that mean nothing here. */
  ignored: string[];
  /** Why the object cannot be read, if it says two things. */
  conflict?: string;
}

type Meaning = Exclude<keyof Fields, 'ignored' | 'conflict'>;
export type Vocabulary = ReadonlyMap<string, Meaning>;

// A name matches as it is written here, or once `spelling` has been at it.
const TIMES = 'ts t time timestamp timestampms timestamputc datetime date epoch sourcetime sourcetimestamp';

function vocabulary(names: Partial<Record<Meaning, string>>): Vocabulary {
  const entries = Object.entries({ ...names, times: TIMES }) as [Meaning, string][];
  return new Map(entries.flatMap(([meaning, list]) => list.split(' ').map((name) => [name, meaning] as const)));
}

export const MESSAGE_NAMES = vocabulary({
  plantSiteCode: 'plantSiteCode plantsitecode',
  readings: 'readings',
  equipment: 'equipment',
  qualities: 'quality q',
});
export const READING_NAMES = vocabulary({ tag: 'tag', value: 'value v', qualities: 'quality q status statuscode' });
export const EQUIPMENT_NAMES = vocabulary({ name: 'name', status: 'status' });

/** Makes one name of `timeStamp`, `time_stamp` and `@timestamp`. */
const spelling = (name: string): string => name.toLowerCase().replace(/[ _@-]/g, '');

export function isRecord(input: unknown): input is Json {
  return typeof input === 'object' && input !== null && !Array.isArray(input);
}

export const isAbsent = (input: unknown): input is null | undefined => input === undefined || input === null;

/** A short, printable form of whatever a gateway sent, for a message about it. */
export function quote(input: unknown): string {
  if (input === undefined) return '(none)';
  return typeof input === 'object' && input !== null ? '(an object or list)' : JSON.stringify(input).slice(0, 60);
}

export function readFields(input: Json, names: Vocabulary): Fields {
  const fields: Fields = { times: [], qualities: [], ignored: [] };
  for (const name in input) {
    const given = input[name];
    const meaning = names.get(name) ?? names.get(spelling(name));
    // A value of null is a failed reading. Any other null says nothing.
    if (isAbsent(given) && meaning !== 'value') continue;
    if (!meaning) fields.ignored.push(name);
    else if (meaning === 'times') fields.times[name === 'ts' ? 'unshift' : 'push']([name, given]);
    else if (meaning === 'qualities') fields.qualities.push(given);
    else if (fields[meaning] === undefined || fields[meaning] === given) fields[meaning] = given;
    else fields.conflict = `${meaning} is given twice, the second time as ${quote(name)}: send one`;
  }
  return fields;
}

/** An unknown name may be a time or a quality, so it is never passed over in silence. */
export function warnOfIgnored({ ignored }: Fields, warnings: Set<string>): void {
  for (const name of ignored) {
    if (warnings.size < LIMITS.ingestListEntries / 2) warnings.add(`The field ${quote(name)} was ignored`);
  }
}

/** A tag or a name as text. Modbus gateways send a register's number. */
export function readName(input: unknown): string {
  if (typeof input === 'string') return input.trim();
  return Number.isSafeInteger(input) ? String(input) : '';
}

/** The form in which tags, site codes and equipment names are matched. A no-break space is a space. */
export function matchKey(text: string): string {
  // Longer text matches nothing, and normalising a long run of accents takes minutes.
  const start = text.trim().slice(0, LIMITS.tagLength + 1);
  return start.normalize('NFKC').trim().toLowerCase();
}
