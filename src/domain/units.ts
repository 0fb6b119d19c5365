export const DISTANCE_UNITS = ['mi', 'km'] as const;
export const FUEL_UNITS = ['gal', 'L', 'kWh'] as const;
/** `auto` follows each vehicle's own units. */
export const ECONOMY_DISPLAYS = ['auto', 'mpgUs', 'mpgUk', 'lPer100Km', 'kmPerL'] as const;

export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type FuelUnit = (typeof FUEL_UNITS)[number];
export type EconomyDisplay = (typeof ECONOMY_DISPLAYS)[number];
export type EconomyUnit = Exclude<EconomyDisplay, 'auto'> | 'miPerKwh' | 'kwhPer100Km';
export type VehicleUnits = { distanceUnit: DistanceUnit; fuelUnit: FuelUnit };

const KILOMETRES_PER_MILE = 1.609344;
const LITRES_PER_US_GALLON = 3.785411784;
export const LITRES_PER_UK_GALLON = 4.54609;

export function convertDistance(distance: number, from: DistanceUnit, to: DistanceUnit): number {
  if (from === to) return distance;
  return from === 'mi' ? distance * KILOMETRES_PER_MILE : distance / KILOMETRES_PER_MILE;
}

/** Energy and liquid volume do not convert to each other. */
export function canConvertVolume(from: FuelUnit, to: FuelUnit): boolean {
  return (from === 'kWh') === (to === 'kWh');
}

export function convertVolume(volume: number, from: FuelUnit, to: FuelUnit): number {
  if (from === to) return volume;
  if (!canConvertVolume(from, to)) throw new Error(`Cannot convert volume: from=${from}, to=${to}`);
  return from === 'gal' ? volume * LITRES_PER_US_GALLON : volume / LITRES_PER_US_GALLON;
}

function getDefaultEconomyUnit({ distanceUnit, fuelUnit }: VehicleUnits): EconomyUnit {
  if (distanceUnit === 'km') return 'lPer100Km';
  return fuelUnit === 'L' ? 'mpgUk' : 'mpgUs';
}

export function getEconomyUnit(units: VehicleUnits, display: EconomyDisplay): EconomyUnit {
  const liquidUnit = display === 'auto' ? getDefaultEconomyUnit(units) : display;
  if (units.fuelUnit !== 'kWh') return liquidUnit;
  return liquidUnit === 'mpgUs' || liquidUnit === 'mpgUk' ? 'miPerKwh' : 'kwhPer100Km';
}

/** Converts `economy`, a distance per volume in the vehicle's `units`, to `economyUnit`. */
export function convertEconomy(
  economy: number,
  units: VehicleUnits,
  economyUnit: EconomyUnit,
): number {
  const miles = convertDistance(economy, units.distanceUnit, 'mi');
  const kilometres = convertDistance(economy, units.distanceUnit, 'km');
  switch (economyUnit) {
    case 'mpgUs':
      return miles / convertVolume(1, units.fuelUnit, 'gal');
    case 'mpgUk':
      return (miles * LITRES_PER_UK_GALLON) / convertVolume(1, units.fuelUnit, 'L');
    case 'lPer100Km':
      return (100 * convertVolume(1, units.fuelUnit, 'L')) / kilometres;
    case 'kmPerL':
      return kilometres / convertVolume(1, units.fuelUnit, 'L');
    case 'miPerKwh':
      return miles;
    case 'kwhPer100Km':
      return 100 / kilometres;
  }
}
