import type { ReactElement } from 'react';

import { Notice } from '@/src/components/common/Notice';
import { useFormatter } from '@/src/hooks/useFormatter';
import { runWithErrorToast } from '@/src/lib/runWithErrorToast';
import { useRootNavigation } from '@/src/navigation/routes';
import { useRepository } from '@/src/providers/ServicesProvider';

import { dismissBackupPrompt } from '../backupStatus';
import { useBackupStatus } from '../useBackupStatus';

export function BackupPrompt(): ReactElement | null {
  const navigation = useRootNavigation();
  const repository = useRepository();
  const formatter = useFormatter();
  const status = useBackupStatus();

  if (!status?.isPromptDue) return null;
  return (
    <Notice
      icon="shield-outline"
      message={`${formatter.formatNumber(status.newEntryCount)} records are not backed up yet.`}
      action={{ label: 'Back up now', onPress: () => navigation.navigate('Backup') }}
      onDismiss={() => runWithErrorToast(() => dismissBackupPrompt(repository))}
    />
  );
}
