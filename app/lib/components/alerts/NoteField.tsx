import { LIMITS } from '@biogas/core';
import type { ReactElement } from 'react';
import type { NoteForm } from '../../hooks/alerts/useNoteForm';
import { TextField } from '../forms/fields';
import { FormFailure } from '../forms/FormPage';
import type { InputProps } from '../forms/Input';

/** The note that goes with an action on an alert, and why the last attempt at that failed. */
export function NoteField({ form, ...props }: { form: NoteForm } & Partial<InputProps>): ReactElement {
  return (
    <>
      <TextField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="What you found, or will do"
        maxLength={LIMITS.noteLength}
        returnKeyType="send"
        onSubmitEditing={form.submit}
        {...props}
      />
      <FormFailure form={form} />
    </>
  );
}
