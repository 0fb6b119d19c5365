import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/src/components/common/form/TextField';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

type Props<Values extends FieldValues, Output> = Omit<TextFieldProps<Values, Output>, 'label'>;

export function OdometerField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { distanceUnit } = useVehicleLog().vehicle;
  return (
    <TextField
      label="Odometer"
      placeholder="Required"
      unit={distanceUnit}
      inputMode="decimal"
      {...props}
    />
  );
}
