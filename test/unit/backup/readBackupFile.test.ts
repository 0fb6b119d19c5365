import { IMPORT_LIMITS } from '@/src/domain/importLimits';
import { encodeBackupJson } from '@/src/features/backup/createBackup';
import { readBackupFile } from '@/src/features/backup/readBackupFile';

import { createBackupArchive, createBackupDocument, encodeJson } from '../../support/backupFiles';
import { createFuelEntry, createGarageRecords, createPhoto } from '../../support/factories';
import { createByteSource, createZipArchive } from '../../support/zipArchives';

const DOCUMENT = createBackupDocument({ photos: [createPhoto({ id: 'car' })] });

/** Changes the uncompressed size in the central directory, which is 22 bytes before the path. */
async function readWithDeclaredSize(path, size) {
  const archive = Buffer.from(await createBackupArchive(DOCUMENT));
  archive.writeUInt32LE(size, archive.lastIndexOf(path) - 22);
  return readBackupFile(createByteSource(archive));
}

async function readArchive(files) {
  return readBackupFile(createByteSource(await createZipArchive(files)));
}

test('refuses JSON over 50 MB after reading only its signature', async () => {
  const readBytes = jest.fn(async () => Buffer.from('{"sc'));

  await expect(readBackupFile({ size: IMPORT_LIMITS.textBytes + 1, readBytes })).rejects.toThrow(
    'limit of 50 MB',
  );
  expect(readBytes.mock.calls).toEqual([[0, 4]]);
});

test('refuses archived JSON over 50 MB', async () => {
  await expect(readWithDeclaredSize('backup.json', IMPORT_LIMITS.textBytes + 1)).rejects.toThrow(
    'limit of 50 MB',
  );
});

test('refuses an archived photo over 20 MB', async () => {
  await expect(
    readWithDeclaredSize('photos/car.jpg', IMPORT_LIMITS.photoBytes + 1),
  ).rejects.toThrow('limit of 20 MB');
});

test('refuses an entry that is larger than it declares', async () => {
  await expect(readWithDeclaredSize('backup.json', 10)).rejects.toThrow('damaged');
});

test('refuses to export what the import would refuse', () => {
  const fuelEntries = new Array(IMPORT_LIMITS.recordCount).fill(createFuelEntry());
  const backup = { records: createGarageRecords({ fuelEntries }) };
  expect(() => encodeBackupJson(backup)).toThrow('limit of 200,000 records');
});

test('refuses an archive without JSON, such as the CSV export', async () => {
  await expect(readArchive({ 'fill-ups.csv': 'Date' })).rejects.toThrow('has no backup.json');
});

test('refuses an archive with two backups', async () => {
  const json = encodeJson(DOCUMENT);
  await expect(readArchive({ 'a/backup.json': json, 'b/backup.json': json })).rejects.toThrow(
    'more than one',
  );
});

test.each([
  ['macOS', { 'Backup/photos/car.jpg': 'a', '__MACOSX/Backup/._backup.json': 'b' }],
  ['PowerShell', { 'Backup\\photos\\car.jpg': 'a' }],
])('reads a backup that %s zipped again inside a directory', async (_, files) => {
  const { photoEntries } = await readArchive({
    'Backup/backup.json': encodeJson(DOCUMENT),
    ...files,
  });
  expect([...photoEntries.keys()]).toEqual(['car']);
});
