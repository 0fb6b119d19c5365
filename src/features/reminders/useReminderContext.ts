import type { ReminderContext } from '@/src/domain/reminderStatus';
import { useToday } from '@/src/providers/TodayProvider';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';
import { useSettingsStore } from '@/src/stores/settingsStore';

/** The values from which the statuses of the selected vehicle's reminders derive. */
export function useReminderContext(): ReminderContext {
  const { currentOdometer } = useVehicleLog();
  const dueSoonDistance = useSettingsStore((settings) => settings.dueSoonDistance);
  return { currentOdometer, dueSoonDistance, today: useToday() };
}
