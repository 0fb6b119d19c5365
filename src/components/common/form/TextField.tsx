import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { InputRow, type InputRowProps } from './InputRow';

export type TextFieldProps<Values extends FieldValues, Output> = InputRowProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Fields whose errors can be resolved by a change of this one. */
  dependentNames?: FieldPath<Values>[];
};

/** An InputRow bound to a string value of a form. A `value` prop overrides the displayed text. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  dependentNames,
  value,
  ...rowProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value: fieldValue, onChange },
    fieldState,
  } = useController({ control, name, rules: { deps: dependentNames } });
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
