import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IS_SERVER_FIXED } from '../../hooks/data';
import type { Binding } from '../forms/Bound';
import { TextField } from '../forms/fields';

export function ServerField<Values extends FieldValues>(
  props: Binding<Values> & { onBlur?: () => void },
): ReactElement | null {
  if (IS_SERVER_FIXED) return null;
  return <TextField verbatim label="Server address" placeholder="monitor.example.com" inputMode="url" {...props} />;
}

export function EmailField<Values extends FieldValues>(props: Binding<Values>): ReactElement {
  return <TextField verbatim label="E-mail" inputMode="email" autoComplete="email" {...props} />;
}
