import { METRIC_UNITS, previewImport } from './previewImport';

const DATES = ['2024-01-05', '2024-01-25', '2024-02-14', '2024-03-03', '2024-03-21'];
const ODOMETERS = [42000, 42600, 43150, 43800, 44390];
const VOLUMES = [40, 38, 35, 42, 30];
const PRICES = [1.5, 1.6, 1.4, 1.5, 1.7];
const TOTALS = [60, 60.8, 49, 63, 51];
const PRICES_IN_PENCE = [150, 160, 140, 150, 170];
const RUNNING_TOTALS = [60, 120.8, 169.8, 232.8, 283.8];
const EXPECTED_ENTRIES = VOLUMES.map((volume, index) => ({ volume, totalCost: TOTALS[index] }));

/** `valuesByHeader` follows, or replaces, the Date and Reading columns. */
function buildLines(valuesByHeader) {
  const columns = { Date: DATES, Reading: ODOMETERS, ...valuesByHeader };
  const rows = DATES.map((_, index) => Object.values(columns).map((values) => values[index]));
  return [Object.keys(columns), ...rows].map((cells) => cells.join(','));
}

test.each([
  ['a unit price under "Cost"', { Litres: VOLUMES, Cost: PRICES, Amount: TOTALS }],
  ['a total under an unknown header', { Litres: VOLUMES, Price: PRICES, Sale: TOTALS }],
  ['money under "Amount"', { 'Price/L': PRICES, Amount: TOTALS.map((total) => `$${total}`) }],
  ['octane under "Fuel"', { Fuel: [95, 95, 98, 95, 95], Amount: VOLUMES, Cost: TOTALS }],
  [
    'a grade under "Fuel type"',
    { 'Fuel type': DATES.map(() => 'E10'), 'Price/L': PRICES, Cost: TOTALS },
  ],
  ['row numbers under "Fill-up"', { 'Fill-up': [1, 2, 3, 4, 5], Amount: VOLUMES, Cost: TOTALS }],
  ['a unit price in pence', { Litres: VOLUMES, PPL: PRICES_IN_PENCE }],
  ['a total in cents', { Litres: VOLUMES, costCents: [6000, 6080, 4900, 6300, 5100] }],
])('reads %s without a question', async (_, valuesByHeader) => {
  const { questions, fuelEntries } = await previewImport(buildLines(valuesByHeader), METRIC_UNITS);
  expect(questions).toEqual({});
  expect(fuelEntries).toMatchObject(EXPECTED_ENTRIES);
});

test.each([
  ['mi', 1.5],
  ['km', 150],
])(
  'with distances in %s reads an unmarked unit price of 150 as %d',
  async (distanceUnit, expectedPrice) => {
    const lines = buildLines({ Litres: VOLUMES, 'Price per litre': PRICES_IN_PENCE });
    const { fuelEntries } = await previewImport(lines, { distanceUnit });
    expect(fuelEntries[0].pricePerUnit).toBe(expectedPrice);
  },
);

test('prefers the cost of each row to a running total', async () => {
  const lines = buildLines({ Litres: VOLUMES, Cost: TOTALS, 'Total cost': RUNNING_TOTALS });
  expect((await previewImport(lines)).fuelEntries).toMatchObject(EXPECTED_ENTRIES);
});

test('asks when the only total is a running total', async () => {
  const lines = buildLines({ Litres: VOLUMES, Price: TOTALS, Total: RUNNING_TOTALS });
  expect((await previewImport(lines)).questions).toEqual({
    columns: 'Which column holds the total cost?',
  });
});

test('asks when "Odometer" holds trip distances', async () => {
  const lines = buildLines({ Reading: [], Odometer: [500, 600, 550, 650, 590], Litres: VOLUMES });
  expect((await previewImport(lines)).questions).toEqual({
    columns: 'Which column holds the odometer?',
  });
});

test("asks about unknown amounts beside LubeLogger's headers", async () => {
  const { questions } = await previewImport(
    'Date,Odometer,Description,Tanked,Cost\n2024-03-05,42000,Shell,40.5,60',
  );
  expect(questions).toEqual({ columns: 'Which column holds the volume?' });
});

test('matches columns without the unused rows of a template', async () => {
  const lines = [...buildLines({ Litres: VOLUMES, Cost: TOTALS }), ...Array(20).fill(',0,0,0')];
  expect((await previewImport(lines)).fuelEntries).toMatchObject(EXPECTED_ENTRIES);
});
