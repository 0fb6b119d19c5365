import { roundMoney } from '@/src/domain/decimal';
import { LIMITS, type OdometerEntry, type ServiceEntry } from '@/src/domain/entities';
import { type FuelAmounts, resolveFuelAmounts } from '@/src/domain/fuelAmounts';
import type { LocalDate } from '@/src/domain/localDate';
import type { LogRecord } from '@/src/domain/logRecords';

import type { NumberField, RowDetails } from '../formats/ImportFormat';
import { joinTexts, truncateText } from '../parsing/cellText';

export type RowValues = Record<NumberField, number | null> & { date: LocalDate };

/** Why a row is left out, in the owner's words. */
export type RowFailure = { reason: string };

/** Stands in until the import is committed, so that the preview can use the entity types. */
export const PENDING_IDENTITY = { id: 'pending', createdAt: '1970-01-01T00:00:00.000Z' };

function deriveFuelAmounts(values: RowValues, hasExactValues: boolean): FuelAmounts {
  if (hasExactValues && values.volume !== null && values.totalCost !== null) return values;
  return resolveFuelAmounts({
    volume: values.volume || null,
    pricePerUnit: values.pricePerUnit || null,
    totalCost: values.totalCost || null,
  });
}

function buildFuelRecord(
  base: OdometerEntry,
  { fullTank, missedPrevious, note, calculatedAmount }: Extract<RowDetails, { kind: 'fuel' }>,
  { volume, pricePerUnit, totalCost }: FuelAmounts,
): LogRecord | RowFailure {
  if (!volume) return { reason: 'The volume is missing.' };
  return {
    kind: 'fuel',
    entry: {
      volume,
      pricePerUnit,
      totalCost: totalCost ?? 0,
      calculatedAmount: calculatedAmount ?? null,
      fullTank,
      missedPrevious,
      note: note || null,
      ...base,
    },
  };
}

function buildServiceRecord(
  base: Pick<ServiceEntry, keyof OdometerEntry>,
  details: Extract<RowDetails, { kind: 'service' }>,
  cost: number,
): LogRecord {
  const title = truncateText(details.title, LIMITS.titleLength);
  const shop = truncateText(details.shop, LIMITS.shopLength);
  // The notes keep the whole of a title or shop that had to be truncated.
  const fullTexts = [details.title, details.shop].filter((text) => text !== title && text !== shop);
  const notes = joinTexts([...fullTexts, details.notes], '\n') || null;
  return {
    kind: 'service',
    entry: { types: details.types, title, cost, shop: shop || null, notes, ...base },
  };
}

/** Returns the row's record in the file's units. Its notes may still exceed their limit. */
export function buildRecord(
  details: Exclude<RowDetails, { kind: 'skipped' }>,
  values: RowValues,
  hasExactValues: boolean,
): LogRecord | RowFailure {
  const odometer = hasExactValues ? values.odometer : values.odometer || null;
  const base = { vehicleId: PENDING_IDENTITY.id, date: values.date, ...PENDING_IDENTITY };
  if (details.kind === 'service') {
    return buildServiceRecord({ odometer, ...base }, details, roundMoney(values.totalCost ?? 0));
  }
  if (odometer === null) return { reason: 'The odometer is missing.' };
  if (details.kind === 'odometer') return { kind: 'odometer', entry: { odometer, ...base } };
  return buildFuelRecord({ odometer, ...base }, details, deriveFuelAmounts(values, hasExactValues));
}
