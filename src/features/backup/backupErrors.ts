import { IMPORT_LIMIT_MESSAGES, IMPORT_LIMITS } from '@/src/domain/importLimits';
import { UserFacingError } from '@/src/lib/UserFacingError';

import type { RecordListName } from './backupFormat';

const RECORD_LABELS: Record<RecordListName, string> = {
  vehicles: 'Vehicle',
  fuelEntries: 'Fill-up',
  serviceEntries: 'Service',
  odometerEntries: 'Odometer reading',
  reminders: 'Reminder',
  photos: 'Photo',
};

export function assertWithinLimit(limitName: keyof typeof IMPORT_LIMITS, value: number): void {
  if (value > IMPORT_LIMITS[limitName]) throw new UserFacingError(IMPORT_LIMIT_MESSAGES[limitName]);
}

/** Builds a message such as "Fill-up 3 has an invalid date." `index` is zero-based. */
export function createRecordError(
  listName: RecordListName,
  index: number,
  faultText: string,
): UserFacingError {
  return new UserFacingError(`${RECORD_LABELS[listName]} ${index + 1} ${faultText}.`);
}
