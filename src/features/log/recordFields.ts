import { getFuelWording } from '@/src/constants/wording';
import type { FuelEntry, ServiceEntry } from '@/src/domain/entities';
import { calculateUnitPrice } from '@/src/domain/fuelAmounts';
import type { LogRecord } from '@/src/domain/logRecords';
import { SERVICE_TYPE_LABELS } from '@/src/domain/serviceTypes';
import type { VehicleUnits } from '@/src/domain/units';
import type { Formatter } from '@/src/lib/formatter';

type RecordField = { label: string; value: string | null };

function getFuelFields(entry: FuelEntry, units: VehicleUnits, formatter: Formatter): RecordField[] {
  const wording = getFuelWording(units.fuelUnit);
  const price = entry.pricePerUnit ?? calculateUnitPrice(entry.totalCost, entry.volume);
  return [
    { label: 'Odometer', value: formatter.formatDistance(entry.odometer, units) },
    { label: wording.volume, value: formatter.formatVolume(entry.volume, units, 3) },
    { label: 'Price', value: price > 0 ? formatter.formatUnitPrice(price, units) : null },
    { label: wording.tankLabel, value: entry.fullTank ? 'Full' : 'Partial' },
    { label: `Previous ${wording.entryNoun}`, value: entry.missedPrevious ? 'Missed' : null },
    { label: wording.station, value: entry.note },
  ];
}

function getServiceFields(
  entry: ServiceEntry,
  units: VehicleUnits,
  formatter: Formatter,
): RecordField[] {
  const { odometer } = entry;
  return [
    { label: 'Title', value: entry.title },
    { label: 'Type', value: entry.types.map((type) => SERVICE_TYPE_LABELS[type]).join(', ') },
    {
      label: 'Odometer',
      value: odometer === null ? null : formatter.formatDistance(odometer, units),
    },
    { label: 'Shop', value: entry.shop },
  ];
}

/** Returns the rows of Record Detail that have a value. A reading has only its headline. */
export function getRecordFields(
  { kind, entry }: LogRecord,
  units: VehicleUnits,
  formatter: Formatter,
): RecordField[] {
  if (kind === 'odometer') return [];
  const fields =
    kind === 'fuel'
      ? getFuelFields(entry, units, formatter)
      : getServiceFields(entry, units, formatter);
  return fields.filter((field) => field.value);
}
