import { fillFields, pressButton, pressControl, scrollToText } from '../support/pageActions';

async function visitLog(page, checkState) {
  await checkState('log');
  await pressButton(page, /^Fill-up · /);
  await checkState('fill-up-detail');
  await pressButton(page, 'Back');

  await pressButton(page, 'Search');
  await fillFields(page, { 'Search records': 'turbo' });
  await checkState('search-no-match');
  await fillFields(page, { 'Search records': 'oil' });
  await checkState('search');
  await pressButton(page, /2 photos$/);
  await checkState('service-detail');
  await pressButton(page, 'View photo 1');
  await checkState('gallery');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close search');
}

async function visitStats(page, checkState) {
  await pressControl(page, 'tab', 'Stats');
  await checkState('stats');
  await pressControl(page, 'radio', 'Week');
  await checkState('stats-week');
  await pressControl(page, 'radio', 'Year');
  await scrollToText(page, 'Fuel economy');
  await checkState('stats-economy');
  await scrollToText(page, 'All time');
  await checkState('stats-all-time');
}

export async function visitVehicles(page, checkState) {
  await page.goto('/?sample');
  await page.getByRole('button', { name: 'Open Blue hatch' }).waitFor();
  await checkState('garage');

  await pressButton(page, 'Open Blue hatch');
  await visitLog(page, checkState);
  await visitStats(page, checkState);
  await pressControl(page, 'tab', /Reminders$/);
  await checkState('reminders');
  await pressButton(page, 'Back');

  await pressButton(page, /^Archived vehicles/);
  await checkState('archived');
  await pressButton(page, 'Back');

  await pressButton(page, 'Open City EV');
  await pressButton(page, /^Charge · /);
  await pressButton(page, 'Delete charge');
  await checkState('delete-record');
  await pressButton(page, 'Delete');
  await checkState('electric-log-undo');
}
