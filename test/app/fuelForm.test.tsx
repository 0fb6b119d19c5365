import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeAdapters } from '../fakes/fakeAdapters';
import { addFuelEntry, getRecordRowLabels, renderVehicleHome } from '../support/appFlows';
import { createFuelEntry, createVehicle } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setTimeZone } from '../support/timeZone';
import { advanceTime, fillFields, pressButton } from '../support/userActions';

const OPENING_ENTRY = createFuelEntry({ date: '2026-10-17', note: 'Harbor Road' });
const VALID_FIELDS = { Odometer: '42300', Volume: '10' };

async function openFuelForm(fuelEntries = [OPENING_ENTRY]) {
  const app = await renderApp({ fuelEntries });
  await pressButton('Fill-up for Blue hatch');
  return app;
}

async function getLatestFuelEntry(repository) {
  return (await repository.getGarageRecords()).fuelEntries.at(-1);
}

describe('while typing', () => {
  test('shows the previous reading beneath the odometer', async () => {
    await openFuelForm();
    expect(screen.getByText('Last reading 42,000 mi')).toBeVisible();
  });

  test('shows the economy of this tank', async () => {
    await openFuelForm();
    await fillFields(VALID_FIELDS);
    expect(screen.getByText('30.0 MPG')).toBeVisible();
  });

  test('keeps a typed total when the price changes', async () => {
    await openFuelForm();
    await fillFields({ Volume: '10', Total: '40', Price: '3' });
    expect(screen.getByLabelText('Total')).toHaveDisplayValue('40');
  });

  test('fills the station from a recent one', async () => {
    await openFuelForm();
    await pressButton('Harbor Road');
    expect(screen.getByLabelText('Station')).toHaveDisplayValue('Harbor Road');
  });
});

describe('saving', () => {
  test('opens the Log and announces the economy', async () => {
    await openFuelForm();
    await fillFields(VALID_FIELDS);
    await pressButton('Save');
    expect(getRecordRowLabels()).toHaveLength(2);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Fill-up saved · 30.0 MPG',
    );
  });

  test.each([
    [
      { Volume: '40,5', Price: '1,799' },
      { volume: 40.5, totalCost: 72.86 },
    ],
    [{ Volume: '10', Total: '35.50' }, { pricePerUnit: 3.55 }],
    [{ Price: '4', Total: '50' }, { volume: 12.5 }],
    [
      { Volume: '10', Price: '3', Total: '40' },
      { pricePerUnit: 4, totalCost: 40 },
    ],
    [{ Volume: '10' }, { pricePerUnit: null, totalCost: 0 }],
  ])('stores %j as %j', async (fields, expectedAmounts) => {
    const { repository } = await openFuelForm();
    await fillFields({ Odometer: '42,300', ...fields });
    await pressButton('Save');
    expect(await getLatestFuelEntry(repository)).toMatchObject(expectedAmounts);
  });

  test.each([
    [{ Odometer: '' }, 'Enter the odometer reading'],
    [{ Odometer: '-5' }, 'Enter a number, 0 or more'],
    [{ Odometer: '99999999' }, 'This number is too large'],
    [{ Volume: '' }, 'Enter this, or both price and total'],
    [{ Volume: '0' }, 'Must be more than 0'],
    [{ Price: '3.4.5' }, 'Enter a number, 0 or more'],
    [{ Volume: '', Price: '0.001', Total: '50' }, 'This number is too large'],
  ])('refuses %j at the field', async (fields, expectedMessage) => {
    await openFuelForm();
    await fillFields({ ...VALID_FIELDS, ...fields });
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('reports both required fields of a blank form', async () => {
    await openFuelForm();
    await pressButton('Save');
    expect(screen.getAllByRole('alert')).toHaveLength(2);
  });

  test('refuses a future date', async () => {
    const { adapters } = await openFuelForm();
    adapters.pickDate.mockReturnValue('2026-10-25');
    await pressButton(/^Date/);
    await fillFields(VALID_FIELDS);
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier date');
  });

  test('adds one record on a double tap', async () => {
    const { repository } = await openFuelForm([]);
    await fillFields(VALID_FIELDS);
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();
    expect((await repository.getGarageRecords()).fuelEntries).toHaveLength(1);
  });

  test('keeps the form and its input when the write fails', async () => {
    const { adapters } = await openFuelForm();
    await fillFields(VALID_FIELDS);
    adapters.sqlConnection.failNextWrite();
    await pressButton('Save');
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('42300');
  });

  test('succeeds on a second attempt after a failed write', async () => {
    const { adapters } = await openFuelForm();
    await fillFields(VALID_FIELDS);
    adapters.sqlConnection.failNextWrite();
    await pressButton('Save');
    await pressButton('Save');
    expect(getRecordRowLabels()).toHaveLength(2);
  });

  test('keeps 31 December from Chicago when viewed in Tokyo', async () => {
    const getCurrentTime = () => new Date('2026-12-31T21:30:00-06:00');
    const { relaunchApp } = await renderVehicleHome({}, createFakeAdapters({ getCurrentTime }));
    await addFuelEntry(VALID_FIELDS);
    setTimeZone('Asia/Tokyo');
    await relaunchApp();
    await pressButton(/^Open Blue hatch/);
    expect(screen.getByText('Dec 31 · 42,300 mi')).toBeVisible();
  });
});

describe('an implausible odometer', () => {
  async function saveOdometer(odometerText) {
    const app = await openFuelForm();
    await fillFields({ ...VALID_FIELDS, Odometer: odometerText });
    await pressButton('Save');
    return app;
  }

  test('is reported with the reading that it conflicts with', async () => {
    await saveOdometer('4230');
    expect(screen.getByText('Odometer out of order')).toBeVisible();
    expect(
      screen.getByText('4,230 mi is lower than the 42,000 mi you logged on Oct 17.'),
    ).toBeVisible();
  });

  test('is questioned after a large increase', async () => {
    await saveOdometer('423000');
    expect(screen.getByText('Check the odometer')).toBeVisible();
  });

  test('is not saved after "Fix it"', async () => {
    const { repository } = await saveOdometer('4230');
    await pressButton('Fix it');
    expect(await getLatestFuelEntry(repository)).toEqual(OPENING_ENTRY);
  });

  test('is saved after "Save anyway"', async () => {
    const { repository } = await saveOdometer('4230');
    await pressButton('Save anyway');
    expect(await getLatestFuelEntry(repository)).toMatchObject({ odometer: 4230 });
  });
});

describe('closing', () => {
  test('needs no confirmation without changes', async () => {
    await openFuelForm();
    await pressButton('Close');
    expect(screen.getByText('Garage')).toBeVisible();
  });

  test('keeps the input after "Keep editing"', async () => {
    await openFuelForm();
    await fillFields(VALID_FIELDS);
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Volume')).toHaveDisplayValue('10');
  });

  test('leaves after "Discard"', async () => {
    await openFuelForm();
    await fillFields(VALID_FIELDS);
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.getByText('Garage')).toBeVisible();
  });
});

test.each([
  [{ Volume: '100', Price: '3.459' }, { Volume: '10' }, { pricePerUnit: 3.459, totalCost: 34.59 }],
  [{ Volume: '12.5', Price: '3.20' }, { Price: '3.50' }, { volume: 12.5, totalCost: 43.75 }],
  [{ Volume: '10', Total: '35' }, { Volume: '14' }, { pricePerUnit: 2.5, totalCost: 35 }],
  [{ Price: '3', Total: '300' }, { Total: '30' }, { volume: 10, pricePerUnit: 3 }],
])(
  'saved as %j and edited to %j, the calculated amount follows',
  async (savedFields, editedFields, expectedAmounts) => {
    const { repository } = await renderVehicleHome();
    await addFuelEntry({ Odometer: '42300', ...savedFields });
    await pressButton(/^Fill-up · /);
    await pressButton('Edit');
    await fillFields(editedFields);
    await pressButton('Save');
    expect(await getLatestFuelEntry(repository)).toMatchObject(expectedAmounts);
  },
);

describe('the missed fill-up hint', () => {
  const steadyEntries = [0, 1, 2, 3, 4, 5].map((index) =>
    createFuelEntry({ odometer: 42000 + index * 300 }),
  );

  test('marks the fill-up as missed with one tap', async () => {
    await openFuelForm(steadyEntries);
    await fillFields({ Odometer: '44100', Volume: '10' });
    await pressButton(/60\.0 MPG is far better than usual/);
    expect(screen.getByRole('switch', { name: 'Missed previous fill-up' })).toBeChecked();
  });

  test('does not appear for an ordinary tank', async () => {
    await openFuelForm(steadyEntries);
    await fillFields({ Odometer: '43850', Volume: '10' });
    await advanceTime(1000);
    expect(screen.queryByText(/Did you miss/)).toBeNull();
  });
});

describe('for an electric vehicle', () => {
  beforeEach(async () => {
    await renderApp({
      vehicles: [createVehicle({ fuelUnit: 'kWh' })],
      fuelEntries: [OPENING_ENTRY],
    });
    await pressButton('Charge for Blue hatch');
  });

  test('has no wording of liquid fuel', () => {
    expect(screen.queryByText(/fill-up|tank|pump/i)).toBeNull();
  });

  test('saves a charge with its economy in mi/kWh', async () => {
    await fillFields({ Odometer: '42200', Energy: '50', Price: '0.20' });
    await pressButton('Save');
    expect(getRecordRowLabels()).toContain(
      'Charge · 50.0 kWh, $10.00, Oct 24 · 42,200 mi, 4.0 mi/kWh',
    );
  });
});
