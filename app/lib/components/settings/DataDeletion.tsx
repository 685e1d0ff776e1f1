import type { Organisation } from '@biogas/core';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { showNotice, useCan, useCancelDeletion, useMembers, usePlants, useRequestDeletion } from '../../hooks/data';
import { noticeOutcome } from '../../hooks/noticeOutcome';
import { useAccountDeletion } from '../../hooks/settings/useAccountDeletion';
import { useIsOffline } from '../../hooks/useIsOffline';
import { ConfirmRow } from '../commons/ConfirmRow';
import { ListGroup, ListRow } from '../commons/ListRow';
import { Section } from '../commons/Section';

const IN_30_DAYS = {
  detail: 'The whole organisation, after 30 days',
  message:
    'In 30 days its plants, readings, alerts, reports and every member’s account are deleted for good. Monitoring goes on until then, and you can cancel.',
  confirmLabel: 'Request deletion',
  outcome: 'Deletion requested',
};

const AT_ONCE = {
  detail: 'The whole organisation, at once',
  message: 'It has no plants and no other member, so it goes at once. Your account stays, and can join another.',
  confirmLabel: 'Delete now',
  outcome: 'The organisation was deleted',
};

export function DataDeletion({ organisation }: { organisation: Organisation }): ReactElement {
  const { name, deletionRequestedAt } = organisation;
  const isAdmin = useCan('administer');
  const offline = useIsOffline();
  const request = useRequestDeletion();
  const cancellation = useCancelDeletion();
  const [plants, members] = [usePlants().data, useMembers().data];
  const isEmpty = plants?.length === 0 && members?.length === 1;
  const { detail, message, confirmLabel, outcome } = isEmpty ? AT_ONCE : IN_30_DAYS;
  const accountDeletion = useAccountDeletion(isEmpty ? name : undefined);
  return (
    <Section title="Your data">
      <ListGroup>
        {isAdmin && (!deletionRequestedAt || isEmpty) && (
          <ConfirmRow
            danger
            icon={Trash}
            title="Request data deletion"
            detail={detail}
            question={{
              title: 'Delete this organisation?',
              message,
              typedName: { label: 'Organisation name', name },
              confirmLabel,
              onConfirm: () =>
                request.mutateAsync({ confirmName: name, atOnce: isEmpty }).then(() => showNotice(outcome)),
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
          question={accountDeletion}
        />
      </ListGroup>
    </Section>
  );
}
