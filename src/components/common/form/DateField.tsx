import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { DateRow } from './DateRow';
import type { TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Output> = Pick<
  TextFieldProps<Values, Output>,
  'control' | 'name' | 'label' | 'hint'
>;

/** A DateRow bound to a LocalDate value of a form. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateRow
      {...rowProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
