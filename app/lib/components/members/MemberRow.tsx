import type { Member } from '@biogas/core';
import type { ReactElement } from 'react';
import { useMe, usePlants } from '../../hooks/data';
import { describeAccess } from '../../utils/members';
import { tw } from '../../utils/theme';
import { Badge } from '../commons/Badge';
import { ListRow } from '../commons/ListRow';
import { Row } from '../primitives/Row';

export function MemberRow({ member, onPress }: { member: Member; onPress: () => void }): ReactElement {
  const { id, name, email, role, onCall, reachable } = member;
  const isMe = useMe()?.user.id === id;
  const plants = usePlants().data ?? [];
  // Only someone who is counted on to answer is a worry when out of reach.
  const isCountedOn = onCall && role !== 'viewer';
  return (
    <ListRow
      title={isMe ? `${name} (you)` : name}
      detail={`${email}\n${describeAccess(member, plants)}`}
      onPress={onPress}
    >
      <Row style={tw`flex-wrap gap-1.5 pt-1.5`}>
        <Badge label={onCall ? 'On call' : 'Off call'} tone={onCall ? 'ok' : 'idle'} />
        <Badge
          label={reachable ? 'Reachable' : 'Cannot be reached'}
          tone={reachable ? 'ok' : isCountedOn ? 'warn' : 'idle'}
        />
      </Row>
    </ListRow>
  );
}
