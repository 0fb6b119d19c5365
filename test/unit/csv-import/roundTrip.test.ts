import fc from 'fast-check';

import { commitImport } from '@/src/features/csv-import/pipeline/commitImport';
import { CSV_BASE_NAMES } from '@/src/features/export/csvColumns';
import { buildCsv } from '@/src/features/export/csvExport';

import { previewImport } from './previewImport';
import {
  createFuelEntry,
  createGarageRecords,
  createOdometerEntry,
  createServiceEntry,
} from '../../support/factories';
import { garageArbitrary } from '../../support/garageArbitrary';
import { openTestRepository } from '../../support/openTestRepository';
import { createZipArchive } from '../../support/zipArchives';

const SETTINGS = { economyDisplay: 'auto', currencySymbol: '$' };

function exportArchive(records, settings) {
  const files = Object.entries(CSV_BASE_NAMES).map(([kind, baseName]) => [
    `${baseName}.csv`,
    buildCsv(kind, records, settings),
  ]);
  return createZipArchive(Object.fromEntries(files), { level: 0 });
}

/** An import assigns new identities and writes line breaks as LF. In CSV, '' and null are equal. */
function serializeContent({ id, vehicleId, createdAt, ...content }) {
  return JSON.stringify(content, (_, value) =>
    typeof value === 'string' ? value.replace(/\r\n?/g, '\n') || null : value,
  );
}

function serializeGarage({ vehicles, fuelEntries, serviceEntries, odometerEntries }) {
  const entries = [...fuelEntries, ...serviceEntries, ...odometerEntries];
  return vehicles
    .map((vehicle) =>
      [vehicle, ...entries.filter((entry) => entry.vehicleId === vehicle.id)].map(serializeContent),
    )
    .sort();
}

const nonEmptyGarage = garageArbitrary.filter(({ records }) => records.vehicles.length > 0);

test('imports the CSV export of any garage back to the same vehicles and entries', async () => {
  await fc.assert(
    fc.asyncProperty(nonEmptyGarage, async ({ records, settings }) => {
      const source = await openTestRepository(records);
      const exportedRecords = await source.repository.getGarageRecords();
      const preview = await previewImport(await exportArchive(exportedRecords, settings));
      const { repository } = await openTestRepository();

      await commitImport(repository, preview.vehicles);

      expect(preview.questions).toEqual({});
      expect(serializeGarage(await repository.getGarageRecords())).toEqual(
        serializeGarage(exportedRecords),
      );
    }),
    { numRuns: 40 },
  );
});

test('adds nothing to the garage that the export came from', async () => {
  await fc.assert(
    fc.asyncProperty(nonEmptyGarage, async ({ records, settings }) => {
      const preview = await previewImport(await exportArchive(records, settings), {}, records);
      expect(preview.recordCount).toBe(0);
      expect(preview.vehicles.filter((plan) => plan.isNewVehicle)).toEqual([]);
    }),
    { numRuns: 40 },
  );
});

test('reads a single exported file, with its escaped formula', async () => {
  const note = '=1+1, "café"\nsecond line';
  const records = createGarageRecords({ fuelEntries: [createFuelEntry({ odometer: 0, note })] });
  const preview = await previewImport(buildCsv('fuelEntries', records, SETTINGS));
  expect(preview).toMatchObject({ format: 'brimlog', fuelEntries: [{ odometer: 0, note }] });
});

test.each([
  ['serviceEntries', createServiceEntry()],
  ['odometerEntries', createOdometerEntry()],
])('asks nothing about a single exported file of %s', async (kind, entry) => {
  const text = buildCsv(kind, createGarageRecords({ [kind]: [entry] }), SETTINGS);
  expect((await previewImport(text)).questions).toEqual({});
});
