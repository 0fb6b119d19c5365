import { screen } from '@testing-library/react-native';

import { addFuelEntry, getRecordRowLabels, renderVehicleHome } from '../support/appFlows';
import { createFuelEntry, createPhoto, createServiceEntry } from '../support/factories';
import { fillFields, pressButton, pressControl } from '../support/userActions';

const RECORDS = {
  fuelEntries: [createFuelEntry({ date: '2026-08-03', note: 'Café Corner' })],
  serviceEntries: [
    createServiceEntry({ date: '2026-07-01', types: ['oil', 'tires'], title: 'Summer service' }),
    createServiceEntry({ date: '2026-08-20', types: ['wash'], title: 'Wash', shop: 'Cafe Wash' }),
  ],
};

function getRowTitles() {
  return getRecordRowLabels().map((label) => label.split(',')[0]);
}

async function searchLog(query) {
  await pressButton('Search');
  await fillFields({ 'Search records': query });
}

describe('the list', () => {
  test('shows the newest record first', async () => {
    await renderVehicleHome(RECORDS);
    expect(getRowTitles()).toEqual(['Wash', 'Fill-up · 10.0 gal', 'Summer service']);
  });

  test('heads a month with its total', async () => {
    await renderVehicleHome(RECORDS);
    expect(screen.getByText('August 2026')).toBeVisible();
    expect(screen.getByText('$115.00')).toBeVisible();
  });

  test('mounts a bounded number of rows', async () => {
    await renderVehicleHome({ fuelEntries: Array.from({ length: 2000 }, () => createFuelEntry()) });
    expect(getRecordRowLabels().length).toBeGreaterThan(0);
    expect(getRecordRowLabels().length).toBeLessThan(50);
  });

  test('keeps the value of an outlier and asks to check it', async () => {
    const odometers = [0, 300, 600, 900, 1200, 1800];
    await renderVehicleHome({
      fuelEntries: odometers.map((odometer) => createFuelEntry({ odometer })),
    });
    expect(getRecordRowLabels()[0]).toMatch(/60\.0 MPG, Check this fill-up$/);
  });
});

describe('chips', () => {
  test.each([
    ['Fuel', 'Fill-up · 10.0 gal'],
    ['Oil', 'Summer service'],
    ['Tires', 'Summer service'],
  ])('%s shows only "%s"', async (chipLabel, expectedTitle) => {
    await renderVehicleHome(RECORDS);
    await pressControl('radio', chipLabel);
    expect(getRowTitles()).toEqual([expectedTitle]);
  });

  test('lists a used expense type after the fixed chips', async () => {
    await renderVehicleHome({ serviceEntries: [createServiceEntry({ types: ['parking'] })] });
    const labels = screen.getAllByRole('radio').map((chip) => chip.props.accessibilityLabel);
    expect(labels.join(' ')).toBe('All Fuel Oil Tires Brakes Wash Inspection Repair Other Parking');
  });

  test('returns to All after a save, so that the new record is listed', async () => {
    await renderVehicleHome(RECORDS);
    await pressControl('radio', 'Oil');
    await addFuelEntry({ Odometer: '42300', Volume: '7' });
    expect(getRowTitles()).toContain('Fill-up · 7.0 gal');
  });
});

describe('search', () => {
  test('ignores case and accents', async () => {
    await renderVehicleHome(RECORDS);
    await searchLog('CAFÉ');
    expect(getRowTitles()).toEqual(['Wash', 'Fill-up · 10.0 gal']);
  });

  test('combines with the selected chip', async () => {
    await renderVehicleHome(RECORDS);
    await searchLog('cafe');
    await pressControl('radio', 'Wash');
    expect(getRowTitles()).toEqual(['Wash']);
  });

  test('offers all records when nothing matches', async () => {
    await renderVehicleHome(RECORDS);
    await searchLog('battery');
    await pressButton('Show all records');
    expect(getRowTitles()).toHaveLength(3);
  });
});

describe('Record Detail', () => {
  test.each([
    ['Fill-up ·', ['$35.00', '42,000 mi', '10.0 gal', '$3.500 / gal', 'Full', 'Harbor Road']],
    ['Oil and filter', ['$80.00', '42,000 mi', 'Oil and filter', 'Oil', 'Northside', '0W-20']],
  ])('shows every field of "%s"', async (rowTitle, expectedTexts) => {
    await renderVehicleHome({
      fuelEntries: [createFuelEntry({ note: 'Harbor Road' })],
      serviceEntries: [createServiceEntry({ shop: 'Northside', notes: '0W-20' })],
    });
    await pressButton(new RegExp(`^${rowTitle}`));
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeVisible();
  });

  test.each([
    [{}, '300 mi on 10.0 gal since the full tank on Oct 11'],
    [{ fullTank: false }, 'A partial fill-up counts toward the next full tank.'],
    [{ missedPrevious: true }, 'A fill-up was missed. Economy resumes with the next full tank.'],
    [{ odometer: 42000 }, 'The odometer has not gone up since the previous full tank.'],
  ])('explains the economy of a fill-up with %j', async (overrides, expectedText) => {
    const fuelEntries = [
      createFuelEntry({ date: '2026-10-11' }),
      createFuelEntry({ odometer: 42300, ...overrides }),
    ];
    await renderVehicleHome({ fuelEntries });
    await pressButton(/^Fill-up.*Oct 24/);
    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('a fill-up that has the id of a service, as a backup allows', () => {
  const records = {
    fuelEntries: [createFuelEntry({ id: '1' })],
    serviceEntries: [createServiceEntry({ id: '1' })],
    photos: [createPhoto({ ownerType: 'service', ownerId: '1' })],
  };

  test('opens its own Record Detail', async () => {
    await renderVehicleHome(records);

    await pressButton(/^Fill-up ·/);

    expect(screen.getByRole('button', { name: 'Delete fill-up' })).toBeVisible();
  });

  test('does not show the photos of the service', async () => {
    await renderVehicleHome(records);

    expect(screen.getByRole('button', { name: /^Fill-up ·/ })).not.toHaveAccessibleName(/photo/);
  });
});
