import { useWatch } from 'react-hook-form';

import { type FuelInterval, previewFuelInterval } from '@/src/domain/economy';
import type { RecordIdentity } from '@/src/domain/entities';
import { type FuelAmounts, resolveFuelAmounts } from '@/src/domain/fuelAmounts';
import { parseNumberField } from '@/src/lib/fieldSchemas';
import { useAdapters } from '@/src/providers/ServicesProvider';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import type { FuelForm } from './fuelFormSchema';

/** The values derived from the form's current text. An unreadable field counts as blank. */
export type FuelFormPreview = {
  typedAmounts: FuelAmounts;
  resolvedAmounts: FuelAmounts;
  interval: FuelInterval | null;
};

export function useFuelFormPreview(
  { control }: FuelForm,
  identity: RecordIdentity,
): FuelFormPreview {
  const { region } = useAdapters();
  const { fuelEntries } = useVehicleLog();
  const [date, fullTank, missedPrevious, odometerText, volumeText, priceText, totalText] = useWatch(
    {
      control,
      name: [
        'date',
        'fullTank',
        'missedPrevious',
        'odometer',
        'volume',
        'pricePerUnit',
        'totalCost',
      ],
    },
  );

  const odometer = parseNumberField(odometerText, 'distance', region);
  const typedAmounts = {
    volume: parseNumberField(volumeText, 'volume', region),
    pricePerUnit: parseNumberField(priceText, 'price', region),
    totalCost: parseNumberField(totalText, 'money', region),
  };
  const resolvedAmounts = resolveFuelAmounts(typedAmounts);
  const { volume } = resolvedAmounts;
  const interval =
    odometer !== null && volume
      ? previewFuelInterval(fuelEntries, {
          ...identity,
          date,
          odometer,
          volume,
          fullTank,
          missedPrevious,
        })
      : null;
  return { typedAmounts, resolvedAmounts, interval };
}
