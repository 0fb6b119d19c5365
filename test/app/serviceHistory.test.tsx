import { screen } from '@testing-library/react-native';

import { getPhotoUri } from '@/src/features/photos/photoFiles';

import { createFakeAdapters } from '../fakes/fakeAdapters';
import { openSettingsRow, renderVehicleHome } from '../support/appFlows';
import { getSharedFile } from '../support/backupActions';
import {
  createPhoto,
  createServiceEntry,
  createVehicle,
  GERMAN_REGION,
  US_REGION,
} from '../support/factories';
import { renderApp } from '../support/renderApp';
import { pressButton, pressControl } from '../support/userActions';

const SERVICE_ENTRIES = [
  createServiceEntry({ id: 'battery', date: '2025-06-01', title: 'Battery replaced', cost: 190 }),
  createServiceEntry({ date: '2026-10-01', title: 'Oil and filter', cost: 80 }),
];

async function renderServiceHistory(records = {}, adapters) {
  const app = await renderVehicleHome({ serviceEntries: SERVICE_ENTRIES, ...records }, adapters);
  await pressButton('Share records');
  await pressButton('Service history PDF');
  await screen.findByRole('button', { name: 'Share PDF' });
  return app;
}

/** Returns the content of the shared file. The fake printer's PDF is its HTML. */
async function sharePdf(adapters) {
  await pressButton('Share PDF');
  return String(getSharedFile(adapters).bytes);
}

test('the shared PDF is named after the vehicle and the date', async () => {
  const { adapters } = await renderServiceHistory();

  await pressButton('Share PDF');

  expect(adapters.shareSheet.shareFile).toHaveBeenCalledWith(
    adapters.fileStore.getUri('exports', 'Brimlog-Blue-hatch-service-history-2026-10-24.pdf'),
    'application/pdf',
  );
});

test('costs appear only once they are switched on', async () => {
  const { adapters } = await renderServiceHistory();
  expect(await sharePdf(adapters)).not.toContain('$');

  await pressControl('switch', 'Costs');

  expect(await sharePdf(adapters)).toContain('$270.00');
});

test('receipt photos appear only once they are switched on', async () => {
  const photo = createPhoto({ ownerType: 'service', ownerId: 'battery' });
  const { adapters } = await renderServiceHistory({ photos: [photo] });
  await adapters.fileStore.writeBytes(getPhotoUri(adapters.fileStore, photo.id), [1, 2, 3]);
  expect(await sharePdf(adapters)).not.toContain('<img');

  await pressControl('switch', 'Receipt photos');

  expect(await sharePdf(adapters)).toContain('data:image/jpeg;base64,AQID');
});

test('a date range limits the services', async () => {
  const { adapters } = await renderServiceHistory();

  await pressButton('Dates, All time');
  await pressControl('radio', 'Last year (2025)');

  expect(await screen.findByText('1 service')).toBeVisible();
  expect(await sharePdf(adapters)).not.toContain('Oil and filter');
});

test.each([
  ['Letter', US_REGION],
  ['A4', GERMAN_REGION],
])('the paper size defaults to the region’s %s', async (name, region) => {
  await renderServiceHistory({}, createFakeAdapters({ region }));

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test('the chosen paper size reaches the printer', async () => {
  const { adapters } = await renderServiceHistory();

  await pressControl('radio', 'A4');
  await pressButton('Share PDF');

  expect(adapters.pdfPrinter.printToFile).toHaveBeenCalledWith(
    expect.stringContaining('size: 595pt 842pt'),
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

test('a printing failure shows a toast', async () => {
  const { adapters } = await renderServiceHistory();
  adapters.pdfPrinter.printToFile.mockRejectedValueOnce(new Error('Injected failure'));

  await pressButton('Share PDF');

  expect(screen.getByText('Export failed, try again')).toBeOnTheScreen();
});

test('a vehicle without services has nothing to share', async () => {
  await renderServiceHistory({ serviceEntries: [] });

  expect(screen.getByText('No services')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

describe('from Settings', () => {
  const records = {
    vehicles: [createVehicle({ id: 'wagon', name: 'Old wagon', archived: true }), createVehicle()],
    serviceEntries: [...SERVICE_ENTRIES, createServiceEntry({ vehicleId: 'wagon', cost: 690 })],
  };

  test('the first active vehicle is selected', async () => {
    await renderApp(records);

    await openSettingsRow('Service history PDF');

    expect(screen.getByRole('button', { name: 'Vehicle, Blue hatch' })).toBeVisible();
  });

  test('choosing another vehicle keeps the options', async () => {
    const { adapters } = await renderApp(records);
    await openSettingsRow('Service history PDF');
    await pressControl('switch', 'Costs');

    await pressButton('Vehicle, Blue hatch');
    await pressControl('radio', 'Old wagon');
    await screen.findByRole('button', { name: 'Vehicle, Old wagon' });

    expect(await sharePdf(adapters)).toContain('$690.00');
  });

  test('an empty garage offers to add a vehicle', async () => {
    await renderApp();

    await openSettingsRow('Service history PDF');

    expect(screen.getByRole('button', { name: 'Add a vehicle' })).toBeVisible();
  });
});
