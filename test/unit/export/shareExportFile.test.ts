import { shareExportFile } from '@/src/features/export/shareExportFile';

import { createFakeAdapters } from '../../fakes/fakeAdapters';

test('user text in the file name cannot leave the exports directory', async () => {
  const adapters = createFakeAdapters();
  await shareExportFile(adapters, {
    nameParts: ['../Zoë’s 100% #1?', '2026-10-24'],
    extension: 'csv',
    writeFile: (uri) => adapters.fileStore.writeBytes(uri, [1]),
  });

  expect(adapters.shareSheet.shareFile).toHaveBeenCalledWith(
    adapters.fileStore.getUri('exports', 'Brimlog-Zoë’s-100-1-2026-10-24.csv'),
    'text/csv',
  );
});

test('an incomplete file is deleted and not shared', async () => {
  const adapters = createFakeAdapters();
  async function writeFile(uri) {
    await adapters.fileStore.writeBytes(uri, [1]);
    throw new Error('Injected failure: write');
  }

  await expect(
    shareExportFile(adapters, { nameParts: [], extension: 'zip', writeFile }),
  ).rejects.toThrow('Injected failure');
  expect(await adapters.fileStore.listFileNames('exports')).toEqual([]);
  expect(adapters.shareSheet.shareFile).not.toHaveBeenCalled();
});

test('a failed cleanup does not replace the error of the write', async () => {
  const adapters = createFakeAdapters();
  const error = new Error('Injected failure: write');
  const file = { nameParts: [], extension: 'zip', writeFile: () => Promise.reject(error) };
  adapters.fileStore.failNextWrite();

  await expect(shareExportFile(adapters, file)).rejects.toBe(error);
});
