import { z } from 'zod';
import { LIMITS } from '../limits';
import { KINDS, PARAMETER_KINDS } from '../readings/kinds';
import { naturalBounds } from '../readings/possible';
import { deadbandErrors, rangeErrors } from '../readings/ranges';
import { anyNumber, between, id, instant, optionalDecimal, optionalText, reportFields, text } from './fields';

const qualitySchema = z.enum(['good', 'suspect', 'bad']);
export type Quality = z.infer<typeof qualitySchema>;

const latestSchema = z.object({
  ts: instant,
  value: z.number().nullable(),
  quality: qualitySchema,
  /** Set where the quality is bad only because the parameter cannot have this value. */
  impossible: z.literal(true).optional(),
});
export type Latest = z.infer<typeof latestSchema>;

const kind = z.enum(PARAMETER_KINDS, 'Choose a kind');
const parameterFields = {
  kind,
  tag: text(1, LIMITS.tagLength),
  unit: text(0, 20),
  name: optionalText(LIMITS.nameLength),
  optMin: optionalDecimal(),
  optMax: optionalDecimal(),
  alarmMin: optionalDecimal(),
  alarmMax: optionalDecimal(),
  equipmentId: id.nullable(),
  intervalMin: optionalDecimal(between(1, 1440)),
  rangeAlerts: z.boolean(),
  deadband: optionalDecimal(anyNumber.min(0, 'Enter 0 or more')),
  alwaysNotify: z.boolean(),
};

export const parameterInputSchema = z
  .object({
    ...parameterFields,
    name: parameterFields.name.default(null),
    optMin: parameterFields.optMin.default(null),
    optMax: parameterFields.optMax.default(null),
    alarmMin: parameterFields.alarmMin.default(null),
    alarmMax: parameterFields.alarmMax.default(null),
    equipmentId: parameterFields.equipmentId.default(null),
    intervalMin: parameterFields.intervalMin.default(null),
    rangeAlerts: parameterFields.rangeAlerts.default(true),
    deadband: parameterFields.deadband.default(null),
    alwaysNotify: parameterFields.alwaysNotify.default(false),
  })
  .superRefine((input, context) => {
    const errors = rangeErrors(input);
    const hasRanges = Object.keys(errors).length === 0;
    reportFields(hasRanges ? deadbandErrors(input.deadband, input, naturalBounds(input)) : errors, context);
    const { fixedUnit, unit, label } = KINDS[input.kind];
    if (fixedUnit && !fixedUnit.test(input.unit)) {
      reportFields({ unit: `${label} is measured in ${unit}. For another unit, choose Custom.` }, context);
    }
  });
export type ParameterInput = z.infer<typeof parameterInputSchema>;

export const retagSchema = z
  .object({
    keepHistory: z
      .boolean()
      .describe(
        'Whether it shows its former tags’ readings from before its tag’s first. It does unless this is false, or tags are swapped.',
      ),
    swapTags: z.boolean().describe('If another parameter has the new tag, that one gets the old tag'),
  })
  .partial();
export type Retag = z.infer<typeof retagSchema>;
export const parameterPatchSchema = z.object(parameterFields).partial().extend(retagSchema.shape);
export type ParameterPatch = z.infer<typeof parameterPatchSchema>;

export const parameterSchema = z.object({
  id,
  plantId: id,
  kind,
  name: z.string(),
  tag: z.string(),
  unit: z.string(),
  optMin: z.number().nullable(),
  optMax: z.number().nullable(),
  alarmMin: z.number().nullable(),
  alarmMax: z.number().nullable(),
  equipmentId: id.nullable(),
  intervalMin: z.number().nullable(),
  rangeAlerts: z.boolean(),
  /** How far inside a limit, in its unit, a value must come to be back in range. */
  deadband: z.number().nullable(),
  /** Its alerts are never gathered or muted. */
  alwaysNotify: z.boolean(),
  /** Whether any enabled rule looks at it. */
  watched: z.boolean(),
  latest: latestSchema.nullable(),
});
export type Parameter = z.infer<typeof parameterSchema>;

export const tagQuerySchema = z.object({ tag: parameterFields.tag });

export const unmappedTagSchema = z.object({
  tag: z.string(),
  lastValue: z.number().nullable(),
  lastSeenAt: instant,
});
export type UnmappedTag = z.infer<typeof unmappedTagSchema>;
