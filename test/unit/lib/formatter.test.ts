import fc from 'fast-check';

import { calculateUnitPrice } from '@/src/domain/fuelAmounts';
import { parseNumberField } from '@/src/lib/fieldSchemas';
import { Formatter } from '@/src/lib/formatter';

import { DEFAULT_SETTINGS, GERMAN_REGION, US_REGION } from '../../support/factories';

const ARABIC_REGION = { decimalSeparator: '\u066b', groupingSeparator: '\u066c' };

function createFormatter(region, settings) {
  return new Formatter(region, { ...DEFAULT_SETTINGS, ...settings });
}

test.each([
  [US_REGION, '$', '$1,234,567.50'],
  [GERMAN_REGION, '€', '€1.234.567,50'],
  [US_REGION, 'Kč', 'Kč\u00a01,234,567.50'],
])(
  'formats money with the separators and symbol of case %#',
  (region, currencySymbol, expectedText) => {
    expect(createFormatter(region, { currencySymbol }).formatMoney(1234567.5)).toBe(expectedText);
  },
);

test('keeps the price per litre when economy is shown as MPG UK', () => {
  const formatter = createFormatter(US_REGION, { currencySymbol: '£', economyDisplay: 'mpgUk' });
  const units = { distanceUnit: 'mi', fuelUnit: 'L' };
  expect(formatter.formatUnitPrice(calculateUnitPrice(58.36, 40), units)).toBe('£1.459 / L');
});

test.each([
  ['distance', 100],
  ['money', 100],
  ['price', 1000],
  ['volume', 1_000_000],
])('writes any stored %s as field text that parses back to it', (fieldType, scale) => {
  fc.assert(
    fc.property(
      fc.constantFrom(US_REGION, GERMAN_REGION, ARABIC_REGION),
      fc.nat(99_999_999),
      (region, scaledValue) => {
        const text = createFormatter(region).formatFieldValue(scaledValue / scale);
        expect(parseNumberField(text, fieldType, region)).toBe(scaledValue / scale);
      },
    ),
  );
});
