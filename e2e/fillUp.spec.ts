import { expect, test } from './support/fixtures';
import { addFuelEntry, addVehicle, pressButton } from './support/pageActions';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await addVehicle(page);
});

test('two fill-ups still show 30.0 MPG after a reload', async ({ page }) => {
  await pressButton(page, 'Open Blue hatch');
  await addFuelEntry(page, { Odometer: '42000', Volume: '10' });
  await addFuelEntry(page, { Odometer: '42300', Volume: '10' });

  await page.reload();
  await pressButton(page, 'Open Blue hatch');

  await expect(page.getByRole('button', { name: /42,300 mi.*30\.0 MPG/ })).toBeVisible();
});

test('a fill-up takes four taps and the digits from the Garage', async ({ page }) => {
  async function typeIntoFocusedField(label, digits) {
    await expect(page.getByRole('textbox', { name: label })).toBeFocused();
    await page.keyboard.type(digits);
  }

  await pressButton(page, 'Fill-up for Blue hatch');
  await typeIntoFocusedField('Odometer', '42300');
  await pressButton(page, 'Next');
  await typeIntoFocusedField('Volume', '10.2');
  await pressButton(page, 'Next');
  await typeIntoFocusedField('Price', '3.459');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Fill-up · 10\.2 gal.*\$35\.28/ })).toBeVisible();
});
