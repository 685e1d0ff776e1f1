import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  anyNumber,
  between,
  decimal,
  id,
  instant,
  name,
  optionalDecimal,
  optionalText,
  reportFields,
  text,
} from './fields';
import { muteSchema } from './mutes';
import { parameterSchema } from './parameters';

const plantStatusSchema = z.enum(['online', 'stale', 'offline']);
export type PlantStatus = z.infer<typeof plantStatusSchema>;

const plantFields = {
  name,
  siteCode: text(1, 40),
  capacityNm3h: decimal(anyNumber.positive('Enter a capacity above 0')),
  purityThresholdPct: decimal(between(0, 100)),
  standardName: optionalText(LIMITS.nameLength),
  lat: optionalDecimal(between(-90, 90)),
  lng: optionalDecimal(between(-180, 180)),
};

export const plantInputSchema = z
  .object({
    ...plantFields,
    standardName: plantFields.standardName.default(null),
    lat: plantFields.lat.default(null),
    lng: plantFields.lng.default(null),
  })
  .superRefine(({ lat, lng }, context) => {
    if ((lat === null) === (lng === null)) return;
    reportFields({ [lat === null ? 'lat' : 'lng']: 'Give both latitude and longitude, or neither' }, context);
  });
export type PlantInput = z.infer<typeof plantInputSchema>;
export const plantPatchSchema = z.object(plantFields).partial();

export const plantSchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  siteCode: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  capacityNm3h: z.number(),
  standardName: z.string().nullable(),
  purityThresholdPct: z.number(),
  status: plantStatusSchema,
  lastReadingAt: instant.nullable(),
  /** The current product CH4; null when its newest reading is old or bad. */
  purity: z.number().nullable(),
  /** Lets a client keep `purity` current, and show the last value with its age. */
  purityParameter: parameterSchema.nullable(),
  /** Open and acknowledged alerts, without the warnings that a critical one covers. */
  openAlerts: z.number(),
  /** Those that began in that time, counted likewise. */
  alertsLast24h: z.number(),
  /** Those in force. */
  mutes: z.array(muteSchema),
  /** The administrators and operators on call for it who can be reached. At 0, nobody on call would be woken. */
  responders: z.number(),
  /** Set while its collector sends the same values again and again. They are then not live. */
  frozenSince: instant.nullable(),
  lastContactAt: instant.nullable(),
  lastRefusal: z.object({ at: instant, reason: z.string() }).nullable(),
  /** An unknown tag whose readings were dropped, for as long as the plant has no room for more. */
  droppedTag: z.string().nullable(),
});
export type Plant = z.infer<typeof plantSchema>;

export const ingestKeySchema = z.object({
  ingestKey: z.string(),
  /** Where collectors post; null when the server has no `PUBLIC_URL`. */
  ingestUrl: z.string().nullable(),
});
export type IngestKey = z.infer<typeof ingestKeySchema>;
export const createdPlantSchema = plantSchema.extend(ingestKeySchema.shape);
export type CreatedPlant = z.infer<typeof createdPlantSchema>;
