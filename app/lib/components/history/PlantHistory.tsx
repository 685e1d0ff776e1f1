import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type LivePlant, useParameters, usePlants } from '../../hooks/data';
import { useHistoryPeriod } from '../../hooks/history/useHistoryPeriod';
import { usePlantChoices } from '../../hooks/history/usePlantChoices';
import { tw } from '../../utils/theme';
import { Chip, SelectChip } from '../commons/Chip';
import { PageBody } from '../commons/Page';
import { EmptyState, Unloaded } from '../commons/States';
import { MuteControl } from '../mutes/MuteControl';
import { Row } from '../primitives/Row';
import { HistoryResult } from './HistoryResult';
import { PeriodPicker } from './PeriodPicker';
import { PlantsChip } from './PlantsChip';

interface Props {
  plant: LivePlant;
  /** The parameter to show; otherwise the one last shown, or product methane. */
  parameterId: string | undefined;
  onChoose: (parameterId: string) => void;
}

export function PlantHistory({ plant, parameterId, onChoose }: Props): ReactElement {
  const parameters = useParameters(plant.id);
  const others = (usePlants().data ?? []).filter(({ id }) => id !== plant.id);
  const period = useHistoryPeriod();
  const { withPrevious } = period;
  const { firstId, secondId, comparedIds = [], choose } = usePlantChoices(plant.id, parameterId);

  const all = parameters.data;
  if (!all) return <Unloaded resource={parameters} />;
  const first = all.find(({ id }) => id === firstId) ?? all.find(({ kind }) => kind === 'ch4') ?? all[0];
  if (!first) {
    const message = 'It starts once an administrator adds a parameter in the plant’s set-up.';
    return (
      <PageBody>
        <EmptyState icon={ChartLine} title="No history yet" message={message} />
      </PageBody>
    );
  }
  const second = all.find(({ id }) => id === secondId && id !== first.id);
  const compared = comparedIds.flatMap((chosen) => others.find(({ id }) => id === chosen) ?? []);
  const options = all.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <PageBody>
      <View style={tw`gap-2`}>
        <PeriodPicker period={period} />
        <Row style={tw`flex-wrap gap-x-1.5 gap-y-0`}>
          <SelectChip dark={false} label="Parameter" options={options} value={first.id} onChange={onChoose} />
          {all.length > 1 && (
            <SelectChip
              dark={false}
              label="Second parameter"
              {...(!second && { text: 'Parameter', icon: Plus })}
              options={[{ value: null, label: 'None' }, ...options.filter(({ value }) => value !== first.id)]}
              value={second?.id ?? null}
              onChange={(id) => choose({ secondId: id })}
            />
          )}
          {others.length > 0 && (
            <PlantsChip
              others={others}
              value={compared.map(({ id }) => id)}
              onChange={(ids) => choose({ comparedIds: ids })}
            />
          )}
          <Chip
            role="switch"
            aria-checked={withPrevious}
            dark={withPrevious}
            icon={withPrevious ? Check : Plus}
            label="Previous period"
            onPress={() => period.choose({ withPrevious: !withPrevious })}
          />
        </Row>
      </View>
      {period.spans.length > 0 && (
        <HistoryResult
          plants={[plant, ...compared]}
          parameters={second ? [first, second] : [first]}
          spans={period.spans}
        />
      )}
      <MuteControl plantId={plant.id} parameterId={first.id} alwaysNotify={first.alwaysNotify} />
    </PageBody>
  );
}
