import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '@/src/components/common/IconButton';
import { ScreenLayout } from '@/src/components/common/ScreenLayout';
import { useRootNavigation } from '@/src/navigation/routes';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import { VehicleShareButton } from './VehicleShareButton';
import { VehicleSummaryPanel } from './VehicleSummaryPanel';

type Props = { children: ReactNode };

/** The header that the Log, Stats and Reminders tabs share. */
export function VehicleHomeLayout({ children }: Props): ReactElement {
  const navigation = useRootNavigation();
  const { vehicle } = useVehicleLog();
  return (
    <ScreenLayout
      title={vehicle.name}
      subtitle={vehicle.archived ? 'Archived' : undefined}
      headerActions={
        <>
          <VehicleShareButton />
          <IconButton
            icon="create-outline"
            label="Edit vehicle"
            onPress={() => navigation.navigate('EditVehicle')}
          />
        </>
      }
    >
      <VehicleSummaryPanel />
      {children}
    </ScreenLayout>
  );
}
