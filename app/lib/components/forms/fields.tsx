import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { type Segment, Segments } from '../commons/Segments';
import { Field } from './Field';
import { Input, type InputProps } from './Input';
import { Select, type SelectProps } from './Select';
import { Switch, type SwitchProps } from './Switch';

/** Ties a control to one value of a form from `useSchemaForm`. */
export interface Binding<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Binding<Values> & InputProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  );
}

// The decimal pad has no minus sign.
const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

/** Keeps the text as typed; the form's schema reads it as a number. */
export function NumberField<Values extends FieldValues>({
  unsigned,
  ...props
}: Binding<Values> & InputProps & { unsigned?: boolean }): ReactElement {
  return <TextField verbatim keyboardType={unsigned ? 'decimal-pad' : SIGNED_KEYPAD} {...props} />;
}

type SelectFieldProps<Value> = Omit<SelectProps<Value>, 'value' | 'onChange'> & {
  /** Takes the place of setting the value, for a choice that changes other fields too. */
  onChange?: (value: Value) => void;
};

export function SelectField<Values extends FieldValues, Value>({
  control,
  name,
  ...props
}: Binding<Values> & SelectFieldProps<Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return <Select<Value> value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />;
}

interface SegmentsFieldProps {
  label: string;
  hint?: string;
  options: readonly Segment<unknown>[];
}

export function SegmentsField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: Binding<Values> & SegmentsFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Segments kind="radio" label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Binding<Values> & Omit<SwitchProps, 'value' | 'onChange'>): ReactElement {
  const { field } = useController({ control, name });
  return <Switch value={Boolean(field.value)} onChange={field.onChange} {...props} />;
}
