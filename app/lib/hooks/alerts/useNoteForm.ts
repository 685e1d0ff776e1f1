import { acknowledgeSchema } from '@biogas/core';
import { useEffect } from 'react';
import type { z } from 'zod';
import { type SchemaForm, useSchemaForm } from '../forms/useSchemaForm';

const noteSchema = acknowledgeSchema.pick({ note: true });

export type NoteForm = SchemaForm<z.input<typeof noteSchema>>;

/** A form of one optional note, which empties once it has been saved. */
export function useNoteForm(save: (note: string | null) => Promise<unknown>): NoteForm {
  const form = useSchemaForm(noteSchema, { note: '' }, ({ note }) => save(note));
  const { reset, formState } = form;
  const { isSubmitSuccessful } = formState;
  useEffect(() => {
    if (isSubmitSuccessful) reset();
  }, [isSubmitSuccessful, reset]);
  return form;
}
