import type { LocalDate } from '@/src/domain/localDate';
import { findPreviousReading, getOdometerReadings } from '@/src/domain/odometer';
import { useFormatter } from '@/src/hooks/useFormatter';
import { parseNumberField } from '@/src/lib/fieldSchemas';
import { useAdapters } from '@/src/providers/ServicesProvider';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

/** The line beneath an odometer field: the previous reading, and the distance since once typed. */
export function useOdometerHint(entryId: string, date: LocalDate, odometerText: string): string {
  const { region } = useAdapters();
  const { vehicle, records } = useVehicleLog();
  const formatter = useFormatter();

  const previousReading = findPreviousReading(getOdometerReadings(records), { id: entryId, date });
  const previousOdometer = previousReading?.odometer ?? vehicle.startOdometer;
  const previousText = formatter.formatDistance(previousOdometer, vehicle);
  const distance = (parseNumberField(odometerText, 'distance', region) ?? 0) - previousOdometer;

  if (distance > 0) return `${formatter.formatDistance(distance, vehicle)} since ${previousText}`;
  return `${previousReading ? 'Last' : 'Starting'} reading ${previousText}`;
}
