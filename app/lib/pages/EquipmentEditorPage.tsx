import type { ReactElement } from 'react';
import { Permitted } from '../components/commons/Permitted';
import { LoadedPage } from '../components/commons/States';
import { EquipmentEditor } from '../components/equipment/EquipmentEditor';
import { useEquipment } from '../hooks/data';
import { useItem } from '../hooks/useItem';
import type { RootPageProps } from '../navigation/routes';

export function EquipmentEditorPage({ route }: RootPageProps<'EquipmentEditor'>): ReactElement {
  const { plantId, equipmentId, name } = route.params;
  return (
    <Permitted needs={equipmentId ? 'operate' : 'administer'}>
      <LoadedPage title="Equipment" resource={useItem(useEquipment(plantId), equipmentId)}>
        {({ item }) => <EquipmentEditor plantId={plantId} equipment={item} name={name} />}
      </LoadedPage>
    </Permitted>
  );
}
