import { calculateTotalCost, roundMoney, roundQuantity } from './decimal';

export const FUEL_AMOUNT_NAMES = ['volume', 'pricePerUnit', 'totalCost'] as const;

/** Null stands for an amount that was not given or cannot be derived. */
export type FuelAmounts = Record<(typeof FUEL_AMOUNT_NAMES)[number], number | null>;

const PRICE_TOLERANCE = 0.01;
/** A misplaced decimal mark changes a price by a factor of 10 or more. */
const IMPLAUSIBLE_PRICE_RATIO = 8;
const RECENT_PRICE_COUNT = 10;
/** British pumps show pence, and no fuel costs this many pounds per unit. */
const MAX_PRICE_IN_POUNDS = 20;

export function calculateUnitPrice(totalCost: number, volume: number): number {
  return roundQuantity(totalCost / volume);
}

/**
 * Derives the third amount from any two. A given totalCost is kept, and pricePerUnit is recomputed
 * when it disagrees with that total by more than 1%.
 */
export function resolveFuelAmounts(amounts: FuelAmounts): FuelAmounts {
  const { volume, pricePerUnit } = amounts;
  if (amounts.totalCost === null) {
    const canMultiply = volume !== null && pricePerUnit !== null;
    return { ...amounts, totalCost: canMultiply ? calculateTotalCost(volume, pricePerUnit) : null };
  }

  const totalCost = roundMoney(amounts.totalCost);
  if (volume === null && pricePerUnit) {
    return { volume: roundQuantity(totalCost / pricePerUnit), pricePerUnit, totalCost };
  }
  if (!volume) return { volume, pricePerUnit, totalCost };

  const isPriceConsistent =
    pricePerUnit !== null &&
    roundMoney(Math.abs(calculateTotalCost(volume, pricePerUnit) - totalCost)) <=
      roundQuantity(totalCost * PRICE_TOLERANCE);
  return {
    volume,
    pricePerUnit: isPriceConsistent ? pricePerUnit : calculateUnitPrice(totalCost, volume),
    totalCost,
  };
}

/** True when `pricePerUnit` is far above all recent `previousPrices`, which are oldest first. */
export function isPriceImplausible(
  pricePerUnit: number,
  previousPrices: readonly number[],
  currencySymbol: string,
): boolean {
  if (currencySymbol === '£' && pricePerUnit > MAX_PRICE_IN_POUNDS) return true;
  const recentPrices = previousPrices.filter((price) => price > 0).slice(-RECENT_PRICE_COUNT);
  return (
    recentPrices.length > 0 && pricePerUnit > Math.max(...recentPrices) * IMPLAUSIBLE_PRICE_RATIO
  );
}
