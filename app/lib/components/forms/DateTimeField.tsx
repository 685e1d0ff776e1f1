import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type Binding, Bound } from './Bound';
import { DateTimeInput } from './DateTimeInput';
import type { PickerProps } from './pickerProps';

export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Binding<Values> & Pick<PickerProps, 'mode' | 'label'>): ReactElement {
  return (
    <Bound control={control} name={name}>
      {(field) => <DateTimeInput {...field} {...props} />}
    </Bound>
  );
}
