import { getLocales } from 'expo-localization';

import type { Region } from '@/src/domain/region';

/** A locale without a region reports null for these fields. */
export function getDeviceRegion(): Region {
  const [locale] = getLocales();
  const decimalSeparator = locale.decimalSeparator ?? '.';
  return {
    regionCode: locale.regionCode,
    currencySymbol: locale.currencySymbol ?? '$',
    decimalSeparator,
    groupingSeparator: locale.digitGroupingSeparator ?? (decimalSeparator === ',' ? '.' : ','),
  };
}
