import type { FieldText } from './Field';

export interface PickerProps extends FieldText {
  mode: 'date' | 'time';
  /** As 2026-02-03 or 22:00. A browser gives '' while it is half typed. */
  value: string;
  onChange: (value: string) => void;
}
