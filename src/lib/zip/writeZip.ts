import type { FileWriter } from '@/src/device/DeviceAdapters';

import { loadZipLibrary } from './loadZipLibrary';

type AddZipEntry = (path: string, bytes: Uint8Array) => Promise<void>;

/**
 * Streams an uncompressed archive to `fileWriter` and closes it, also on failure. `addEntries` must
 * await each `addEntry` call, so that only one entry is in memory.
 */
export async function writeZipArchive(
  fileWriter: FileWriter,
  addEntries: (addEntry: AddZipEntry) => Promise<void>,
): Promise<void> {
  const { Uint8ArrayReader, ZipWriter } = loadZipLibrary();
  const stream = new WritableStream<Uint8Array>({ write: (chunk) => fileWriter.writeChunk(chunk) });
  const zipWriter = new ZipWriter(stream, { level: 0, useWebWorkers: false });
  try {
    await addEntries(async (path, bytes) => {
      await zipWriter.add(path, new Uint8ArrayReader(bytes));
    });
    await zipWriter.close();
  } finally {
    await fileWriter.close();
  }
}
