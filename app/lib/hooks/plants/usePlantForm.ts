import { type Plant, plantInputSchema } from '@biogas/core';
import { useNavigation } from '@react-navigation/native';
import type { z } from 'zod';
import type { RootNavigation } from '../../navigation/routes';
import { ownName } from '../../utils/names';
import { type LivePlant, reread, useCreatePlant, useUpdatePlant } from '../data';
import { useClose } from '../forms/useClose';
import { useEditForm } from '../forms/useEditForm';
import { asTyped, type SchemaForm } from '../forms/useSchemaForm';
import { handOverKey } from './useIngestKey';

const FIELDS = ['name', 'siteCode', 'capacityNm3h', 'purityThresholdPct', 'standardName', 'lat', 'lng'] as const;

export type PlantForm = SchemaForm<z.input<typeof plantInputSchema>>;

/** With no plant it adds one, and goes on to its ingest key. */
export function usePlantForm(plant: LivePlant | undefined): PlantForm {
  const navigation = useNavigation<RootNavigation>();
  const create = useCreatePlant();
  const update = useUpdatePlant(plant?.id ?? '');
  const close = useClose();
  const stored: Pick<Plant, 'id' | (typeof FIELDS)[number]> | undefined = plant && { ...plant, name: ownName(plant) };
  return useEditForm({
    schema: plantInputSchema,
    item: stored,
    toValues: (item) => asTyped(item ?? { purityThresholdPct: 96 }, FIELDS),
    reread: reread.plant,
    async create(input) {
      const created = await create.mutateAsync(input);
      handOverKey(created.id, created);
      navigation.push('IngestKey', { plantId: created.id });
    },
    update: (changes) => update.mutateAsync(changes),
    onSaved: () => close(plant && 'Plant saved'),
  });
}
