import {
  addFuelEntry,
  fillFields,
  pressButton,
  pressControl,
  saveForm,
} from '../support/pageActions';

export async function visitFirstLaunch(page, checkState) {
  await page.goto('/');
  await page.getByText('Add your first vehicle').waitFor();
  await checkState('garage');
  await pressButton(page, 'Import or restore records');
  await checkState('import-choice');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Settings');
  await pressButton(page, 'Export CSV or JSON');
  await checkState('export-empty');
  await pressButton(page, /^(Back|Close)$/);
  await pressButton(page, 'Service history PDF');
  await checkState('service-history-empty');
  await pressButton(page, /^(Back|Close)$/);
  await pressButton(page, 'Back');

  await pressButton(page, 'Add your first vehicle');
  await checkState('vehicle-form');
  await pressButton(page, 'Save');
  await checkState('vehicle-form-errors');
  await fillFields(page, { Name: 'Blue hatch', Odometer: '42000' });
  await saveForm(page);
  await checkState('garage-one-vehicle');

  await page.reload();
  await pressButton(page, 'Open Blue hatch');
  await checkState('log-empty');
  await pressControl(page, 'tab', 'Stats');
  await checkState('stats-empty');
  await pressControl(page, 'tab', 'Reminders');
  await checkState('reminders-empty');

  await pressControl(page, 'tab', 'Log');
  await addFuelEntry(page, { Odometer: '42000', Volume: '10', Price: '3.459' });
  await pressControl(page, 'tab', 'Stats');
  await checkState('stats-one-fill-up');
}
