import { type ReactElement, type ReactNode, type RefObject, useContext, useImperativeHandle, useRef } from 'react';
import {
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { type TextInput, View } from 'react-native';
import { useShownField } from '../../hooks/forms/shownFields';
import { CHANGED_MEANWHILE } from '../../hooks/forms/useEditForm';
import { ScrollIntoView } from '../commons/FooterPage';

/** Ties a control to one value of a form from `useSchemaForm`. */
export interface Binding<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

interface BoundValue extends Pick<ControllerRenderProps, 'value' | 'onChange'> {
  error: string | undefined;
}

interface Props<Values extends FieldValues> extends Binding<Values> {
  /** A value in the words that the control shows. */
  describe?: (value: BoundValue['value']) => string | undefined;
  /** Takes the cursor when this is the first field at fault. */
  input?: RefObject<TextInput | null>;
  children: (field: BoundValue) => ReactNode;
}

/** Gives any control its value and its error, and brings it into view when it is the first at fault. */
export function Bound<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { control, name, describe = String, input, children } = props;
  const { field, fieldState, formState } = useController({ control, name });
  const box = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoView);
  useShownField(control, name);
  useImperativeHandle(field.ref, () => ({
    focus() {
      input?.current?.focus();
      scrollIntoView(box.current);
    },
  }));

  function changedTo(): string {
    const theirs = describe(formState.defaultValues?.[name]);
    return theirs ? `Changed meanwhile to “${theirs}”` : 'Cleared meanwhile';
  }

  const error = fieldState.error?.type === CHANGED_MEANWHILE ? changedTo() : fieldState.error?.message;
  return (
    <View ref={box} collapsable={false}>
      {children({ value: field.value, onChange: field.onChange, error })}
    </View>
  );
}
