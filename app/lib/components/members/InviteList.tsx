import type { Invite } from '@biogas/core';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { showNotice, useInvites, useNow, usePlants, useRevokeInvite } from '../../hooks/data';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatMoment } from '../../utils/dates';
import { describeAccess } from '../../utils/members';
import { ConfirmDialog } from '../commons/ConfirmDialog';
import { IconButton } from '../commons/IconButton';
import { ListGroup, ListRow } from '../commons/ListRow';
import { Section } from '../commons/Section';
import { Loaded } from '../commons/States';
import { Text } from '../primitives/Text';

export function InviteList(): ReactElement {
  const [revoking, setRevoking] = useState<Invite | null>(null);
  const invites = useInvites();
  const plants = usePlants().data ?? [];
  const revocation = useRevokeInvite();
  const now = useNow();
  const offline = useIsOffline();
  return (
    <Section title="Invited">
      <Loaded resource={invites}>
        {(list) =>
          list.length === 0 ? (
            <Text colour="moss">No invites are waiting to be used.</Text>
          ) : (
            <ListGroup>
              {list.map((invite) => (
                <ListRow
                  key={invite.id}
                  title={invite.email}
                  detail={`${describeAccess(invite, plants)}\nValid until ${formatMoment(invite.expiresAt, now)}`}
                  trailing={
                    <IconButton
                      icon={Trash}
                      colour="alarm"
                      label={`Revoke the invite for ${invite.email}`}
                      disabled={offline}
                      onPress={() => setRevoking(invite)}
                    />
                  }
                />
              ))}
            </ListGroup>
          )
        }
      </Loaded>
      {revoking && (
        <ConfirmDialog
          danger
          title="Revoke this invite?"
          message={`The code for ${revoking.email} stops working at once.`}
          confirmLabel="Revoke"
          onConfirm={() => revocation.mutateAsync(revoking.id).then(() => showNotice('Invite revoked'))}
          onClose={() => setRevoking(null)}
        />
      )}
    </Section>
  );
}
