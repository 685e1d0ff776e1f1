import type { ReactNode } from 'react';
import { useAge } from '../../hooks/data';

/** "6 min ago" by the server's clock, to go inside a `Text`. Only these words redraw as time passes. */
export function Ago({ at }: { at: string | number }): ReactNode {
  return `${useAge(at)} ago`;
}
