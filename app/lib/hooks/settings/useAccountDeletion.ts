import { showNotice, useDeleteAccount } from '../data';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => Promise<void>;
}

/** `emptyOrganisation` names one that would go with the account. */
export function useAccountDeletion(emptyOrganisation?: string): Question {
  const deletion = useDeleteAccount();
  const also = emptyOrganisation ? ` ${emptyOrganisation} goes too, since it has no plants and no other member.` : '';
  return {
    title: 'Delete your account?',
    message: `Your sign-in and your own rules go, and your name is taken off past alerts. Reports already made keep it.${also} This cannot be undone.`,
    confirmLabel: 'Delete account',
    onConfirm: () => deletion.mutateAsync().then(() => showNotice('Your account was deleted')),
  };
}
