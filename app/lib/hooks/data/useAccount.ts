import type { Me } from '@biogas/core';
import {
  accountService,
  type MePatch,
  type OrganisationInput,
  type OrganisationPatch,
  type PasswordChange,
} from '../../services/accountService';
import { discardAcknowledgements } from '../../stores/alerts/acknowledgementStore';
import { disarmContactAlarm } from '../../stores/alerts/contactAlarm';
import { keys } from '../../stores/cache/queryClient';
import { endSession, updateMe } from '../../stores/session/sessionStore';
import { type Change, useChange } from './resource';
import { useMe } from './useSession';

async function thenRefetchMe(change: Promise<unknown>): Promise<void> {
  await change;
  await updateMe(accountService.me);
}

export function useCreateOrganisation(): Change<OrganisationInput> {
  return useChange((input) => thenRefetchMe(accountService.createOrganisation(input)));
}

export function useUpdateOrganisation(): Change<OrganisationPatch> {
  const orgId = useMe()?.organisation?.id ?? '';
  return useChange((patch) => thenRefetchMe(accountService.updateOrganisation(orgId, patch)));
}

export function useAcceptInvite(): Change<{ code: string }, Me> {
  return useChange(({ code }) => updateMe(() => accountService.acceptInvite(code)));
}

/** The name and the notification preferences. */
export function useUpdateMe(): Change<MePatch, Me> {
  return useChange((patch) => updateMe(() => accountService.update(patch)), [keys.members]);
}

export function useSendTestMail(): Change {
  return useChange(accountService.sendTestMail);
}

export function useChangePassword(): Change<PasswordChange> {
  return useChange(accountService.changePassword);
}

export function useDeleteAccount(): Change {
  return useChange(async () => {
    // The server closes the socket before it answers.
    disarmContactAlarm();
    await accountService.remove();
    await discardAcknowledgements();
    endSession();
  });
}

export function useRequestDeletion(): Change<{ confirmName: string; atOnce: boolean }> {
  const orgId = useMe()?.organisation?.id ?? '';
  return useChange(({ confirmName, atOnce }) => {
    // The socket goes with the organisation.
    if (atOnce) disarmContactAlarm();
    return thenRefetchMe(accountService.requestDeletion(orgId, confirmName));
  });
}

export function useCancelDeletion(): Change {
  const orgId = useMe()?.organisation?.id ?? '';
  return useChange(() => thenRefetchMe(accountService.cancelDeletion(orgId)));
}
