import type { FileStore } from '@/src/device/DeviceAdapters';

// Files are entries in the browser's Cache Storage, whose keys must be HTTP URLs. None is requested.
function createUri(directory: string, fileName: string): string {
  return `${window.location.origin}/files/${directory}/${encodeURIComponent(fileName)}`;
}

function openStorage(): Promise<Cache> {
  return caches.open('brimlog-files');
}

async function findBlob(uri: string): Promise<Blob | null> {
  const storage = await openStorage();
  const response = await storage.match(uri);
  return response ? response.blob() : null;
}

async function writeBlob(uri: string, blob: Blob): Promise<void> {
  const storage = await openStorage();
  await storage.put(uri, new Response(blob));
}

async function deleteFile(uri: string): Promise<void> {
  const storage = await openStorage();
  await storage.delete(uri);
}

export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}

export async function readBlob(uri: string): Promise<Blob> {
  const blob = await findBlob(uri);
  if (!blob) throw new Error(`File not found: uri=${uri}`);
  return blob;
}

/** Stores `blob` as a native module stores its output in the cache directory. Returns the URI. */
export async function writeCacheFile(blob: Blob): Promise<string> {
  const uri = createUri('cache', crypto.randomUUID());
  await writeBlob(uri, blob);
  return uri;
}

export const browserFileStore: FileStore = {
  getUri: createUri,
  async getDisplayUri(uri) {
    const blob = await findBlob(uri);
    return blob && URL.createObjectURL(blob);
  },
  async listFileNames(directory) {
    const storage = await openStorage();
    const uris = (await storage.keys()).map((request) => request.url);
    return uris.filter((uri) => uri.startsWith(createUri(directory, ''))).map(getFileName);
  },
  getFileSize: async (uri) => (await findBlob(uri))?.size ?? null,
  async readBytes(uri, range) {
    const blob = await readBlob(uri);
    const slice = range ? blob.slice(range.offset, range.offset + range.length) : blob;
    return new Uint8Array(await slice.arrayBuffer());
  },
  writeBytes: (uri, bytes) => writeBlob(uri, new Blob([bytes.slice()])),
  async openWriter(uri) {
    const chunks: BlobPart[] = [];
    return {
      async writeChunk(bytes) {
        chunks.push(bytes.slice());
      },
      close: () => writeBlob(uri, new Blob(chunks)),
    };
  },
  async moveFile(sourceUri, destinationUri) {
    await writeBlob(destinationUri, await readBlob(sourceUri));
    await deleteFile(sourceUri);
  },
  deleteFile,
};
