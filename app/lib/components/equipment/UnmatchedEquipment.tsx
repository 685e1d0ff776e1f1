import { useNavigation } from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useCan, useNow, useUnmatchedEquipment } from '../../hooks/data';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatAge } from '../../utils/dates';
import { ListGroup, ListRow } from '../commons/ListRow';
import { Section } from '../commons/Section';

/** Names that the collector reports and no equipment has, as after a renaming at the plant. */
export function UnmatchedEquipment({ plantId }: { plantId: string }): ReactElement | null {
  const navigation = useNavigation();
  const names = useUnmatchedEquipment(plantId).data ?? [];
  const mayAdd = useCan('administer');
  const offline = useIsOffline();
  const now = useNow();
  if (names.length === 0) return null;
  const remedy = mayAdd ? 'Pick one to add it, or give its name to an item above.' : 'An administrator can add them.';
  return (
    <Section
      title="Names that match nothing"
      caption={`The collector reports these, but a fault in one would go unseen. ${remedy}`}
    >
      <ListGroup>
        {names.map(({ name, lastSeenAt }) => (
          <ListRow
            key={name}
            icon={Unlink}
            title={name}
            detail={`Reported ${formatAge(lastSeenAt, now)}`}
            disabled={offline}
            onPress={mayAdd ? () => navigation.navigate('EquipmentEditor', { plantId, name }) : undefined}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
