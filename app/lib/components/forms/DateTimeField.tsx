import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { DateTimeInput } from './DateTimeInput';
import type { Binding } from './fields';
import type { PickerProps } from './pickerProps';

export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Binding<Values> & Pick<PickerProps, 'mode' | 'label'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return <DateTimeInput value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />;
}
