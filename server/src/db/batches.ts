// At 40 columns this stays under both engines' limits on the parameters of one statement.
const ROWS_PER_STATEMENT = 800;

export function* batches<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    yield items.slice(start, start + ROWS_PER_STATEMENT);
  }
}
