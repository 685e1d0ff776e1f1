import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import type { Reading } from '../../hooks/live/useReading';
import { ToneLabel } from '../commons/ToneLabel';

/** The words that go with a reading's colour, and the mark of a suspect one. */
export function ReadingState({ reading: { tone, state, suspect } }: { reading: Reading }): ReactElement {
  return (
    <>
      <ToneLabel tone={tone} text={state} />
      {suspect && <ToneLabel tone="warn" icon={CircleQuestionMark} text="Suspect" />}
    </>
  );
}
