import type { ReactElement } from 'react';

import { MenuRow } from '@/src/components/common/MenuRow';
import { useRootNavigation } from '@/src/navigation/routes';

import { useBackupStatus } from '../useBackupStatus';

export function BackupRow(): ReactElement {
  const navigation = useRootNavigation();
  const status = useBackupStatus();
  return (
    <MenuRow
      icon="shield-checkmark-outline"
      label="Back up with photos"
      value={status?.label}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
