import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type LivePlant, useCriticalPlantIds, useLastReadingAt, usePlants } from '../../hooks/data';
import { tw } from '../../utils/theme';
import { counted } from '../../utils/words';
import { Ago } from '../commons/Ago';
import { Badge } from '../commons/Badge';
import { SelectChip } from '../commons/Chip';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { PlantStatusBadge, statusLabel } from './PlantStatusBadge';

function LastUpdate({ plantId }: { plantId: string }): ReactElement {
  const at = useLastReadingAt(plantId);
  return (
    <Text variant="caption" maxFontSizeMultiplier={1.2} style={tw`min-w-20 flex-1 text-right`}>
      {at === null ? (
        'No readings'
      ) : (
        <>
          Updated <Ago at={at} />
        </>
      )}
    </Text>
  );
}

/** The way to a trip's order of events once it has been acknowledged. */
function AlertsLink({ plant: { id, openAlerts } }: { plant: LivePlant }): ReactElement {
  const navigation = useNavigation();
  const tone = useCriticalPlantIds().has(id) ? 'alarm' : 'warn';
  return (
    <Touchable
      aria-label={`Show this plant’s ${counted(openAlerts, 'alert')}`}
      onPress={() => navigation.navigate('PlantAlerts', { plantId: id })}
      style={tw`items-start justify-center`}
    >
      <Badge solid icon={Bell} tone={tone} label={String(openAlerts)} />
    </Touchable>
  );
}

/** The chip that switches plant, beside how this one stands. */
export function PlantSwitcher({
  plant,
  onSwitch,
}: {
  plant: LivePlant;
  onSwitch: (plantId: string) => void;
}): ReactElement {
  const options = (usePlants().data ?? []).map((option) => ({
    value: option.id,
    label: option.name,
    detail: `${option.siteCode} · ${statusLabel(option)}`,
  }));
  return (
    <Row style={tw`flex-wrap gap-y-0`}>
      <View style={tw`max-w-[36%] flex-row`}>
        <SelectChip label="Switch plant" text={plant.siteCode} options={options} value={plant.id} onChange={onSwitch} />
      </View>
      <PlantStatusBadge plant={plant} />
      {plant.openAlerts > 0 && <AlertsLink plant={plant} />}
      <LastUpdate plantId={plant.id} />
    </Row>
  );
}
