import { METRIC_UNITS, previewImport, US_UNITS } from './previewImport';

const ROWS = ['2024-03-05,42000,40.5,1.5,60.75', '2024-03-25,42600,38,1.6,60.8'];
const CLEAN_TEXT = ['Date,Odometer,Litres,Price per litre,Total', ...ROWS].join('\n');
const EXPECTED_ENTRIES = [
  { date: '2024-03-05', odometer: 42000, volume: 40.5, pricePerUnit: 1.5, totalCost: 60.75 },
  { date: '2024-03-25', odometer: 42600, volume: 38, pricePerUnit: 1.6, totalCost: 60.8 },
];

describe('column matching', () => {
  test.each([
    'Date,Mileage,Gallons,Price,Cost',
    'Fill date,Odo,Gal.,$/gal,Amount',
    'When,Total miles,Gallons filled,Cost per gallon,Total $',
    'timestamp,odometer_km,fuel_amount_l,unit_price,total_price',
    'DATE,ODOMETERREADING,FUELVOLUME,PRICEPERLITER,TOTALCOST',
    'Date,Reading,Qty,Rate,Amount paid',
    'Datum,Kilometerstand,Menge,Literpreis,Gesamtpreis',
    'Date,Kilométrage,Litres,Prix au litre,Prix du plein',
    'Fecha,Km,Litros,€/L,Importe',
    'Data,Hodômetro,Litros,Preço por litro,Valor total',
    'Data,Chilometri,Litri,Prezzo,Importo',
    'Datum,Km-stand,Liters,Literprijs,Bedrag',
    'Data,Przebieg,Ilość,Cena za litr,Kwota',
    'Datum,Mätarställning,Liter,Kr/l,Summa',
    'Дата,Пробег,Литры,Цена,Сумма',
    '日付,走行距離,給油量,単価,金額',
  ])('matches %s', async (header) => {
    const preview = await previewImport([header, ...ROWS], METRIC_UNITS);
    expect(preview.questions).toEqual({});
    expect(preview.fuelEntries).toMatchObject(EXPECTED_ENTRIES);
  });

  test.each([
    [
      'Date,Odometer,Gallons,Price\n2024-03-05,42000,10,3.5',
      'Is “Price” the total cost or the unit price?',
    ],
    ['Date,km,Litres,Cost\n2024-03-05,480,35,60', 'Which column holds the odometer?'],
    ['Date,Odometer,Tanked,Cost\n2024-03-05,42000,35,60', 'Which column holds the volume?'],
    [
      'Date,Odometer,Litres,Cost EUR,Cost USD\n2024-03-05,42000,35,60,66',
      'Which column holds the total cost?',
    ],
  ])('asks about %j', async (text, expectedQuestion) => {
    expect((await previewImport(text)).questions).toEqual({ columns: expectedQuestion });
  });

  test('reads a file without headers once its columns are chosen', async () => {
    const columns = { odometer: 1, volume: 2, totalCost: 4 };
    const { fuelEntries } = await previewImport(ROWS, { ...METRIC_UNITS, columns });
    expect(fuelEntries).toMatchObject(EXPECTED_ENTRIES);
  });

  test('asks for the volume before it reads unnamed costs as services', async () => {
    const { questions } = await previewImport(
      'Date,Odometer,Consumption,Cost\n2024-03-05,42000,35,60',
    );
    expect(questions).toEqual({ columns: 'Which column holds the volume?' });
  });

  test('does not read names under "Filled by" as the full-tank flag', async () => {
    const { fuelEntries } = await previewImport(
      'Date,Odometer,Litres,Filled by\n2024-03-05,42000,35,Ann',
    );
    expect(fuelEntries).toMatchObject([{ fullTank: true }]);
  });

  test('does not read a vehicle name with three numbers as a date', async () => {
    const { vehicle } = await previewImport(
      'Car,Date,Odometer,Litres\n2015 Golf 1.4,2024-03-05,42000,35',
    );
    expect(vehicle.name).toBe('2015 Golf 1.4');
  });

  test.each(['Bike', 'Model', 'Registration', 'Vehicle number'])(
    'imports each value under %s as a vehicle',
    async (header) => {
      const { vehicles } = await previewImport([
        `${header},Date,Odometer,Litres`,
        'CB500,2024-03-05,42000,12',
        'MT07,2024-03-06,9000,11',
      ]);
      expect(vehicles.map(({ vehicle }) => vehicle.name)).toEqual(['CB500', 'MT07']);
    },
  );
});

describe('the same data saved another way', () => {
  test.each([
    ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
    ['semicolons and decimal commas', CLEAN_TEXT.replaceAll(',', ';').replaceAll('.', ',')],
    ['currency signs', CLEAN_TEXT.replace(/,(60\.\d+)/g, ',€ $1')],
    ['day-first dates', CLEAN_TEXT.replace(/2024-03-(\d\d)/g, '$1/03/2024')],
    ['month-first dates', CLEAN_TEXT.replace(/2024-03-(\d\d)/g, '3/$1/24')],
    ['title rows', `\uFEFFFuel log\nExported,2024-04-01\n\n${CLEAN_TEXT}`],
    ['a title like a Drivvo section', `# Service\n${CLEAN_TEXT}`],
    ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n,,,,\n \n')],
    ['mixed line endings', CLEAN_TEXT.replace('\n', '\r').replace('\n', '\r\n')],
  ])('gives the same entries with %s', async (_, text) => {
    const preview = await previewImport(text, METRIC_UNITS);
    expect(preview).toMatchObject({ fuelEntries: EXPECTED_ENTRIES, skippedRows: [] });
  });
});

describe('units and date order', () => {
  test('asks only for the unit that no header names', async () => {
    expect(Object.keys((await previewImport(CLEAN_TEXT)).questions)).toEqual(['distanceUnit']);
  });

  test('converts a row whose cell names another unit', async () => {
    const lines = [
      'Date,Odometer,Fuel',
      '2024-03-05,100,10',
      '2024-03-15,400,37.854 L',
      '2024-03-25,700,9',
    ];
    const { fuelEntries } = await previewImport(lines, US_UNITS);
    expect(fuelEntries[1].volume).toBeCloseTo(10, 3);
  });

  const AMBIGUOUS_TEXT = 'Date,Odometer (km),Litres\n03/04/2024,42000,40';

  test('asks whether 03/04 is March or April', async () => {
    expect((await previewImport(AMBIGUOUS_TEXT)).questions).toEqual({
      dateOrder: 'Does the date 03/04/2024 start with the day or the month?',
    });
  });

  test('applies the answered date order', async () => {
    const { fuelEntries } = await previewImport(AMBIGUOUS_TEXT, { dateOrder: 'mdy' });
    expect(fuelEntries).toMatchObject([{ date: '2024-03-04' }]);
  });
});
