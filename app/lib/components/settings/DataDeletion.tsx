import type { Organisation } from '@biogas/core';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { showNotice, useCan, useCancelDeletion, useDeleteAccount, useRequestDeletion } from '../../hooks/data';
import { noticeOutcome } from '../../hooks/noticeOutcome';
import { useIsOffline } from '../../hooks/useIsOffline';
import { ConfirmRow } from '../commons/ConfirmRow';
import { ListGroup, ListRow } from '../commons/ListRow';
import { Section } from '../commons/Section';

export function DataDeletion({ organisation }: { organisation: Organisation }): ReactElement {
  const { name, deletionRequestedAt } = organisation;
  const isAdmin = useCan('administer');
  const offline = useIsOffline();
  const request = useRequestDeletion();
  const cancellation = useCancelDeletion();
  const accountDeletion = useDeleteAccount();
  return (
    <Section title="Your data">
      <ListGroup>
        {isAdmin && !deletionRequestedAt && (
          <ConfirmRow
            danger
            icon={Trash}
            title="Request data deletion"
            detail="The whole organisation, after 30 days"
            question={{
              title: 'Delete this organisation?',
              message:
                'In 30 days its plants, readings, alerts, reports and every member’s account are deleted for good. Monitoring goes on until then, and you can cancel.',
              typedName: { label: 'Organisation name', name },
              confirmLabel: 'Request deletion',
              onConfirm: () => request.mutateAsync({ confirmName: name }).then(() => showNotice('Deletion requested')),
            }}
          />
        )}
        {isAdmin && deletionRequestedAt && (
          <ListRow
            icon={Undo2}
            title="Cancel the deletion"
            detail={`Keep ${name} and all its data`}
            disabled={offline || cancellation.isPending}
            onPress={() => noticeOutcome(cancellation.mutateAsync(), 'Deletion cancelled')}
          />
        )}
        <ConfirmRow
          danger
          icon={UserX}
          title="Delete my account"
          detail="Yours alone, at once"
          question={{
            title: 'Delete your account?',
            message:
              'Your sign-in and your own rules go, and your name is taken off past alerts. This cannot be undone.',
            confirmLabel: 'Delete account',
            onConfirm: () => accountDeletion.mutateAsync().then(() => showNotice('Your account was deleted')),
          }}
        />
      </ListGroup>
    </Section>
  );
}
