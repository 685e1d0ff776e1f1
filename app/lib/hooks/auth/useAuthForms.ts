import { inviteAcceptSchema, signInSchema, signUpSchema, type SignUpStatus } from '@biogas/core';
import { useState } from 'react';
import { z } from 'zod';
import { useAcceptInvite, useServerAddress, useSignIn, useSignUp, useSignUpStatus } from '../data';
import { type SchemaForm, useSchemaForm } from '../forms/useSchemaForm';

/** The address is checked where it is used, and a wrong one comes back as this field's error. */
export const SERVER_FIELD = { server: z.string() };

const signInFormSchema = signInSchema.extend(SERVER_FIELD);
const signUpFormSchema = signUpSchema.extend(SERVER_FIELD);

interface AuthForm<Schema extends z.ZodObject> {
  form: SchemaForm<z.input<Schema>>;
  /** Who may sign up, once the server has said. */
  status: SignUpStatus | undefined;
  /** Asks the typed server, when its address is complete rather than at every key. */
  askServer: () => void;
}

function useSignUpPolicy(initial: string, typed: () => string): Omit<AuthForm<z.ZodObject>, 'form'> {
  const [asked, setAsked] = useState(initial);
  return { status: useSignUpStatus(asked).data, askServer: () => setAsked(typed()) };
}

export function useSignInForm(): AuthForm<typeof signInFormSchema> {
  const server = useServerAddress();
  const form = useSchemaForm(signInFormSchema, { server, email: '', password: '' }, useSignIn().mutateAsync);
  return { form, ...useSignUpPolicy(server, () => form.getValues('server')) };
}

export function useSignUpForm(typedServer: string | undefined): AuthForm<typeof signUpFormSchema> {
  const knownServer = useServerAddress();
  const server = typedServer ?? knownServer;
  const { mutateAsync } = useSignUp();
  const form = useSchemaForm(
    signUpFormSchema,
    { server, name: '', email: '', password: '', inviteCode: '' },
    (values) => mutateAsync({ ...values, inviteCode: values.inviteCode || null }),
  );
  return { form, ...useSignUpPolicy(server, () => form.getValues('server')) };
}

export function useJoinForm(): SchemaForm<z.input<typeof inviteAcceptSchema>> {
  return useSchemaForm(inviteAcceptSchema, { code: '' }, useAcceptInvite().mutateAsync);
}
