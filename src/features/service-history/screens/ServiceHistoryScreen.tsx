import { type ReactElement, useState } from 'react';

import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { QueryView } from '@/src/components/common/QueryView';
import { ScreenLayout } from '@/src/components/common/ScreenLayout';
import { ScrollBody } from '@/src/components/common/ScrollBody';
import type { Repository } from '@/src/database/Repository';
import type { Vehicle } from '@/src/domain/entities';
import { buildVehicleLog, type VehicleLog } from '@/src/domain/vehicleLog';
import { useRepositoryQuery } from '@/src/hooks/useRepositoryQuery';
import { useRetainedValue } from '@/src/hooks/useRetainedValue';
import type { RootScreenProps } from '@/src/navigation/routes';

import { ServiceHistoryForm } from '../components/ServiceHistoryForm';

/** Without a `vehicleId`, reads the first active vehicle. Returns null when the garage is empty. */
async function readFormData(
  repository: Repository,
  vehicleId: string | null,
): Promise<{ vehicles: Vehicle[]; log: VehicleLog } | null> {
  const vehicles = await repository.getVehicles();
  const defaultVehicle = vehicles.find((vehicle) => !vehicle.archived) ?? vehicles[0];
  if (!defaultVehicle) return null;
  const history = await repository.getVehicleHistory(vehicleId ?? defaultVehicle.id);
  return history && { vehicles, log: buildVehicleLog(history) };
}

export function ServiceHistoryScreen({
  navigation,
  route,
}: RootScreenProps<'ServiceHistory'>): ReactElement {
  const [vehicleId, setVehicleId] = useState(route.params?.vehicleId ?? null);
  const query = useRepositoryQuery(readFormData, vehicleId);
  // The form keeps its options while another vehicle loads.
  const formData = useRetainedValue(query.status === 'ready' ? query.data : null);

  if (formData && query.status !== 'error') {
    return <ServiceHistoryForm {...formData} onVehicleChange={setVehicleId} />;
  }
  return (
    <ScreenLayout title="Service history" exitButton="close" background="surface">
      <QueryView query={query}>
        {() => (
          <ScrollBody>
            <EmptyState
              icon="document-text-outline"
              title="No service history yet"
              message="Add a vehicle and log its services, then hand a buyer the whole history as a PDF."
            >
              <Button label="Add a vehicle" onPress={() => navigation.navigate('AddVehicle')} />
            </EmptyState>
          </ScrollBody>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
