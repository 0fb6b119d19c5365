import { getPhotoUri } from '@/src/features/photos/photoFiles';
import { buildServiceHistory } from '@/src/features/service-history/serviceHistory';
import { shareServiceHistory } from '@/src/features/service-history/shareServiceHistory';
import { Formatter } from '@/src/lib/formatter';

import { createFakeAdapters } from '../../fakes/fakeAdapters';
import { createVehicleLog } from '../../support/createVehicleLog';
import {
  createPhoto,
  createReminder,
  createServiceEntry,
  createVehicle,
  DEFAULT_SETTINGS,
  TODAY,
  US_REGION,
} from '../../support/factories';

const FORMATTER = new Formatter(US_REGION, DEFAULT_SETTINGS);
const OPTIONS = { dateRange: null, includesCosts: true, includesReceipts: true, paperSize: 'a4' };
const JPEG_BYTES = [0xff, 0xd8, 0xff, 0xe0];
const JPEG_DATA_URI = 'data:image/jpeg;base64,/9j/4A==';

let adapters;

beforeEach(() => {
  adapters = createFakeAdapters();
});

/** Shares the document and returns the HTML that was printed. */
async function printDocument(records, options = {}, onProgress = () => {}) {
  const log = createVehicleLog({ serviceEntries: [createServiceEntry()], ...records });
  const context = { today: TODAY, dueSoonDistance: 500 };
  const history = buildServiceHistory(log, { ...OPTIONS, ...options }, context);
  await shareServiceHistory(adapters, history, FORMATTER, onProgress);
  return adapters.pdfPrinter.printToFile.mock.lastCall[0];
}

async function printText(records, options) {
  const markup = await printDocument(records, options);
  return markup.slice(markup.indexOf('<body>')).replace(/(<[^>]*>|\s)+/g, ' ');
}

function storePhoto(overrides) {
  const photo = createPhoto(overrides);
  adapters.fileStore.files.set(
    getPhotoUri(adapters.fileStore, photo.id),
    new Uint8Array(JPEG_BYTES),
  );
  return photo;
}

/** Services titled "Job 1." onwards, oldest first, each with one stored photo. */
function createServicesWithReceipts(count) {
  const serviceEntries = Array.from({ length: count }, (_, index) =>
    createServiceEntry({ title: `Job ${index + 1}.` }),
  );
  const photos = serviceEntries.map(({ id }) => storePhoto({ ownerType: 'service', ownerId: id }));
  return { serviceEntries, photos };
}

function countImages(markup) {
  return markup.split(JPEG_DATA_URI).length - 1;
}

describe('content', () => {
  test('identifies the vehicle', async () => {
    const vehicle = createVehicle({ year: 2019, make: 'Honda', plate: '7KD 204', vin: 'VIN123' });

    expect(await printText({ vehicles: [vehicle] })).toContain(
      '2019 Honda Blue hatch · As of Oct 24, 2026 Odometer 42,000 mi Plate 7KD 204 VIN VIN123',
    );
  });

  test('gives a service its date, odometer, shop, notes and cost', async () => {
    const service = createServiceEntry({ date: '2026-03-01', shop: 'Northside', notes: '0W-20' });

    expect(await printText({ serviceEntries: [service] })).toContain(
      'Mar 1, 2026 42,000 mi Oil and filter Oil · Northside 0W-20 $80.00',
    );
  });

  test('shows a dash for a missing odometer and a missing cost', async () => {
    const serviceEntries = [createServiceEntry({ odometer: null, cost: 0 })];

    expect(await printText({ serviceEntries })).toContain('Oct 24, 2026 — Oil and filter Oil —');
  });

  test('says what is due next', async () => {
    const reminders = [createReminder({ lastDoneOdometer: 37400 })];

    expect(await printText({ reminders })).toContain(
      'Due next Oil change Due soon Due at 42,400 mi',
    );
  });

  test('excludes expenses and their reminders', async () => {
    const text = await printText({
      serviceEntries: [createServiceEntry({ types: ['insurance'], title: 'Policy 123' })],
      reminders: [createReminder({ type: 'insurance', title: 'Policy renewal' })],
    });

    expect(text).not.toContain('Policy');
  });

  test('has no amount when costs are excluded', async () => {
    expect(await printDocument({}, { includesCosts: false })).not.toMatch(/\$|80\.00/);
  });

  test('escapes every text of the owner', async () => {
    const text = '<script>"&';
    const markup = await printDocument({
      vehicles: [createVehicle({ name: text, make: text, model: text, plate: text, vin: text })],
      serviceEntries: [createServiceEntry({ id: 'job', title: text, shop: text, notes: text })],
      reminders: [createReminder({ title: text })],
      photos: [storePhoto({ ownerType: 'service', ownerId: 'job' })],
    });

    expect(markup).not.toContain('<script');
    expect(markup).toContain('&#60;script&#62;&#34;&#38;');
  });
});

describe('with services in several years', () => {
  const serviceEntries = ['2024-12-31', '2025-01-01', '2025-12-31', '2026-01-01'].map((date) =>
    createServiceEntry({ date, title: `Job-${date}` }),
  );

  test('the summary covers them all', async () => {
    expect(await printText({ serviceEntries })).toContain(
      'Services 4 First service Dec 31, 2024 Latest service Jan 1, 2026 Total cost $320.00',
    );
  });

  test('"Last done" has the latest of a type', async () => {
    expect(await printText({ serviceEntries })).toContain(
      'Last done Oil 4 records Jan 1, 2026 at 42,000 mi',
    );
  });

  test('a date range lists the services from its last day back to its first', async () => {
    const dateRange = { startDate: '2025-01-01', endDate: '2025-12-31' };

    const text = await printText({ serviceEntries }, { dateRange });

    expect(text.match(/Job-\S+/g)).toEqual(['Job-2025-12-31', 'Job-2025-01-01']);
  });
});

describe('photos', () => {
  test('without receipts, only the vehicle photo is embedded', async () => {
    const records = createServicesWithReceipts(2);
    records.photos.push(storePhoto({ ownerType: 'vehicle' }));

    expect(countImages(await printDocument(records, { includesReceipts: false }))).toBe(1);
  });

  test('are downscaled', async () => {
    await printDocument(createServicesWithReceipts(1));

    expect(adapters.imageResizer.resizeImage.mock.lastCall[1].maxLongEdge).toBe(1000);
  });

  test('are capped at 40', async () => {
    expect(countImages(await printDocument(createServicesWithReceipts(43)))).toBe(40);
  });

  test('past the cap, the oldest are omitted and counted', async () => {
    const text = await printText(createServicesWithReceipts(43));

    expect(text).toContain('Job 4. Oil · Photo 40');
    expect(text).toContain('3 photos not shown.');
  });

  test('a missing file is omitted and counted', async () => {
    const records = createServicesWithReceipts(1);
    adapters.fileStore.files.clear();

    expect(await printText(records)).toContain('1 photo not shown.');
  });

  test('a file that cannot be decoded is omitted and counted', async () => {
    adapters.imageResizer.resizeImage.mockRejectedValueOnce(new Error('Injected failure'));

    expect(await printText(createServicesWithReceipts(2))).toContain('1 photo not shown.');
  });

  test('leave no downscaled copy in the cache', async () => {
    await printDocument(createServicesWithReceipts(2));

    expect([...adapters.fileStore.files.keys()].filter((uri) => uri.includes('/cache/'))).toEqual(
      [],
    );
  });
});

test('a cancellation during printing leaves no file and shares nothing', async () => {
  function cancelAfterPrinting(fraction) {
    if (fraction === 1) throw new Error('Canceled');
  }

  await expect(printDocument({}, {}, cancelAfterPrinting)).rejects.toThrow('Canceled');

  expect(adapters.fileStore.files.size).toBe(0);
  expect(adapters.shareSheet.shareFile).not.toHaveBeenCalled();
});
