import { calculateTotalCost, roundMoney, roundQuantity } from './decimal';

/** Null stands for an amount that was not given or cannot be derived. */
export type FuelAmounts = {
  volume: number | null;
  pricePerUnit: number | null;
  totalCost: number | null;
};

const PRICE_TOLERANCE = 0.01;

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
