import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { type ApiError, type LivePlant, showNotice, useDeletePlant, useReplaceIngestKey } from '../../hooks/data';
import { handOverKey } from '../../hooks/plants/useIngestKey';
import { ownName } from '../../utils/names';
import { ConfirmRow } from '../commons/ConfirmRow';
import { ListGroup } from '../commons/ListRow';
import { Section } from '../commons/Section';

/** The two changes to a plant that cannot be undone. */
export function PlantAdministration({ plant, onDeleted }: { plant: LivePlant; onDeleted: () => void }): ReactElement {
  const navigation = useNavigation();
  const replaceKey = useReplaceIngestKey(plant.id);
  const deletion = useDeletePlant(plant.id);

  async function replace(): Promise<void> {
    const key = await replaceKey.mutateAsync().catch((error: ApiError) => {
      if (!error.isTemporary) throw error;
      throw new Error(`${error.message} The old key may have stopped working, so replace it again.`);
    });
    handOverKey(plant.id, key);
    navigation.navigate('IngestKey', { plantId: plant.id });
  }

  async function remove(): Promise<void> {
    await deletion.mutateAsync({ confirmName: ownName(plant) });
    showNotice(`${plant.name} was deleted`);
    onDeleted();
  }

  return (
    <Section title="Key and deletion">
      <ListGroup>
        <ConfirmRow
          icon={KeyRound}
          title="Replace key"
          detail="For a lost or leaked ingest key"
          question={{
            title: 'Replace the ingest key?',
            message: 'The old key stops working at once. No readings arrive until the collector has the new one.',
            confirmLabel: 'Replace',
            onConfirm: replace,
          }}
        />
        <ConfirmRow
          danger
          icon={Trash}
          title="Delete plant"
          question={{
            title: plant.ownName ? `Delete ${plant.name}?` : 'Delete this plant?',
            message: 'Its readings, alerts and reports go with it. This cannot be undone.',
            typedName: { label: 'Plant name', name: ownName(plant) },
            confirmLabel: 'Delete',
            onConfirm: remove,
          }}
        />
      </ListGroup>
    </Section>
  );
}
