import { IMPORT_LIMIT_MESSAGES, IMPORT_LIMITS } from '@/src/domain/importLimits';
import { UserFacingError } from '@/src/lib/UserFacingError';

import type { CsvFile } from './readCsvFiles';
import { BRIMLOG_FORMAT } from '../formats/brimlog';
import { DRIVVO_FORMAT } from '../formats/drivvo';
import { FUELIO_FORMAT } from '../formats/fuelio';
import { FUELLY_IOS_FORMAT, FUELLY_WEB_FORMAT } from '../formats/fuelly';
import type { FileDescription, ImportFormat } from '../formats/ImportFormat';
import { LUBELOGGER_FORMAT } from '../formats/lubeLogger';
import { ROAD_TRIP_FORMAT } from '../formats/roadTrip';
import { SPRITMONITOR_FORMAT } from '../formats/spritmonitor';
import type { CsvTable } from '../parsing/CsvTable';
import { type ColumnProfile, profileColumns } from '../spreadsheet/columnProfiles';
import { findSpreadsheetTable } from '../spreadsheet/findSpreadsheetTable';

const FORMATS = [
  BRIMLOG_FORMAT,
  ROAD_TRIP_FORMAT,
  FUELIO_FORMAT,
  DRIVVO_FORMAT,
  FUELLY_WEB_FORMAT,
  FUELLY_IOS_FORMAT,
  SPRITMONITOR_FORMAT,
  LUBELOGGER_FORMAT,
];

export type DescribedFile = FileDescription & { name: string };

/** A picked file, read as far as is possible without the owner's answers. */
export type ImportDocument = { format: Pick<ImportFormat, 'id' | 'label'> } & (
  | { kind: 'export'; files: DescribedFile[] }
  | { kind: 'spreadsheet'; table: CsvTable; profiles: ColumnProfile[] }
);

function assertRowCountWithinLimit(tables: readonly CsvTable[]): void {
  if (tables.reduce((count, { rows }) => count + rows.length, 0) > IMPORT_LIMITS.recordCount) {
    throw new UserFacingError(IMPORT_LIMIT_MESSAGES.recordCount);
  }
}

function recognizeExport({
  name,
  rows,
}: CsvFile): (DescribedFile & { format: ImportFormat }) | null {
  for (const format of FORMATS) {
    const description = format.describeFile(rows);
    if (description) return { ...description, name, format };
  }
  return null;
}

/** Odometer readings can look like serial dates, so another field's header rules those out. */
function canHoldDates({ contents, rule }: ColumnProfile): boolean {
  return contents.date || (contents.serialDate && !rule?.fields.some((field) => field !== 'date'));
}

function recognizeSpreadsheet({ rows }: CsvFile): ImportDocument {
  const table = findSpreadsheetTable(rows);
  assertRowCountWithinLimit([table]);
  const profiles = profileColumns(table);
  if (!profiles.some(canHoldDates)) {
    throw new UserFacingError(
      'No column of dates was found. Each record needs a day, month and year, such as 2024-03-31.',
    );
  }
  return {
    kind: 'spreadsheet',
    format: { id: 'spreadsheet', label: 'Spreadsheet' },
    table,
    profiles,
  };
}

/** This is the last step that refuses a file. Later steps ask a question or leave rows out. */
export function recognizeFiles(csvFiles: readonly CsvFile[]): ImportDocument {
  const files = csvFiles.flatMap((file) => recognizeExport(file) ?? []);
  if (files[0] && files.length === csvFiles.length) {
    assertRowCountWithinLimit(files.flatMap(({ tables }) => tables.map(({ table }) => table)));
    return { kind: 'export', format: files[0].format, files };
  }
  if (csvFiles[0] && csvFiles.length === 1) return recognizeSpreadsheet(csvFiles[0]);
  throw new UserFacingError(
    'The ZIP file holds several spreadsheets. Unzip it and import one at a time.',
  );
}
