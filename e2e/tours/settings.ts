import { pressButton, pressControl } from '../support/pageActions';

const DIALOG_ROWS = {
  economy: /^Economy/,
  currency: /^Currency symbol/,
  'due-soon': /^Due soon within/,
  'delete-all': 'Delete all data',
};

export async function visitSettings(page, checkState) {
  await page.goto('/?sample');
  await pressButton(page, 'Settings');
  await checkState('settings');
  for (const [stateName, rowName] of Object.entries(DIALOG_ROWS)) {
    await pressButton(page, rowName);
    await checkState(stateName);
    await pressButton(page, 'Cancel');
  }

  await pressButton(page, 'Export CSV or JSON');
  await checkState('export-csv');
  await pressControl(page, 'radio', 'JSON');
  await checkState('export-json');
  await pressButton(page, /Back up with photos$/);
  await checkState('backup');
  await pressButton(page, 'Back up now');
  await page.getByRole('dialog').waitFor();
  await checkState('backup-confirmation');

  await page.reload();
  await pressButton(page, 'Open Blue hatch');
  await pressButton(page, 'Share records');
  await checkState('share-menu');
  await pressButton(page, 'Service history PDF');
  await checkState('service-history');
}
