import type { ReactElement } from 'react';

import { Button } from '@/src/components/common/Button';
import { useRootNavigation } from '@/src/navigation/routes';

export function ImportRecordsButton(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Button
      label="Import or restore records"
      variant="secondary"
      onPress={() => navigation.navigate('BackupImport')}
    />
  );
}
