import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { usePlantPin } from '../../hooks/map/usePlantPin';
import type { PlantForm } from '../../hooks/plants/usePlantForm';
import { tw } from '../../utils/theme';
import { Banner } from '../commons/Banner';
import { Button } from '../commons/Button';
import { Section } from '../commons/Section';
import { FieldPair } from '../forms/Field';
import { NumberField } from '../forms/fields';
import { Row } from '../primitives/Row';
import { canShowMap, PinMap } from './PinMap';

export function LocationFields({ form }: { form: PlantForm }): ReactElement {
  const { position, place, locate, locating, trouble } = usePlantPin(form);
  const { control } = form;
  const button = { compact: true, variant: 'outline', style: tw`shrink grow` } as const;
  return (
    <Section
      title="Location (optional)"
      caption={canShowMap() ? 'Tap the map to place the pin, or type its coordinates.' : 'Type its coordinates.'}
    >
      {canShowMap() && (
        <PinMap
          label="Map for placing the plant"
          height={240}
          pins={position ? [{ ...position, id: 'plant', name: 'The plant’s pin' }] : []}
          onPlace={place}
        />
      )}
      <Row style={tw`flex-wrap`}>
        <Button {...button} icon={LocateFixed} label="Use my location" busy={locating} onPress={locate} />
        {position && <Button {...button} label="Remove pin" onPress={() => place(null)} />}
      </Row>
      {trouble && <Banner tone="warn" title={trouble} />}
      <FieldPair>
        <NumberField small control={control} name="lat" label="Latitude" suffix="°" />
        <NumberField small control={control} name="lng" label="Longitude" suffix="°" />
      </FieldPair>
    </Section>
  );
}
