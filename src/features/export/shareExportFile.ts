import type { DeviceAdapters } from '@/src/device/DeviceAdapters';

const MIME_TYPES = {
  csv: 'text/csv',
  json: 'application/json',
  pdf: 'application/pdf',
  zip: 'application/zip',
};

/** Runs of whitespace, control characters and ASCII punctuation, which paths or URIs reserve. */
const SEPARATOR_PATTERN = /[\s\0-/:-@[-`{-\x9f]+/g;

export const EXPORT_FAILED_MESSAGE = 'Export failed, try again';

export type ExportFile = {
  /** Joined into the file name. A part may be any user text, such as a vehicle name. */
  nameParts: string[];
  extension: keyof typeof MIME_TYPES;
  writeFile(uri: string): Promise<void>;
};

function buildFileName({ nameParts, extension }: ExportFile): string {
  const baseName = ['Brimlog', ...nameParts].join(' ').replace(SEPARATOR_PATTERN, ' ').trim();
  return `${baseName.replaceAll(' ', '-')}.${extension}`;
}

/**
 * Writes `file` to the exports directory and opens the share sheet. A shared file stays until the
 * next launch, because an Android receiver may read it later. An incomplete file is deleted.
 */
export async function shareExportFile(
  { fileStore, shareSheet }: Pick<DeviceAdapters, 'fileStore' | 'shareSheet'>,
  file: ExportFile,
): Promise<void> {
  const uri = fileStore.getUri('exports', buildFileName(file));
  try {
    await file.writeFile(uri);
  } catch (error) {
    await fileStore.deleteFile(uri);
    throw error;
  }
  await shareSheet.shareFile(uri, MIME_TYPES[file.extension]);
}
