import { type IngestKey, KINDS, withUnit } from '@biogas/core';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import type { LivePlant } from '../../hooks/data';
import { useFirstParameterForm, useKeyTrial } from '../../hooks/plants/useIngestKey';
import { tw } from '../../utils/theme';
import { Banner } from '../commons/Banner';
import { Button } from '../commons/Button';
import { CopyBox } from '../commons/CopyBox';
import { Section } from '../commons/Section';
import { TextField } from '../forms/fields';
import { FormFailure } from '../forms/FormPage';
import { Card } from '../primitives/Card';
import { Text } from '../primitives/Text';
import { PlantStatusBadge } from './PlantStatusBadge';

function FirstParameter({ plantId }: { plantId: string }): ReactElement {
  const navigation = useNavigation();
  const form = useFirstParameterForm(plantId);
  const { optMin, alarmMin } = KINDS.ch4.suggested ?? {};
  return (
    <Card style={tw`gap-3 p-3`}>
      <TextField
        verbatim
        control={form.control}
        name="tag"
        label="Methane tag"
        hint={`It will warn below ${optMin} % and be critical below ${alarmMin} %. You can change this later.`}
      />
      <FormFailure form={form} />
      <Button compact label="Add methane parameter" busy={form.saving} onPress={form.submit} />
      <Button
        compact
        variant="quiet"
        label="Choose another kind or ranges"
        onPress={() => navigation.navigate('ParameterEditor', { plantId })}
      />
    </Card>
  );
}

/** A new key, and the shortest way from it to a plant that is online. */
export function KeyHandover({ plant, newKey }: { plant: LivePlant; newKey: IngestKey }): ReactElement {
  const { url, line, reading, needsParameter } = useKeyTrial(plant, newKey);
  const effect = reading
    ? `It stores one test reading, ${withUnit(String(reading.value), reading.unit)} for ${reading.tag}, and ${needsParameter ? 'once that tag is mapped it ' : ''}turns the plant online.`
    : 'It checks the key and stores nothing.';
  return (
    <>
      <Banner tone="warn" icon={KeyRound} title="This key is shown only once">
        Copy it now for the collector at {plant.name}. If it is lost, replace it in the plant’s set-up.
      </Banner>
      <CopyBox name="ingest key" text={newKey.ingestKey} />
      <Text selectable variant="caption">
        The collector posts to {url} with the key in the X-Ingest-Key header.
      </Text>
      {needsParameter && (
        <Section
          title="Add a first parameter"
          caption="A plant goes online with a reading of a tag that it knows. You can also do this later."
        >
          <FirstParameter plantId={plant.id} />
        </Section>
      )}
      <Section title="Try it" action={<PlantStatusBadge plant={plant} />}>
        <Text variant="caption" style={tw`-mt-2`}>
          Paste this into a terminal. {effect}
        </Text>
        <CopyBox name="curl command" text={line} />
      </Section>
    </>
  );
}
