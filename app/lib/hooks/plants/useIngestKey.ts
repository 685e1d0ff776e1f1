import { type IngestKey, KINDS, parameterInputSchema } from '@biogas/core';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { curlLine, type TestReading, testReading } from '../../utils/curl';
import { type LivePlant, useCreateParameter, useParameters, useServerAddress } from '../data';
import { type SchemaForm, useSchemaForm } from '../forms/useSchemaForm';

// A key passes to its page in memory, since a route's parameters end up in the browser's history.
const newKeys = new Map<string, IngestKey>();

export function handOverKey(plantId: string, { ingestKey, ingestUrl }: IngestKey): void {
  newKeys.set(plantId, { ingestKey, ingestUrl });
}

/** The key that was just made, for as long as its page stays open. */
export function useNewKey(plantId: string): IngestKey | undefined {
  const [key] = useState(() => newKeys.get(plantId));
  useEffect(() => void newKeys.delete(plantId), [plantId]);
  return key;
}

interface KeyTrial {
  url: string;
  line: string;
  /** What the line posts. Null for a plant with real readings, among which a made-up one has no place. */
  reading: (TestReading & { unit: string }) | null;
  /** Whether the line cannot turn the plant online yet, for want of a mapped tag. */
  needsParameter: boolean;
}

const FIRST_READING = { tag: 'CH4', value: 97, unit: '%' };

export function useKeyTrial(plant: LivePlant, { ingestKey, ingestUrl }: IngestKey): KeyTrial {
  const server = useServerAddress();
  const parameters = useParameters(plant.id).data;
  const [inService] = useState(plant.hasReported);
  const parameter = plant.purityParameter ?? parameters?.[0];
  const sample = parameter ? { ...testReading(parameter), unit: parameter.unit } : FIRST_READING;
  const url = ingestUrl ?? `${server}/ingest`;
  return {
    url,
    line: curlLine(url, ingestKey, plant.siteCode, inService ? [] : [{ tag: sample.tag, value: sample.value }]),
    reading: inService ? null : sample,
    needsParameter: !inService && parameters?.length === 0,
  };
}

const tagSchema = z.object({ tag: parameterInputSchema.shape.tag });

/** Adds product methane with its suggested ranges, asking only for the tag. */
export function useFirstParameterForm(plantId: string): SchemaForm<z.input<typeof tagSchema>> {
  const { mutateAsync } = useCreateParameter(plantId);
  const { unit, suggested } = KINDS.ch4;
  return useSchemaForm(tagSchema, { tag: FIRST_READING.tag }, ({ tag }) =>
    mutateAsync(parameterInputSchema.parse({ kind: 'ch4', tag, unit, ...suggested })),
  );
}
