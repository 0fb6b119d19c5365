import type { DeviceAdapters } from '@/src/device/DeviceAdapters';
import { deleteUnreferencedFiles } from '@/src/lib/deleteUnreferencedFiles';

const MIME_TYPES = {
  csv: 'text/csv',
  json: 'application/json',
  pdf: 'application/pdf',
  zip: 'application/zip',
};

/** Runs of whitespace, control characters and ASCII punctuation, which paths or URIs reserve. */
const SEPARATOR_PATTERN = /[\s\0-/:-@[-`{-\x9f]+/g;

export const EXPORT_FAILED_MESSAGE = 'Export failed, try again';

export type ExportFile<Result = void> = {
  /** Joined into the file name. A part may be any user text, such as a vehicle name. */
  nameParts: string[];
  extension: keyof typeof MIME_TYPES;
  writeFile(uri: string): Promise<Result>;
};

function buildFileName({ nameParts, extension }: ExportFile<unknown>): string {
  const baseName = ['Brimlog', ...nameParts].join(' ').replace(SEPARATOR_PATTERN, ' ').trim();
  return `${baseName.replaceAll(' ', '-')}.${extension}`;
}

/**
 * Writes `file` to the exports directory and opens the share sheet. A shared file stays until the
 * next launch, because an Android receiver may read it later. An incomplete file is deleted.
 * Returns the result of `file.writeFile`.
 */
export async function shareExportFile<Result>(
  { fileStore, shareSheet }: Pick<DeviceAdapters, 'fileStore' | 'shareSheet'>,
  file: ExportFile<Result>,
): Promise<Result> {
  const uri = fileStore.getUri('exports', buildFileName(file));
  let result: Result;
  try {
    result = await file.writeFile(uri);
  } catch (error) {
    await deleteUnreferencedFiles(fileStore, [uri]);
    throw error;
  }
  await shareSheet.shareFile(uri, MIME_TYPES[file.extension]);
  return result;
}
