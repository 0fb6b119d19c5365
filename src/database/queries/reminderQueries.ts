import { type Reminder, reminderSchema, type ServiceEntry } from '@/src/domain/entities';
import type { LocalDate } from '@/src/domain/localDate';
import { applyServiceEdit, resetReminder } from '@/src/domain/reminderReset';
import { getReminderStates, type ReminderState } from '@/src/domain/reminderStatus';

import type { SqlConnection } from '../SqlConnection';
import { buildNumberQuery, selectEntities, selectEntityById, selectResults } from '../tableReads';
import { REMINDERS_TABLE, SERVICE_ENTRIES_TABLE } from '../tables';
import { upsertEntities } from '../tableWrites';
import { CURRENT_ODOMETER_QUERY, VEHICLE_REMINDERS_QUERY } from './vehicleQueries';

export function selectLinkedReminders(
  connection: SqlConnection,
  serviceId: string,
): Promise<Reminder[]> {
  return selectEntities(connection, REMINDERS_TABLE, 'linkedServiceId = ?', [serviceId]);
}

export async function selectReminderStates(
  connection: SqlConnection,
  vehicleId: string,
  today: LocalDate,
): Promise<ReminderState[]> {
  const { reminders, ...distances } = await selectResults(
    connection,
    {
      reminders: VEHICLE_REMINDERS_QUERY,
      currentOdometer: CURRENT_ODOMETER_QUERY,
      dueSoonDistance: buildNumberQuery('SELECT dueSoonDistance FROM settings'),
    },
    [vehicleId],
  );
  return getReminderStates(reminders, { ...distances, today });
}

export function upsertReminder(connection: SqlConnection, reminder: Reminder): Promise<void> {
  return upsertEntities(connection, REMINDERS_TABLE, [reminderSchema.parse(reminder)]);
}

export async function resetReminderFromService(
  connection: SqlConnection,
  reminderId: string,
  serviceId: string,
): Promise<void> {
  const reminder = await selectEntityById(connection, REMINDERS_TABLE, reminderId);
  if (!reminder) throw new Error(`Reminder not found: reminderId=${reminderId}`);
  const service = await selectEntityById(connection, SERVICE_ENTRIES_TABLE, serviceId);
  if (!service) throw new Error(`Service entry not found: serviceId=${serviceId}`);
  await upsertReminder(connection, resetReminder(reminder, service));
}

/** Must run before `service` is written, because it compares with the stored version. */
export async function updateLinkedReminders(
  connection: SqlConnection,
  service: ServiceEntry,
): Promise<void> {
  const storedService = await selectEntityById(connection, SERVICE_ENTRIES_TABLE, service.id);
  if (!storedService) return;
  for (const reminder of await selectLinkedReminders(connection, service.id)) {
    await upsertReminder(connection, applyServiceEdit(reminder, storedService, service));
  }
}

/** Leaves a reminder alone that has been linked to another service in the meantime. */
export function restoreReminderLink(
  connection: SqlConnection,
  reminderId: string,
  serviceId: string,
): Promise<void> {
  return connection.runStatement(
    'UPDATE reminders SET linkedServiceId = ? WHERE id = ? AND linkedServiceId IS NULL',
    [serviceId, reminderId],
  );
}
