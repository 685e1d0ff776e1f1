import Factory from 'lucide-react-native/icons/factory';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../components/commons/ListRow';
import { OfflineReason } from '../components/commons/OfflineReason';
import { Page, PageBody } from '../components/commons/Page';
import { LoadedPage } from '../components/commons/States';
import { EquipmentList } from '../components/equipment/EquipmentList';
import { ParameterList } from '../components/parameters/ParameterList';
import { PlantAdministration } from '../components/plants/PlantAdministration';
import { useCan, usePlant } from '../hooks/data';
import type { PlantsPageProps } from '../navigation/routes';
import { ownName } from '../utils/names';

export function PlantSetupPage({ navigation, route }: PlantsPageProps<'PlantSetup'>): ReactElement {
  const { plantId } = route.params;
  const mayEdit = useCan('administer');
  return (
    <LoadedPage title="Plant set-up" resource={usePlant(plantId)}>
      {(plant) => (
        <Page back title="Plant set-up" width="reading">
          <PageBody width="reading">
            <OfflineReason />
            <ListGroup>
              <ListRow
                icon={Factory}
                title={mayEdit ? 'Edit plant' : 'Plant'}
                detail={`${ownName(plant)} · ${plant.siteCode} · ${plant.capacityNm3h} Nm³/h`}
                onPress={mayEdit ? () => navigation.navigate('PlantEditor', { plantId }) : undefined}
              />
            </ListGroup>
            <ParameterList plantId={plantId} />
            <EquipmentList plantId={plantId} />
            {mayEdit && <PlantAdministration plant={plant} onDeleted={() => navigation.popTo('Plants')} />}
          </PageBody>
        </Page>
      )}
    </LoadedPage>
  );
}
