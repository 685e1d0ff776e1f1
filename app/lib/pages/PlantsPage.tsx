import Factory from 'lucide-react-native/icons/factory';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useCallback, useState } from 'react';
import { BandPage } from '../components/commons/BandPage';
import { Button } from '../components/commons/Button';
import { IconButton } from '../components/commons/IconButton';
import { OfflineReason } from '../components/commons/OfflineReason';
import { Section } from '../components/commons/Section';
import { EmptyState, Loaded } from '../components/commons/States';
import { PlantMap } from '../components/map/PlantMap';
import { AttentionRow } from '../components/plants/AttentionRow';
import { DeletionBanner } from '../components/plants/DeletionBanner';
import { PlantCard } from '../components/plants/PlantCard';
import { Grid } from '../components/primitives/Grid';
import { useCan, useMe } from '../hooks/data';
import { usePlantOverview } from '../hooks/plants/usePlantOverview';
import { useColumns } from '../hooks/useColumns';
import { useIsOffline } from '../hooks/useIsOffline';
import type { PlantsPageProps } from '../navigation/routes';

export function PlantsPage({ navigation }: PlantsPageProps<'Plants'>): ReactElement {
  const me = useMe();
  const plants = usePlantOverview();
  const mayAdd = useCan('administer');
  const columns = useColumns();
  const add = {
    label: 'Add plant',
    icon: Plus,
    disabled: useIsOffline(),
    onPress: () => navigation.navigate('PlantEditor'),
  };
  const open = useCallback((plantId: string) => navigation.navigate('Plant', { plantId }), [navigation]);
  const hasPlants = Boolean(plants.data?.length);
  const [onMap, setOnMap] = useState(false);
  const actions = (
    <>
      <IconButton
        filled
        icon={onMap ? List : MapIcon}
        label={onMap ? 'Show list' : 'Show map'}
        onPress={() => setOnMap(!onMap)}
      />
      {mayAdd && <IconButton filled {...add} />}
    </>
  );
  return (
    <BandPage
      title={`Hello, ${me?.user.name ?? ''}`}
      subtitle={me?.organisation?.name}
      band={hasPlants && <AttentionRow onSeeAll={() => navigation.navigate('Tabs', { screen: 'Alerts' })} />}
    >
      <DeletionBanner />
      <Section title="Plants" action={hasPlants && actions}>
        <Loaded resource={plants}>
          {(list) =>
            hasPlants && onMap ? (
              <PlantMap plants={list} onOpen={open} />
            ) : hasPlants ? (
              <Grid columns={columns}>
                {list.map((plant) => (
                  // A card that turns critical is made anew. To bring it to the top, React would move all the others.
                  <PlantCard key={`${plant.critical} ${plant.id}`} plant={plant} onOpen={open} />
                ))}
              </Grid>
            ) : (
              <EmptyState
                icon={Factory}
                title="No plants yet"
                message={
                  mayAdd
                    ? 'Add your first plant to get the key that its collector posts with.'
                    : 'Ask an administrator to add a plant, or to give you access to one.'
                }
              >
                {mayAdd && <Button {...add} />}
              </EmptyState>
            )
          }
        </Loaded>
        {mayAdd && <OfflineReason text="Adding a plant needs a connection." />}
      </Section>
    </BandPage>
  );
}
