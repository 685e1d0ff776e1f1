import {
  type CreatedInvite,
  createdInviteSchema,
  type Invite,
  type inviteInputSchema,
  inviteSchema,
  type Member,
  type memberPatchSchema,
  memberSchema,
  resetCodeSchema,
} from '@biogas/core';
import type { z } from 'zod';
import { command, request, route } from './apiClient';

export type MemberPatch = z.input<typeof memberPatchSchema>;
export type InviteInput = z.input<typeof inviteInputSchema>;
export type ResetCode = z.infer<typeof resetCodeSchema>;

export const memberService = {
  list: (signal?: AbortSignal): Promise<Member[]> => request(memberSchema.array(), 'GET', '/members', { signal }),
  update: (id: string, data: MemberPatch): Promise<Member> =>
    request(memberSchema, 'PATCH', route`/members/${id}`, { data }),
  remove: (id: string): Promise<void> => command('DELETE', route`/members/${id}`),
  createResetCode: (id: string): Promise<ResetCode> =>
    request(resetCodeSchema, 'POST', route`/members/${id}/reset-code`),
  revokeResetCode: (id: string): Promise<void> => command('DELETE', route`/members/${id}/reset-code`),

  invites: (signal?: AbortSignal): Promise<Invite[]> => request(inviteSchema.array(), 'GET', '/invites', { signal }),
  invite: (data: InviteInput): Promise<CreatedInvite> => request(createdInviteSchema, 'POST', '/invites', { data }),
  revokeInvite: (id: string): Promise<void> => command('DELETE', route`/invites/${id}`),
};
