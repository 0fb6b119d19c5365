import type { ColumnAnswers } from './columnFields';
import type { ColumnProfile } from './columnProfiles';

type PricePair = { price: ColumnProfile; total: ColumnProfile };

const PRODUCT_TOLERANCE = 0.02;
/** The unit price can be in pence or cents. */
const PRICE_DIVISORS = [1, 100];

/** Counts the rows in which volume × price gives the total. */
function countProductRows(volume: ColumnProfile, { price, total }: PricePair): number {
  return volume.numbers.filter((value, index) => {
    const ratio = (value * (price.numbers[index] ?? NaN)) / (total.numbers[index] ?? NaN);
    return PRICE_DIVISORS.some((divisor) => Math.abs(ratio / divisor - 1) <= PRODUCT_TOLERANCE);
  }).length;
}

function canHoldPrice({ rule }: ColumnProfile): boolean {
  return !rule || rule.fields.includes('pricePerUnit') || rule.fields.includes('totalCost');
}

/** Returns the pair of columns that fits the most rows, if that is more than half of them. */
function findPricePair(
  profiles: readonly ColumnProfile[],
  volume: ColumnProfile,
): PricePair | null {
  const candidates = profiles.filter((profile) => profile !== volume && canHoldPrice(profile));
  const [bestPair] = candidates
    .flatMap((price) => candidates.map((total) => ({ price, total })))
    // One header must name money, because volume × economy also gives the trip.
    .filter(({ price, total }) => price !== total && (price.rule ?? total.rule))
    .map((pair) => ({ rowCount: countProductRows(volume, pair), ...pair }))
    .sort((left, right) => right.rowCount - left.rowCount);
  const volumeCount = volume.numbers.filter(Boolean).length;
  return bestPair && bestPair.rowCount * 2 > volumeCount ? bestPair : null;
}

/** Returns the unit price and total columns that the values show, where the headers did not. */
export function findPriceCorrections(
  profiles: readonly ColumnProfile[],
  matches: ColumnAnswers,
): ColumnAnswers {
  const volume = profiles.find(({ index }) => index === matches.volume);
  if (!volume) return {};
  const total = profiles.find(({ index }) => index === matches.totalCost);
  const pair = findPricePair(profiles, volume);
  if (pair && (!total || total === pair.price || total.contents.monotonic)) {
    return { pricePerUnit: pair.price.index, totalCost: pair.total.index };
  }
  // A total that only rises and disagrees with the unit price can be a running total.
  const isTotalUncertain = total?.contents.monotonic && matches.pricePerUnit !== undefined;
  return isTotalUncertain ? { totalCost: undefined } : {};
}
