import { fillFields, pressButton, pressControl, saveForm } from '../support/pageActions';

async function visitFuelForm(page, checkState) {
  await pressButton(page, 'Fill-up for Blue hatch');
  await checkState('fill-up-blank');
  await fillFields(page, { Odometer: '4854', Volume: '10.2', Price: '3.459' });
  await pressButton(page, 'Save');
  await checkState('odometer-warning');
  await pressButton(page, 'Fix it');
  await fillFields(page, { Odometer: '48875' });
  await page.getByText('Did you miss a fill-up?').waitFor();
  await checkState('missed-fill-up-hint');
  await fillFields(page, { Odometer: '48545', Price: '3.459' });
  await checkState('fill-up');
  await pressButton(page, 'Close');
  await checkState('discard');
  await pressButton(page, 'Keep editing');
  await saveForm(page);
  await checkState('fill-up-saved');
}

export async function visitForms(page, checkState) {
  await page.goto('/?sample&deny=camera');
  await visitFuelForm(page, checkState);

  await page.reload();
  await pressButton(page, 'Open Blue hatch');
  await pressButton(page, /add a reading$/);
  await checkState('reading');
  await pressButton(page, 'Close');

  await pressControl(page, 'tab', /Reminders$/);
  await pressButton(page, /^Edit Oil change/);
  await checkState('reminder');
  await pressButton(page, 'Close');

  await pressButton(page, 'Edit vehicle');
  await checkState('vehicle');
  await pressButton(page, 'Delete vehicle');
  await checkState('delete-vehicle');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');

  await pressControl(page, 'tab', 'Log');
  await pressButton(page, 'Service');
  await pressControl(page, 'checkbox', 'Oil');
  await pressControl(page, 'checkbox', 'Tires');
  await fillFields(page, { Odometer: '48550', Cost: '119' });
  await checkState('service');
  await pressButton(page, 'Add photo from camera');
  await checkState('permission-denied');
  await saveForm(page);
  await checkState('reminder-offers');
}
