import { subYears } from 'date-fns/subYears';

import { convertToLocalDate } from '@/src/domain/localDate';

import { expect, test } from './support/fixtures';
import { fillFields, pressButton, pressControl, saveForm } from './support/pageActions';

test('the Log scrolls to a backdated record after its save', async ({ page }) => {
  await page.goto('/?sample');
  await pressButton(page, 'Open Blue hatch');
  await pressButton(page, 'Service');
  await pressControl(page, 'checkbox', 'Parking');
  await fillFields(page, { Title: 'Ferry terminal' });
  await pressButton(page, 'Date');
  await page.getByLabel('Choose a date').fill(convertToLocalDate(subYears(new Date(), 2)));

  await saveForm(page);

  await expect(page.getByRole('button', { name: /^Ferry terminal/ })).toBeInViewport();
});
