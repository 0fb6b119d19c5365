import { useRepositoryQuery } from '@/src/hooks/useRepositoryQuery';
import { formatShortDate } from '@/src/lib/dateFormatting';
import { useToday } from '@/src/providers/TodayProvider';

import { type BackupStatus, readBackupStatus } from './backupStatus';

/** Returns null until the status has been read. `label` is "Last made Oct 2" or "No backup yet". */
export function useBackupStatus(): (BackupStatus & { label: string }) | null {
  const today = useToday();
  const query = useRepositoryQuery(readBackupStatus, null);
  if (query.status !== 'ready') return null;

  const { lastBackupDate } = query.data;
  const label =
    lastBackupDate === null
      ? 'No backup yet'
      : `Last made ${formatShortDate(lastBackupDate, today)}`;
  return { ...query.data, label };
}
