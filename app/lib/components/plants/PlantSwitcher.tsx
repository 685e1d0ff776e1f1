import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type LivePlant, useLastReadingAt, usePlants } from '../../hooks/data';
import { tw } from '../../utils/theme';
import { Ago } from '../commons/Ago';
import { SelectChip } from '../commons/Chip';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { PlantStatusBadge, statusLabel } from './PlantStatusBadge';

function LastUpdate({ plantId }: { plantId: string }): ReactElement {
  const at = useLastReadingAt(plantId);
  return (
    <Text variant="caption" maxFontSizeMultiplier={1.2} style={tw`flex-1 text-right`}>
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
    <Row>
      <View style={tw`max-w-[36%] flex-row`}>
        <SelectChip label="Switch plant" text={plant.siteCode} options={options} value={plant.id} onChange={onSwitch} />
      </View>
      <PlantStatusBadge plant={plant} />
      <LastUpdate plantId={plant.id} />
    </Row>
  );
}
