import { plantInputSchema } from '@biogas/core';
import { useNavigation } from '@react-navigation/native';
import type { z } from 'zod';
import type { RootNavigation } from '../../navigation/routes';
import { type LivePlant, showNotice, useCreatePlant, useUpdatePlant } from '../data';
import { asTyped, type SchemaForm, useSchemaForm } from '../forms/useSchemaForm';
import { handOverKey } from './useIngestKey';

export type PlantForm = SchemaForm<z.input<typeof plantInputSchema>>;

/** With no plant it adds one, and goes on to its ingest key. */
export function usePlantForm(plant: LivePlant | undefined): PlantForm {
  const navigation = useNavigation<RootNavigation>();
  const create = useCreatePlant();
  const update = useUpdatePlant(plant?.id ?? '');
  const defaults = asTyped(plant ?? { purityThresholdPct: 96 }, [
    'name',
    'siteCode',
    'capacityNm3h',
    'purityThresholdPct',
    'standardName',
    'lat',
    'lng',
  ]);
  return useSchemaForm(plantInputSchema, defaults, async (input) => {
    if (plant) {
      await update.mutateAsync(input);
      showNotice('Plant saved');
      return navigation.goBack();
    }
    const created = await create.mutateAsync(input);
    handOverKey(created.id, created);
    navigation.replace('IngestKey', { plantId: created.id });
  });
}
