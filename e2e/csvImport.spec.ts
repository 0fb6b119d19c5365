import { expect, test } from './support/fixtures';
import { createZipArchive } from '../test/support/zipArchives';

const FUELIO_TEXT = [
  '"## Vehicle"',
  '"Name","DistUnit","FuelUnit"',
  '"Green wagon","1","1"',
  '"## Log"',
  '"Data","Odo (mi)","Fuel (us gallons)","Full","Price (optional)"',
  '"2024-04-15 09:10","42300.0","10.0","1","36.0"',
  '"2024-03-05 18:30","42000.0","10.0","1","35.0"',
].join('\n');

async function pickFile(page, file) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Import from another app' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles(file);
}

test('a zipped Fuelio backup imports once, and survives a reload', async ({ page }) => {
  const archive = await createZipArchive({ 'vehicle-1-sync.csv': FUELIO_TEXT });
  const file = { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(archive) };
  await page.goto('/');

  await pickFile(page, file);
  await expect(page.getByText('Fuelio export')).toBeVisible();
  await expect(page.getByText('30.0 MPG').first()).toBeVisible();
  await page.getByRole('button', { name: 'Import 2 records' }).click();
  await expect(page.getByText('2 records imported')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Green wagon')).toBeVisible();

  await pickFile(page, file);
  await expect(page.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});
