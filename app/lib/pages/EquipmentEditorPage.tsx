import type { ReactElement } from 'react';
import { LoadedPage } from '../components/commons/States';
import { EquipmentEditor } from '../components/equipment/EquipmentEditor';
import { useEquipment } from '../hooks/data';
import { useItem } from '../hooks/useItem';
import type { RootPageProps } from '../navigation/routes';

export function EquipmentEditorPage({ route }: RootPageProps<'EquipmentEditor'>): ReactElement {
  const { plantId, equipmentId } = route.params;
  return (
    <LoadedPage title="Equipment" resource={useItem(useEquipment(plantId), equipmentId)}>
      {({ items, item }) => (
        // The collector's status goes on changing while the editor is open.
        <EquipmentEditor plantId={plantId} equipment={items.find(({ id }) => id === equipmentId) ?? item} />
      )}
    </LoadedPage>
  );
}
