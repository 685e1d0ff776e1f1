import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useCan, useEquipment } from '../../hooks/data';
import { useIsOffline } from '../../hooks/useIsOffline';
import { IconButton } from '../commons/IconButton';
import { Section } from '../commons/Section';
import { Loaded } from '../commons/States';
import { Grid } from '../primitives/Grid';
import { Text } from '../primitives/Text';
import { EquipmentButton } from './EquipmentButton';
import { UnmatchedEquipment } from './UnmatchedEquipment';

export function EquipmentList({ plantId }: { plantId: string }): ReactElement {
  const navigation = useNavigation();
  const equipment = useEquipment(plantId);
  const offline = useIsOffline();
  const add = (): void => navigation.navigate('EquipmentEditor', { plantId });
  return (
    <Section
      title="Equipment"
      caption={equipment.data?.length ? 'Open one to set its status by hand.' : undefined}
      action={
        useCan('administer') && <IconButton filled icon={Plus} label="Add equipment" disabled={offline} onPress={add} />
      }
    >
      <Loaded resource={equipment}>
        {(list) =>
          list.length === 0 ? (
            <Text colour="moss">None yet. Each item whose status the collector sends needs one of the same name.</Text>
          ) : (
            <Grid columns={2}>
              {list.map((item) => (
                <EquipmentButton key={item.id} equipment={item} />
              ))}
            </Grid>
          )
        }
      </Loaded>
      <UnmatchedEquipment plantId={plantId} />
    </Section>
  );
}
