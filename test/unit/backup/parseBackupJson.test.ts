import { assert, constantFrom, jsonValue, property } from 'fast-check';

import { parseBackupJson } from '@/src/features/backup/parseBackupJson';
import { UserFacingError } from '@/src/lib/UserFacingError';

import { createBackupDocument, encodeJson } from '../../support/backupFiles';
import {
  createFuelEntry,
  createPhoto,
  createReminder,
  createServiceEntry,
  createVehicle,
  DEFAULT_SETTINGS,
} from '../../support/factories';

function parseDocument(overrides) {
  return parseBackupJson(encodeJson(createBackupDocument(overrides)));
}

test.each([
  ['an empty file', '', 'The file is empty.'],
  ['truncated JSON', '{"schemaVersion": 1, "vehi', 'incomplete'],
  ['invalid UTF-8', [0x22, 0xff, 0x22], 'not JSON or ZIP'],
  ['JSON of another app', '{"cars": []}', 'not made by Brimlog'],
  ['null', 'null', 'not made by Brimlog'],
  ['a newer format', '{"schemaVersion": 2}', 'Update the app'],
])('rejects %s', (_, content, expectedMessage) => {
  expect(() => parseBackupJson(Buffer.from(content))).toThrow(expectedMessage);
});

test.each([
  ['date', '2026-02-30'],
  ['volume', 0],
  ['volume', '10'],
  ['odometer', -1],
  ['totalCost', undefined],
  ['note', 'a\0b'],
  ['id', '../x'],
])('rejects a fill-up whose %s is %j', (field, value) => {
  const fuelEntries = [createFuelEntry(), createFuelEntry({ [field]: value })];
  expect(() => parseDocument({ fuelEntries })).toThrow(
    `Fill-up 2 has a missing or invalid “${field}”.`,
  );
});

test.each([
  ['The file has a missing or invalid “reminders”.', { reminders: undefined }],
  [
    'The file has a missing or invalid “settings.economyDisplay”.',
    { settings: { ...DEFAULT_SETTINGS, economyDisplay: 'furlongs' } },
  ],
  ['Service 1 is not readable.', { serviceEntries: [null] }],
  ['Vehicle 1 is in the file twice.', { vehicles: [createVehicle(), createVehicle()] }],
  [
    'Fill-up 1 has an invalid “createdAt”.',
    { fuelEntries: [createFuelEntry({ createdAt: '9999-12-31T23:59:59.999Z' })] },
  ],
  [
    'Fill-up 1 belongs to a vehicle that is not in the file.',
    { fuelEntries: [createFuelEntry({ vehicleId: 'other' })] },
  ],
  [
    'Photo 1 belongs to a record that is not in the file.',
    { photos: [createPhoto({ ownerType: 'service' })] },
  ],
  [
    'Reminder 1 is linked to a service that its vehicle does not have.',
    {
      vehicles: [createVehicle(), createVehicle({ id: 'other' })],
      serviceEntries: [createServiceEntry({ id: 'service', vehicleId: 'other' })],
      reminders: [createReminder({ linkedServiceId: 'service' })],
    },
  ],
])('rejects with "%s"', (expectedMessage, overrides) => {
  expect(() => parseDocument(overrides)).toThrow(expectedMessage);
});

test('checks the record limit before any record', () => {
  const fuelEntries = new Array(200_000).fill(0);
  expect(() => parseDocument({ fuelEntries })).toThrow('limit of 200,000 records');
});

test('accepts a file that an editor saved with a BOM and indentation', () => {
  const document = createBackupDocument();
  const bytes = Buffer.from(`\uFEFF${JSON.stringify(document, null, 2)}\r\n`);
  expect(parseBackupJson(bytes).records.vehicles).toEqual(document.vehicles);
});

test.each(['2026-10-02T17:00:00Z', '2026-10-02T22:30:00+05:30'])(
  'normalizes the timestamp %s',
  (createdAt) => {
    const { records } = parseDocument({ fuelEntries: [createFuelEntry({ createdAt })] });

    expect(records.fuelEntries[0].createdAt).toBe('2026-10-02T17:00:00.000Z');
  },
);

test('ignores a path in the file', () => {
  const photo = createPhoto();
  const { records } = parseDocument({ photos: [{ ...photo, fileUri: '../SQLite/brimlog.db' }] });
  expect(records.photos).toEqual([photo]);
});

test('any value in any field is accepted or gets a message', () => {
  const fieldArbitrary = constantFrom(...Object.keys(createServiceEntry()));
  assert(
    property(fieldArbitrary, jsonValue(), (field, value) => {
      try {
        const serviceEntries = [createServiceEntry({ [field]: value })];
        return parseDocument({ serviceEntries }).records.serviceEntries.length === 1;
      } catch (error) {
        return error instanceof UserFacingError;
      }
    }),
  );
});
