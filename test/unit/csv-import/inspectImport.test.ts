import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

function inspectImport(text, options) {
  const directory = mkdtempSync(join(tmpdir(), 'brimlog-test-'));
  const path = join(directory, 'log.csv');
  writeFileSync(path, text);
  const nodeArguments = ['--require', 'tsx/cjs', 'scripts/inspectImport.ts', path, ...options];
  const result = spawnSync(process.execPath, nodeArguments, { encoding: 'utf8' });
  rmSync(directory, { recursive: true });
  return result;
}

const TEXT = 'Date,Odometer,Gallons,Price\n03/04/2024,42000,10,35\n04/04/2024,42300,10,36.5';

test('prints the totals and the economy as one JSON object', () => {
  const options = ['--distance-unit', 'mi', '--date-order', 'mdy', '--column', 'totalCost=price'];
  expect(JSON.parse(inspectImport(TEXT, options).stdout)).toEqual({
    format: 'spreadsheet',
    fuelEntryCount: 2,
    serviceEntryCount: 0,
    skippedRowCount: 0,
    totalVolume: 20,
    totalFuelCost: 71.5,
    totalServiceCost: 0,
    firstDate: '2024-03-04',
    lastDate: '2024-04-04',
    economyValues: [null, 30],
    averageEconomy: 30,
  });
});

test('prints an open question to both redirected streams and exits with 1', () => {
  const question = expect.stringContaining('Is “Price” the total cost or the unit price?');
  expect(inspectImport(TEXT, [])).toMatchObject({ status: 1, stdout: question, stderr: question });
});
