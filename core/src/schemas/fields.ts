import { z } from 'zod';
import { LIMITS } from '../limits';
import { parseDecimal, thousandsDoubt } from '../numbers';

export const id = z.uuid('Not a valid id');
export const instant = z.iso.datetime({ offset: true, error: 'Give a time like 2026-02-03T10:15:00Z' });
export const calendarDate = z.iso.date('Give a date like 2026-02-03');

export function text(min: number, max: number): z.ZodString {
  return (
    z
      .string('Required')
      .trim()
      // Half an emoji, as a length limit can leave, is not valid UTF-8.
      .overwrite((value) => value.replace(/[\ud800-\udfff]/gu, '\ufffd'))
      .min(min, min === 1 ? 'Required' : `Use at least ${min} characters`)
      .max(max, `Use at most ${max} characters`)
      .regex(/^[^\0]*$/, 'Contains a character that cannot be stored')
  );
}

export const name = text(1, LIMITS.nameLength);

/** Blank text means "none". */
export function optionalText(max: number): z.ZodType<string | null, string | null> {
  return text(0, max)
    .nullable()
    .transform((value) => value || null);
}

export const note = optionalText(LIMITS.noteLength);

function typedNumber(check: z.ZodNumber): z.ZodType<number | null, number | string | null> {
  return z.union([z.number(), z.string(), z.null()], 'Enter a number').transform((input, context) => {
    if (typeof input !== 'string') return input;
    if (input.trim() === '') return null;
    // A latitude of "48,137" cannot mean thousands.
    const doubt = thousandsDoubt(input);
    if (doubt && !check.safeParse(doubt.thousands).success) return doubt.decimal;
    const parsed = parseDecimal(input);
    if (parsed.ok) return parsed.value;
    context.addIssue({ code: 'custom', message: parsed.reason });
    return z.NEVER;
  });
}

export const anyNumber = z.number('Enter a number');

/** A number, or the text of a form's number field. */
export function decimal(check: z.ZodNumber = anyNumber): z.ZodType<number, number | string | null> {
  return typedNumber(check).pipe(check);
}

export function optionalDecimal(check: z.ZodNumber = anyNumber): z.ZodType<number | null, number | string | null> {
  return typedNumber(check).pipe(check.nullable());
}

export function between(min: number, max: number): z.ZodNumber {
  const message = `Enter a number from ${min} to ${max}`;
  return anyNumber.min(min, message).max(max, message);
}

/** A check across fields, as a message for each field at fault. */
export type FieldErrors = Record<string, string>;

export function reportFields(errors: FieldErrors, context: z.RefinementCtx): void {
  for (const [field, message] of Object.entries(errors)) {
    context.addIssue({ code: 'custom', path: [field], message });
  }
}

export const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorSchema>;

export const idParams = z.object({ id: z.string().regex(/^[^\0]*$/) });
export const confirmNameSchema = z.object({ confirmName: text(1, LIMITS.nameLength) });
