import { screen } from '@testing-library/react-native';

import { getRecordRowLabels, renderVehicleHome } from '../support/appFlows';
import { createServiceEntry } from '../support/factories';
import { fillFields, pressButton, pressControl } from '../support/userActions';

async function openServiceForm(typeLabels, records) {
  const app = await renderVehicleHome(records);
  await pressButton('Service');
  for (const label of typeLabels) await pressControl('checkbox', label);
  return app;
}

test('fills the title in from the types', async () => {
  await openServiceForm(['Oil', 'Tires']);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Oil and tires');
});

test('keeps a typed title when the types change', async () => {
  await openServiceForm(['Oil']);
  await fillFields({ Title: '60k service' });
  await pressControl('checkbox', 'Brakes');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('60k service');
});

test('stores every field', async () => {
  const { repository } = await openServiceForm(['Repair']);
  await fillFields({ Odometer: '42100', Cost: '1,250', Shop: ' Main St ', Notes: 'One\nTwo' });
  await pressButton('Save');
  expect((await repository.getGarageRecords()).serviceEntries).toMatchObject([
    {
      types: ['repair'],
      title: 'Repair',
      odometer: 42100,
      cost: 1250,
      shop: 'Main St',
      notes: 'One\nTwo',
    },
  ]);
});

test('requires a type', async () => {
  await openServiceForm([]);
  await pressButton('Save');
  expect(screen.getByText('Choose at least one type')).toBeVisible();
});

test('requires the odometer for a service', async () => {
  await openServiceForm(['Oil', 'Parking']);
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter the odometer reading');
});

test('saves an expense without an odometer', async () => {
  await openServiceForm(['Insurance']);
  await fillFields({ Cost: '640' });
  await pressButton('Save');
  expect(getRecordRowLabels()).toEqual(['Insurance, $640.00, Oct 24']);
});

test.each([
  ['no odometer', { odometer: null }],
  ['a future date', { date: '2026-12-01' }],
])('edits an imported service that has %s', async (_description, overrides) => {
  await renderVehicleHome({ serviceEntries: [createServiceEntry(overrides)] });
  await pressButton(/^Oil and filter/);
  await pressButton('Edit');
  await fillFields({ Cost: '95' });
  await pressButton('Save');
  expect(screen.getByText('$95.00')).toBeVisible();
});

test('fills the shop from a recent one', async () => {
  await openServiceForm([], { serviceEntries: [createServiceEntry({ shop: 'Quick Lube' })] });
  await pressButton('Quick Lube');
  expect(screen.getByLabelText('Shop')).toHaveDisplayValue('Quick Lube');
});

test.each([
  ['Title', 60],
  ['Notes', 2000],
])('limits %s to %d characters', async (label, maxLength) => {
  await openServiceForm(['Insurance']);
  await fillFields({ [label]: 'x'.repeat(maxLength + 1) });
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(`Use at most ${maxLength} characters`);
});

test('warns about an odometer below that of an earlier service', async () => {
  await openServiceForm(['Oil'], { serviceEntries: [createServiceEntry({ date: '2026-10-01' })] });
  await fillFields({ Odometer: '41999' });
  await pressButton('Save');
  expect(screen.getByText('Odometer out of order')).toBeVisible();
});
