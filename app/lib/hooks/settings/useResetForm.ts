import { resetSchema } from '@biogas/core';
import type { z } from 'zod';
import { SERVER_FIELD } from '../auth/useAuthForms';
import { showNotice, useResetPassword, useServerAddress } from '../data';
import { type SchemaForm, useSchemaForm } from '../forms/useSchemaForm';

const resetFormSchema = resetSchema.extend(SERVER_FIELD);

/** Starts from what was typed at Sign-in. Setting the password also signs in. */
export function useResetForm(
  typed: { server?: string; email?: string } = {},
): SchemaForm<z.input<typeof resetFormSchema>> {
  const knownServer = useServerAddress();
  const reset = useResetPassword();
  const defaults = { server: typed.server ?? knownServer, email: typed.email ?? '', code: '', password: '' };
  return useSchemaForm(resetFormSchema, defaults, async (input) => {
    await reset.mutateAsync(input);
    showNotice('Password changed');
  });
}
