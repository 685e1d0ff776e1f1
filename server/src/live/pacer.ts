import { MINUTE } from '@biogas/core';

/**
 * Passes on the newest item of each plant, on average no more often than every `gapMs`. After a quiet
 * minute several may follow each other at once, so that someone trying a collector by hand never waits.
 */
export class Pacer<Item> {
  private readonly waiting = new Map<string, Item>();
  private readonly dueAt = new Map<string, number>();

  constructor(private readonly gapMs: number) {}

  /** Takes the place of any that is waiting. */
  offer(plantId: string, item: Item): void {
    this.waiting.set(plantId, item);
  }

  /** The plant's waiting item, if its turn has come or it is `urgent`. */
  take(plantId: string, now: number, urgent = false): Item | undefined {
    const item = this.waiting.get(plantId);
    const dueAt = this.dueAt.get(plantId) ?? -Infinity;
    // A turn further off than the gap means that the clock was set back.
    const isDue = dueAt <= now || dueAt > now + this.gapMs;
    if (item === undefined || !(isDue || urgent)) return undefined;
    this.waiting.delete(plantId);
    this.dueAt.set(plantId, Math.min(now, Math.max(dueAt, now - MINUTE)) + this.gapMs);
    return item;
  }

  drop(plantId: string): void {
    this.waiting.delete(plantId);
  }

  forget(plantId: string): void {
    this.drop(plantId);
    this.dueAt.delete(plantId);
  }
}
