import type { FileEntry, Reader } from '@zip.js/zip.js';

import type { ByteSource } from '@/src/lib/byteSource';
import { UserFacingError } from '@/src/lib/UserFacingError';

import { loadZipLibrary } from './loadZipLibrary';

export type ZipEntry = {
  /** Untrusted: it may be absolute or contain `..`, and must never become part of a URI. */
  path: string;
  /** The uncompressed size. `readBytes` allocates this many bytes, so check it first. */
  size: number;
  /** Rejects when the content does not match the entry's size or CRC-32. */
  readBytes(): Promise<Uint8Array>;
};

/** The signature of a local file header, which starts every archive that has an entry. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** macOS adds a metadata entry named `._<name>` for each file, usually under `__MACOSX/`. */
const MACOS_METADATA_PATTERN = /^__MACOSX\/|(^|\/)\._/;

/** Distinguishes an I/O error from zip.js's format errors, which are plain `Error` objects. */
class SourceReadError extends Error {}

function createReader(source: ByteSource): Reader<ByteSource> {
  const reader = new (loadZipLibrary().Reader)(source);
  reader.size = source.size;
  reader.readUint8Array = async (offset, length) => {
    // A corrupt header can request gigabytes, or a range outside the file.
    const availableLength = Math.min(length, source.size - offset);
    if (offset < 0 || availableLength <= 0) return new Uint8Array();
    try {
      return await source.readBytes(offset, availableLength);
    } catch (cause) {
      throw new SourceReadError(`Read failed: offset=${offset}, length=${length}`, { cause });
    }
  };
  return reader;
}

function throwReadError(error: unknown): never {
  if (error instanceof SourceReadError) throw error.cause;
  throw new UserFacingError('The ZIP file is damaged or incomplete.', { cause: error });
}

async function readEntryBytes(entry: FileEntry): Promise<Uint8Array> {
  if (entry.encrypted) throw new UserFacingError('The ZIP file is protected by a password.');
  const { Uint8ArrayWriter } = loadZipLibrary();
  return entry.getData(new Uint8ArrayWriter()).catch(throwReadError);
}

export async function isZipArchive(source: ByteSource): Promise<boolean> {
  const header = await source.readBytes(0, ZIP_SIGNATURE.length);
  return ZIP_SIGNATURE.every((byte, index) => header[index] === byte);
}

/** Lists the files, stored or deflated, without reading their content. */
export async function readZipEntries(source: ByteSource): Promise<ZipEntry[]> {
  const { ZipReader } = loadZipLibrary();
  const zipReader = new ZipReader(createReader(source), {
    useWebWorkers: false,
    // Without these two options, zip.js opens corrupt and truncated archives without an error.
    checkSignature: true,
    strictness: 'strict',
  });
  const entries = await zipReader.getEntries().catch(throwReadError);
  return entries
    .filter((entry) => !entry.directory)
    .filter((entry) => !MACOS_METADATA_PATTERN.test(entry.filename))
    .map((entry) => ({
      // Windows PowerShell writes backslashes as separators.
      path: entry.filename.replaceAll('\\', '/'),
      size: entry.uncompressedSize,
      readBytes: () => readEntryBytes(entry),
    }));
}
