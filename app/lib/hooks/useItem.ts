import { useState } from 'react';
import { ApiError, type Resource } from './data';

/**
 * What an editor works on: a list, and the item of it with this id, if one is being changed.
 * The item is held as last seen, so that the editor outlives a deletion for long enough to close.
 */
export function useItem<Item extends { id: string }>(
  list: Resource<Item[]>,
  id: string | undefined,
): Resource<{ items: Item[]; item: Item | undefined }> {
  const [held, setHeld] = useState<Item>();
  const item = list.data?.find((candidate) => candidate.id === id) ?? held;
  if (item !== held) setHeld(item);
  const isGone = list.data !== undefined && id !== undefined && !item;
  if (isGone) return { ...list, data: undefined, error: new ApiError('It has been deleted.', 404) };
  return { ...list, data: list.data && { items: list.data, item } };
}
