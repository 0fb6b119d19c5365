import type { ReactElement } from 'react';

import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { EmptyState } from '@/src/components/common/EmptyState';
import { MenuRow } from '@/src/components/common/MenuRow';
import { ScrollBody } from '@/src/components/common/ScrollBody';
import { getFuelIcon } from '@/src/constants/recordIcons';
import { getFuelWording } from '@/src/constants/wording';
import type { Vehicle } from '@/src/domain/entities';
import { BackupPrompt } from '@/src/features/backup/components/BackupPrompt';
import { useRootNavigation } from '@/src/navigation/routes';
import { selectVehicle } from '@/src/stores/selectedVehicleStore';

import type { Garage } from '../useGarage';
import { DueRemindersBanner } from './DueRemindersBanner';
import { VehicleCard } from './VehicleCard';

function AddFuelEntryButton({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const navigation = useRootNavigation();
  const { entryTitle } = getFuelWording(vehicle.fuelUnit);

  function openForm(): void {
    selectVehicle(vehicle.id);
    navigation.navigate('FuelEntryForm', {});
  }

  return (
    <Button
      label={entryTitle}
      accessibilityLabel={`${entryTitle} for ${vehicle.name}`}
      icon={getFuelIcon(vehicle.fuelUnit)}
      variant="secondary"
      isCompact
      onPress={openForm}
    />
  );
}

export function GarageList({ activeVehicles, archivedVehicles }: Garage): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ScrollBody>
      <DueRemindersBanner vehicles={activeVehicles} />
      {activeVehicles.map((garageVehicle) => (
        <VehicleCard
          key={garageVehicle.vehicle.id}
          garageVehicle={garageVehicle}
          action={<AddFuelEntryButton vehicle={garageVehicle.vehicle} />}
        />
      ))}
      {activeVehicles.length === 0 && (
        <Card className="py-2">
          <EmptyState
            icon="car-sport"
            title="No vehicle on the road"
            message="Your archived vehicles keep all their records."
          >
            <Button label="Add a vehicle" onPress={() => navigation.navigate('AddVehicle')} />
          </EmptyState>
        </Card>
      )}
      {archivedVehicles.length > 0 && (
        <Card className="overflow-hidden">
          <MenuRow
            icon="archive-outline"
            label="Archived vehicles"
            value={String(archivedVehicles.length)}
            hasDivider={false}
            onPress={() => navigation.navigate('ArchivedVehicles')}
          />
        </Card>
      )}
      <BackupPrompt />
    </ScrollBody>
  );
}
