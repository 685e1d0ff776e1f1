import Bell from 'lucide-react-native/icons/bell';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { ParameterInfo } from '../../hooks/data';
import { useReading } from '../../hooks/live/useReading';
import type { RankedPlant } from '../../hooks/plants/usePlantOverview';
import { ownName } from '../../utils/names';
import { tw } from '../../utils/theme';
import { counted } from '../../utils/words';
import { Badge } from '../commons/Badge';
import { Quantity } from '../commons/Quantity';
import { ReadingState } from '../live/ReadingState';
import { cardStyle } from '../primitives/Card';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { PlantNotes } from './PlantNotes';
import { PlantStatusBadge } from './PlantStatusBadge';

function Purity({ parameter }: { parameter: ParameterInfo | null }): ReactElement {
  const reading = useReading(parameter);
  const { text, tone } = reading;
  return (
    <View style={tw`max-w-[52%] items-end`}>
      <Text variant="caption">Purity</Text>
      <Quantity text={text} unit="%" colour={tone} />
      {parameter && <ReadingState reading={reading} />}
    </View>
  );
}

interface Props {
  plant: RankedPlant;
  onOpen: (plantId: string) => void;
}

/** The list is made afresh for a change of any plant, and redrawing every card would hold up a new alert's strip. */
function isSame(before: Props, next: Props): boolean {
  return before.onOpen === next.onOpen && shallow(before.plant, next.plant);
}

export const PlantCard = memo(function PlantCard({ plant, onOpen }: Props) {
  const alerting = plant.openAlerts > 0;
  const tone = plant.critical ? 'alarm' : 'warn';
  return (
    <Touchable
      onPress={() => onOpen(plant.id)}
      style={[cardStyle(), tw`grow gap-2.5 px-3.5 py-3`, alerting && tw`border-${tone}-band`]}
    >
      <View style={tw`flex-row gap-3`}>
        <View style={tw`flex-1 justify-between gap-2`}>
          <View>
            <Text variant="strong" numberOfLines={2} style={tw`text-[16px]`}>
              {ownName(plant)}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              {plant.siteCode} · {plant.alertsLast24h > 0 ? counted(plant.alertsLast24h, 'alert') : 'No alerts'} in
              24&nbsp;h
            </Text>
          </View>
          <Row style={tw`flex-wrap gap-1.5`}>
            <PlantStatusBadge plant={plant} />
            {alerting && <Badge solid icon={Bell} tone={tone} label={counted(plant.openAlerts, 'alert')} />}
          </Row>
        </View>
        <Purity parameter={plant.purityParameter} />
      </View>
      <PlantNotes plant={plant} />
    </Touchable>
  );
}, isSame);
