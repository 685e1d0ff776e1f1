import type { ReactElement } from 'react';
import type { ParameterEditing } from '../../hooks/parameters/useParameterForm';
import { SegmentsField, SwitchField } from '../forms/fields';

const HISTORY_OPTIONS = [
  { value: true, label: 'Keep them' },
  { value: false, label: 'Leave them out' },
];

/** What must be settled when a parameter's tag is changed. */
export function RetagQuestion({ form, retag }: Pick<ParameterEditing, 'form' | 'retag'>): ReactElement | null {
  if (!retag) return null;
  const { from, holder } = retag;
  if (holder) {
    return (
      <SwitchField
        control={form.control}
        name="swapTags"
        label={`Swap tags with ${holder.name}`}
        hint={`It uses this tag now, and would get ${from}. Each tag takes its readings with it.`}
      />
    );
  }
  return (
    <SegmentsField
      control={form.control}
      name="keepHistory"
      label={`Earlier readings from ${from}`}
      options={HISTORY_OPTIONS}
      hint="They fill the time before the new tag’s first reading. Keep them if the instrument was renamed, and leave them out if the tag was wrong."
    />
  );
}
