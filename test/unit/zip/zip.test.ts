import { createHash } from 'node:crypto';

import { isZipArchive, readZipEntries } from '@/src/lib/zip/readZip';
import { writeZipArchive } from '@/src/lib/zip/writeZip';

import { createByteSource, createZipArchive, extractZipArchive } from '../../support/zipArchives';

const DAMAGED_MESSAGE = 'The ZIP file is damaged or incomplete.';

async function writeArchive(files) {
  const chunks = [];
  const fileWriter = { writeChunk: async (chunk) => chunks.push(chunk), close: async () => {} };
  await writeZipArchive(fileWriter, async (addEntry) => {
    for (const [path, bytes] of Object.entries(files)) await addEntry(path, bytes);
  });
  return Buffer.concat(chunks);
}

test('reads back the entries that it wrote', async () => {
  const files = {
    'empty.txt': Buffer.alloc(0),
    'é/large.bin': Buffer.alloc(200_000, 'abcdefg'),
  };
  expect(await extractZipArchive(await writeArchive(files))).toEqual(files);
});

test('keeps an entry that is itself an archive intact', async () => {
  const files = { 'inner.zip': await writeArchive({ 'a.txt': Buffer.from('a') }) };
  expect(await extractZipArchive(await writeArchive(files))).toEqual(files);
});

test('reads deflated entries', async () => {
  const text = 'Date,Odometer\n'.repeat(20_000);
  const archive = await createZipArchive({ 'log.csv': text });

  expect(archive.length).toBeLessThan(text.length / 10);
  expect(String((await extractZipArchive(archive))['log.csv'])).toBe(text);
});

describe('a deflated entry of many blocks', () => {
  const content = Array.from({ length: 5000 }, (_, index) => {
    const date = new Date(index * 86_400_000);
    const id = createHash('sha1').update(String(index)).digest('hex');
    return JSON.stringify({
      id,
      date,
      odometer: index * 311,
      fullTank: true,
      missedPrevious: false,
    });
  }).join();

  test('is read intact where a match crosses the wrap of the window', async () => {
    const files = await extractZipArchive(await createZipArchive({ 'log.json': content }));
    expect(files['log.json'].equals(Buffer.from(content))).toBe(true);
  });

  test('is rejected when its first block is marked as the final one', async () => {
    const archive = Buffer.from(await createZipArchive({ 'log.json': content }));
    // The data follows the 30-byte local header, the path and the extra field.
    archive[30 + archive.readUInt16LE(26) + archive.readUInt16LE(28)] |= 1;
    await expect(extractZipArchive(archive)).rejects.toThrow(DAMAGED_MESSAGE);
  });
});

test('omits directories and macOS metadata', async () => {
  const archive = await createZipArchive({ 'a/': '', 'a/b.csv': 'b', '__MACOSX/a/._b.csv': 'c' });
  expect(Object.keys(await extractZipArchive(archive))).toEqual(['a/b.csv']);
});

test('rejects a truncated archive', async () => {
  const archive = await writeArchive({ 'a.txt': Buffer.from('content') });
  await expect(extractZipArchive(archive.subarray(0, -10))).rejects.toThrow(DAMAGED_MESSAGE);
});

test('rejects an entry with a changed byte', async () => {
  const archive = await writeArchive({ 'a.txt': Buffer.from('content') });
  archive[archive.indexOf('content')] ^= 1;
  await expect(extractZipArchive(archive)).rejects.toThrow(DAMAGED_MESSAGE);
});

test('names a password as the cause', async () => {
  const archive = await createZipArchive({ 'a.txt': 'a' }, { password: 'x', zipCrypto: true });
  await expect(extractZipArchive(archive)).rejects.toThrow('protected by a password');
});

test('does not report an I/O error as a damaged archive', async () => {
  const error = new Error('Injected failure: read');
  const source = { size: 100, readBytes: () => Promise.reject(error) };
  await expect(readZipEntries(source)).rejects.toBe(error);
});

test('closes the file when a write fails', async () => {
  const error = new Error('Injected failure: write');
  const fileWriter = { writeChunk: () => Promise.reject(error), close: jest.fn(async () => {}) };

  await expect(
    writeZipArchive(fileWriter, (addEntry) => addEntry('a.txt', new Uint8Array(1))),
  ).rejects.toBe(error);
  expect(fileWriter.close).toHaveBeenCalledTimes(1);
});

test('detects an archive by its signature', async () => {
  expect(await isZipArchive(createByteSource(await createZipArchive({ a: 'a' })))).toBe(true);
  expect(await isZipArchive(createByteSource(Buffer.from('PK')))).toBe(false);
});
