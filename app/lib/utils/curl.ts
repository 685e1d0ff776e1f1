import { optimalBounds, type Ranges } from '@biogas/core';

export interface TestReading {
  tag: string;
  value: number;
}

/** One word for a POSIX shell, whatever the text holds. */
export function shellQuote(text: string): string {
  return `'${text.replaceAll("'", `'\\''`)}'`;
}

/** A reading inside the parameter's optimal range, so that trying the line raises no alert. */
export function testReading(parameter: Ranges & { tag: string }): TestReading {
  const { low, high } = optimalBounds(parameter);
  const value = low !== null && high !== null ? (low + high) / 2 : (low ?? high ?? 0);
  return { tag: parameter.tag, value: Number(value.toPrecision(12)) };
}

export function curlLine(url: string, ingestKey: string, plantSiteCode: string, readings: TestReading[]): string {
  const header = (text: string): string => `-H ${shellQuote(text)}`;
  const body = shellQuote(JSON.stringify({ plantSiteCode, readings }));
  return `curl ${shellQuote(url)} ${header(`X-Ingest-Key: ${ingestKey}`)} ${header('Content-Type: application/json')} -d ${body}`;
}
