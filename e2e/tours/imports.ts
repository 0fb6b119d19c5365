import { chooseFiles, pressButton, pressControl } from '../support/pageActions';

const BACKUP_PATH = 'test/fixtures/version1/backup.zip';
const SPREADSHEET_TEXT = [
  'Date,Odometer,Quantity,Total cost,Station',
  '2025-03-02,61200,41.5,70.14,Canal Street',
  '2025-03-19,61810,39.2,66.60,Canal Street',
  '2025-04-03,,40.1,68.50,Ring Road',
  '2025-04-21,62400,38.7,64.98,Ring Road',
].join('\n');

function createFile(name, content) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export async function visitImports(page, checkState) {
  await page.goto('/');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Import a backup');
  await checkState('backup');
  await chooseFiles(page, 'Choose a file', createFile('backup.json', '{"schemaVersion":'));
  await checkState('backup-invalid');
  await chooseFiles(page, 'Choose another file', BACKUP_PATH);
  await page.getByRole('dialog').waitFor();
  await checkState('backup-confirmation');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');

  await pressButton(page, 'Import from another app');
  await checkState('csv');
  await chooseFiles(page, 'Choose a file', createFile('fuel.csv', [0xe9, 0xe8]));
  await checkState('csv-invalid');
  await chooseFiles(page, 'Choose another file', createFile('fuel.csv', SPREADSHEET_TEXT));
  await checkState('csv-questions');
  await pressControl(page, 'radio', 'km');
  await pressControl(page, 'radio', 'Litres');
  await checkState('csv-preview');
  await pressButton(page, /See which and why$/);
  await checkState('csv-left-out');
  await pressButton(page, 'Back');
  await pressButton(page, /^Columns/);
  await checkState('csv-columns');
}
