/** After a quiet spell a message shows at once. Those that follow gather for this long, and are one redraw. */
const GATHER_MS = 40;

interface Batch<Item> {
  add: (item: Item) => void;
  /** Drops what has gathered. */
  clear: () => void;
}

// All batches share the timer, so that a reading and its alert are drawn together.
const waiting = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function applyWaiting(): void {
  const due = [...waiting];
  waiting.clear();
  // The wait begins after the redraw, so that a slow phone has time for taps and further messages.
  timer = due.length > 0 ? setTimeout(() => (timer = setTimeout(applyWaiting, GATHER_MS)), 0) : undefined;
  for (const apply of due) apply();
}

export function createBatch<Item>(apply: (items: Item[]) => void): Batch<Item> {
  const items: Item[] = [];
  const applyItems = (): void => apply(items.splice(0));
  return {
    add(item) {
      items.push(item);
      waiting.add(applyItems);
      timer ??= setTimeout(applyWaiting, 0);
    },
    clear() {
      items.length = 0;
      waiting.delete(applyItems);
      if (waiting.size > 0) return;
      clearTimeout(timer);
      timer = undefined;
    },
  };
}
