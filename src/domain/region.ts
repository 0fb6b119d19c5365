import { LIMITS, type Settings } from './entities';
import type { VehicleUnits } from './units';

/** The phone's regional preferences. */
export type Region = {
  /** ISO 3166-1 alpha-2 code. */
  regionCode: string | null;
  currencySymbol: string;
  decimalSeparator: string;
  groupingSeparator: string;
};

const DEFAULT_DUE_SOON_DISTANCE = 500;

export function getDefaultUnits({ regionCode }: Region): VehicleUnits {
  if (regionCode === 'US') return { distanceUnit: 'mi', fuelUnit: 'gal' };
  if (regionCode === 'GB') return { distanceUnit: 'mi', fuelUnit: 'L' };
  return { distanceUnit: 'km', fuelUnit: 'L' };
}

export function getDefaultSettings(region: Region): Settings {
  return {
    economyDisplay: 'auto',
    currencySymbol: region.currencySymbol.trim().slice(0, LIMITS.currencySymbolLength),
    dueSoonDistance: DEFAULT_DUE_SOON_DISTANCE,
  };
}
