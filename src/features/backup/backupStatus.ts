import { z } from 'zod';

import type { Repository } from '@/src/database/Repository';
import { convertToLocalDate, type LocalDate } from '@/src/domain/localDate';

const PROMPT_ENTRY_COUNT = 25;

// Entries are compared by `createdAt`, which strictly increases, because the clock can be set back.
const storedStatusSchema = z.object({
  lastBackupAt: z.string().nullable().default(null),
  /** The latest `createdAt` among the entries in the last backup. */
  backedUpCreatedAt: z.string().nullable().default(null),
  /** The prompt counts the entries created after this. Dismissing it also advances this. */
  promptCreatedAt: z.string().nullable().default(null),
});

type StoredStatus = z.infer<typeof storedStatusSchema>;

export type BackupStatus = {
  lastBackupDate: LocalDate | null;
  /** The number of entries created since the last backup. */
  newEntryCount: number;
  isPromptDue: boolean;
};

async function readStoredStatus(repository: Repository): Promise<StoredStatus> {
  return storedStatusSchema.parse((await repository.getLocalState('backupStatus')) ?? {});
}

function saveStoredStatus(repository: Repository, status: StoredStatus): Promise<void> {
  return repository.setLocalState('backupStatus', status);
}

export async function readBackupStatus(repository: Repository): Promise<BackupStatus> {
  const { lastBackupAt, backedUpCreatedAt, promptCreatedAt } = await readStoredStatus(repository);
  return {
    lastBackupDate: lastBackupAt === null ? null : convertToLocalDate(new Date(lastBackupAt)),
    newEntryCount: await repository.countEntriesCreatedAfter(backedUpCreatedAt),
    isPromptDue: (await repository.countEntriesCreatedAfter(promptCreatedAt)) >= PROMPT_ENTRY_COUNT,
  };
}

/** Records that the backup made at `exportedAt` holds every stored entry. */
export async function markBackedUp(repository: Repository, exportedAt: string): Promise<void> {
  const latestCreatedAt = await repository.getLatestCreatedAt();
  await saveStoredStatus(repository, {
    lastBackupAt: exportedAt,
    backedUpCreatedAt: latestCreatedAt,
    promptCreatedAt: latestCreatedAt,
  });
}

/** Hides the prompt until PROMPT_ENTRY_COUNT more entries exist. */
export async function dismissBackupPrompt(repository: Repository): Promise<void> {
  const status = await readStoredStatus(repository);
  const promptCreatedAt = await repository.getLatestCreatedAt();
  await saveStoredStatus(repository, { ...status, promptCreatedAt });
}
