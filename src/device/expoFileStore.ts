import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore, FileWriter, StorageDirectory } from './DeviceAdapters';

/** Returns the file at `uri` after creating its parent directories. */
function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function readByteRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

async function openWriter(uri: string): Promise<FileWriter> {
  const file = prepareDestination(uri);
  // iOS opens existing files only.
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    writeChunk: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

export function createExpoFileStore(storageName: string): FileStore {
  function getDirectory(name: StorageDirectory): Directory {
    return name === 'photos'
      ? new Directory(Paths.document, storageName, name)
      : new Directory(Paths.cache, name);
  }

  return {
    getUri: (directory, fileName) => new File(getDirectory(directory), fileName).uri,
    getDisplayUri: async (uri) => (new File(uri).exists ? uri : null),
    async listFileNames(name) {
      const directory = getDirectory(name);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async getFileSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    async readBytes(uri, range) {
      const file = new File(uri);
      return range ? readByteRange(file, range.offset, range.length) : file.bytes();
    },
    // On Android, File.write ignores a short write, as on a full disk. A file handle throws.
    async writeBytes(uri, bytes) {
      const writer = await openWriter(uri);
      try {
        await writer.writeChunk(bytes);
      } finally {
        await writer.close();
      }
    },
    openWriter,
    async moveFile(sourceUri, destinationUri) {
      await new File(sourceUri).move(prepareDestination(destinationUri), { overwrite: true });
    },
    async deleteFile(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}
