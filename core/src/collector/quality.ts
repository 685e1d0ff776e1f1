import type { Quality } from '../schemas/parameters';
import { matchKey, quote } from './fields';

// OPC UA's names say by their first word whether a value can be used. Telegraf puts a sentence and "Status" before it.
const WORST_FIRST: [Quality, RegExp][] = [
  ['bad', /^(bad|false$|invalid$)|\bstatusbad/i],
  ['suspect', /^(uncertain|suspect$)|\bstatusuncertain/i],
  ['good', /^(good|ok\b|true$)|\bstatusgood/i],
];

/**
 * The worst of the qualities that came with a reading, or good if none did.
 * A number says nothing: 0 is good in OPC UA and bad at Siemens.
 */
export function readQuality(given: readonly unknown[], warnings: Set<string>): Quality {
  if (given.length === 0) return 'good';
  const texts = given.filter((one) => typeof one !== 'object').map(String);
  // A match key is cut short, and Telegraf's sentence can be longer.
  const words = [...texts.map(matchKey), ...texts];
  const known = WORST_FIRST.find(([, pattern]) => words.some((word) => pattern.test(word)));
  if (known) return known[0];
  warnings.add(`Quality ${quote(given[0])} was stored as suspect: send good, suspect or bad`);
  return 'suspect';
}

export function worseOf(a: Quality, b: Quality): Quality {
  return a === 'bad' || b === 'good' ? a : b;
}
