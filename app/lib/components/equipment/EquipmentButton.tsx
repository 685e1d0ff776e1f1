import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useCan } from '../../hooks/data';
import { tw } from '../../utils/theme';
import { Touchable } from '../primitives/Touchable';
import { EquipmentTile } from './EquipmentTile';

/** A tile that opens its editor, for those who may set a status. */
export function EquipmentButton(props: ComponentProps<typeof EquipmentTile>): ReactElement {
  const navigation = useNavigation();
  const { id, plantId } = props.equipment;
  const tile = <EquipmentTile {...props} />;
  if (!useCan('operate')) return tile;
  return (
    <Touchable onPress={() => navigation.navigate('EquipmentEditor', { plantId, equipmentId: id })} style={tw`grow`}>
      {tile}
    </Touchable>
  );
}
