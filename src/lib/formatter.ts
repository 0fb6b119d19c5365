import { ECONOMY_UNIT_LABELS, NO_BREAK_SPACE, NO_VALUE } from '@/src/constants/wording';
import { QUANTITY_FRACTION_DIGITS, roundDecimal } from '@/src/domain/decimal';
import type { Settings } from '@/src/domain/entities';
import type { Region } from '@/src/domain/region';
import { convertEconomy, getEconomyUnit, type VehicleUnits } from '@/src/domain/units';

/** A formatted number and its unit, for layouts that style the two differently. */
export type Measurement = { value: string; unit: string };

const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(minDigits: number, maxDigits: number): Intl.NumberFormat {
  const key = `${minDigits}-${maxDigits}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat('en-US', {
      minimumFractionDigits: minDigits,
      maximumFractionDigits: maxDigits,
    });
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

/** Formats numbers with the region's separators, which are the ones that form fields parse. */
export class Formatter {
  constructor(
    private readonly region: Region,
    private readonly settings: Pick<Settings, 'currencySymbol' | 'economyDisplay'>,
  ) {}

  formatNumber(value: number, minDigits = 0, maxDigits = minDigits): string {
    const { decimalSeparator, groupingSeparator } = this.region;
    // Rounded here because Intl on iOS may round half to even. Adding 0 turns -0 into 0.
    return getNumberFormat(minDigits, maxDigits)
      .format(roundDecimal(value, maxDigits) + 0)
      .replace(/[.,]/g, (separator) => (separator === '.' ? decimalSeparator : groupingSeparator));
  }

  /** The text of a number field: ungrouped and with every stored digit. Null gives ''. */
  formatFieldValue(value: number | null, minDigits = 0): string {
    if (value === null) return '';
    const text = this.formatNumber(value, minDigits, QUANTITY_FRACTION_DIGITS);
    return text.replaceAll(this.region.groupingSeparator, '');
  }

  /** "1 record", "1,200 records" */
  formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
    return `${this.formatNumber(count)} ${count === 1 ? noun : pluralNoun}`;
  }

  /** "$35.28". A symbol that ends in a letter is followed by a no-break space: "CHF 35.28". */
  formatMoney(amount: number, fractionDigits = 2): string {
    const { currencySymbol } = this.settings;
    const separator = /[\p{L}.]$/u.test(currencySymbol) ? NO_BREAK_SPACE : '';
    return `${currencySymbol}${separator}${this.formatNumber(amount, fractionDigits)}`;
  }

  /** "$3.459 / gal" */
  formatUnitPrice(pricePerUnit: number, units: VehicleUnits): string {
    return `${this.formatMoney(pricePerUnit, 3)} / ${units.fuelUnit}`;
  }

  getDistanceMeasurement(distance: number, units: VehicleUnits): Measurement {
    return { value: this.formatNumber(distance, 0, 1), unit: units.distanceUnit };
  }

  /** "48,215 mi" */
  formatDistance(distance: number, units: VehicleUnits): string {
    const { value, unit } = this.getDistanceMeasurement(distance, units);
    return `${value} ${unit}`;
  }

  /** "10.2 gal" */
  formatVolume(volume: number, units: VehicleUnits, maxDigits = 1): string {
    return `${this.formatNumber(volume, 1, maxDigits)} ${units.fuelUnit}`;
  }

  /** `economy` is a distance per volume in `units`. */
  getEconomyMeasurement(economy: number | null, units: VehicleUnits): Measurement {
    if (economy === null) return { value: NO_VALUE, unit: '' };
    const economyUnit = getEconomyUnit(units, this.settings.economyDisplay);
    return {
      value: this.formatNumber(convertEconomy(economy, units, economyUnit), 1),
      unit: ECONOMY_UNIT_LABELS[economyUnit],
    };
  }

  /** "32.4 MPG", or NO_VALUE for null. */
  formatEconomy(economy: number | null, units: VehicleUnits): string {
    const { value, unit } = this.getEconomyMeasurement(economy, units);
    return `${value} ${unit}`.trim();
  }
}
