import type { IconName } from '@/src/components/common/Icon';
import type { Tone } from '@/src/components/common/tones';
import { getFuelIcon, ODOMETER_ICON, SERVICE_TYPE_ICONS } from '@/src/constants/recordIcons';
import { getFuelWording } from '@/src/constants/wording';
import type { LogRecord } from '@/src/domain/logRecords';
import { isExpenseOnly } from '@/src/domain/serviceTypes';
import type { VehicleUnits } from '@/src/domain/units';

type RecordAppearance = {
  /** What the owner calls this kind of record: "Fill-up", "Service". */
  kindLabel: string;
  icon: IconName;
  tone: Tone;
};

export function getRecordAppearance(
  { kind, entry }: LogRecord,
  { fuelUnit }: VehicleUnits,
): RecordAppearance {
  switch (kind) {
    case 'fuel':
      return {
        kindLabel: getFuelWording(fuelUnit).entryTitle,
        icon: getFuelIcon(fuelUnit),
        tone: 'primary',
      };
    case 'service': {
      const icon = SERVICE_TYPE_ICONS[entry.types[0] ?? 'other'];
      return isExpenseOnly(entry.types)
        ? { kindLabel: 'Expense', icon, tone: 'success' }
        : { kindLabel: 'Service', icon, tone: 'warning' };
    }
    case 'odometer':
      return { kindLabel: 'Reading', icon: ODOMETER_ICON, tone: 'neutral' };
  }
}
