import { type FuelWording, getFuelWording } from '@/src/constants/wording';
import type { CostGroup } from '@/src/domain/stats/costs';
import type { VehicleUnits } from '@/src/domain/units';

const LIQUID_FUEL_TITLES = {
  volumeTitle: 'Fuel volume',
  economyTitle: 'Fuel economy',
  priceTitle: 'Fuel price',
};

const ELECTRIC_TITLES: typeof LIQUID_FUEL_TITLES = {
  volumeTitle: 'Energy charged',
  economyTitle: 'Energy economy',
  priceTitle: 'Electricity price',
};

type StatsWording = FuelWording &
  typeof LIQUID_FUEL_TITLES & {
    costPerDistanceTitle: string;
    costGroupLabels: Record<CostGroup, string>;
  };

export function getStatsWording({ fuelUnit, distanceUnit }: VehicleUnits): StatsWording {
  const fuelWording = getFuelWording(fuelUnit);
  return {
    ...fuelWording,
    ...(fuelUnit === 'kWh' ? ELECTRIC_TITLES : LIQUID_FUEL_TITLES),
    costPerDistanceTitle: distanceUnit === 'mi' ? 'Cost per mile' : 'Cost per km',
    costGroupLabels: { fuel: fuelWording.category, service: 'Service', other: 'Other costs' },
  };
}
