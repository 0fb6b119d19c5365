import { assert, constantFrom, property, string } from 'fast-check';
import { parse } from 'papaparse';

import { CSV_HEADERS } from '@/src/features/export/csvColumns';
import { buildCsv } from '@/src/features/export/csvExport';
import { unescapeFormula } from '@/src/features/export/csvFormulaEscape';

import {
  createFuelEntry,
  createGarageRecords,
  createPhoto,
  createReminder,
  createServiceEntry,
  createVehicle,
  DEFAULT_SETTINGS,
} from '../../support/factories';

function exportRows(kind, records, dateRange = null) {
  const csv = buildCsv(kind, createGarageRecords(records), DEFAULT_SETTINGS, dateRange);
  return parse(csv, { header: true, skipEmptyLines: true, newline: '\r\n' }).data;
}

function exportNote(note) {
  return exportRows('fuelEntries', { fuelEntries: [createFuelEntry({ note })] })[0].Note;
}

test.each(Object.keys(CSV_HEADERS))('an empty %s file has a BOM and a header row', (kind) => {
  const csv = buildCsv(kind, createGarageRecords({ vehicles: [] }), DEFAULT_SETTINGS);
  expect(csv).toMatch(/^\uFEFFVehicle,[\w, ]+\r\n$/);
});

test('a fill-up row has the vehicle, the units and every field', () => {
  const entry = createFuelEntry({ volume: 10.204, pricePerUnit: 3.459, totalCost: 35.3 });
  const photos = [createPhoto({ ownerType: 'fuel', ownerId: entry.id })];

  expect(exportRows('fuelEntries', { fuelEntries: [entry], photos })).toEqual([
    {
      Vehicle: 'Blue hatch',
      Calculated: '',
      Date: '2026-10-24',
      Odometer: '42000',
      'Distance unit': 'mi',
      Volume: '10.204',
      'Fuel unit': 'gal',
      'Price per unit': '3.459',
      'Total cost': '35.30',
      Currency: '$',
      'Full tank': 'true',
      'Missed previous': 'false',
      Economy: '',
      'Economy unit': 'MPG',
      Note: '',
      Photos: '1',
      ID: entry.id,
      'Vehicle ID': entry.vehicleId,
      'Created at': entry.createdAt,
    },
  ]);
});

test('an electric vehicle exports kWh and its own economy unit', () => {
  const rows = exportRows('fuelEntries', {
    vehicles: [createVehicle({ fuelUnit: 'kWh', distanceUnit: 'km' })],
    fuelEntries: [createFuelEntry(), createFuelEntry({ odometer: 42300, volume: 48 })],
  });
  expect(rows[1]).toMatchObject({ 'Fuel unit': 'kWh', Economy: '16', 'Economy unit': 'kWh/100km' });
});

test('a service row lists its types and may have no odometer', () => {
  const serviceEntries = [createServiceEntry({ types: ['oil', 'tires'], odometer: null })];
  expect(exportRows('serviceEntries', { serviceEntries })).toMatchObject([
    { Types: 'oil, tires', Odometer: '', Cost: '80.00' },
  ]);
});

test('a reminder row has its due odometer and due date', () => {
  const reminders = [createReminder({ intervalMonths: 6, lastDoneDate: '2026-08-31' })];
  expect(exportRows('reminders', { reminders })).toMatchObject([
    { 'Due odometer': '43000', 'Due date': '2027-02-28' },
  ]);
});

describe('with a date range', () => {
  const fuelEntries = ['2024-12-31', '2025-01-01', '2025-12-31', '2026-01-01'].map((date, index) =>
    createFuelEntry({ date, odometer: 42000 + 300 * index }),
  );
  const dateRange = { startDate: '2025-01-01', endDate: '2025-12-31' };

  test('includes both bounds', () => {
    const rows = exportRows('fuelEntries', { fuelEntries }, dateRange);
    expect(rows.map((row) => row.Date)).toEqual(['2025-01-01', '2025-12-31']);
  });

  test('keeps the economy of an interval that opens before the range', () => {
    expect(exportRows('fuelEntries', { fuelEntries }, dateRange)[0].Economy).toBe('30');
  });
});

test('a note with a comma, quotes, a line break and é stays intact', () => {
  const note = 'Café, "Le Plein"\nsecond line';
  expect(exportNote(note)).toBe(note);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1\n+2'])('escapes the formula %j', (note) => {
  expect(exportNote(note)).toBe(`'${note}`);
});

test('the formula escape is reversible', () => {
  const noteArbitrary = string({ unit: constantFrom(...'\'=+-@\t\n"a,') });
  assert(
    property(noteArbitrary, (note) => {
      expect(unescapeFormula(exportNote(note))).toBe(note);
    }),
  );
});
