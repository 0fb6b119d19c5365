import { screen } from '@testing-library/react-native';

import { openSettingsRow } from '../support/appFlows';
import { getSharedFile, suspendCalls } from '../support/backupActions';
import { writePhotoFiles } from '../support/backupFiles';
import { createFuelEntry, createGarageRecords, createPhoto } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { advanceTime, pressButton } from '../support/userActions';
import { extractZipArchive } from '../support/zipArchives';

const RECORDS = {
  fuelEntries: [createFuelEntry({ id: 'fuel' })],
  photos: [
    createPhoto({ id: 'car' }),
    createPhoto({ id: 'receipt', ownerType: 'fuel', ownerId: 'fuel' }),
  ],
};

async function openBackupScreen(photosWithFiles = RECORDS.photos) {
  const app = await renderApp(RECORDS);
  await writePhotoFiles(app, photosWithFiles);
  await openSettingsRow('Back up with photos, No backup yet');
  return app.adapters;
}

test('a backup is one ZIP with the JSON and the photo files', async () => {
  const adapters = await openBackupScreen();
  await pressButton('Back up now');

  const { name, bytes } = getSharedFile(adapters);
  expect(name).toBe('Brimlog-backup-2026-10-24.zip');
  expect(Object.keys(await extractZipArchive(bytes))).toEqual([
    'backup.json',
    'photos/car.jpg',
    'photos/receipt.jpg',
  ]);
});

test.each([
  ['Yes, saved', 'Last made Oct 24'],
  ['Not yet', 'No backup yet'],
])('after answering "%s", Settings shows "%s"', async (answer, expectedStatus) => {
  await openBackupScreen();

  await pressButton('Back up now');
  await pressButton(answer);
  await pressButton('Close');

  const name = `Back up with photos, ${expectedStatus}`;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('the confirmation counts the missing photo files', async () => {
  await openBackupScreen(RECORDS.photos.slice(1));
  await pressButton('Back up now');
  expect(screen.getByText(/1 missing photo could not be included/)).toBeOnTheScreen();
});

describe('while the second photo is read', () => {
  async function startBackup() {
    const adapters = await openBackupScreen();
    const resumeRead = suspendCalls(adapters.fileStore, 'readBytes', (uri) => /receipt/.test(uri));
    await pressButton('Back up now');
    return { adapters, resumeRead };
  }

  test('the progress is 50%', async () => {
    await startBackup();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  test.each(['Cancel', 'Close'])('"%s" shares nothing and leaves no file', async (buttonName) => {
    const { adapters, resumeRead } = await startBackup();

    await pressButton(buttonName);
    resumeRead();
    await advanceTime();

    expect(adapters.shareSheet.shareFile).not.toHaveBeenCalled();
    expect(await adapters.fileStore.listFileNames('exports')).toEqual([]);
  });
});

describe('the Garage prompt', () => {
  const PROMPT_PATTERN = /not backed up yet/;

  function createFuelEntries(length) {
    return Array.from({ length }, () => createFuelEntry());
  }

  test('is hidden at 24 records', async () => {
    await renderApp({ fuelEntries: createFuelEntries(24) });
    expect(screen.queryByText(PROMPT_PATTERN)).toBeNull();
  });

  test('appears at 25 records', async () => {
    await renderApp({ fuelEntries: createFuelEntries(25) });
    expect(screen.getByText(PROMPT_PATTERN)).toBeOnTheScreen();
  });

  test('ends with a confirmed backup', async () => {
    await renderApp({ fuelEntries: createFuelEntries(25) });

    await pressButton('25 records are not backed up yet. Back up now');
    await pressButton('Back up now');
    await pressButton('Yes, saved');
    await pressButton('Close');

    expect(screen.queryByText(PROMPT_PATTERN)).toBeNull();
  });

  test('stays dismissed after a relaunch', async () => {
    const { relaunchApp } = await renderApp({ fuelEntries: createFuelEntries(25) });

    await pressButton('Dismiss');
    await relaunchApp();

    expect(screen.queryByText(PROMPT_PATTERN)).toBeNull();
  });

  test('returns 25 records after it was dismissed', async () => {
    const { repository, relaunchApp } = await renderApp({ fuelEntries: createFuelEntries(25) });

    await pressButton('Dismiss');
    await repository.importRecords(createGarageRecords({ fuelEntries: createFuelEntries(25) }));
    await relaunchApp();

    expect(screen.getByText(/^50 records are not backed up yet/)).toBeOnTheScreen();
  });
});
