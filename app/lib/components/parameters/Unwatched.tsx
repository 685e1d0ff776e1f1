import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { ToneLabel } from '../commons/ToneLabel';

export const UNWATCHED = 'No rule watches this';

/** The mark of a parameter that can raise no alert. */
export function Unwatched(): ReactElement {
  return <ToneLabel tone="idle" icon={BellOff} text={UNWATCHED} />;
}
