import type { LogRecord } from '@/src/domain/logRecords';
import {
  findOdometerWarning,
  getOdometerReadings,
  getStartReading,
  type OdometerWarning,
} from '@/src/domain/odometer';
import { useDialogs } from '@/src/hooks/useDialogs';
import { useFormatter } from '@/src/hooks/useFormatter';
import { formatShortDate } from '@/src/lib/dateFormatting';
import { useToday } from '@/src/providers/TodayProvider';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

const WARNING_TEXTS: Record<OdometerWarning['kind'], { title: string; comparison: string }> = {
  lowerThanEarlier: { title: 'Odometer out of order', comparison: 'lower than' },
  higherThanLater: { title: 'Odometer out of order', comparison: 'higher than' },
  largeIncrease: { title: 'Check the odometer', comparison: 'far above' },
};

/** Returns a function that resolves to false when the owner chooses to fix a flagged reading. */
export function useOdometerConfirmation(): (entry: LogRecord['entry']) => Promise<boolean> {
  const { vehicle, records } = useVehicleLog();
  const { requestConfirmation } = useDialogs();
  const formatter = useFormatter();
  const today = useToday();

  return async ({ id, date, odometer }) => {
    const readings = getOdometerReadings(records);
    const storedReading = readings.find((reading) => reading.id === id);
    const isUnchanged = storedReading?.date === date && storedReading.odometer === odometer;
    if (odometer === null || isUnchanged) return true;

    const warning = findOdometerWarning(readings, { id, date, odometer }, getStartReading(vehicle));
    if (!warning) return true;

    const { title, comparison } = WARNING_TEXTS[warning.kind];
    const enteredText = formatter.formatDistance(odometer, vehicle);
    const storedText = formatter.formatDistance(warning.reading.odometer, vehicle);
    const dateText = formatShortDate(warning.reading.date, today);
    return requestConfirmation({
      title,
      message: `${enteredText} is ${comparison} the ${storedText} you logged on ${dateText}.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Fix it',
      confirmStyle: 'discouraged',
    });
  };
}
