import { METRIC_UNITS, previewImport, US_UNITS } from './previewImport';
import { createZipArchive } from '../../support/zipArchives';

describe('Fuelio', () => {
  function buildFuelioLines({ name = 'Wagon', fuelUnit = 0, logRows = [], costRows = [] }) {
    return [
      '"## Vehicle"',
      'Name,DistUnit,FuelUnit,ImportCSVDateFormat,Plate,Make,Year,FuelUnitTank2',
      `${name},1,${fuelUnit},dd.MM.yyyy,XY 123,Skoda,2016,0`,
      '"## Log"',
      'Data,Odo (mi),Fuel,Full,Price (optional),City (optional),Missed,TankNumber,VolumePrice',
      ...logRows,
      '"## CostCategories"',
      'CostTypeID,Name',
      '7,Dálnice',
      '"## Costs"',
      'CostTitle,Date,Odo,CostTypeID,Notes,Cost,isTemplate,isIncome',
      ...costRows,
    ];
  }
  const FIRST_TANK_ROW = '03.04.2024,1000,10,2,60,Leeds,1,1,6';
  const SECOND_TANK_ROW = '05.04.2024,1200,30,1,45,,0,2,1.5';

  test('reads the vehicle', async () => {
    const { vehicle } = await previewImport(buildFuelioLines({ logRows: [FIRST_TANK_ROW] }));
    expect(vehicle).toMatchObject({
      name: 'Wagon',
      make: 'Skoda',
      year: 2016,
      plate: 'XY 123',
      distanceUnit: 'mi',
      fuelUnit: 'L',
      startOdometer: 1000,
    });
  });

  test('reads a fill-up without a question', async () => {
    const preview = await previewImport(buildFuelioLines({ logRows: [FIRST_TANK_ROW] }));
    expect(preview.questions).toEqual({});
    expect(preview.fuelEntries).toMatchObject([
      {
        date: '2024-04-03',
        volume: 10,
        totalCost: 60,
        fullTank: false,
        missedPrevious: true,
        note: 'Leeds',
      },
    ]);
  });

  test('converts UK gallons to litres', async () => {
    const lines = buildFuelioLines({ fuelUnit: 2, logRows: [FIRST_TANK_ROW] });
    const { fuelEntries } = await previewImport(lines);
    expect(fuelEntries).toMatchObject([{ volume: 45.4609, pricePerUnit: 1.319815, totalCost: 60 }]);
  });

  test.each([
    [0, 10],
    [4, 30],
  ])('with FuelUnit %i imports only the tank with the volume %i', async (fuelUnit, volume) => {
    const preview = await previewImport(
      buildFuelioLines({ fuelUnit, logRows: [FIRST_TANK_ROW, SECOND_TANK_ROW] }),
    );
    expect(preview.fuelEntries).toMatchObject([{ volume }]);
    expect(preview.skippedRows).toHaveLength(1);
  });

  test('reads the volume under a header that is only its unit', async () => {
    const preview = await previewImport([
      '## Log',
      'Data,Odo (km),kWh,Full',
      '2024-04-03,1000,41.5,1',
    ]);
    expect(preview).toMatchObject({
      vehicle: { fuelUnit: 'kWh' },
      fuelEntries: [{ volume: 41.5 }],
    });
  });

  test('maps a translated category by its id and keeps its name', async () => {
    const { serviceEntries } = await previewImport(
      buildFuelioLines({ costRows: ['D1,20.04.2024,0,7,,12,0,0'] }),
    );
    expect(serviceEntries).toMatchObject([
      { types: ['parking'], title: 'D1', notes: 'Dálnice', odometer: null, cost: 12 },
    ]);
  });

  test('leaves out income, templates and reminders', async () => {
    const costRows = [
      'A,20.04.2024,0,1,,9,0,1',
      'B,20.04.2024,0,1,,9,1,0',
      'C,20.04.2024,0,1,,0.0,0,0',
    ];
    const { skippedRows } = await previewImport(buildFuelioLines({ costRows }));
    expect(skippedRows).toEqual([
      [11, 'Income and refunds are not imported.'],
      [12, 'Templates are not imported.'],
      [13, 'Reminders are not imported.'],
    ]);
  });

  test('imports each vehicle of a ZIP backup', async () => {
    const archive = await createZipArchive({
      'vehicle-1.csv': buildFuelioLines({ logRows: [FIRST_TANK_ROW] }).join('\n'),
      'vehicle-2.csv': buildFuelioLines({ name: 'Van', logRows: [FIRST_TANK_ROW] }).join('\n'),
      'pictures.data': 'not text',
    });
    const { vehicles } = await previewImport(archive);
    expect(vehicles.map(({ vehicle }) => vehicle.name)).toEqual(['Wagon', 'Van']);
  });
});

describe('Fuelly', () => {
  const FUEL_UP_LINES = [
    'car_name, model, odometer, km, litres, price, fuelup_date, missed_fuelup, partial_fuelup',
    'Red,Kia Rio,5400,400,25,1.599,2024-02-10,0,1',
    'Grey,Kia Ceed,900,0,30,0,2024-02-01,0,0',
  ];

  test('multiplies the unit price, and takes the units from the headers', async () => {
    const { vehicle, fuelEntries } = await previewImport(FUEL_UP_LINES);
    expect(vehicle).toMatchObject(METRIC_UNITS);
    expect(fuelEntries[0]).toMatchObject({ odometer: 5400, totalCost: 39.98, fullTank: false });
  });

  test('imports each car name as a vehicle', async () => {
    const { vehicles } = await previewImport(FUEL_UP_LINES);
    expect(vehicles.map(({ vehicle }) => vehicle.name)).toEqual(['Red', 'Grey']);
  });

  test('reads services and leaves out the purchase', async () => {
    const preview = await previewImport([
      'car_name, odometer, price, service_date, service_type, sub_service_types',
      'Red,5000,70,2024-02-10,service,"engine_oil,tire_rotation"',
      'Red,10,9000,2023-01-10,bought,',
    ]);
    expect(preview.serviceEntries).toMatchObject([
      { types: ['oil', 'tires'], title: 'Engine oil, tire rotation', cost: 70 },
    ]);
    expect(preview.skippedRows).toEqual([[3, 'Purchases and sales are not imported.']]);
  });

  test('asks only for the distance unit of the iOS export', async () => {
    const { questions } = await previewImport([
      'Type,Date,Odometer,Filled Up,Liters,Total Cost',
      'Gas,2024-02-10,5400,Full,25,$40.00',
    ]);
    expect(Object.keys(questions)).toEqual(['distanceUnit']);
  });

  test('reads both kinds of row from the iOS export', async () => {
    const preview = await previewImport(
      [
        'Type,Date,Vehicle,Odometer,Filled Up,Cost/Gallon,Gallons,Total Cost,Total Cost,Services',
        'Gas,2024-02-10,Red,20300,Partial,$3.000,5.000,$15.00,$15.00,',
        'Service,2024-02-01,Red,"20,000",,$0.000,0.000,$40.00,$40.00,Car Wash',
      ],
      US_UNITS,
    );
    expect(preview).toMatchObject({
      format: 'fuelly-ios',
      fuelEntries: [{ volume: 5, totalCost: 15, fullTank: false }],
      serviceEntries: [{ odometer: 20000, types: ['wash'], cost: 40 }],
    });
  });
});

describe('Drivvo', () => {
  const FUEL_HEADER =
    '"Odômetro (km)","Data","Combustível","Preço / L","Valor total","Volume","Completou","Segundo","Preço / L","Valor total","Volume","Completou" 2,"Posto de combustível","Observação"';

  test('reads a translated export without a question', async () => {
    const preview = await previewImport([
      '##Refuelling',
      FUEL_HEADER,
      '"800.0","2024-05-02 08:00:00","Etanol","4","120","30","Não","","0","0","0","Não","Posto Sul","Viagem"',
      '##Service',
      '"Odômetro (km)","Data","Valor total","Tipo de serviço","Local do serviço","Observação"',
      '"900","2024-05-09 08:00:00","210","Troca de Óleo","Oficina Lima","5W-30"',
    ]);
    expect(preview.questions).toEqual({});
    expect(preview).toMatchObject({
      fuelEntries: [
        { odometer: 800, volume: 30, totalCost: 120, fullTank: false, note: 'Posto Sul · Viagem' },
      ],
      serviceEntries: [
        { types: ['oil'], title: 'Troca de Óleo', shop: 'Oficina Lima', notes: '5W-30' },
      ],
    });
  });

  test('learns the word for "no" from the unused second fuel', async () => {
    const { fuelEntries } = await previewImport([
      '##Refuelling',
      FUEL_HEADER,
      '800,2024-05-02,Xăng,4,120,30,Không,,0,0,0,Không',
      '990,2024-05-09,Xăng,4,120,30,Có,,0,0,0,Không',
    ]);
    expect(fuelEntries.map((entry) => entry.fullTank)).toEqual([false, true]);
  });

  test('reports gas, a second fuel and other sections', async () => {
    const { skippedRows } = await previewImport([
      '##Refuelling',
      FUEL_HEADER,
      '800,2024-05-02,GNV,4,48,12,Sim,,0,0,0,Não',
      '990,2024-05-09,Gasolina,4,120,30,Sim,GNV,4,48,12,Sim',
      '##Income',
      'Odômetro (km),Data,Valor',
      '1000,2024-05-10,75',
    ]);
    expect(skippedRows).toEqual([
      [3, 'Fuel in kg or m³ is not imported.'],
      [4, 'Fuel for a second tank is not imported.'],
      [7, 'The section “Income” is not imported.'],
    ]);
  });

  test('reads the web layout and asks for its fuel unit', async () => {
    const preview = await previewImport(
      [
        '#Refueling',
        '"Vehicle Name","Odometer (km)","Date","Fuel",  "Price / gal","Total cost","Volume","Full"',
        '"%u0160koda Caf%E9","800","2024-05-02 08:00","Diesel","1.5","45","30","Yes"',
      ],
      { distanceUnit: 'km' },
    );
    expect(Object.keys(preview.questions)).toEqual(['fuelUnit']);
    expect(preview).toMatchObject({
      vehicle: { name: 'Škoda Café' },
      fuelEntries: [{ volume: 30 }],
    });
  });
});

describe('Spritmonitor', () => {
  const FUELING_LINES = [
    'Date;Odometer;Trip;Quantity;Total price;Currency;Type;Fuel;Note',
    '09.02.2024;1900,00;400,00;5,00;8,00;"EUR";1;21;""',
    '08.02.2024;1500,00;200,00;30,00;55,50;"CHF";1;1;""',
    '05.02.2024;1300,00;300,00;10,00;17,00;"EUR";2;1;""',
    '01.02.2024;1000,00;;40,00;68,00;"EUR";3;1;""',
  ];

  test('reads day-first dates and the fill-up types, without AdBlue', async () => {
    const preview = await previewImport(FUELING_LINES, METRIC_UNITS);
    expect(preview.questions).toEqual({});
    expect(preview.fuelEntries).toMatchObject([
      { date: '2024-02-01', fullTank: true, missedPrevious: true },
      { date: '2024-02-05', fullTank: false, missedPrevious: false },
      { date: '2024-02-08', fullTank: true, missedPrevious: false },
    ]);
  });

  test('names a foreign currency in the note', async () => {
    const { fuelEntries } = await previewImport(FUELING_LINES, METRIC_UNITS);
    expect(fuelEntries.map((entry) => entry.note)).toEqual([null, null, 'Paid in CHF']);
  });

  test('reads the costs file without the purchase', async () => {
    const { serviceEntries } = await previewImport([
      'Date;Odometer;Cost type;Total price;Currency;Note',
      '03.02.2024;;Parking tax;4,50;"EUR";"Airport"',
      '01.02.2024;;Purchase price;9000,00;"EUR";""',
    ]);
    expect(serviceEntries).toMatchObject([{ types: ['parking'], cost: 4.5, notes: 'Airport' }]);
  });
});

describe('Road Trip', () => {
  test.each([
    ['FUEL RECORDS', 'MAINTENANCE RECORDS', 'ROAD TRIPS', 'VEHICLE'],
    ['Kraftstoff', 'Wartung', 'Touren', 'Automobil'],
  ])('reads the sections from %s on', async (fuelTitle, serviceTitle, tripTitle, vehicleTitle) => {
    const preview = await previewImport([
      'ROAD TRIP CSV ";,"',
      'Version;Language',
      '1500;xx',
      fuelTitle,
      'a (km);b;c;d;e;f;g;h;i;j;k;l;m;n;o',
      '700;;"2024-2-1 8:00";20,5;L;2;41;Partial;;"One\n\nTwo";;;;;Reset',
      serviceTitle,
      'a;b;c (km);d;e;f',
      '"Brake pads";"2024-2-3";750;180;;"Corner Garage"',
      tripTitle,
      'a;b',
      '"Coast";"2024-2-1"',
      vehicleTitle,
      'a;b',
      '"Camper";"km"',
    ]);
    expect(preview).toMatchObject({
      vehicle: { name: 'Camper', ...METRIC_UNITS },
      fuelEntries: [
        {
          date: '2024-02-01',
          volume: 20.5,
          fullTank: false,
          missedPrevious: true,
          note: 'One\n\nTwo',
        },
      ],
      serviceEntries: [{ types: ['brakes'], cost: 180, shop: 'Corner Garage' }],
      skippedRows: [[14, 'Trips are not imported.']],
    });
  });
});

describe('LubeLogger', () => {
  test.each([
    [
      'fuelEntries',
      'Date,Odometer,FuelConsumed,Cost,IsFillToFull\n5/18/2024,900,8.5,30,False',
      { volume: 8.5, fullTank: false },
    ],
    [
      'serviceEntries',
      'Date,Description,Cost,Notes\n5/18/2024,Road tax,$120.00,',
      { types: ['registration'], cost: 120 },
    ],
    [
      'odometerEntries',
      'Date,InitialOdometer,Odometer,Notes\n5/18/2024,800,900,',
      { odometer: 900 },
    ],
  ])('reads %s', async (listName, text, expectedEntry) => {
    const preview = await previewImport(text, US_UNITS);
    expect(preview).toMatchObject({ format: 'lubelogger', [listName]: [expectedEntry] });
  });
});
