import type { ByteSource } from '@/src/lib/byteSource';
import { UserFacingError } from '@/src/lib/UserFacingError';
import { isZipArchive, readZipEntries, type ZipEntry } from '@/src/lib/zip/readZip';

import { assertWithinLimit } from './backupErrors';
import { type Backup, BACKUP_JSON_FILE_NAME, getPhotoArchivePath } from './backupFormat';
import { parseBackupJson } from './parseBackupJson';

type BackupFile = {
  backup: Backup;
  /** The archive entries, by photo id. A JSON file has none. */
  photoEntries: Map<string, ZipEntry>;
};

/** Accepts any directory and name, because a backup may have been extracted and zipped again. */
function findJsonEntry(entries: ZipEntry[]): ZipEntry {
  const [jsonEntry, secondEntry] = entries.filter(({ path }) => /\.json$/i.test(path));
  if (!jsonEntry) throw new UserFacingError(`The ZIP file has no ${BACKUP_JSON_FILE_NAME}.`);
  if (secondEntry) throw new UserFacingError('The ZIP file holds more than one JSON file.');
  return jsonEntry;
}

async function readBackupArchive(source: ByteSource): Promise<BackupFile> {
  const entries = await readZipEntries(source);
  const jsonEntry = findJsonEntry(entries);
  assertWithinLimit('textBytes', jsonEntry.size);
  const backup = parseBackupJson(await jsonEntry.readBytes());

  // Entries are looked up by validated photo id. Their own paths never reach the file system.
  const rootDirectory = jsonEntry.path.slice(0, jsonEntry.path.lastIndexOf('/') + 1);
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  const photoEntries = new Map<string, ZipEntry>();
  for (const { id } of backup.records.photos) {
    const entry = entriesByPath.get(rootDirectory + getPhotoArchivePath(id));
    if (!entry) continue;
    assertWithinLimit('photoBytes', entry.size);
    photoEntries.set(id, entry);
  }
  return { backup, photoEntries };
}

/** Reads and validates a JSON or ZIP backup, detected by content. Reads no photo bytes. */
export async function readBackupFile(source: ByteSource): Promise<BackupFile> {
  if (await isZipArchive(source)) return readBackupArchive(source);
  assertWithinLimit('textBytes', source.size);
  const backup = parseBackupJson(await source.readBytes(0, source.size));
  return { backup, photoEntries: new Map() };
}
