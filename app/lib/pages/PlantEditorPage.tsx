import { matchKey } from '@biogas/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Section } from '../components/commons/Section';
import { LoadedPage } from '../components/commons/States';
import { NumberField, TextField } from '../components/forms/fields';
import { FormPage } from '../components/forms/FormPage';
import { LocationFields } from '../components/map/LocationFields';
import { type LivePlant, usePlant } from '../hooks/data';
import { usePlantForm } from '../hooks/plants/usePlantForm';
import type { RootPageProps } from '../navigation/routes';

function PlantEditor({ plant }: { plant?: LivePlant }): ReactElement {
  const form = usePlantForm(plant);
  const { control } = form;
  const siteCode = useWatch({ control, name: 'siteCode' });
  const isRecoded = plant && matchKey(siteCode) !== matchKey(plant.siteCode);
  return (
    <FormPage title={plant ? 'Edit plant' : 'New plant'} form={form}>
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <TextField
        verbatim
        control={control}
        name="siteCode"
        label="Site code"
        hint="As the collector sends it, such as BM-02."
        caution={
          isRecoded ? `A collector that still sends ${plant.siteCode} will be refused. Change it there too.` : undefined
        }
        autoCapitalize="characters"
      />
      <NumberField unsigned control={control} name="capacityNm3h" label="Nominal capacity" suffix="Nm³/h" />
      <Section title="Regulatory profile" caption="Compliance reports show the time at or above this purity.">
        <NumberField
          unsigned
          small
          control={control}
          name="purityThresholdPct"
          label="Purity threshold"
          suffix="% CH₄"
        />
        <TextField control={control} name="standardName" label="Standard (optional)" placeholder="EN 16723-1" />
      </Section>
      <LocationFields form={form} />
    </FormPage>
  );
}

function StoredPlantEditor({ plantId }: { plantId: string }): ReactElement {
  return (
    <LoadedPage title="Edit plant" resource={usePlant(plantId)}>
      {(plant) => <PlantEditor plant={plant} />}
    </LoadedPage>
  );
}

export function PlantEditorPage({ route: { params } }: RootPageProps<'PlantEditor'>): ReactElement {
  return params?.plantId ? <StoredPlantEditor plantId={params.plantId} /> : <PlantEditor />;
}
