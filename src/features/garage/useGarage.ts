import type { Repository } from '@/src/database/Repository';
import type { VehicleSummary } from '@/src/domain/entities';
import type { LocalDate } from '@/src/domain/localDate';
import { getReminderStates, isReminderDue, type ReminderState } from '@/src/domain/reminderStatus';
import { type QueryState, useRepositoryQuery } from '@/src/hooks/useRepositoryQuery';
import { useToday } from '@/src/providers/TodayProvider';

/** `dueReminders` has the most urgent first, and is empty for an archived vehicle. */
export type GarageVehicle = VehicleSummary & { dueReminders: ReminderState[] };
export type Garage = { activeVehicles: GarageVehicle[]; archivedVehicles: GarageVehicle[] };

async function readGarage(repository: Repository, today: LocalDate): Promise<Garage> {
  const { dueSoonDistance } = await repository.getSettings();
  const summaries = await repository.getVehicleSummaries(today);
  const vehicles = summaries.map((summary) => {
    const reminders = summary.vehicle.archived ? [] : summary.reminders;
    const context = { currentOdometer: summary.currentOdometer, today, dueSoonDistance };
    return {
      ...summary,
      dueReminders: getReminderStates(reminders, context).filter(isReminderDue),
    };
  });
  return {
    activeVehicles: vehicles.filter(({ vehicle }) => !vehicle.archived),
    archivedVehicles: vehicles.filter(({ vehicle }) => vehicle.archived),
  };
}

export function useGarage(): QueryState<Garage> {
  return useRepositoryQuery(readGarage, useToday());
}
