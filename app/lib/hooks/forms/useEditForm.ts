import { useEffect, useEffectEvent, useRef } from 'react';
import type { DefaultValues, FieldPath, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { clashingFields, differingFields, type Governed, withGoverned } from '../../utils/edits';
import { type SchemaForm, useFields, useSubmit } from './useSchemaForm';

/** The type of the error on a field that someone else has changed. Its stored value is the form's default. */
export const CHANGED_MEANWHILE = 'changedMeanwhile';

interface Editing<Item, Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  /** What is stored, as far as the app has heard. Undefined for something new. */
  item: Item | undefined;
  /** The form's values for what is stored, or for something new. */
  toValues: (item: Item | undefined) => DefaultValues<Input>;
  /** Changes that the editor opens with. */
  prefilled?: Partial<Input>;
  governs?: Governed<keyof Input & string>;
  /** Asks the server what it holds now. */
  reread: (item: Item) => Promise<Item>;
  create?: (values: Output) => Promise<unknown>;
  /** Gets the changed fields alone, and is not called when there are none. */
  update: (changes: Partial<Output>, item: Item) => Promise<unknown>;
  onSaved: () => void;
}

/**
 * The form of an editor, which two people can have open at once. Untouched fields follow what is stored and are
 * never sent. If both changed the same one, the first Save says so, and the second goes through.
 */
export function useEditForm<Item, Input extends FieldValues, Output extends FieldValues>(
  editing: Editing<Item, Input, Output>,
): SchemaForm<Input> {
  const { schema, item, toValues, prefilled, governs = {}, reread, create, update, onSaved } = editing;
  const stored = toValues(item);
  const form = useFields(schema, { ...stored, ...prefilled });
  const followed = useRef<FieldValues>(stored);
  /** What was stored when the editor opened, or when it last spoke of a clash. */
  const told = useRef<FieldValues>(stored);

  function follow(latest: DefaultValues<Input>): void {
    const touched = differingFields(form.getValues(), followed.current);
    for (const field of differingFields(latest, followed.current)) {
      if (!touched.includes(field)) form.setValue(field as FieldPath<Input>, (latest as FieldValues)[field]);
    }
    followed.current = latest;
    form.resetDefaultValues(latest);
  }

  async function saveChanges(values: Output, known: Item): Promise<void> {
    const typed = { ...form.getValues() };
    const touched = differingFields(typed, followed.current);
    if (touched.length === 0) return;
    const latest = toValues(await reread(known));
    follow(latest);

    const mine = differingFields(typed, latest).filter((field) => touched.includes(field));
    const clashes = clashingFields(mine, differingFields(latest, told.current), governs);
    if (clashes.length > 0) {
      told.current = latest;
      clashes.forEach((field, index) =>
        form.setError(field as FieldPath<Input>, { type: CHANGED_MEANWHILE }, { shouldFocus: index === 0 }),
      );
      throw new Error('Someone else changed this meanwhile. Check it, and save again if yours should stand.');
    }
    const sent = withGoverned(mine, governs);
    const changes = Object.entries(values).filter(([field]) => sent.includes(field));
    if (changes.length > 0) await update(Object.fromEntries(changes) as Partial<Output>, known);
  }

  const followStored = useEffectEvent(() => item !== undefined && follow(stored));
  const storedText = JSON.stringify(stored);
  useEffect(() => void followStored(), [storedText]);

  return useSubmit(form, async (values: Output) => {
    await (item === undefined ? create?.(values) : saveChanges(values, item));
    onSaved();
  });
}
