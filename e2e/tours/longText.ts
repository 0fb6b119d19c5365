import {
  addFuelEntry,
  addVehicle,
  fillFields,
  pressButton,
  pressControl,
  saveForm,
} from '../support/pageActions';

const NAME = 'Grandmother’s wood-panelled family wagon';
const TITLE = 'Timing belt, water pump, tensioner and all four engine mount';

async function addLongRecords(page) {
  await addVehicle(page, {
    Name: NAME,
    Odometer: '1234000',
    Make: 'Mercedes-Benz',
    Model: 'E 350 4MATIC Estate Avantgarde',
    Plate: 'MUC-WW 12345 E',
  });
  await pressButton(page, `Open ${NAME}`);
  await addFuelEntry(page, { Odometer: '1234000', Volume: '110', Total: '1234567.89' });
  await addFuelEntry(page, {
    Odometer: '1239000',
    Volume: '45',
    Price: '27434.842',
    Station: TITLE,
  });
  await pressButton(page, 'Service');
  await pressControl(page, 'checkbox', 'Repair');
  await fillFields(page, { Title: TITLE, Odometer: '1239001', Cost: '2345678.90', Shop: NAME });
  await saveForm(page);
  await pressControl(page, 'tab', 'Reminders');
  await pressButton(page, 'Add reminder');
  await fillFields(page, { Title: TITLE, 'Last done at': '1100000', 'Every (months)': '120' });
  await saveForm(page);
}

export async function visitLongText(page, checkState) {
  await page.goto('/');
  await addLongRecords(page);
  await page.reload();
  await page.getByText('1 reminder is due').waitFor();
  await checkState('garage');

  await pressButton(page, `Open ${NAME}`);
  await checkState('log');
  await pressButton(page, /^Timing belt/);
  await checkState('service-detail');
  await pressButton(page, 'Back');
  await pressButton(page, /^Fill-up · /);
  await pressButton(page, 'Edit');
  await checkState('fill-up-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressControl(page, 'tab', 'Stats');
  await checkState('stats');
  await pressControl(page, 'tab', /Reminders$/);
  await checkState('reminders');
}
