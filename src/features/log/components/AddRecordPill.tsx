import type { ReactElement } from 'react';

import { FloatingPill } from '@/src/components/common/FloatingPill';
import { getFuelIcon, SERVICE_ICON } from '@/src/constants/recordIcons';
import { getFuelWording } from '@/src/constants/wording';
import { useRootNavigation } from '@/src/navigation/routes';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

export function AddRecordPill(): ReactElement {
  const navigation = useRootNavigation();
  const { fuelUnit } = useVehicleLog().vehicle;
  return (
    <FloatingPill
      actions={[
        {
          icon: getFuelIcon(fuelUnit),
          label: getFuelWording(fuelUnit).entryTitle,
          onPress: () => navigation.navigate('FuelEntryForm', {}),
        },
        {
          icon: SERVICE_ICON,
          label: 'Service',
          onPress: () => navigation.navigate('ServiceEntryForm', {}),
        },
      ]}
    />
  );
}
