import Settings2 from 'lucide-react-native/icons/settings-2';
import { Fragment, type ReactElement, useCallback, useState } from 'react';
import { IconButton } from '../components/commons/IconButton';
import { Page } from '../components/commons/Page';
import { type Segment, Segments } from '../components/commons/Segments';
import { LoadedPage } from '../components/commons/States';
import { PlantDashboard } from '../components/dashboard/PlantDashboard';
import { PlantHistory } from '../components/history/PlantHistory';
import { LiveParameters } from '../components/live/LiveParameters';
import { PlantSwitcher } from '../components/plants/PlantSwitcher';
import { PlantRules } from '../components/rules/PlantRules';
import { useCan, usePlant } from '../hooks/data';
import type { PlantSegment, PlantsPageProps } from '../navigation/routes';

const SEGMENTS: Segment<PlantSegment>[] = [
  { value: 'live', label: 'Live' },
  { value: 'dashboard', label: 'Dashboard' },
  { value: 'history', label: 'History' },
  { value: 'rules', label: 'Rules' },
];

export function PlantPage({ navigation, route }: PlantsPageProps<'Plant'>): ReactElement {
  const { plantId, segment = 'live' } = route.params;
  const maySetUp = useCan('operate');
  const [filtered, setFiltered] = useState(false);
  const openHistory = useCallback(
    (parameterId: string) => navigation.setParams({ segment: 'history', parameterId }),
    [navigation],
  );
  return (
    <LoadedPage title="Plant" resource={usePlant(plantId)}>
      {(plant) => (
        <Page
          back
          title={plant.name}
          action={
            maySetUp && (
              <IconButton
                icon={Settings2}
                label="Plant set-up"
                onPress={() => navigation.navigate('PlantSetup', { plantId })}
              />
            )
          }
          toolbar={
            <>
              <Segments
                label="Plant"
                options={SEGMENTS}
                value={segment}
                onChange={(chosen) => navigation.setParams({ segment: chosen })}
              />
              <PlantSwitcher
                plant={plant}
                onSwitch={(chosen) => navigation.setParams({ plantId: chosen, parameterId: undefined })}
              />
            </>
          }
        >
          <Fragment key={plantId}>
            {segment === 'live' && (
              <LiveParameters plant={plant} filtered={filtered} onFilter={setFiltered} onOpen={openHistory} />
            )}
            {segment === 'dashboard' && <PlantDashboard plant={plant} />}
            {segment === 'history' && (
              <PlantHistory plant={plant} parameterId={route.params.parameterId} onChoose={openHistory} />
            )}
            {segment === 'rules' && <PlantRules plantId={plantId} />}
          </Fragment>
        </Page>
      )}
    </LoadedPage>
  );
}
