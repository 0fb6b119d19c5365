import { fireEvent, screen, within } from '@testing-library/react-native';

import { openTab, renderVehicleHome } from '../support/appFlows';
import { createFuelEntry, createServiceEntry, createVehicle } from '../support/factories';
import { setTimeZone } from '../support/timeZone';
import { fillFields, pressButton, pressControl } from '../support/userActions';

const METRIC_VEHICLE = createVehicle({ fuelUnit: 'L', distanceUnit: 'km', startOdometer: 0 });

/** Tanks of 30 and 36 MPG, a service in October and one before the last 12 months. */
const HISTORY = {
  fuelEntries: [
    createFuelEntry({ date: '2026-09-01', odometer: 42000 }),
    createFuelEntry({ date: '2026-09-20', odometer: 42300 }),
    createFuelEntry({ date: '2026-10-10', odometer: 42660, note: 'Harbor Road' }),
  ],
  serviceEntries: [
    createServiceEntry({ date: '2024-05-05', odometer: 20000, cost: 500 }),
    createServiceEntry({ date: '2026-10-20', odometer: 43000, cost: 95 }),
  ],
};

const OUTLIER_HISTORY = {
  fuelEntries: [0, 300, 600, 900, 1200, 1800].map((odometer) => createFuelEntry({ odometer })),
};

async function renderStats(records) {
  await renderVehicleHome(records);
  await openTab('Stats');
}

function getCardText(cardTitle, text) {
  return within(screen.getByTestId(cardTitle)).getByText(text);
}

function getEconomyChart() {
  return screen.getByRole('adjustable', { name: /economy/ });
}

describe('with few records', () => {
  test('the empty state leads to the first fill-up', async () => {
    await renderStats();

    await pressButton('Add a fill-up');
    await fillFields({ Odometer: '42100', Volume: '10', Price: '3.5' });
    await pressButton('Save');
    await openTab('Stats');

    expect(getCardText('Total cost', '$35.00')).toBeVisible();
  });

  test('one fill-up has no cost per distance and no economy', async () => {
    await renderStats({ fuelEntries: [createFuelEntry()] });

    expect(getCardText('Cost per mile', '—')).toBeVisible();
    expect(getCardText('Average economy', '—')).toBeVisible();
    expect(getCardText('Fuel economy', /^Log two full fill-ups/)).toBeVisible();
  });

  test('a history that ended years ago points to the all-time totals', async () => {
    await renderStats({ fuelEntries: [createFuelEntry({ date: '2019-03-04' })] });

    expect(screen.getByText(/^No records in the last 12 months/)).toBeVisible();
    expect(getCardText('All time', 'Mar 2019')).toBeVisible();
  });
});

describe('the cards', () => {
  test('cover the last 12 months at first', async () => {
    await renderStats(HISTORY);

    expect(screen.getByRole('heading', { name: 'Last 12 months' })).toBeVisible();
    expect(getCardText('Total cost', '$200.00')).toBeVisible();
    expect(getCardText('Cost per mile', '$0.20')).toBeVisible();
    expect(getCardText('Average economy', '33.0 MPG')).toBeVisible();
    expect(getCardText('Fuel volume', '30.0 gal')).toBeVisible();
    expect(getCardText('Services', '1')).toBeVisible();
  });

  test('cover the last 5 years after a switch to Year', async () => {
    await renderStats(HISTORY);

    await pressControl('radio', 'Year');

    expect(screen.getByRole('heading', { name: 'Last 5 years' })).toBeVisible();
    expect(getCardText('Total cost', '$700.00')).toBeVisible();
  });

  test('narrow to a tapped bar', async () => {
    await renderStats(HISTORY);

    await pressControl('radio', /^October 2026/);

    expect(screen.getByRole('heading', { name: 'October 2026' })).toBeVisible();
    expect(getCardText('Total cost', '$130.00')).toBeVisible();
    expect(getCardText('Average economy', '36.0 MPG')).toBeVisible();
    expect(getCardText('Cost by category', '$35.00')).toBeVisible();
  });

  test.each([
    ['button', 'Show 12 months'],
    ['radio', /^October 2026/],
  ])('cover the whole chart again after a tap on the %s %s', async (role, name) => {
    await renderStats(HISTORY);
    await pressControl('radio', /^October 2026/);

    await pressControl(role, name);

    expect(getCardText('Total cost', '$200.00')).toBeVisible();
  });

  test('do not carry a selected January over to its year', async () => {
    await renderStats(HISTORY);
    await pressControl('radio', /^January 2026/);

    await pressControl('radio', 'Year');

    expect(screen.getByRole('heading', { name: 'Last 5 years' })).toBeVisible();
  });

  test('give 0.27 per km for a year with a cost of 400 over 1500 km', async () => {
    await renderStats({
      vehicles: [METRIC_VEHICLE],
      serviceEntries: [
        createServiceEntry({ date: '2026-01-02', odometer: 0, cost: 40 }),
        createServiceEntry({ date: '2026-01-30', odometer: 1000, cost: 60 }),
        createServiceEntry({ date: '2026-02-20', odometer: 1500, cost: 300 }),
      ],
    });

    await pressControl('radio', 'Year');
    await pressControl('radio', /^2026/);

    expect(getCardText('Cost per km', '$0.27')).toBeVisible();
    expect(getCardText('Cost per km', 'Over 1,500 km')).toBeVisible();
  });
});

describe('costs', () => {
  test('in New York, an entry dated 2026-03-01 is in the March bar', async () => {
    setTimeZone('America/New_York');

    await renderStats({ fuelEntries: [createFuelEntry({ date: '2026-03-01' })] });

    expect(screen.getByRole('radio', { name: 'March 2026: $35.00. Fuel $35.00' })).toBeVisible();
  });

  test('the spoken summary of the chart names its highest bar', async () => {
    await renderStats(HISTORY);

    expect(
      screen.getByLabelText('Cost by month, last 12 months. Highest: October 2026, $130.00'),
    ).toBeVisible();
  });

  test('insurance is under "Other costs" and is not a service', async () => {
    await renderStats({
      serviceEntries: [createServiceEntry({ types: ['insurance'], cost: 400 })],
    });

    expect(screen.getByLabelText('October 2026: $400.00. Other costs $400.00')).toBeVisible();
    expect(getCardText('Services', '0')).toBeVisible();
  });

  test('the legend has no "Other costs" without an expense', async () => {
    await renderStats(HISTORY);

    expect(screen.queryByText('Other costs')).toBeNull();
  });

  test('the smallest of many categories appear on request', async () => {
    const types = ['wash', 'oil', 'tires', 'brakes', 'repair', 'parking', 'insurance'];
    await renderStats({
      serviceEntries: types.map((type, index) =>
        createServiceEntry({ types: [type], cost: index + 1 }),
      ),
    });
    expect(screen.queryByText('Wash')).toBeNull();

    await pressButton('Show all 7 categories');

    expect(getCardText('Cost by category', 'Wash')).toBeVisible();
  });
});

describe('economy', () => {
  test('the chart has a spoken summary', async () => {
    await renderStats(HISTORY);

    expect(getEconomyChart()).toHaveAccessibleName(
      'Fuel economy, last 12 months. Average 33.0 MPG, lowest 30.0, highest 36.0',
    );
  });

  test.each([
    ['decrement', 'Sep 20: 30.0 MPG'],
    ['increment', 'Oct 10: 36.0 MPG'],
  ])('a screen reader’s %s from the last point reads "%s"', async (actionName, text) => {
    await renderStats(HISTORY);

    fireEvent(getEconomyChart(), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(getEconomyChart()).toHaveAccessibilityValue({ text });
  });

  test('the notice about an outlier opens its fill-up', async () => {
    await renderStats(OUTLIER_HISTORY);

    await pressButton('1 unusual fill-up left out. Check it');

    expect(screen.getByText('1,800 mi')).toBeVisible();
  });

  test('the best tank opens its fill-up', async () => {
    await renderStats(HISTORY);

    await pressButton('Best tank, Oct 10, 2026, 36.0 MPG');

    expect(screen.getByText('Harbor Road')).toBeVisible();
  });

  test('in L/100km the best tank has the lowest value', async () => {
    await renderStats({ ...HISTORY, vehicles: [METRIC_VEHICLE] });

    expect(screen.getByRole('button', { name: /^Best tank, .*, 2.8 L\/100km/ })).toBeVisible();
    expect(screen.getByRole('button', { name: /^Worst tank, .*, 3.3 L\/100km/ })).toBeVisible();
  });
});

describe('an electric car', () => {
  const vehicles = [createVehicle({ fuelUnit: 'kWh', distanceUnit: 'km' })];

  test('has its chart in kWh/100km', async () => {
    await renderStats({ ...HISTORY, vehicles });

    expect(getEconomyChart()).toHaveAccessibilityValue({ text: 'Oct 10: 2.8 kWh/100km' });
  });

  test('has charges in place of fuel, tanks and fill-ups', async () => {
    await renderStats({ ...HISTORY, vehicles });

    expect(getCardText('Energy charged', '3 charges')).toBeVisible();
    expect(screen.queryAllByText(/fuel|tank|fill-up/i)).toHaveLength(0);
  });
});
