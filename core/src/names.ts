import { matchKey } from './collector/fields';
import { groupBy } from './groupBy';

const LONG_CODE = 20;

// `localeCompare` with options would make a collator for each comparison.
const collator = new Intl.Collator(undefined, { numeric: true });

/** "Pump 2" comes before "Pump 10". */
export function byName(a: { name: string }, b: { name: string }): number {
  return collator.compare(a.name, b.name);
}

/** Long tags tend to share a path, which would push the part that differs out of sight. */
function withoutSharedStart(code: string, codes: string[]): string {
  if (code.length <= LONG_CODE) return code;
  const starts = [...code.matchAll(/[./:;=\\_](?=.)/g)].map(({ index }) => code.slice(0, index + 1)).reverse();
  const shared = starts.find((start) => codes.every((other) => other.startsWith(start)));
  return shared ? `…${code.slice(shared.length)}` : code;
}

/** Each one's name, with its site code or tag added where another has the same: "Pressure (PT201)". */
export function distinctNames<Item extends { name: string }>(
  items: readonly Item[],
  codeOf: (item: Item) => string,
): string[] {
  const namesakes = groupBy(items, ({ name }) => matchKey(name));
  return items.map((item) => {
    const codes = namesakes.get(matchKey(item.name))?.map(codeOf) ?? [];
    return codes.length > 1 ? `${item.name} (${withoutSharedStart(codeOf(item), codes)})` : item.name;
  });
}
