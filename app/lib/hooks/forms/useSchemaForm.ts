import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type DefaultValues, type FieldPath, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '../data';

/** What a form's frame needs, whatever its fields are. */
export interface FormStatus {
  submit: () => void;
  saving: boolean;
  dirty: boolean;
  /** Why the last attempt did not go through. */
  failure: string | undefined;
}

export type SchemaForm<Input extends FieldValues> = UseFormReturn<Input, unknown, FieldValues> & FormStatus;

/** A form checked by a schema of core's. What the server refuses lands on its field, or else in `failure`. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  save: (values: Output) => Promise<unknown>,
): SchemaForm<Input> {
  const form = useForm<Input, unknown, FieldValues>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isDirty, isSubmitting } = form.formState;
  const { subscribe, trigger } = form;
  const hasErrors = Object.keys(errors).length > 0;

  // Changing one field can mend another's error, as with two limits that cross.
  useEffect(() => {
    if (hasErrors)
      return subscribe({ formState: { values: true }, callback: ({ type }) => type === 'change' && void trigger() });
  }, [hasErrors, subscribe, trigger]);

  function showRefusal(error: Error): void {
    const fields = Object.entries(error instanceof ApiError ? error.fields : {});
    const own = fields.filter(([name]) => name in form.getValues());
    own.forEach(([name, message], index) =>
      form.setError(name as FieldPath<Input>, { message }, { shouldFocus: index === 0 }),
    );
    if (own.length === 0) form.setError('root', { message: fields[0]?.[1] ?? error.message });
  }

  const submit = form.handleSubmit((values) => save(values as Output).catch(showRefusal));
  const fieldFailure = hasErrors ? 'Check the fields marked in red.' : undefined;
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
