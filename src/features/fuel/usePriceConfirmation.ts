import type { FuelEntry } from '@/src/domain/entities';
import { isPriceImplausible } from '@/src/domain/fuelAmounts';
import { useDialogs } from '@/src/hooks/useDialogs';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';
import { useSettingsStore } from '@/src/stores/settingsStore';

/** Returns a function that resolves to false when the owner chooses to fix an implausible price. */
export function usePriceConfirmation(): (entry: FuelEntry) => Promise<boolean> {
  const { vehicle, fuelEntries } = useVehicleLog();
  const { requestConfirmation } = useDialogs();
  const formatter = useFormatter();
  const currencySymbol = useSettingsStore((settings) => settings.currencySymbol);

  return async ({ pricePerUnit, volume, totalCost }) => {
    const previousPrices = fuelEntries.map((entry) => entry.pricePerUnit ?? 0);
    if (!pricePerUnit || !isPriceImplausible(pricePerUnit, previousPrices, currencySymbol))
      return true;

    const volumeText = formatter.formatVolume(volume, vehicle);
    const priceText = formatter.formatUnitPrice(pricePerUnit, vehicle);
    return requestConfirmation({
      title: 'Check the price',
      message: `${volumeText} at ${priceText} comes to ${formatter.formatMoney(totalCost)}. Is a decimal point missing?`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Fix it',
      confirmStyle: 'discouraged',
    });
  };
}
