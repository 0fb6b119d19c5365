import {
  fuelEntrySchema,
  odometerEntrySchema,
  type Photo,
  type PhotoAttachment,
  type PhotoOwner,
  serviceEntrySchema,
} from '@/src/domain/entities';
import type { LocalDate } from '@/src/domain/localDate';
import type { LogRecord } from '@/src/domain/logRecords';
import { findNewlyDueReminders, type ReminderState } from '@/src/domain/reminderStatus';

import type { SqlConnection } from '../SqlConnection';
import { selectValue } from '../tableReads';
import {
  ENTRY_TABLE_NAMES,
  FUEL_ENTRIES_TABLE,
  ODOMETER_ENTRIES_TABLE,
  SERVICE_ENTRIES_TABLE,
} from '../tables';
import { deleteRowById, upsertEntities } from '../tableWrites';
import { replaceOwnerPhotos, selectOwnerPhotos } from './photoQueries';
import {
  resetReminderFromService,
  restoreReminderLink,
  selectLinkedReminders,
  selectReminderStates,
  updateLinkedReminders,
} from './reminderQueries';

export type SaveRecordOptions = {
  /** The record's complete photo list. When omitted, the stored photos stay. */
  photos?: readonly PhotoAttachment[];
  /** A reminder to reset from this service in the same transaction. */
  completedReminderId?: string;
};

export type SaveRecordResult = { removedPhotoIds: string[]; newlyDueReminders: ReminderState[] };

/** Everything that `restoreRecord` needs to undo a delete. */
export type DeletedRecord = { record: LogRecord; photos: Photo[]; linkedReminderIds: string[] };

function getPhotoOwner({ kind, entry }: LogRecord): PhotoOwner | null {
  return kind === 'odometer' ? null : { ownerType: kind, ownerId: entry.id };
}

function upsertEntry(connection: SqlConnection, { kind, entry }: LogRecord): Promise<void> {
  switch (kind) {
    case 'fuel':
      return upsertEntities(connection, FUEL_ENTRIES_TABLE, [fuelEntrySchema.parse(entry)]);
    case 'service':
      return upsertEntities(connection, SERVICE_ENTRIES_TABLE, [serviceEntrySchema.parse(entry)]);
    case 'odometer':
      return upsertEntities(connection, ODOMETER_ENTRIES_TABLE, [odometerEntrySchema.parse(entry)]);
  }
}

export async function saveRecord(
  connection: SqlConnection,
  record: LogRecord,
  { photos, completedReminderId }: SaveRecordOptions,
  today: LocalDate,
): Promise<SaveRecordResult> {
  const { id, vehicleId } = record.entry;
  const previousStates = await selectReminderStates(connection, vehicleId, today);

  if (record.kind === 'service') await updateLinkedReminders(connection, record.entry);
  await upsertEntry(connection, record);
  if (completedReminderId) await resetReminderFromService(connection, completedReminderId, id);
  const owner = getPhotoOwner(record);
  const removedPhotoIds =
    owner && photos ? await replaceOwnerPhotos(connection, owner, photos) : [];

  const states = await selectReminderStates(connection, vehicleId, today);
  return { removedPhotoIds, newlyDueReminders: findNewlyDueReminders(previousStates, states) };
}

export async function deleteRecord(
  connection: SqlConnection,
  record: LogRecord,
): Promise<DeletedRecord> {
  const owner = getPhotoOwner(record);
  const photos = owner ? await selectOwnerPhotos(connection, owner) : [];
  const linkedReminders = await selectLinkedReminders(connection, record.entry.id);
  await deleteRowById(connection, ENTRY_TABLE_NAMES[record.kind], record.entry.id);
  return { record, photos, linkedReminderIds: linkedReminders.map((reminder) => reminder.id) };
}

export async function restoreRecord(
  connection: SqlConnection,
  { record, photos, linkedReminderIds }: DeletedRecord,
): Promise<void> {
  await upsertEntry(connection, record);
  const owner = getPhotoOwner(record);
  if (owner) await replaceOwnerPhotos(connection, owner, photos);
  for (const reminderId of linkedReminderIds) {
    await restoreReminderLink(connection, reminderId, record.entry.id);
  }
}

/** Returns the greatest createdAt of all entries, or null when there is no entry. */
export function selectLatestCreatedAt(connection: SqlConnection): Promise<string | null> {
  const maximums = Object.values(ENTRY_TABLE_NAMES).map(
    (name) => `SELECT max(createdAt) AS createdAt FROM ${name}`,
  );
  return selectValue(connection, `SELECT max(createdAt) FROM (${maximums.join(' UNION ALL ')})`);
}

export function countEntriesCreatedAfter(
  connection: SqlConnection,
  timestamp: string | null,
): Promise<number> {
  const counts = Object.values(ENTRY_TABLE_NAMES).map(
    (name) => `(SELECT count(*) FROM ${name} WHERE createdAt > ?1)`,
  );
  return selectValue(connection, `SELECT ${counts.join(' + ')}`, [timestamp ?? '']);
}
