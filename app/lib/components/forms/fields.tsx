import { thousandsDoubt } from '@biogas/core';
import { type ReactElement, useRef } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform, type TextInput } from 'react-native';
import { type Segment, Segments } from '../commons/Segments';
import { type Binding, Bound } from './Bound';
import { Field } from './Field';
import { Input, type InputProps } from './Input';
import { Select, type SelectProps } from './Select';
import { Switch, type SwitchProps } from './Switch';

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Binding<Values> & InputProps): ReactElement {
  const input = useRef<TextInput>(null);
  return (
    <Bound control={control} name={name} input={input}>
      {({ value, onChange, error }) => (
        <Input ref={input} value={String(value ?? '')} onChangeText={onChange} error={error} {...props} />
      )}
    </Bound>
  );
}

// The decimal pad has no minus sign.
const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

interface NumberProps extends InputProps {
  unsigned?: boolean;
  /** It cannot reach a thousand, so "48.137" has one meaning. */
  small?: boolean;
}

/** Keeps the text as typed; the form's schema reads it as a number. Says how, where a point could mean thousands. */
export function NumberField<Values extends FieldValues>({
  unsigned,
  small,
  ...props
}: Binding<Values> & NumberProps): ReactElement {
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  const typed = String(field.value ?? '');
  const doubt = fieldState.isDirty && !small && typed.includes('.') ? thousandsDoubt(typed) : null;
  return (
    <TextField
      verbatim
      keyboardType={unsigned ? 'decimal-pad' : SIGNED_KEYPAD}
      caution={doubt ? `Read as the decimal ${doubt.decimal}, not as ${doubt.thousands}.` : undefined}
      {...props}
    />
  );
}

function labelIn(options: readonly { value: unknown; label: string }[]): (value: unknown) => string | undefined {
  return (value) => options.find((option) => option.value === value)?.label;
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
  return (
    <Bound control={control} name={name} describe={labelIn(props.options)}>
      {(field) => <Select<Value> {...field} {...props} />}
    </Bound>
  );
}

interface SegmentsFieldProps<Value> {
  label: string;
  hint?: string;
  options: readonly Segment<Value>[];
  /** As for a `SelectField`. */
  onChange?: (value: Value) => void;
}

export function SegmentsField<Values extends FieldValues, Value>({
  control,
  name,
  hint,
  ...props
}: Binding<Values> & SegmentsFieldProps<Value>): ReactElement {
  return (
    <Bound control={control} name={name} describe={labelIn(props.options)}>
      {({ error, ...field }) => (
        <Field label={props.label} hint={hint} error={error}>
          <Segments kind="radio" {...field} {...props} />
        </Field>
      )}
    </Bound>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Binding<Values> & Omit<SwitchProps, 'value' | 'onChange'>): ReactElement {
  return (
    <Bound control={control} name={name} describe={(on) => (on ? 'on' : 'off')}>
      {({ value, ...field }) => <Switch value={Boolean(value)} {...field} {...props} />}
    </Bound>
  );
}
