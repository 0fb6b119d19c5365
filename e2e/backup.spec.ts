import { expect, test } from './support/fixtures';
import { addVehicle, chooseFiles, fillFields, pressButton, saveForm } from './support/pageActions';

async function openFuelEntry(page) {
  await page.getByRole('button', { name: /^Fill-up.*10\.0 gal/ }).click();
}

/** Returns the decoded size and the bytes of the photo on the record's detail screen. */
function readDisplayedPhoto(page) {
  const image = page
    .getByRole('button', { name: /photo 1/i })
    .locator('..')
    .locator('img');
  return image.evaluate(async (element) => {
    await element.decode();
    const bytes = new Uint8Array(await (await fetch(element.src)).arrayBuffer());
    return { width: element.naturalWidth, bytes: bytes.join() };
  });
}

test('a photo returns after a backup, Delete all data and a restore', async ({ page }) => {
  await page.goto('/');
  await addVehicle(page);
  await pressButton(page, 'Fill-up for Blue hatch');
  await fillFields(page, { Odometer: '42300', Volume: '10' });
  await chooseFiles(page, 'Add photo from library', 'assets/icon.png');
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await saveForm(page);
  await openFuelEntry(page);
  const originalPhoto = await readDisplayedPhoto(page);

  await page.reload();
  await pressButton(page, 'Settings');
  await pressButton(page, 'Back up with photos, No backup yet');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Back up now'),
  ]);
  await pressButton(page, 'Yes, saved');
  await pressButton(page, 'Close');

  await pressButton(page, 'Delete all data');
  await fillFields(page, { 'Type “delete” to confirm': 'delete' });
  await pressButton(page, 'Delete all');
  await expect(page.getByText('All data deleted')).toBeVisible();
  await page.reload();

  await pressButton(page, 'Import or restore records');
  await pressButton(page, 'Import a backup');
  await chooseFiles(page, 'Choose a file', await download.path());
  await pressButton(page, 'Import');
  await pressButton(page, 'Open Blue hatch');
  await openFuelEntry(page);

  expect(await readDisplayedPhoto(page)).toEqual(originalPhoto);
});
