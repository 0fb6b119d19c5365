import { z } from 'zod';

import {
  fuelEntrySchema,
  type GarageRecords,
  odometerEntrySchema,
  photoSchema,
  reminderSchema,
  serviceEntrySchema,
  settingsSchema,
  timestampSchema,
  vehicleSchema,
} from '@/src/domain/entities';
import { UserFacingError } from '@/src/lib/UserFacingError';

import { assertWithinLimit, createRecordError } from './backupErrors';
import {
  type Backup,
  BACKUP_SCHEMA_VERSION,
  BACKUP_SCOPES,
  countRecords,
  type RecordListName,
} from './backupFormat';
import { validateIntegrity } from './validateIntegrity';

const versionSchema = z.object({ schemaVersion: z.int().positive() });

// Items are parsed later, so that the record limit applies first and one issue stops the parse.
const listSchema = z.custom<unknown[]>(Array.isArray);

const documentSchema = z.object({
  exportedAt: timestampSchema,
  scope: z.enum(BACKUP_SCOPES).default('garage'),
  settings: settingsSchema,
  vehicles: listSchema,
  fuelEntries: listSchema,
  serviceEntries: listSchema,
  odometerEntries: listSchema,
  reminders: listSchema,
  photos: listSchema,
});

function describeInvalidField(error: z.ZodError): string {
  const field = error.issues[0]?.path.filter((key) => typeof key === 'string').join('.');
  return field ? `has a missing or invalid “${field}”` : 'is not readable';
}

function decodeJson(bytes: Uint8Array): unknown {
  if (bytes.length === 0) throw new UserFacingError('The file is empty.');
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new UserFacingError('The file is incomplete, or is not JSON or ZIP.', { cause });
  }
}

function assertSupportedVersion(json: unknown): void {
  const result = versionSchema.safeParse(json);
  if (!result.success) throw new UserFacingError('The file was not made by Brimlog.');
  if (result.data.schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new UserFacingError('The file is from a newer Brimlog. Update the app, then try again.');
  }
}

/** Validates each record with its entity schema and drops unknown and derived fields. */
export function parseRecords(lists: Record<RecordListName, unknown[]>): GarageRecords {
  function parseList<Entity>(listName: RecordListName, schema: z.ZodType<Entity>): Entity[] {
    return lists[listName].map((item, index) => {
      const result = schema.safeParse(item);
      if (result.success) return result.data;
      throw createRecordError(listName, index, describeInvalidField(result.error));
    });
  }

  return {
    vehicles: parseList('vehicles', vehicleSchema),
    fuelEntries: parseList('fuelEntries', fuelEntrySchema),
    serviceEntries: parseList('serviceEntries', serviceEntrySchema),
    odometerEntries: parseList('odometerEntries', odometerEntrySchema),
    reminders: parseList('reminders', reminderSchema),
    photos: parseList('photos', photoSchema),
  };
}

/** Validates the whole file. Throws a UserFacingError that names the first cause. */
export function parseBackupJson(bytes: Uint8Array): Backup {
  const json = decodeJson(bytes);
  assertSupportedVersion(json);
  const result = documentSchema.safeParse(json);
  if (!result.success) throw new UserFacingError(`The file ${describeInvalidField(result.error)}.`);

  const { exportedAt, scope, settings, ...lists } = result.data;
  assertWithinLimit('recordCount', countRecords(lists));
  const records = parseRecords(lists);
  validateIntegrity(records);
  return { exportedAt, scope, settings, records };
}
