import { z } from 'zod';
import { text } from './fields';

const AREAS = ['Africa', 'America', 'Asia', 'Atlantic', 'Australia', 'Europe', 'Indian', 'Pacific'];

/** The name in its proper letter case, or none if no zone has it. */
function zonesCalled(name: string): string[] {
  // Newer runtimes also take a bare offset, which would ignore summer time.
  if (!/^[a-z]/i.test(name)) return [];
  try {
    const known = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
    // A runtime may answer with an older name, such as Calcutta for Kolkata.
    return [known.toLowerCase() === name.toLowerCase() ? known : name];
  } catch {
    return [];
  }
}

function readZone(typed: string, context: z.RefinementCtx): string {
  const name = typed.replace(/\s+/g, '_');
  // Runtimes take these too: BST as Bangladesh, and EST and GMT with no summer time.
  const isAbbreviation = /^(?!utc)[a-z]{2}t$/i.test(name);
  const [zone] = isAbbreviation
    ? []
    : ['', ...AREAS.map((area) => `${area}/`)].flatMap((area) => zonesCalled(area + name));
  if (zone) return zone;
  const reason = isAbbreviation ? `${typed} can mean more than one time zone. ` : '';
  context.addIssue({ code: 'custom', message: `${reason}Choose a time zone such as Europe/Berlin` });
  return z.NEVER;
}

/** A zone's name, or the city that it is named after. */
export const timeZone = text(1, 64).transform(readZone);
