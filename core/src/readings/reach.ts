import { withUnit } from '../numbers';
import { KINDS, type ParameterKind } from './kinds';
import { naturalBounds } from './possible';

const LOWER = ['optMin', 'alarmMin', 'low'] as const;
const UPPER = ['optMax', 'alarmMax', 'high'] as const;

/** A parameter's ranges, or a rule's bounds. */
type Limits = Partial<Record<(typeof LOWER | typeof UPPER)[number], number | null>>;

/** An analyser reads 100.3 % or −0.4 ppm, so a limit may leave that much room. */
const DRIFT = 5;

/**
 * Refuses a limit that no value of its kind can reach, which is a slip of the finger that would never alert, or
 * always. One that is as `stored` passes, so that it does not stand in the way of other changes.
 */
export function reachErrors(
  quantity: { kind: ParameterKind; unit: string },
  limits: Limits,
  stored?: Limits,
): Record<string, string> {
  const { low, high } = naturalBounds(quantity);
  const never = (side: string, bound: number): string =>
    `${KINDS[quantity.kind].label} cannot be ${side} ${withUnit(String(bound), quantity.unit)}`;
  const errors: Record<string, string> = {};
  for (const field of [...LOWER, ...UPPER]) {
    const limit = limits[field] ?? null;
    if (limit === null || limit === stored?.[field]) continue;
    const isLower = LOWER.some((lower) => lower === field);
    if (low !== null && limit < low - (isLower ? DRIFT : 0)) errors[field] = never('below', low);
    if (high !== null && limit > high + (isLower ? 0 : DRIFT)) errors[field] = never('above', high);
  }
  return errors;
}
