import { addMoney, sumMoney } from '../decimal';
import { getRecordCost, type LogRecord } from '../logRecords';
import { isExpenseOnly, SERVICE_TYPES, type ServiceType } from '../serviceTypes';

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

/** An odometer reading has no cost, so its group has no effect on any sum. */
function getCostGroup(record: LogRecord): CostGroup {
  if (record.kind === 'fuel') return 'fuel';
  return record.kind === 'service' && !isExpenseOnly(record.entry.types) ? 'service' : 'other';
}

export function countServices(records: readonly LogRecord[]): number {
  return records.filter((record) => getCostGroup(record) === 'service').length;
}

export function sumCostsByGroup(records: readonly LogRecord[]): Costs {
  const costs = { fuel: 0, service: 0, other: 0 };
  for (const record of records) {
    const group = getCostGroup(record);
    costs[group] = addMoney(costs[group], getRecordCost(record));
  }
  return { ...costs, total: sumMoney(Object.values(costs)) };
}

function getCategoryTypes(record: LogRecord): ServiceType[] {
  if (record.kind !== 'service') return [];
  return SERVICE_TYPES.filter((type) => record.entry.types.includes(type));
}

/**
 * Returns the categories that have a cost, largest first. A service with several types has one
 * cost that cannot be apportioned, so each combination of types is a category of its own.
 */
export function sumCostsByCategory(records: readonly LogRecord[]): CostCategory[] {
  const categories = new Map<string, CostCategory>();
  for (const record of records) {
    const types = getCategoryTypes(record);
    const key = record.kind === 'service' ? types.join('+') : record.kind;
    let category = categories.get(key);
    if (!category) {
      category = { key, group: getCostGroup(record), types, cost: 0 };
      categories.set(key, category);
    }
    category.cost = addMoney(category.cost, getRecordCost(record));
  }
  return [...categories.values()]
    .filter((category) => category.cost > 0)
    .sort((left, right) => right.cost - left.cost || (left.key < right.key ? -1 : 1));
}
