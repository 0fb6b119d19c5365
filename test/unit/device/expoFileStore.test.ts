/** Runs on the in-memory native module that expo-file-system ships for Jest. */
import { File, Paths } from 'expo-file-system';

import { createExpoFileStore } from '@/src/device/expoFileStore';

const fileStore = createExpoFileStore('brimlog');
const photoUri = fileStore.getUri('photos', 'photo.jpg');
const stagedUri = fileStore.getUri('staging', 'staged.jpg');

afterEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

test('photos are in a subdirectory of the documents directory', () => {
  expect(photoUri).toBe(`${Paths.document.uri}brimlog/photos/photo.jpg`);
});

test('exports are in the cache', () => {
  expect(fileStore.getUri('exports', 'fuel.csv')).toBe(`${Paths.cache.uri}exports/fuel.csv`);
});

test('writeBytes replaces a longer file', async () => {
  await fileStore.writeBytes(photoUri, Uint8Array.of(1, 2, 3));
  await fileStore.writeBytes(photoUri, Uint8Array.of(9));

  expect(await fileStore.readBytes(photoUri)).toEqual(Uint8Array.of(9));
});

test('a writer appends its chunks in order', async () => {
  const writer = await fileStore.openWriter(stagedUri);
  await writer.writeChunk(Uint8Array.of(1, 2));
  await writer.writeChunk(Uint8Array.of(3));
  await writer.close();

  expect(await fileStore.readBytes(stagedUri)).toEqual(Uint8Array.of(1, 2, 3));
});

test.each([
  [{ offset: 1, length: 2 }, [2, 3]],
  [{ offset: 3, length: 10 }, [4]],
])('readBytes of the range %j returns %j', async (range, expectedBytes) => {
  await fileStore.writeBytes(stagedUri, Uint8Array.of(1, 2, 3, 4));

  expect(await fileStore.readBytes(stagedUri, range)).toEqual(Uint8Array.from(expectedBytes));
});

describe('moveFile', () => {
  beforeEach(() => fileStore.writeBytes(stagedUri, Uint8Array.of(7)));

  test('creates the destination directory', async () => {
    await fileStore.moveFile(stagedUri, photoUri);

    expect(await fileStore.listFileNames('photos')).toEqual(['photo.jpg']);
  });

  test('replaces an existing destination', async () => {
    await fileStore.writeBytes(photoUri, Uint8Array.of(1, 2));
    await fileStore.moveFile(stagedUri, photoUri);

    expect(await fileStore.readBytes(photoUri)).toEqual(Uint8Array.of(7));
  });
});

test('deleteFile removes the file', async () => {
  await fileStore.writeBytes(photoUri, Uint8Array.of(1));
  await fileStore.deleteFile(photoUri);

  expect(new File(photoUri).exists).toBe(false);
});

test('deleteFile ignores a missing file', async () => {
  await expect(fileStore.deleteFile(photoUri)).resolves.toBeUndefined();
});

test.each(['getDisplayUri', 'getFileSize'])('%s is null for a missing file', async (methodName) => {
  expect(await fileStore[methodName](photoUri)).toBeNull();
});

test('listFileNames is empty for a missing directory', async () => {
  expect(await fileStore.listFileNames('exports')).toEqual([]);
});
