import { SECOND } from '@biogas/core';
import type { ReactElement } from 'react';
import { type LivePlant, useLastReadingAt, useNow, usePlants } from '../../hooks/data';
import { formatAge } from '../../utils/dates';
import { tw } from '../../utils/theme';
import { capitalised } from '../../utils/words';
import { SelectChip } from '../commons/Chip';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { PlantStatusBadge } from './PlantStatusBadge';

function LastUpdate({ plantId }: { plantId: string }): ReactElement {
  const at = useLastReadingAt(plantId);
  const now = useNow(5 * SECOND);
  return (
    <Text variant="caption" style={tw`shrink grow text-right`}>
      {at === null ? 'No readings' : `Updated ${formatAge(at, now)}`}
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
  const options = (usePlants().data ?? []).map(({ id, name, siteCode, status, statusKnown }) => ({
    value: id,
    label: name,
    detail: statusKnown ? `${siteCode} · ${capitalised(status)}` : siteCode,
  }));
  return (
    <Row>
      <SelectChip label="Switch plant" text={plant.siteCode} options={options} value={plant.id} onChange={onSwitch} />
      <PlantStatusBadge plant={plant} />
      <LastUpdate plantId={plant.id} />
    </Row>
  );
}
