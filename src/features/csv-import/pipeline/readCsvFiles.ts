import { IMPORT_LIMIT_MESSAGES, IMPORT_LIMITS } from '@/src/domain/importLimits';
import type { ByteSource } from '@/src/lib/byteSource';
import { UserFacingError } from '@/src/lib/UserFacingError';
import { isZipArchive, readZipEntries } from '@/src/lib/zip/readZip';

import { type CsvRow, parseCsvRows } from '../parsing/csvRows';

/** `name` is the path inside a ZIP archive, and '' for a plain file. */
export type CsvFile = { name: string; rows: CsvRow[] };

const SAVE_AS_ADVICE = 'Save it as “CSV UTF-8” in your spreadsheet app, then try again.';
const BACKUP_MESSAGE =
  'This is not a CSV file. For a Brimlog backup, use “Import a backup” in Settings.';
/** Excel, OpenDocument and Numbers workbooks are ZIP archives with these entries. */
const WORKBOOK_ENTRY_PATTERN = /^(xl\/|content\.xml$|Index\/)/;

function assertSizeWithinLimit(byteCount: number): void {
  if (byteCount > IMPORT_LIMITS.textBytes) {
    throw new UserFacingError(IMPORT_LIMIT_MESSAGES.textBytes);
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new UserFacingError(`This file is not UTF-8 text. ${SAVE_AS_ADVICE}`, { cause });
  }
}

function parseCsvFile(name: string, bytes: Uint8Array): CsvFile {
  const text = decodeText(bytes);
  if (/^\s*\{\s*"/.test(text)) throw new UserFacingError(BACKUP_MESSAGE);
  const rows = parseCsvRows(text);
  if (rows.length === 0) throw new UserFacingError(`${name || 'The file'} is empty.`);
  return { name, rows };
}

async function readArchive(source: ByteSource): Promise<CsvFile[]> {
  const entries = await readZipEntries(source);
  if (entries.some(({ path }) => WORKBOOK_ENTRY_PATTERN.test(path))) {
    throw new UserFacingError(`This file is a workbook. ${SAVE_AS_ADVICE}`);
  }
  const csvEntries = entries.filter(({ path }) => /\.csv$/i.test(path));
  if (csvEntries.length === 0) {
    const hasJson = entries.some(({ path }) => path.endsWith('.json'));
    throw new UserFacingError(hasJson ? BACKUP_MESSAGE : 'The ZIP file holds no CSV file.');
  }
  assertSizeWithinLimit(csvEntries.reduce((sum, { size }) => sum + size, 0));

  const files: CsvFile[] = [];
  for (const entry of csvEntries) files.push(parseCsvFile(entry.path, await entry.readBytes()));
  return files;
}

/** Returns the rows of a CSV file, or of each CSV file in a ZIP archive. */
export async function readCsvFiles(source: ByteSource): Promise<CsvFile[]> {
  if (await isZipArchive(source)) return readArchive(source);
  assertSizeWithinLimit(source.size);
  return [parseCsvFile('', await source.readBytes(0, source.size))];
}
