import type { GarageRecords, Settings } from '@/src/domain/entities';
import { getPhotoFileName } from '@/src/features/photos/photoFiles';

/** The version of the JSON format, which changes independently of the database schema. */
export const BACKUP_SCHEMA_VERSION = 1;

export const BACKUP_JSON_FILE_NAME = 'backup.json';

/** `garage` holds every vehicle. `vehicle` holds one, and its settings are not imported. */
export const BACKUP_SCOPES = ['garage', 'vehicle'] as const;

export const ENTRY_LIST_NAMES = ['fuelEntries', 'serviceEntries', 'odometerEntries'] as const;
export const RECORD_LIST_NAMES = ['vehicles', ...ENTRY_LIST_NAMES, 'reminders', 'photos'] as const;

export type RecordListName = keyof GarageRecords;

export type Backup = {
  exportedAt: string;
  scope: (typeof BACKUP_SCOPES)[number];
  settings: Settings;
  records: GarageRecords;
};

export function countRecords(
  records: Record<RecordListName, readonly unknown[]>,
  listNames: readonly RecordListName[] = RECORD_LIST_NAMES,
): number {
  return listNames.reduce((count, listName) => count + records[listName].length, 0);
}

/** Returns the path of a photo in a backup archive, relative to the JSON file. */
export function getPhotoArchivePath(photoId: string): string {
  return `photos/${getPhotoFileName(photoId)}`;
}
