import { chooseFiles, fillFields, pressButton, saveForm } from '../support/pageActions';

export async function visitFailures(page, checkState) {
  await page.goto('/?stall=open');
  await page.getByLabel('Loading').waitFor();
  await checkState('loading');
  await page.goto('/?fail=open');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await checkState('database');

  await page.goto('/?fail=write&fail=share');
  await pressButton(page, 'Add vehicle');
  await fillFields(page, { Name: 'Blue hatch', Odometer: '42000' });
  await pressButton(page, 'Save');
  await checkState('save');
  await saveForm(page);

  await pressButton(page, 'Settings');
  await pressButton(page, 'Export CSV or JSON');
  await pressButton(page, 'Export CSV');
  await page.getByText('Export failed, try again').waitFor();
  await checkState('export');

  await page.goto('/?stall=resize');
  await pressButton(page, 'Fill-up for Blue hatch');
  await chooseFiles(page, 'Add photo from library', 'assets/icon.png');
  await checkState('photo-pending');
}
