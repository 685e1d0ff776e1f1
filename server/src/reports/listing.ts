import { LIMITS } from '@biogas/core';

/** A list of any length, of which only as much as a PDF prints is kept. */
export class Listing<Item> {
  readonly first: Item[] = [];
  count = 0;

  constructor(items: readonly Item[] = []) {
    for (const item of items) this.add(item);
  }

  add(item: Item): void {
    this.count += 1;
    if (this.first.length < LIMITS.reportListRows) this.first.push(item);
  }
}
