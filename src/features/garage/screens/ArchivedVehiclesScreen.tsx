import type { ReactElement } from 'react';

import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { QueryView } from '@/src/components/common/QueryView';
import { ScreenLayout } from '@/src/components/common/ScreenLayout';
import { ScrollBody } from '@/src/components/common/ScrollBody';
import type { Vehicle } from '@/src/domain/entities';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { showSuccessToast } from '@/src/lib/toasts';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useRepository } from '@/src/providers/ServicesProvider';

import { VehicleCard } from '../components/VehicleCard';
import { useGarage } from '../useGarage';

function RestoreVehicleButton({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const repository = useRepository();
  const { runAction } = useExclusiveAction();

  async function restoreVehicle(): Promise<void> {
    await repository.saveVehicle({ ...vehicle, archived: false });
    showSuccessToast('Vehicle restored');
  }

  return (
    <Button
      label="Restore"
      accessibilityLabel={`Restore ${vehicle.name}`}
      variant="secondary"
      isCompact
      onPress={() => runAction(restoreVehicle)}
    />
  );
}

export function ArchivedVehiclesScreen({
  navigation,
}: RootScreenProps<'ArchivedVehicles'>): ReactElement {
  return (
    <ScreenLayout title="Archived vehicles">
      <QueryView query={useGarage()}>
        {({ archivedVehicles }) => (
          <ScrollBody>
            {archivedVehicles.map((garageVehicle) => (
              <VehicleCard
                key={garageVehicle.vehicle.id}
                garageVehicle={garageVehicle}
                action={<RestoreVehicleButton vehicle={garageVehicle.vehicle} />}
              />
            ))}
            {archivedVehicles.length === 0 && (
              <EmptyState
                icon="archive-outline"
                title="Nothing archived"
                message="All your vehicles are in the Garage."
              >
                <Button label="Back to the Garage" onPress={navigation.goBack} />
              </EmptyState>
            )}
          </ScrollBody>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
