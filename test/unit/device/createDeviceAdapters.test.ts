import { getDocumentAsync } from 'expo-document-picker';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDeviceAdapters } from '@/src/device/createDeviceAdapters';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const GERMAN_LOCALE = {
  regionCode: 'DE',
  currencySymbol: '€',
  decimalSeparator: ',',
  digitGroupingSeparator: '.',
};

function createAdapters(locale = GERMAN_LOCALE) {
  getLocales.mockReturnValue([locale]);
  return createDeviceAdapters('brimlog');
}

test('the region is that of the first locale', () => {
  expect(createAdapters().region).toEqual({
    regionCode: 'DE',
    currencySymbol: '€',
    decimalSeparator: ',',
    groupingSeparator: '.',
  });
});

test('a missing grouping separator defaults to the mark that is not the decimal separator', () => {
  const { region } = createAdapters({ ...GERMAN_LOCALE, digitGroupingSeparator: null });

  expect(region.groupingSeparator).toBe('.');
});

test('openSqlConnection opens a connection of its own to the named database', async () => {
  await createAdapters().openSqlConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('brimlog.db', { useNewConnection: true });
});

test('pickDocument returns the cached copy of a file of any type', async () => {
  const document = { uri: 'file:///cache/DocumentPicker/1.csv', name: 'fuel.csv' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...document, size: null }] });

  expect(await createAdapters().documentPicker.pickDocument()).toEqual(document);
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('pickDocument returns null on cancel', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createAdapters().documentPicker.pickDocument()).toBeNull();
});

test('shareFile passes the MIME type that Android needs', async () => {
  await createAdapters().shareSheet.shareFile('file:///cache/exports/fuel.csv', 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/fuel.csv', {
    mimeType: 'text/csv',
  });
});

test('printToFile passes the page size and the margin of each edge', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 });
  const page = { width: 595, height: 842, margin: 36 };

  const uri = await createAdapters().pdfPrinter.printToFile('<p>History</p>', page);

  expect(uri).toBe('file:///cache/Print/1.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>History</p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});
