import { createFailureInjector } from './failureInjector';

/** A FileStore that holds bytes in the `files` map, keyed by URI. */
export function createFakeFileStore() {
  const files = new Map();
  let rootUri = 'file:///container-1';
  const { countWrite, failNextWrite } = createFailureInjector('file write, move or delete');

  function getUri(directory, fileName) {
    return `${rootUri}/${directory}/${fileName}`;
  }

  function getBytes(uri) {
    if (!files.has(uri)) throw new Error(`File not found: uri=${uri}`);
    return files.get(uri);
  }

  async function writeBytes(uri, bytes) {
    countWrite();
    files.set(uri, new Uint8Array(bytes));
  }

  return {
    files,
    getUri,
    writeBytes,
    getDisplayUri: async (uri) => (files.has(uri) ? uri : null),
    getFileSize: async (uri) => files.get(uri)?.length ?? null,
    async listFileNames(directory) {
      const prefix = getUri(directory, '');
      const uris = [...files.keys()].filter((uri) => uri.startsWith(prefix));
      return uris.map((uri) => uri.slice(prefix.length));
    },
    async readBytes(uri, range) {
      const bytes = getBytes(uri);
      return range ? bytes.slice(range.offset, range.offset + range.length) : bytes;
    },
    async openWriter(uri) {
      await writeBytes(uri, []);
      return {
        writeChunk: (bytes) => writeBytes(uri, Buffer.concat([getBytes(uri), bytes])),
        close: async () => {},
      };
    },
    async moveFile(sourceUri, destinationUri) {
      await writeBytes(destinationUri, getBytes(sourceUri));
      files.delete(sourceUri);
    },
    async deleteFile(uri) {
      countWrite();
      files.delete(uri);
    },
    failNextWrite,
    /** Moves every file, as iOS does to the app container on an update. */
    moveRoot(newRootUri) {
      for (const [uri, bytes] of [...files]) {
        files.delete(uri);
        files.set(uri.replace(rootUri, newRootUri), bytes);
      }
      rootUri = newRootUri;
    },
  };
}
