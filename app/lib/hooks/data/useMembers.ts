import type { CreatedInvite, Invite, Member } from '@biogas/core';
import { type InviteInput, type MemberPatch, memberService, type ResetCode } from '../../services/memberService';
import { keys } from '../../stores/cache/queryClient';
import { type Change, type Resource, useChange, useResource } from './resource';
import { useCan } from './useSession';

/** For administrators. Anyone else gets no data. */
export function useMembers(): Resource<Member[]> {
  const enabled = useCan('administer');
  return useResource({ queryKey: keys.members, queryFn: ({ signal }) => memberService.list(signal), enabled });
}

export function useUpdateMember(): Change<MemberPatch & { id: string }, Member> {
  return useChange(({ id, ...patch }) => memberService.update(id, patch), [keys.members, keys.invites, keys.plants]);
}

export function useRemoveMember(): Change<string> {
  return useChange(memberService.remove, [keys.members, keys.invites]);
}

export function useCreateResetCode(): Change<string, ResetCode> {
  return useChange(memberService.createResetCode);
}

export function useRevokeResetCode(): Change<string> {
  return useChange(memberService.revokeResetCode);
}

export function useInvites(): Resource<Invite[]> {
  return useResource({ queryKey: keys.invites, queryFn: ({ signal }) => memberService.invites(signal) });
}

export function useCreateInvite(): Change<InviteInput, CreatedInvite> {
  return useChange(memberService.invite, [keys.invites]);
}

export function useRevokeInvite(): Change<string> {
  return useChange(memberService.revokeInvite, [keys.invites]);
}
