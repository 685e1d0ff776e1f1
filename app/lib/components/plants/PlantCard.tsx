import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ParameterInfo } from '../../hooks/data';
import { useReading } from '../../hooks/live/useReading';
import type { RankedPlant } from '../../hooks/plants/usePlantOverview';
import { tw } from '../../utils/theme';
import { counted } from '../../utils/words';
import { Badge } from '../commons/Badge';
import { Quantity } from '../commons/Quantity';
import { ReadingState } from '../live/ReadingState';
import { cardStyle } from '../primitives/Card';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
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

export function PlantCard({ plant, onPress }: { plant: RankedPlant; onPress: () => void }): ReactElement {
  const alerting = plant.openAlerts > 0;
  const tone = plant.critical ? 'alarm' : 'warn';
  return (
    <Touchable
      onPress={onPress}
      style={[cardStyle(), tw`grow flex-row gap-3 px-3.5 py-3`, alerting && tw`border-${tone}-band`]}
    >
      <View style={tw`flex-1 justify-between gap-2`}>
        <View>
          <Text variant="strong" numberOfLines={2} style={tw`text-[16px]`}>
            {plant.name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {plant.siteCode}
          </Text>
        </View>
        <Row style={tw`flex-wrap gap-1.5`}>
          <PlantStatusBadge plant={plant} />
          {alerting && <Badge solid icon={Bell} tone={tone} label={counted(plant.openAlerts, 'alert')} />}
        </Row>
      </View>
      <Purity parameter={plant.purityParameter} />
    </Touchable>
  );
}
