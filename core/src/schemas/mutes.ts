import { z } from 'zod';
import { LIMITS } from '../limits';
import { id, instant, text } from './fields';

export const muteInputSchema = z.object({
  until: instant,
  reason: text(1, LIMITS.muteReasonLength),
  /** Without one, the whole plant. */
  parameterId: id.nullable().default(null),
});
export type MuteInput = z.infer<typeof muteInputSchema>;

export const muteSchema = z.object({
  id,
  plantId: id,
  parameterId: id.nullable(),
  parameterName: z.string().nullable(),
  reason: z.string(),
  byName: z.string(),
  startedAt: instant,
  until: instant,
});
export type Mute = z.infer<typeof muteSchema>;
