import { screen } from '@testing-library/react-native';

import { addFuelEntry, renderVehicleHome } from '../support/appFlows';
import { fillFields, pressButton, pressControl } from '../support/userActions';

async function addTwoFullTanks() {
  await renderVehicleHome();
  await addFuelEntry({ Odometer: '42000', Volume: '10' });
  await addFuelEntry({ Odometer: '42300', Volume: '10' });
}

function getFuelRow(odometerText) {
  return screen.getByRole('button', { name: new RegExp(`^Fill-up.*${odometerText}`) });
}

test('check 3: the second full fill-up shows 30.0 MPG', async () => {
  await addTwoFullTanks();

  expect(getFuelRow('42,300 mi')).toHaveTextContent(/30\.0 MPG$/);
});

test('check 3: switching the display to L/100km shows 7.8', async () => {
  await addTwoFullTanks();

  await pressButton('Back');
  await pressButton('Settings');
  await pressButton(/^Economy/);
  await pressControl('radio', 'L/100km');
  await pressButton('Back');
  await pressButton('Open Blue hatch');

  expect(getFuelRow('42,300 mi')).toHaveTextContent(/7\.8 L\/100km$/);
});

test('check 4: a fill-up marked as missed shows no economy', async () => {
  await addTwoFullTanks();

  await pressButton('Fill-up');
  await fillFields({ Odometer: '42600', Volume: '10' });
  await pressControl('switch', 'Missed previous fill-up');
  await pressButton('Save');

  expect(getFuelRow('42,600 mi')).toHaveTextContent(/—$/);
});

test('check 5: 12.5 gal at 3.20 shows a total of 40.00', async () => {
  await renderVehicleHome();

  await pressButton('Fill-up');
  await fillFields({ Volume: '12.5', Price: '3.20' });

  expect(screen.getByLabelText('Total')).toHaveDisplayValue('40.00');
});
