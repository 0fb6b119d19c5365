import fc from 'fast-check';

import { IMPORT_LIMITS } from '@/src/domain/importLimits';
import { readCsvFiles } from '@/src/features/csv-import/pipeline/readCsvFiles';
import { UserFacingError } from '@/src/lib/UserFacingError';

import { previewImport } from './previewImport';
import { createZipArchive } from '../../support/zipArchives';

const TEXT = 'Date,Odometer,Litres,Café\n2024-03-05,42000,40,x';

test.each([
  ['Latin-1 text', () => Buffer.from(TEXT, 'latin1'), 'CSV UTF-8'],
  ['UTF-16 text', () => Buffer.from(`\uFEFF${TEXT}`, 'utf16le'), 'CSV UTF-8'],
  ['an Excel workbook', () => createZipArchive({ 'xl/workbook.xml': '<a/>' }), 'CSV UTF-8'],
  ['a JSON backup', () => '{ "schemaVersion": 1 }', 'Import a backup'],
  ['a ZIP file without CSV', () => createZipArchive({ 'a.txt': 'a' }), 'holds no CSV'],
  [
    'a ZIP file of spreadsheets',
    () => createZipArchive({ 'a.csv': TEXT, 'b.csv': TEXT }),
    'one at a time',
  ],
  ['an empty file', () => '', 'empty'],
  ['headers alone', () => 'Date,Odometer,Litres', 'no records'],
  ['a table without dates', () => 'Odometer,Litres\n1200,40', 'No column of dates'],
  ['too many rows', () => `Date,Litres\n${'2024-03-05,1\n'.repeat(200_001)}`, '200,000'],
])('refuses %s and names the cause', async (_, createContent, expectedMessage) => {
  await expect(previewImport(await createContent())).rejects.toThrow(expectedMessage);
});

test('refuses an oversized file without reading it', async () => {
  const readBytes = jest.fn(async (_, length) => new Uint8Array(length));
  const source = { size: IMPORT_LIMITS.textBytes + 1, readBytes };
  await expect(readCsvFiles(source)).rejects.toThrow('50 MB');
  expect(readBytes).not.toHaveBeenCalledWith(0, source.size);
});

test('gives a preview or a message for arbitrary text', async () => {
  const opening = fc.constantFrom(
    '',
    'Date,Odometer,Litres,Price,Total,Full,Service,Vehicle',
    '## Vehicle\nName,Year\nA,1e9\n## Log\nData,Odo,Fuel,VolumePrice,Price,Full',
    '##Refuelling\na,b,c,d,e,f,g,h',
    '#Service\na,b,c,d,e,f,g,h',
    'ROAD TRIP CSV\nFUEL RECORDS\na,b,c,d,e,f,g,h',
    'fuelup_date,odometer,gallons,price,car_name,a,b,c',
    'Datum,Km-Stand,Spritmenge,Kosten,Tankart,Kraftstoff,a,b',
    'Date,Odometer,Volume,Total cost,Fuel unit,Vehicle,Vehicle ID,Distance unit',
  );
  const cell = fc.oneof(
    fc.constantFrom(
      '2024-03-05',
      '3/4/24',
      '',
      '0',
      '0.0000001',
      '1e308',
      '-1',
      '1,5',
      '"',
      'kWh',
      'kg',
      '__proto__',
    ),
    fc.nat(60_000).map(String),
    fc.double().map(String),
    fc.string({ unit: 'binary' }),
  );
  const line = fc.array(cell, { maxLength: 8 }).map((cells) => cells.join(','));
  await fc.assert(
    fc.asyncProperty(opening, fc.array(line), async (firstLines, lines) => {
      const outcome = await previewImport([firstLines, ...lines]).catch((error) => error);
      if (outcome instanceof Error) expect(outcome).toBeInstanceOf(UserFacingError);
      else expect(outcome.recordCount).toBeGreaterThanOrEqual(0);
    }),
    { numRuns: 1000 },
  );
});
