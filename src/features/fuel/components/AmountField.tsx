import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Badge } from '@/src/components/common/Badge';
import { TextField } from '@/src/components/common/form/TextField';
import type { FuelAmounts } from '@/src/domain/fuelAmounts';
import { useFormatter } from '@/src/hooks/useFormatter';

import type { FuelForm } from '../fuelFormSchema';
import type { FuelFormPreview } from '../useFuelFormPreview';

type Props = {
  form: FuelForm;
  preview: FuelFormPreview;
  name: keyof FuelAmounts;
  label: string;
  unit: string;
  isFocused: boolean;
  onFocusChange(isFocused: boolean): void;
};

/** Volume, price or total. While it is blank it shows the value calculated from the other two. */
export function AmountField({
  form: { control },
  preview,
  name,
  isFocused,
  ...rowProps
}: Props): ReactElement {
  const formatter = useFormatter();
  const typedText = useWatch({ control, name });
  const typedAmount = preview.typedAmounts[name];
  const resolvedAmount = preview.resolvedAmounts[name];
  const resolvedText =
    resolvedAmount === null
      ? undefined
      : formatter.formatNumber(resolvedAmount, 2, name === 'totalCost' ? 2 : 3);
  const isCalculated = typedText === '' && resolvedAmount !== null;
  const isOverruled = typedAmount !== null && typedAmount !== resolvedAmount;

  return (
    <TextField
      {...rowProps}
      control={control}
      name={name}
      dependentNames={['volume', 'pricePerUnit', 'totalCost']}
      inputMode="decimal"
      // With focus the calculated text is only a placeholder, so that typing replaces it.
      value={isCalculated && !isFocused ? resolvedText : typedText}
      placeholder={resolvedText}
      hint={isOverruled ? `Saved as ${resolvedText} to match the total` : undefined}
      trailing={isCalculated && <Badge label="Calculated" tone="primary" />}
    />
  );
}
