/** "1 alert" or "3 alerts" */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** A whole number with its thousands set apart by a space, which no country reads as a decimal sign. */
export function formatWhole(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, '\u00a0');
}

/** Capped at 100, since more can only be a sensor's fault. */
export function formatEfficiency(pct: number): string {
  return Math.min(100, pct).toFixed(1);
}
