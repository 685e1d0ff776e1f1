import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { type LivePlant, useCan, useParameters } from '../../hooks/data';
import { useColumns } from '../../hooks/useColumns';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Button } from '../commons/Button';
import { CardList } from '../commons/CardList';
import { EmptyState, Unloaded } from '../commons/States';
import { UnmappedTags } from '../parameters/UnmappedTags';
import { ReportingBanner } from '../plants/ReportingBanner';
import { ParameterRow } from './ParameterRow';

interface Props {
  plant: LivePlant;
  onOpen: (parameterId: string) => void;
}

export function LiveParameters({ plant, onOpen }: Props): ReactElement {
  const navigation = useNavigation();
  const parameters = useParameters(plant.id);
  const mayAdd = useCan('administer');
  const offline = useIsOffline();
  const columns = useColumns();
  const add = (tag?: string): void => navigation.navigate('ParameterEditor', { plantId: plant.id, tag });
  const empty = (
    <EmptyState
      icon={Gauge}
      title="No parameters yet"
      message={
        mayAdd
          ? 'Add one for each tag that the collector sends.'
          : 'Ask an administrator to add the values that this plant sends.'
      }
    >
      {mayAdd && <Button icon={Plus} label="Add parameter" disabled={offline} onPress={add} />}
    </EmptyState>
  );
  return (
    <CardList
      items={parameters.data ?? []}
      renderCard={(parameter) => <ParameterRow parameter={parameter} onOpen={onOpen} />}
      // Every mounted row redraws with its readings, so few are kept off screen.
      windowSize={columns === 1 ? 3 : 2}
      initialNumToRender={7}
      maxToRenderPerBatch={columns === 1 ? 2 : 1}
      ListHeaderComponent={<ReportingBanner plant={plant} />}
      ListEmptyComponent={parameters.data ? empty : <Unloaded resource={parameters} />}
      ListFooterComponent={mayAdd && !offline ? <UnmappedTags plantId={plant.id} onPick={add} /> : null}
    />
  );
}
