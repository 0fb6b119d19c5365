import type { GarageRecords } from '@/src/domain/entities';
import { collectIds, collectPhotoOwnerIds, indexById } from '@/src/domain/garageRecords';

import { createRecordError } from './backupErrors';
import { ENTRY_LIST_NAMES, RECORD_LIST_NAMES, type RecordListName } from './backupFormat';

/** New entries get a later `createdAt` than all stored ones, and its year must keep four digits. */
const MAX_CREATED_AT = '9000-01-01T00:00:00.000Z';

/** Checks what the entity schemas cannot: unique ids, and references within `records`. */
export function validateIntegrity(records: GarageRecords): void {
  function assertEach<ListName extends RecordListName>(
    listName: ListName,
    faultText: string,
    isValid: (record: GarageRecords[ListName][number], index: number) => boolean,
  ): void {
    const invalidIndex = records[listName].findIndex((record, index) => !isValid(record, index));
    if (invalidIndex >= 0) throw createRecordError(listName, invalidIndex, faultText);
  }

  for (const listName of RECORD_LIST_NAMES) {
    const lastIndexById = new Map(records[listName].map(({ id }, index) => [id, index]));
    assertEach(
      listName,
      'is in the file twice',
      ({ id }, index) => lastIndexById.get(id) === index,
    );
  }

  for (const listName of ENTRY_LIST_NAMES) {
    assertEach(listName, 'has an invalid “createdAt”', (entry) => entry.createdAt < MAX_CREATED_AT);
  }

  const vehicleIds = collectIds(records.vehicles);
  for (const listName of [...ENTRY_LIST_NAMES, 'reminders'] as const) {
    assertEach(listName, 'belongs to a vehicle that is not in the file', ({ vehicleId }) =>
      vehicleIds.has(vehicleId),
    );
  }

  const servicesById = indexById(records.serviceEntries);
  assertEach(
    'reminders',
    'is linked to a service that its vehicle does not have',
    ({ linkedServiceId, vehicleId }) =>
      linkedServiceId === null || servicesById.get(linkedServiceId)?.vehicleId === vehicleId,
  );

  const ownerIds = collectPhotoOwnerIds(records);
  assertEach('photos', 'belongs to a record that is not in the file', ({ ownerType, ownerId }) =>
    ownerIds[ownerType].has(ownerId),
  );
}
