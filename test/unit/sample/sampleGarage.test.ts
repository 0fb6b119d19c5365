import { generateSampleGarage } from '@/dev/sample/generateSampleGarage';
import { loadSampleGarage } from '@/dev/sample/loadSampleGarage';
import {
  fuelEntrySchema,
  odometerEntrySchema,
  photoSchema,
  reminderSchema,
  serviceEntrySchema,
  vehicleSchema,
} from '@/src/domain/entities';
import { getReminderStates, isReminderDue } from '@/src/domain/reminderStatus';
import { SERVICE_TYPES } from '@/src/domain/serviceTypes';
import { buildVehicleLog } from '@/src/domain/vehicleLog';

import { TODAY } from '../../support/factories';
import { openTestRepository } from '../../support/openTestRepository';

async function loadBlueHatchLog() {
  const { repository, adapters } = await openTestRepository();
  await loadSampleGarage(repository, adapters);
  return buildVehicleLog(await repository.getVehicleHistory('sample-hatch'));
}

test.each([
  ['vehicles', vehicleSchema],
  ['fuelEntries', fuelEntrySchema],
  ['serviceEntries', serviceEntrySchema],
  ['odometerEntries', odometerEntrySchema],
  ['reminders', reminderSchema],
  ['photos', photoSchema],
])('the sample %s pass their schema unchanged', (listName, schema) => {
  const entities = generateSampleGarage(TODAY)[listName];

  expect(schema.array().parse(entities)).toEqual(entities);
});

test('loading the sample garage again on a later day adds no entry', async () => {
  const { repository, adapters } = await openTestRepository();
  await loadSampleGarage(repository, adapters);
  const entryCount = await repository.countEntriesCreatedAfter(null);

  adapters.getCurrentTime.mockReturnValue(new Date('2027-03-05T12:00:00'));
  await loadSampleGarage(repository, adapters);

  expect(await repository.countEntriesCreatedAfter(null)).toBe(entryCount);
});

test('Blue hatch has every service type', async () => {
  const log = await loadBlueHatchLog();

  const types = log.serviceEntries.flatMap((entry) => entry.types);

  expect(new Set(types)).toEqual(new Set(SERVICE_TYPES));
});

test('Blue hatch has one outlier', async () => {
  const log = await loadBlueHatchLog();

  expect(log.intervals.filter((interval) => interval.outlier)).toHaveLength(1);
});

test('Blue hatch has one overdue reminder and one that is due soon', async () => {
  const { reminders, currentOdometer } = await loadBlueHatchLog();

  const states = getReminderStates(reminders, {
    currentOdometer,
    today: TODAY,
    dueSoonDistance: 500,
  });

  expect(states.filter(isReminderDue)).toMatchObject([
    { status: 'overdue', reminder: { title: 'Tire rotation' } },
    { status: 'dueSoon', reminder: { title: 'Brake check' } },
  ]);
});

test('every sample photo except one has a file', async () => {
  const { repository, adapters } = await openTestRepository();

  await loadSampleGarage(repository, adapters);

  const photoIds = await repository.getPhotoIds();
  expect(await adapters.fileStore.listFileNames('photos')).toHaveLength(photoIds.length - 1);
});
