import { buildLogRecords } from '@/src/domain/logRecords';

import { createFuelEntry, createOdometerEntry, createServiceEntry } from '../../support/factories';

test('entries of all kinds sort by date, then odometer, then createdAt', () => {
  const records = buildLogRecords({
    fuelEntries: [
      createFuelEntry({ id: 'fourth', odometer: 200, createdAt: '2026-10-24T12:00:00.000Z' }),
    ],
    serviceEntries: [
      createServiceEntry({ id: 'third', odometer: 200, createdAt: '2026-10-24T11:00:00.000Z' }),
    ],
    odometerEntries: [
      createOdometerEntry({ id: 'first', odometer: 900, date: '2026-10-23' }),
      createOdometerEntry({ id: 'second', odometer: 100, createdAt: '2026-10-24T13:00:00.000Z' }),
    ],
  });

  expect(records.map(({ entry }) => entry.id)).toEqual(['first', 'second', 'third', 'fourth']);
});
