import { sideOf } from './readings/ranges';
import { HOUR, MINUTE, SECOND } from './time';

export type ParsedNumber = { ok: true; value: number } | { ok: false; reason: string };

// No digit can match in two ways, so refusing a long run of them takes one pass.
const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const THOUSANDS_OR_DECIMAL = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

function tidy(input: string): string {
  return input.trim().replace(/^[−–]/, '-');
}

/** Both meanings of a number such as "1.100" or "1,100", whose mark could set off thousands. Null for any other. */
export function thousandsDoubt(input: string): { decimal: number; thousands: number } | null {
  const text = tidy(input);
  if (!THOUSANDS_OR_DECIMAL.test(text)) return null;
  return { decimal: Number(text.replace(',', '.')), thousands: Number(text.replace(/[.,]/, '')) };
}

/** Reads a number as people and gateways write it, with a point or a comma. */
export function parseDecimal(input: string): ParsedNumber {
  const text = tidy(input);
  if (text.includes(',') && THOUSANDS_OR_DECIMAL.test(text)) {
    const choices = `${text.replace(',', '.')} or ${text.replace(',', '')}`;
    return { ok: false, reason: `"${text}" is ambiguous: write ${choices}` };
  }
  const value = DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? { ok: true, value } : { ok: false, reason: `"${text.slice(0, 40)}" is not a number` };
}

const EXACT_DIGITS = 17;

/**
 * A measured value to about four significant digits. It takes more digits where rounding would
 * carry it onto or across one of `limits`, so that an alert never reads "96 is below 96".
 */
export function formatValue(value: number, limits: readonly (number | null)[] = []): string {
  const lines = limits.map((limit) => ({ low: limit, high: limit }));
  const wholeDigits = Math.floor(Math.log10(Math.abs(value) || 1)) + 1;
  for (let digits = Math.max(wholeDigits, wholeDigits > 0 ? 4 : 3); digits < EXACT_DIGITS; digits += 1) {
    const rounded = Number(value.toPrecision(digits));
    if (lines.every((line) => sideOf(rounded, line) === sideOf(value, line))) return String(rounded);
  }
  return String(value);
}

const NOISE_PCT = 1e-9;

/** A share of time, in per cent. It reads 0 or 100 only when it is: rounding must not hide a short excursion or gap. */
export function formatShare(pct: number): string {
  const isPartial = pct > NOISE_PCT && pct < 100 - NOISE_PCT;
  return (isPartial ? Math.min(99.99, Math.max(0.01, pct)) : pct).toFixed(2);
}

export function withUnit(text: string, unit: string): string {
  return unit ? `${text}\u00a0${unit}` : text;
}

/** A length of time as a record gives it, to the second: "76 h 5 min 10 s". */
export function formatExactDuration(ms: number): string {
  if (ms < SECOND) return ms > 0 ? 'under 1 s' : '0 s';
  const rounded = Math.round(ms / SECOND) * SECOND;
  const parts = { h: rounded / HOUR, min: (rounded % HOUR) / MINUTE, s: (rounded % MINUTE) / SECOND };
  return Object.entries(parts)
    .flatMap(([unit, amount]) => (amount >= 1 ? withUnit(String(Math.floor(amount)), unit) : []))
    .join(' ');
}
