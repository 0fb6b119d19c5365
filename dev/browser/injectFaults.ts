import type { SqlConnection } from '@/src/database/SqlConnection';
import type { DeviceAdapters } from '@/src/device/DeviceAdapters';

type AsyncFunction<Args extends unknown[], Result> = (...args: Args) => Promise<Result>;

// The first transaction on a connection is the migration.
const FIRST_SAVE_COMMIT_NUMBER = 2;

function failFirstSave(connection: SqlConnection): SqlConnection {
  let commitCount = 0;
  return {
    ...connection,
    async executeScript(sql) {
      if (sql === 'COMMIT') {
        commitCount += 1;
        if (commitCount === FIRST_SAVE_COMMIT_NUMBER) throw new Error('Injected failure: write');
      }
      await connection.executeScript(sql);
    },
  };
}

/** Applies the `fail`, `stall` and `deny` query parameters that docs/devices.md lists. */
export function injectFaults(query: URLSearchParams, adapters: DeviceAdapters): DeviceAdapters {
  const { fileStore, photoPicker, imageResizer, shareSheet, pdfPrinter } = adapters;

  function injectFault<Args extends unknown[], Result>(
    name: string,
    operation: AsyncFunction<Args, Result>,
  ): AsyncFunction<Args, Result> {
    if (query.has('fail', name))
      return () => Promise.reject(new Error(`Injected failure: ${name}`));
    if (query.has('stall', name)) return () => new Promise(() => {});
    return operation;
  }

  return {
    ...adapters,
    openSqlConnection: injectFault('open', async () => {
      const connection = await adapters.openSqlConnection();
      return query.has('fail', 'write') ? failFirstSave(connection) : connection;
    }),
    fileStore: {
      ...fileStore,
      writeBytes: injectFault('file', fileStore.writeBytes),
      openWriter: injectFault('file', fileStore.openWriter),
      moveFile: injectFault('file', fileStore.moveFile),
    },
    photoPicker: {
      ...photoPicker,
      pickPhotos: async (source, maxCount) =>
        query.has('deny', source) ? { status: 'denied' } : photoPicker.pickPhotos(source, maxCount),
    },
    imageResizer: { resizeImage: injectFault('resize', imageResizer.resizeImage) },
    shareSheet: { shareFile: injectFault('share', shareSheet.shareFile) },
    pdfPrinter: { printToFile: injectFault('print', pdfPrinter.printToFile) },
  };
}
