import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { type LivePlant, showNotice, useDeletePlant, useReplaceIngestKey } from '../../hooks/data';
import { handOverKey } from '../../hooks/plants/useIngestKey';
import { useIsOffline } from '../../hooks/useIsOffline';
import { ConfirmDialog } from '../commons/ConfirmDialog';
import { ListGroup, ListRow } from '../commons/ListRow';
import { Section } from '../commons/Section';

/** The two changes to a plant that cannot be undone. */
export function PlantAdministration({ plant, onDeleted }: { plant: LivePlant; onDeleted: () => void }): ReactElement {
  const navigation = useNavigation();
  const offline = useIsOffline();
  const [asking, setAsking] = useState<'replace' | 'delete' | null>(null);
  const replaceKey = useReplaceIngestKey(plant.id);
  const deletion = useDeletePlant(plant.id);

  async function replace(): Promise<void> {
    handOverKey(plant.id, await replaceKey.mutateAsync());
    navigation.navigate('IngestKey', { plantId: plant.id });
  }

  async function remove(): Promise<void> {
    await deletion.mutateAsync({ confirmName: plant.name });
    showNotice(`${plant.name} was deleted`);
    onDeleted();
  }

  return (
    <Section title="Key and deletion">
      <ListGroup>
        <ListRow
          icon={KeyRound}
          title="Replace key"
          detail="For a lost or leaked ingest key"
          disabled={offline}
          onPress={() => setAsking('replace')}
        />
        <ListRow danger icon={Trash} title="Delete plant" disabled={offline} onPress={() => setAsking('delete')} />
      </ListGroup>
      {asking === 'replace' && (
        <ConfirmDialog
          title="Replace the ingest key?"
          message="The old key stops working at once. No readings arrive until the collector has the new one."
          confirmLabel="Replace"
          onConfirm={replace}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === 'delete' && (
        <ConfirmDialog
          danger
          title="Delete this plant?"
          message="Its readings, alerts and reports go with it. This cannot be undone."
          typedName={{ label: 'Plant name', name: plant.name }}
          confirmLabel="Delete"
          onConfirm={remove}
          onClose={() => setAsking(null)}
        />
      )}
    </Section>
  );
}
