import type { ReactElement } from 'react';

import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import { VehicleForm } from '../components/VehicleForm';

export function EditVehicleScreen(): ReactElement {
  const vehicleLog = useVehicleLog();
  return <VehicleForm vehicleLog={vehicleLog} initialUnits={vehicleLog.vehicle} />;
}
