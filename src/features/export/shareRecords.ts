import type { Repository } from '@/src/database/Repository';
import type { DeviceAdapters, FileStore } from '@/src/device/DeviceAdapters';
import { convertToLocalDate, type DateRange } from '@/src/domain/localDate';
import type { Backup } from '@/src/features/backup/backupFormat';
import { createBackup, encodeBackupJson } from '@/src/features/backup/createBackup';
import { writeZipArchive } from '@/src/lib/zip/writeZip';

import { CSV_BASE_NAMES, CSV_KINDS, type CsvKind } from './csvColumns';
import { buildCsv } from './csvExport';
import { type ExportFile, shareExportFile } from './shareExportFile';

export type ExportOptions = {
  format: 'csv' | 'json';
  /** Null exports all vehicles. */
  vehicleId: string | null;
  /** For CSV only. `all` gives one ZIP with a file per kind. */
  csvKind: CsvKind | 'all';
  /** Applies only where `supportsDateRange` is true. */
  dateRange: DateRange | null;
};

export function supportsDateRange({ format, csvKind }: ExportOptions): boolean {
  return format === 'csv' && csvKind !== 'reminders' && csvKind !== 'vehicles';
}

function createExportFile(
  fileStore: FileStore,
  backup: Backup,
  { format, csvKind, dateRange }: ExportOptions,
): ExportFile {
  function encodeCsv(kind: CsvKind): Uint8Array {
    return new TextEncoder().encode(buildCsv(kind, backup.records, backup.settings, dateRange));
  }

  if (format === 'json') {
    return {
      nameParts: [],
      extension: 'json',
      writeFile: (uri) => fileStore.writeBytes(uri, encodeBackupJson(backup)),
    };
  }
  if (csvKind !== 'all') {
    return {
      nameParts: [CSV_BASE_NAMES[csvKind]],
      extension: 'csv',
      writeFile: (uri) => fileStore.writeBytes(uri, encodeCsv(csvKind)),
    };
  }
  return {
    nameParts: ['CSV'],
    extension: 'zip',
    async writeFile(uri) {
      await writeZipArchive(await fileStore.openWriter(uri), async (addEntry) => {
        for (const kind of CSV_KINDS)
          await addEntry(`${CSV_BASE_NAMES[kind]}.csv`, encodeCsv(kind));
      });
    },
  };
}

/** Shares a file with a name such as `Brimlog-Blue-hatch-fill-ups-2026-10-24.csv`. */
export async function shareRecords(
  repository: Repository,
  adapters: Pick<DeviceAdapters, 'fileStore' | 'shareSheet' | 'getCurrentTime'>,
  options: ExportOptions,
): Promise<void> {
  const { vehicleId, dateRange } = options;
  const currentTime = adapters.getCurrentTime();
  const backup = await createBackup(repository, currentTime, vehicleId);
  const file = createExportFile(adapters.fileStore, backup, options);

  const vehicleNames = vehicleId === null ? [] : backup.records.vehicles.map(({ name }) => name);
  const dateParts =
    dateRange && supportsDateRange(options)
      ? [dateRange.startDate, 'to', dateRange.endDate]
      : [convertToLocalDate(currentTime)];
  await shareExportFile(adapters, {
    ...file,
    nameParts: [...vehicleNames, ...file.nameParts, ...dateParts],
  });
}
