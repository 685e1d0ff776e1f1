import { optimalBounds, type Ranges } from '@biogas/core';

export interface TestReading {
  tag: string;
  value: number;
}

/** One word for a POSIX shell, whatever the text holds. */
function shellQuote(text: string): string {
  return `'${text.replaceAll("'", `'\\''`)}'`;
}

/** A reading inside the parameter's optimal range, so that trying the line raises no alert. */
export function testReading(parameter: Ranges & { tag: string }): TestReading {
  const { low, high } = optimalBounds(parameter);
  if (low !== null && high !== null) return { tag: parameter.tag, value: Number(((low + high) / 2).toPrecision(12)) };
  const limit = low ?? high ?? 0;
  const inside = limit + (Math.abs(limit) / 100) * (low === null ? -1 : 1);
  return { tag: parameter.tag, value: Number(inside.toPrecision(3)) };
}

export function curlLine(url: string, ingestKey: string, plantSiteCode: string, readings: TestReading[]): string {
  const header = (text: string): string => `-H ${shellQuote(text)}`;
  const body = shellQuote(JSON.stringify({ plantSiteCode, readings }));
  return `curl ${shellQuote(url)} ${header(`X-Ingest-Key: ${ingestKey}`)} ${header('Content-Type: application/json')} -d ${body}`;
}
