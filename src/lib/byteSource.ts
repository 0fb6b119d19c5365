import type { FileStore } from '@/src/device/DeviceAdapters';

/** Random access to a file that may not fit in memory. A range past the end is truncated. */
export type ByteSource = {
  size: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
};

export async function openByteSource(fileStore: FileStore, uri: string): Promise<ByteSource> {
  const size = await fileStore.getFileSize(uri);
  if (size === null) throw new Error(`File not found: uri=${uri}`);
  return { size, readBytes: (offset, length) => fileStore.readBytes(uri, { offset, length }) };
}
