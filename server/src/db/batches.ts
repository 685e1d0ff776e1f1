// At 40 columns this stays under both engines' limits on the parameters of one statement.
const ROWS_PER_STATEMENT = 800;

export function* batches<Item>(items: readonly Item[], size = ROWS_PER_STATEMENT): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
