import type { ReactElement } from 'react';

import { IconButton } from '@/src/components/common/IconButton';
import { useDialogs } from '@/src/hooks/useDialogs';
import { useRootNavigation } from '@/src/navigation/routes';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

export function VehicleShareButton(): ReactElement {
  const navigation = useRootNavigation();
  const { vehicle } = useVehicleLog();
  const { requestChoice } = useDialogs();

  async function openShareMenu(): Promise<void> {
    const openScreen = await requestChoice<() => void>({
      title: 'Share records',
      message: vehicle.name,
      choices: [
        {
          value: () => navigation.navigate('ServiceHistory', { vehicleId: vehicle.id }),
          label: 'Service history PDF',
          description: 'For a buyer or a mechanic',
          icon: 'document-text-outline',
        },
        {
          value: () => navigation.navigate('Export', { vehicleId: vehicle.id }),
          label: 'Export CSV or JSON',
          description: 'For a spreadsheet or the next owner',
          icon: 'share-outline',
        },
      ],
    });
    openScreen?.();
  }

  return <IconButton icon="share-outline" label="Share records" onPress={openShareMenu} />;
}
