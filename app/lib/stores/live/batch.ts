/** Messages gather for this long, so that a collector's post is one write and one redraw. */
const BATCH_MS = 40;

interface Batch<Item> {
  add: (item: Item) => void;
  /** Drops what has gathered. */
  clear: () => void;
}

export function createBatch<Item>(apply: (items: Item[]) => void): Batch<Item> {
  const items: Item[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    add(item) {
      if (items.push(item) === 1) timer = setTimeout(() => apply(items.splice(0)), BATCH_MS);
    },
    clear() {
      clearTimeout(timer);
      items.length = 0;
    },
  };
}
