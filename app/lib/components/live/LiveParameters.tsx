import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { type LivePlant, type ParameterInfo, useCan, useParameters } from '../../hooks/data';
import { useLiveRows } from '../../hooks/live/useLiveRows';
import { useColumns } from '../../hooks/useColumns';
import { useIsOffline } from '../../hooks/useIsOffline';
import { tw } from '../../utils/theme';
import { Button } from '../commons/Button';
import { CardList } from '../commons/CardList';
import { EmptyState, Unloaded } from '../commons/States';
import { MuteBanners } from '../mutes/MuteBanners';
import { MuteButton } from '../mutes/MuteButton';
import { UnmappedTags } from '../parameters/UnmappedTags';
import { ReportingBanner } from '../plants/ReportingBanner';
import { Row } from '../primitives/Row';
import { LiveFilter } from './LiveFilter';
import { ParameterRow } from './ParameterRow';

const NONE: ParameterInfo[] = [];

const ALL_WELL = (
  <EmptyState
    icon={CircleCheck}
    title="Every value is in range"
    message="Any that leaves its range or turns grey appears here."
  />
);

interface Props {
  plant: LivePlant;
  /** Whether to show only what is out of range or grey. */
  filtered: boolean;
  onFilter: (filtered: boolean) => void;
  onOpen: (parameterId: string) => void;
}

export function LiveParameters({ plant, filtered, onFilter, onOpen }: Props): ReactElement {
  const navigation = useNavigation();
  const parameters = useParameters(plant.id);
  const all = parameters.data ?? NONE;
  const { rows, troubled } = useLiveRows(all, filtered);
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
      items={rows}
      renderCard={(parameter) => <ParameterRow parameter={parameter} onOpen={onOpen} />}
      // Every mounted row redraws with its readings, so few are kept off screen.
      windowSize={columns === 1 ? 3 : 2}
      initialNumToRender={7}
      maxToRenderPerBatch={columns === 1 ? 2 : 1}
      ListHeaderComponent={
        <>
          <ReportingBanner plant={plant} />
          <MuteBanners plant={plant} />
          {all.length > 0 && (
            <Row style={tw`-mt-1 gap-1.5 pb-1.5`}>
              <LiveFilter all={all.length} troubled={troubled} filtered={filtered} onChange={onFilter} />
              <MuteButton compact plantId={plant.id} />
            </Row>
          )}
        </>
      }
      ListEmptyComponent={all.length > 0 ? ALL_WELL : parameters.data ? empty : <Unloaded resource={parameters} />}
      footer={mayAdd && !offline ? <UnmappedTags plantId={plant.id} onPick={add} /> : null}
    />
  );
}
