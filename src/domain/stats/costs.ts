import { addMoney, sumMoney } from '../decimal';
import type { FuelEntry, ServiceEntry } from '../entities';
import { isExpenseOnly, SERVICE_TYPES, type ServiceType } from '../serviceTypes';
import type { LogSlice } from './logSlice';

/** The segments of a cost bar, from the bottom up. */
export const COST_GROUPS = ['fuel', 'service', 'other'] as const;

export type CostGroup = (typeof COST_GROUPS)[number];
export type Costs = Record<CostGroup | 'total', number>;

export type CostCategory = {
  key: string;
  group: CostGroup;
  /** In SERVICE_TYPES order. Empty for fuel. */
  types: ServiceType[];
  cost: number;
};

function getCostGroup(entry: ServiceEntry): CostGroup {
  return isExpenseOnly(entry.types) ? 'other' : 'service';
}

function sumFuelCost(fuelEntries: readonly FuelEntry[]): number {
  return sumMoney(fuelEntries.map((entry) => entry.totalCost));
}

export function sumCostsByGroup({ fuelEntries, serviceEntries }: LogSlice): Costs {
  const costs = { fuel: sumFuelCost(fuelEntries), service: 0, other: 0 };
  for (const entry of serviceEntries) {
    const group = getCostGroup(entry);
    costs[group] = addMoney(costs[group], entry.cost);
  }
  return { ...costs, total: sumMoney(Object.values(costs)) };
}

/**
 * Returns the categories that have a cost, largest first. A service with several types has one
 * cost that cannot be apportioned, so each combination of types is a category of its own.
 */
export function sumCostsByCategory({ fuelEntries, serviceEntries }: LogSlice): CostCategory[] {
  const categories = new Map<string, CostCategory>();
  categories.set('fuel', { key: 'fuel', group: 'fuel', types: [], cost: sumFuelCost(fuelEntries) });
  for (const entry of serviceEntries) {
    const types = SERVICE_TYPES.filter((type) => entry.types.includes(type));
    const key = types.join('+');
    const cost = addMoney(categories.get(key)?.cost ?? 0, entry.cost);
    categories.set(key, { key, group: getCostGroup(entry), types, cost });
  }
  return [...categories.values()]
    .filter((category) => category.cost > 0)
    .sort((left, right) => right.cost - left.cost || (left.key < right.key ? -1 : 1));
}
