import {
  type Me,
  type mePatchSchema,
  meSchema,
  type Organisation,
  type organisationInputSchema,
  organisationSchema,
  type passwordChangeSchema,
  type resetSchema,
  type signInSchema,
  type signUpSchema,
  type SignUpStatus,
  signUpStatusSchema,
  tokenSchema,
} from '@biogas/core';
import type { z } from 'zod';
import { type Access, command, request, route } from './apiClient';

export type SignInInput = z.input<typeof signInSchema>;
export type SignUpInput = z.input<typeof signUpSchema>;
export type ResetInput = z.input<typeof resetSchema>;
export type MePatch = z.input<typeof mePatchSchema>;
export type PasswordChange = z.input<typeof passwordChangeSchema>;
export type OrganisationInput = z.input<typeof organisationInputSchema>;
export type OrganisationPatch = Partial<OrganisationInput>;

async function obtainToken(server: string, path: string, data: unknown): Promise<string> {
  return (await request(tokenSchema, 'POST', path, { data, access: { server, token: null } })).token;
}

export const accountService = {
  signUpStatus: (server: string, signal?: AbortSignal): Promise<SignUpStatus> =>
    request(signUpStatusSchema, 'GET', '/auth/sign-up', { signal, access: { server, token: null } }),
  signIn: (server: string, data: SignInInput): Promise<string> => obtainToken(server, '/auth/sign-in', data),
  signUp: (server: string, data: SignUpInput): Promise<string> => obtainToken(server, '/auth/sign-up', data),
  resetPassword: (server: string, data: ResetInput): Promise<string> => obtainToken(server, '/auth/reset', data),
  signOut: (access: Access): Promise<void> => command('POST', '/auth/sign-out', { access }),

  me: (access?: Access): Promise<Me> => request(meSchema, 'GET', '/me', { access }),
  update: (data: MePatch): Promise<Me> => request(meSchema, 'PATCH', '/me', { data }),
  changePassword: (data: PasswordChange): Promise<void> => command('POST', '/me/password', { data }),
  remove: (): Promise<void> => command('DELETE', '/me'),

  sendTestMail: (): Promise<void> => command('POST', '/me/test-mail'),

  createOrganisation: (data: OrganisationInput): Promise<Organisation> =>
    request(organisationSchema, 'POST', '/orgs', { data }),
  updateOrganisation: (orgId: string, data: OrganisationPatch): Promise<Organisation> =>
    request(organisationSchema, 'PATCH', route`/orgs/${orgId}`, { data }),
  acceptInvite: (code: string): Promise<Me> => request(meSchema, 'POST', '/invites/accept', { data: { code } }),
  requestDeletion: (orgId: string, confirmName: string): Promise<Organisation> =>
    request(organisationSchema, 'POST', route`/orgs/${orgId}/deletion-request`, { data: { confirmName } }),
  cancelDeletion: (orgId: string): Promise<void> => command('DELETE', route`/orgs/${orgId}/deletion-request`),
};
