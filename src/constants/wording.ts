import type { EconomyUnit, FuelUnit } from '@/src/domain/units';

/** Shown for a value that cannot be calculated. */
export const NO_VALUE = '—';

export const NO_BREAK_SPACE = '\u00a0';

export const ECONOMY_UNIT_LABELS: Record<EconomyUnit, string> = {
  mpgUs: 'MPG',
  mpgUk: 'MPG UK',
  lPer100Km: 'L/100km',
  kmPerL: 'km/L',
  miPerKwh: 'mi/kWh',
  kwhPer100Km: 'kWh/100km',
};

export const FUEL_UNIT_LABELS: Record<FuelUnit, string> = {
  gal: 'US gallons',
  L: 'Litres',
  kWh: 'kWh',
};

const LIQUID_FUEL_WORDING = {
  /** Capitalized, as a title or a button label. */
  entryTitle: 'Fill-up',
  /** Lower case, for use inside a sentence. The plural adds "s". */
  entryNoun: 'fill-up',
  category: 'Fuel',
  volume: 'Volume',
  tank: 'tank',
  tankLabel: 'Tank',
  fullHint: 'Filled until the pump clicked off',
  station: 'Station',
};

export type FuelWording = typeof LIQUID_FUEL_WORDING;

const ELECTRIC_WORDING: FuelWording = {
  entryTitle: 'Charge',
  entryNoun: 'charge',
  category: 'Charging',
  volume: 'Energy',
  tank: 'charge',
  tankLabel: 'Battery',
  fullHint: 'Charged to your usual limit',
  station: 'Charger',
};

export function getFuelWording(fuelUnit: FuelUnit): FuelWording {
  return fuelUnit === 'kWh' ? ELECTRIC_WORDING : LIQUID_FUEL_WORDING;
}
