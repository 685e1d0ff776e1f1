import Factory from 'lucide-react-native/icons/factory';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { BandPage } from '../components/commons/BandPage';
import { Button } from '../components/commons/Button';
import { IconButton } from '../components/commons/IconButton';
import { OfflineReason } from '../components/commons/OfflineReason';
import { Section } from '../components/commons/Section';
import { EmptyState, Loaded } from '../components/commons/States';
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
  const { plants, attention } = usePlantOverview();
  const mayAdd = useCan('administer');
  const columns = useColumns();
  const add = {
    label: 'Add plant',
    icon: Plus,
    disabled: useIsOffline(),
    onPress: () => navigation.navigate('PlantEditor'),
  };
  const hasPlants = Boolean(plants.data?.length);
  return (
    <BandPage
      title={`Hello, ${me?.user.name ?? ''}`}
      subtitle={me?.organisation?.name}
      band={
        hasPlants && (
          <AttentionRow attention={attention} onSeeAll={() => navigation.navigate('Tabs', { screen: 'Alerts' })} />
        )
      }
    >
      <DeletionBanner />
      <Section title="Plants" action={mayAdd && hasPlants && <IconButton filled {...add} />}>
        <Loaded resource={plants}>
          {(list) =>
            hasPlants ? (
              <Grid columns={columns}>
                {list.map((plant) => (
                  <PlantCard
                    key={plant.id}
                    plant={plant}
                    onPress={() => navigation.navigate('Plant', { plantId: plant.id })}
                  />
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
