import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { InputRow, type InputRowProps } from './InputRow';

export type TextFieldProps<Values extends FieldValues, Output> = InputRowProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

/** An InputRow bound to a string value of a form. A `value` prop overrides the displayed text. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  value,
  ...rowProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value: fieldValue, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <InputRow
      {...rowProps}
      ref={ref}
      value={value ?? fieldValue}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}
