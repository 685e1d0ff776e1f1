import type { PlantRow } from '../db/tables';
import { hashSecret } from '../secrets';

/** The holder of a plant's ingest key. */
export interface Collector {
  plantId: string;
  siteCode: string;
  /** The last time that the server put on a message with none. */
  lastStamp: number;
}

/** Finds a plant by its ingest key, with no query. */
export class Collectors {
  private readonly byKeyHash = new Map<string, Collector>();
  /** The keys that have been found right, so that each is hashed only once. */
  private readonly byKey = new Map<string, Collector>();

  find(key: string): Collector | undefined {
    const known = this.byKey.get(key);
    if (known) return known;
    const collector = this.byKeyHash.get(hashSecret(key));
    if (collector) this.byKey.set(key, collector);
    return collector;
  }

  /** `row` is undefined for a plant that has been deleted. */
  update(plantId: string, row: PlantRow | undefined): void {
    let lastStamp = 0;
    for (const collectors of [this.byKeyHash, this.byKey]) {
      for (const [name, collector] of collectors) {
        if (collector.plantId !== plantId) continue;
        lastStamp = collector.lastStamp;
        collectors.delete(name);
      }
    }
    if (row) this.byKeyHash.set(row.ingestKeyHash, { plantId, siteCode: row.siteCode, lastStamp });
  }
}
