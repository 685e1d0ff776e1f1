type Values = Record<string, unknown>;

/** The fields that take their meaning from another, such as an override's note from its status. */
export type Governed<Field extends string = string> = Partial<Record<Field, readonly Field[]>>;

export function differingFields(a: Values, b: Values): string[] {
  return Object.keys({ ...a, ...b }).filter((field) => JSON.stringify(a[field]) !== JSON.stringify(b[field]));
}

/** A changed field takes those that it governs with it. */
export function withGoverned(fields: string[], governs: Governed): string[] {
  return fields.flatMap((field) => [field, ...(governs[field] ?? [])]);
}

/** Those of a colleague's changes that saving mine would undo, or give another meaning. */
export function clashingFields(mine: string[], theirs: string[], governs: Governed): string[] {
  const sent = withGoverned(mine, governs);
  return theirs.filter((field) => sent.includes(field) || governs[field]?.some((other) => mine.includes(other)));
}
