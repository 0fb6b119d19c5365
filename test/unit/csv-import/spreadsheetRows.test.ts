import { METRIC_UNITS, previewImport } from './previewImport';

test('tells services from fill-ups in one table', async () => {
  const preview = await previewImport([
    'Date,Odometer,Type,Gallons,Cost,Notes',
    '2024-03-05,42000,Fuel,10,35,',
    '2024-03-06,42010,Parking brake,,90,Cable',
  ]);
  expect(preview).toMatchObject({
    fuelEntries: [{ totalCost: 35 }],
    serviceEntries: [{ types: ['brakes'], title: 'Parking brake', cost: 90, notes: 'Cable' }],
  });
});

test('reads a row without fuel as a service when its note names one', async () => {
  const { serviceEntries } = await previewImport([
    'Date,Odometer,Gallons,Cost,Notes',
    '2024-03-05,42000,10,35,',
    '2024-03-06,42010,,45,Oil change',
  ]);
  expect(serviceEntries).toMatchObject([{ types: ['oil'], title: 'Oil change', cost: 45 }]);
});

test.each([
  ['Oil change', 'serviceEntries'],
  ['Diesel oil', 'fuelEntries'],
])('adds a quantity in the category %s to %s', async (category, listName) => {
  const preview = await previewImport([
    'Date,Odometer,Type,Quantity,Cost',
    `2024-03-05,42000,${category},4.5,35`,
  ]);
  expect(preview[listName]).toHaveLength(1);
});

test('leaves out AdBlue', async () => {
  const { skippedRows } = await previewImport(
    'Date,Odometer,Type,Litres\n2024-03-05,42000,AdBlue,10',
  );
  expect(skippedRows).toEqual([[2, 'Fuel for a second tank is not imported.']]);
});

test.each([
  ['Service,Price', '90'],
  ['Notes,Cost', '90'],
  ['Item,Qty,Cost', '1,90'],
  ['Work done,Parts,Labour,Total', '60,30,90'],
])('reads a service log with %s without a question', async (headers, numbers) => {
  const lines = [`Date,Odometer,${headers}`, `2024-03-05,42000,Spark plugs,${numbers}`];
  const { questions, serviceEntries } = await previewImport(lines, METRIC_UNITS);
  expect(questions).toEqual({});
  expect(serviceEntries).toMatchObject([{ title: 'Spark plugs', cost: 90 }]);
});

test('reads a column of service costs, also beside a fill-up', async () => {
  const preview = await previewImport([
    'Date,Odometer,Gallons,Fuel cost,Maintenance,Maintenance cost',
    '2024-03-05,42000,10,35,Wash,8',
    '2024-03-06,42010,,,Brakes,200',
  ]);
  expect(preview).toMatchObject({
    fuelEntries: [{ totalCost: 35 }],
    serviceEntries: [
      { title: 'Wash', cost: 8 },
      { title: 'Brakes', cost: 200 },
    ],
  });
});

test('leaves out the vehicles after the first 100', async () => {
  const rows = Array.from({ length: 101 }, (_, index) => `Van ${index},2024-03-05,42000,35`);
  const { skippedRows } = await previewImport(['Vehicle,Date,Odometer,Litres', ...rows]);
  expect(skippedRows).toEqual([[102, 'The file is over the limit of 100 vehicles.']]);
});

test('keeps the whole of a long title in the notes', async () => {
  const title = 'Replaced the thermostat, '.repeat(4).trim();
  const { serviceEntries } = await previewImport(`Date,Work done,Cost\n2024-03-05,"${title}",90`);
  expect(serviceEntries).toMatchObject([{ title: `${title.slice(0, 59)}…`, notes: title }]);
});

test.each([
  ['Total,,80,120', 'The date “Total” could not be read.'],
  ['2024-03-09,,40,60', 'The odometer is missing.'],
  ['2024-03-09,42500,,60', 'The volume is missing.'],
  ['2024-03-09,42500,,', 'The row has no volume or cost.'],
  ['2024-03-09,42500,lots,60', 'The volume “lots” is not a number.'],
  ['2024-03-09,42500,40,-60', 'The total cost “-60” is negative.'],
  ['2024-03-09,42500000,40,60', 'The odometer is out of range.'],
  ['2024-03-09,42,500,40,60', 'The row has more values than there are headers.'],
])('lists %s with its line and reason', async (line, expectedReason) => {
  const { skippedRows } = await previewImport([
    'Date,Odometer,Litres,Cost',
    '2024-03-05,42000,40,60',
    line,
  ]);
  expect(skippedRows).toEqual([[3, expectedReason]]);
});

const GAP_ROWS = ['2024-03-01,1000,40', '2024-03-10,,40', '2024-03-20,2000,40'];

test.each([
  ['oldest', GAP_ROWS],
  ['newest', [...GAP_ROWS].reverse()],
])('flags the fill-up after one that is left out, %s first', async (_, rows) => {
  const { fuelEntries } = await previewImport(['Date,Odometer,Litres', ...rows]);
  expect(fuelEntries.map((entry) => entry.missedPrevious)).toEqual([false, true]);
});
