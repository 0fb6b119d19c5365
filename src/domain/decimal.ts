/** Volumes and unit prices keep this many decimal places. */
export const QUANTITY_FRACTION_DIGITS = 6;

const QUANTITY_SCALE = 10 ** QUANTITY_FRACTION_DIGITS;
const PRODUCT_UNITS_PER_HUNDREDTH = BigInt((QUANTITY_SCALE * QUANTITY_SCALE) / 100);

/** Rounds half up as decimal arithmetic does: 1.005 gives 1.01, where `toFixed` gives 1.00. */
export function roundDecimal(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  if (Math.round(value * scale) / scale === value) return value;
  // 15 significant digits discard the binary representation error of the scaled value.
  return Math.round(Number((value * scale).toPrecision(15))) / scale;
}

export function roundMoney(amount: number): number {
  return roundDecimal(amount, 2);
}

export function roundQuantity(quantity: number): number {
  return roundDecimal(quantity, QUANTITY_FRACTION_DIGITS);
}

export function roundDistance(distance: number): number {
  return roundDecimal(distance, 2);
}

/** `amount` must have at most two decimal places. */
export function convertToHundredths(amount: number): number {
  return Math.round(amount * 100);
}

/** Adds two amounts of at most two decimal places without accumulating binary error. */
export function addMoney(left: number, right: number): number {
  return convertToHundredths(left + right) / 100;
}

export function sumMoney(amounts: readonly number[]): number {
  return amounts.reduce(addMoney, 0);
}

/** Returns volume × pricePerUnit, multiplied as integers and rounded half up once. */
export function calculateTotalCost(volume: number, pricePerUnit: number): number {
  const product =
    BigInt(Math.round(volume * QUANTITY_SCALE)) * BigInt(Math.round(pricePerUnit * QUANTITY_SCALE));
  return Number((product + PRODUCT_UNITS_PER_HUNDREDTH / 2n) / PRODUCT_UNITS_PER_HUNDREDTH) / 100;
}
