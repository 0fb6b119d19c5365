import type { ReactElement } from 'react';

import { QueryView } from '@/src/components/common/QueryView';
import type { Repository } from '@/src/database/Repository';
import type { Vehicle } from '@/src/domain/entities';
import { getDefaultUnits } from '@/src/domain/region';
import { useRepositoryQuery } from '@/src/hooks/useRepositoryQuery';
import { useAdapters } from '@/src/providers/ServicesProvider';

import { VehicleForm } from '../components/VehicleForm';

/** An electric vehicle is skipped, because kWh is a poor guess for the next one. */
async function readLatestVehicle(repository: Repository): Promise<Vehicle | undefined> {
  return (await repository.getVehicles()).findLast(({ fuelUnit }) => fuelUnit !== 'kWh');
}

export function AddVehicleScreen(): ReactElement {
  const { region } = useAdapters();
  return (
    <QueryView query={useRepositoryQuery(readLatestVehicle, null)}>
      {(latestVehicle) => {
        const { distanceUnit, fuelUnit } = latestVehicle ?? getDefaultUnits(region);
        return <VehicleForm vehicleLog={null} initialUnits={{ distanceUnit, fuelUnit }} />;
      }}
    </QueryView>
  );
}
