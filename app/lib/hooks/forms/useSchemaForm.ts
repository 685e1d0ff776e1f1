import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type DefaultValues, type FieldPath, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '../data';
import { isFieldShown } from './shownFields';
import { useLateFailure } from './useLateFailure';

/** What a form's frame needs, whatever its fields are. */
export interface FormStatus {
  submit: () => void;
  saving: boolean;
  dirty: boolean;
  /** Why the last attempt did not go through. */
  failure: string | undefined;
}

type Fields<Input extends FieldValues> = UseFormReturn<Input, unknown, FieldValues>;
export type SchemaForm<Input extends FieldValues> = Fields<Input> & FormStatus;

/** A form checked by a schema of core's. To change something that is stored, see `useEditForm`. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  save: (values: Output) => Promise<unknown>,
): SchemaForm<Input> {
  return useSubmit(useFields(schema, defaultValues), save);
}

export function useFields<Input extends FieldValues>(
  schema: z.ZodType<FieldValues, Input>,
  defaultValues: DefaultValues<Input>,
): Fields<Input> {
  return useForm<Input, unknown, FieldValues>({ resolver: zodResolver(schema), defaultValues });
}

/** What the server refuses lands on its field if that is shown, or else in `failure`. */
export function useSubmit<Input extends FieldValues, Output extends FieldValues>(
  form: Fields<Input>,
  save: (values: Output) => Promise<unknown>,
): SchemaForm<Input> {
  const { errors, isDirty, isSubmitting } = form.formState;
  const { subscribe, trigger } = form;
  const hasErrors = Object.keys(errors).length > 0;

  // Changing one field can mend another's error, as with two limits that cross.
  useEffect(() => {
    if (hasErrors)
      return subscribe({ formState: { values: true }, callback: ({ type }) => type === 'change' && void trigger() });
  }, [hasErrors, subscribe, trigger]);

  const showRefusal = useLateFailure((error) => {
    const fields = Object.entries(error instanceof ApiError ? error.fields : {});
    const shown = fields.filter(([name]) => isFieldShown(form.control, name));
    shown.forEach(([name, message], index) =>
      form.setError(name as FieldPath<Input>, { message }, { shouldFocus: index === 0 }),
    );
    if (shown.length === 0) form.setError('root', { message: fields[0]?.[1] ?? error.message });
  });

  const submit = form.handleSubmit((values) => save(values as Output).catch(showRefusal));
  const faults = Object.keys(errors);
  const fieldFailure = faults.some((name) => isFieldShown(form.control, name))
    ? 'Check the fields marked in red.'
    : faults.map((name) => form.getFieldState(name as FieldPath<Input>).error?.message)[0];
  return {
    ...form,
    submit: () => void (isSubmitting || submit()),
    saving: isSubmitting,
    dirty: isDirty,
    failure: errors.root?.message ?? fieldFailure,
  };
}

/** Stored values as the text of their fields, so that retyping the same number changes nothing. */
export function asTyped<Name extends string>(
  source: Partial<Record<NoInfer<Name>, string | number | null>>,
  names: readonly Name[],
): Record<Name, string> {
  return Object.fromEntries(names.map((name) => [name, String(source[name] ?? '')])) as Record<Name, string>;
}
