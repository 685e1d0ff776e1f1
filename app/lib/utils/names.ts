import { distinctNames } from '@biogas/core';

export interface Named {
  /** As screens show it. */
  name: string;
  /** As it is stored, where that differs. */
  ownName?: string;
}

/** Done once, as a list arrives, so that no screen can show two of its items alike. */
export function toldApart<Item extends Named>(items: Item[], codeOf: (item: Item) => string): Item[] {
  const names = distinctNames(items, codeOf);
  return items.map((item, index) =>
    names[index] === item.name ? item : { ...item, name: names[index], ownName: item.name },
  );
}

/** For editing a name, or matching by it. */
export function ownName({ name, ownName = name }: Named): string {
  return ownName;
}
