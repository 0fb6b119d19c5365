import { screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../fakes/fakeAdapters';
import { addFuelEntry, getRecordRowLabels, renderVehicleHome } from '../support/appFlows';
import { createFuelEntry, US_REGION } from '../support/factories';
import { pressButton } from '../support/userActions';

async function saveWithPrice(priceText) {
  await renderVehicleHome({ fuelEntries: [createFuelEntry({ pricePerUnit: 3.5 })] });
  await addFuelEntry({ Odometer: '42300', Volume: '10', Price: priceText });
}

test('questions a price with a misplaced decimal point', async () => {
  await saveWithPrice('34.59');
  expect(screen.getByText(/^10\.0 gal at \$34\.590 \/ gal comes to \$345\.90/)).toBeVisible();
});

test('saves a questioned price after confirmation', async () => {
  await saveWithPrice('34.59');
  await pressButton('Save anyway');
  expect(getRecordRowLabels()).toHaveLength(2);
});

test('does not question a price that has doubled', async () => {
  await saveWithPrice('7');
  expect(getRecordRowLabels()).toHaveLength(2);
});

test('questions a first price that is typed in pence', async () => {
  await renderVehicleHome(
    {},
    createFakeAdapters({ region: { ...US_REGION, currencySymbol: '£' } }),
  );
  await addFuelEntry({ Odometer: '42300', Volume: '45', Price: '145.9' });
  expect(screen.getByText('Check the price')).toBeVisible();
});
