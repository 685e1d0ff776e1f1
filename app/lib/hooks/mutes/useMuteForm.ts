import { floorTo, HOUR, MINUTE, muteInputSchema, toIso } from '@biogas/core';
import { z } from 'zod';
import { describeMute } from '../../utils/mutes';
import { serverNow, showNotice, useStartMute } from '../data';
import { type SchemaForm, useSchemaForm } from '../forms/useSchemaForm';

const muteFormSchema = muteInputSchema.omit({ until: true }).extend({ hours: z.number() });

/** On a whole minute, as it is shown. */
export function muteEnd(hours: number, now: number): number {
  return floorTo(now + hours * HOUR, MINUTE);
}

export function useMuteForm(
  plantId: string,
  parameterId: string | null,
  onMuted: () => void,
): SchemaForm<z.input<typeof muteFormSchema>> {
  const start = useStartMute(plantId);
  return useSchemaForm(muteFormSchema, { parameterId, hours: 1, reason: '' }, async ({ hours, ...mute }) => {
    const started = await start.mutateAsync({ ...mute, until: toIso(muteEnd(hours, serverNow())) });
    showNotice(describeMute(started, serverNow()).title);
    onMuted();
  });
}
