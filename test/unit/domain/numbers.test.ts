import fc from 'fast-check';

import { calculateTotalCost, roundDecimal, sumMoney } from '@/src/domain/decimal';
import { resolveFuelAmounts } from '@/src/domain/fuelAmounts';
import { parseNumber } from '@/src/domain/numberParsing';

describe('decimal arithmetic', () => {
  test.each([
    [25, 3.199, 79.98],
    [5, 3.199, 16],
    [40.5, 1.799, 72.86],
  ])('%d at %d costs %d', (volume, pricePerUnit, expectedTotal) => {
    expect(calculateTotalCost(volume, pricePerUnit)).toBe(expectedTotal);
  });

  test('rounds a decimal half up', () => {
    expect(roundDecimal(1.005, 2)).toBe(1.01);
  });

  test('sums amounts as exactly as integer hundredths do', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(99_999_999)), (hundredths) => {
        const expectedSum = hundredths.reduce((sum, value) => sum + value, 0) / 100;
        expect(sumMoney(hundredths.map((value) => value / 100))).toBe(expectedSum);
      }),
    );
  });
});

describe('parseNumber', () => {
  test.each([
    ['40,5', 'quantity', ',', 40.5],
    ['1,799', 'quantity', ',', 1.799],
    ['.5', 'quantity', ',', 0.5],
    ['12.', 'quantity', ',', 12],
    ['42,000', 'distance', '.', 42000],
    ['42.000', 'distance', ',', 42000],
    ['42 000', 'distance', ',', 42000],
    ['42000,5', 'distance', ',', 42000.5],
    ['1,23,456', 'distance', ',', 123456],
    ['1,250', 'money', ',', 1250],
    ['1,250', 'money', '.', 1.25],
    ['0,250', 'money', ',', 0.25],
    ['1.250,75', 'money', ',', 1250.75],
    ['\u0664\u0660\u066b\u0665', 'quantity', '\u066c', 40.5],
    ['\u06f4\u06f2\u066c\u06f0\u06f0\u06f9', 'distance', '\u066c', 42009],
  ])('reads "%s" as %s with grouping "%s" as %d', (text, kind, groupingSeparator, expected) => {
    expect(parseNumber(text, kind, groupingSeparator)).toBe(expected);
  });

  test.each(['', '.', 'abc', '12abc', '-5', '1e3', '1.2.3', '1,,000', '4 2'])(
    'returns null for "%s"',
    (text) => {
      expect(parseNumber(text, 'quantity', ',')).toBeNull();
    },
  );
});

describe('resolveFuelAmounts', () => {
  test('keeps a price that is within 1% of the total', () => {
    expect(
      resolveFuelAmounts({ volume: 10, pricePerUnit: 10.1, totalCost: 100 }).pricePerUnit,
    ).toBe(10.1);
  });

  test('recomputes a price that is more than 1% off the total', () => {
    expect(
      resolveFuelAmounts({ volume: 10, pricePerUnit: 10.11, totalCost: 100 }).pricePerUnit,
    ).toBe(10);
  });

  test('derives no volume from a price of 0', () => {
    expect(resolveFuelAmounts({ volume: null, pricePerUnit: 0, totalCost: 10 }).volume).toBeNull();
  });
});
