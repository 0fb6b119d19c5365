import { getFuelWording } from '@/src/constants/wording';
import type { LocalDate } from '@/src/domain/localDate';
import { findPreviousReading, getOdometerReadings } from '@/src/domain/odometer';
import { useFormatter } from '@/src/hooks/useFormatter';
import { parseNumberField } from '@/src/lib/fieldSchemas';
import { useAdapters } from '@/src/providers/ServicesProvider';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

/** The line beneath an odometer field: the previous reading, then the distance since `origin`. */
export function useOdometerHint(
  entryId: string,
  date: LocalDate,
  odometerText: string,
  origin: 'lastReading' | 'lastFuelEntry' = 'lastReading',
): string {
  const { region } = useAdapters();
  const { vehicle, records, fuelEntries } = useVehicleLog();
  const formatter = useFormatter();

  const previousReading = findPreviousReading(getOdometerReadings(records), { id: entryId, date });
  const previousOdometer = previousReading?.odometer ?? vehicle.startOdometer;
  const previousText = formatter.formatDistance(previousOdometer, vehicle);
  const odometer = parseNumberField(odometerText, 'distance', region) ?? 0;
  if (odometer <= previousOdometer)
    return `${previousReading ? 'Last' : 'Starting'} reading ${previousText}`;

  const fuelEntry =
    origin === 'lastFuelEntry' ? findPreviousReading(fuelEntries, { id: entryId, date }) : null;
  const distance = odometer - (fuelEntry?.odometer ?? previousOdometer);
  const originText = fuelEntry
    ? `the last ${getFuelWording(vehicle.fuelUnit).entryNoun}`
    : previousText;
  return `${formatter.formatDistance(distance, vehicle)} since ${originText}`;
}
