import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';

import { readZipEntries } from '@/src/lib/zip/readZip';

export function createByteSource(bytes) {
  return {
    size: bytes.length,
    readBytes: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}

/** Builds a deflated archive, as other tools do. `files` maps each path to text or bytes. */
export async function createZipArchive(files, options = {}) {
  const zipWriter = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  for (const [path, content] of Object.entries(files)) {
    await zipWriter.add(path, new Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
  }
  return zipWriter.close();
}

/** Returns an object that maps each path to a Buffer. */
export async function extractZipArchive(bytes) {
  const files = {};
  for (const entry of await readZipEntries(createByteSource(bytes))) {
    files[entry.path] = Buffer.from(await entry.readBytes());
  }
  return files;
}
