import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Badge } from '@/src/components/common/Badge';
import { TextField } from '@/src/components/common/form/TextField';
import { FUEL_AMOUNT_NAMES, type FuelAmounts } from '@/src/domain/fuelAmounts';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useIsNarrow } from '@/src/hooks/useIsNarrow';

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

const CALCULATED_LABEL = 'Calculated';
const MAX_LENGTH_BESIDE_BADGE = 6;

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
  // Where the badge would cut the value off, the same label goes beneath the value.
  const hasRoomForBadge = !useIsNarrow() && (resolvedText ?? '').length <= MAX_LENGTH_BESIDE_BADGE;
  const calculatedHint = isCalculated && !hasRoomForBadge ? CALCULATED_LABEL : undefined;

  return (
    <TextField
      {...rowProps}
      control={control}
      name={name}
      dependentNames={[...FUEL_AMOUNT_NAMES]}
      inputMode="decimal"
      // With focus the calculated text is only a placeholder, so that typing replaces it.
      value={isCalculated && !isFocused ? resolvedText : typedText}
      placeholder={resolvedText ?? formatter.formatNumber(0, 2)}
      hint={isOverruled ? `Saved as ${resolvedText} to match the total` : calculatedHint}
      trailing={
        isCalculated && hasRoomForBadge && <Badge label={CALCULATED_LABEL} tone="primary" />
      }
    />
  );
}
