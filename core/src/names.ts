import { matchKey } from './collector/fields';

const LONG_CODE = 20;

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
  const codesByName = new Map<string, string[]>();
  for (const item of items) {
    const key = matchKey(item.name);
    codesByName.set(key, [...(codesByName.get(key) ?? []), codeOf(item)]);
  }
  return items.map((item) => {
    const codes = codesByName.get(matchKey(item.name)) ?? [];
    return codes.length > 1 ? `${item.name} (${withoutSharedStart(codeOf(item), codes)})` : item.name;
  });
}
