import type { ReactElement } from 'react';

import { IconButton } from '@/src/components/common/IconButton';
import { useDialogs } from '@/src/hooks/useDialogs';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

export function VehicleShareButton(): ReactElement {
  const { vehicle } = useVehicleLog();
  const { requestChoice } = useDialogs();

  async function openShareMenu(): Promise<void> {
    const openScreen = await requestChoice<() => void>({
      title: 'Share records',
      message: vehicle.name,
      choices: [],
    });
    openScreen?.();
  }

  return <IconButton icon="share-outline" label="Share records" onPress={openShareMenu} />;
}
