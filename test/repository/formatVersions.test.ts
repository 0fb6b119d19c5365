import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openNodeSqlConnection } from '@/scripts/support/nodeSqlConnection';
import { readBackupStatus } from '@/src/features/backup/backupStatus';

import { createFakeAdapters } from '../fakes/fakeAdapters';
import { createInstallation, importBytes, readStoredData } from '../support/backupFiles';
import { openTestRepository } from '../support/openTestRepository';
import { extractZipArchive } from '../support/zipArchives';

// The files of a released version are never edited or regenerated. A new version adds a directory.
const FIXTURES_DIRECTORY = join(__dirname, '../fixtures');
const VERSION_NAMES = readdirSync(FIXTURES_DIRECTORY).filter((name) => /^version\d+$/.test(name));

async function readSchema({ adapters }) {
  const connection = await adapters.openSqlConnection();
  return connection.selectRows('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
}

describe.each(VERSION_NAMES)('%s', (versionName) => {
  const getPath = (fileName) => join(FIXTURES_DIRECTORY, versionName, fileName);
  const expectedData = JSON.parse(readFileSync(getPath('expectedData.json')));

  describe('database', () => {
    let temporaryDirectory;
    let installation;

    beforeEach(async () => {
      temporaryDirectory = mkdtempSync(join(tmpdir(), 'brimlog-test-'));
      const databasePath = join(temporaryDirectory, 'database.sqlite');
      copyFileSync(getPath('database.sqlite'), databasePath);
      const connection = openNodeSqlConnection(databasePath);
      const adapters = createFakeAdapters({ openSqlConnection: async () => connection });
      installation = await openTestRepository(undefined, adapters);
    });

    afterEach(async () => {
      await installation.repository.close();
      rmSync(temporaryDirectory, { recursive: true });
    });

    test('opens whole', async () => {
      expect(await readStoredData(installation)).toMatchObject(expectedData);
    });

    test('keeps the date of its last backup', async () => {
      expect((await readBackupStatus(installation.repository)).lastBackupDate).toBe('2026-10-02');
    });

    test('migrates to the schema of a new installation', async () => {
      expect(await readSchema(installation)).toEqual(await readSchema(await createInstallation()));
    });
  });

  describe('backup', () => {
    const archive = readFileSync(getPath('backup.zip'));

    test('restores whole from the archive', async () => {
      const files = await extractZipArchive(archive);
      const photoFiles = Object.fromEntries(
        expectedData.photos.map(({ id }) => [`${id}.jpg`, files[`photos/${id}.jpg`]]),
      );
      const installation = await createInstallation();

      await importBytes(installation, archive);

      expect(await readStoredData(installation)).toMatchObject({ ...expectedData, photoFiles });
    });

    test('restores its records from the JSON alone', async () => {
      const installation = await createInstallation();
      await importBytes(installation, (await extractZipArchive(archive))['backup.json']);
      expect(await readStoredData(installation)).toMatchObject(expectedData);
    });
  });
});
