import { type Excursion, formatShare, formatValue, withUnit } from '@biogas/core';

export const NONE = '—';

export const ENDING_TEXT: Record<Excursion['endedBy'], string> = {
  recovery: 'Recovery',
  gap: 'Gap in readings',
  edge: 'End of period',
};

const WHOLE = new Intl.NumberFormat('en-GB');
const ONE_DECIMAL = new Intl.NumberFormat('en-GB', { minimumFractionDigits: 1, maximumFractionDigits: 1 });

export const count = (value: number): string => WHOLE.format(value);

/** Always with a decimal, since much of Europe reads "2,300" as 2.3. */
export const volume = (nm3: number | null): string => (nm3 === null ? NONE : ONE_DECIMAL.format(nm3));

export function reading(value: number | null, limits: (number | null)[] = []): string {
  return value === null ? NONE : formatValue(value, limits);
}

/** A methane content, padded to two decimals so that a column of them lines up. */
export function purityText(value: number | null, threshold: number): string {
  const text = reading(value, [threshold]);
  return /^\d+(\.\d)?$/.test(text) ? Number(text).toFixed(2) : text;
}

export const percent = (pct: number | null): string => (pct === null ? NONE : formatShare(pct));

export function labelled(text: string, unit: string): string {
  return text === NONE ? NONE : withUnit(text, unit);
}
