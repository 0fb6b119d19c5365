import type { ReactElement } from 'react';

import { Button } from '@/src/components/common/Button';
import { useDialogs } from '@/src/hooks/useDialogs';
import { useRootNavigation } from '@/src/navigation/routes';

const ROUTE_CHOICES = [
  {
    value: 'BackupImport',
    label: 'Import a backup',
    description: 'A ZIP or JSON file from Brimlog',
    icon: 'refresh-outline',
  },
  {
    value: 'CsvImport',
    label: 'Import from another app',
    description: 'Fuelio, Fuelly, Drivvo or any CSV',
    icon: 'download-outline',
  },
] as const;

export function ImportRecordsButton(): ReactElement {
  const navigation = useRootNavigation();
  const { requestChoice } = useDialogs();

  async function chooseImport(): Promise<void> {
    const routeName = await requestChoice({ title: 'Bring your records', choices: ROUTE_CHOICES });
    if (routeName !== null) navigation.navigate(routeName);
  }

  return <Button label="Import or restore records" variant="secondary" onPress={chooseImport} />;
}
