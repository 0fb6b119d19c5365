import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Badge } from '@/src/components/common/Badge';
import { Card } from '@/src/components/common/Card';
import { Metric } from '@/src/components/common/Metric';
import { VehicleThumbnail } from '@/src/features/photos/components/VehicleThumbnail';
import { describeVehicleModel } from '@/src/features/vehicles/describeVehicleModel';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useIsNarrow } from '@/src/hooks/useIsNarrow';
import { joinLabels } from '@/src/lib/joinLabels';
import { useRootNavigation } from '@/src/navigation/routes';
import { selectVehicle } from '@/src/stores/selectedVehicleStore';

import type { GarageVehicle } from '../useGarage';
import { PlateBadge } from './PlateBadge';

type Props = { garageVehicle: GarageVehicle; action: ReactNode };

export function VehicleCard({ garageVehicle, action }: Props): ReactElement {
  const navigation = useRootNavigation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrow();
  const { vehicle, currentOdometer, monthToDateCost, dueReminders } = garageVehicle;
  const modelDescription = describeVehicleModel(vehicle);
  const dueLabel = dueReminders.length > 0 ? `${dueReminders.length} due` : null;
  const dueTone = dueReminders[0]?.status === 'overdue' ? 'danger' : 'warning';
  const dueBadge = dueLabel !== null && <Badge label={dueLabel} tone={dueTone} />;

  function openVehicle(): void {
    selectVehicle(vehicle.id);
    navigation.navigate('VehicleHome');
  }

  return (
    <Card className="px-4">
      <Pressable
        role="button"
        aria-label={joinLabels(`Open ${vehicle.name}`, vehicle.plate, modelDescription, dueLabel)}
        onPress={openVehicle}
        className="flex-row items-center gap-3 pb-3.5 pt-4 active:opacity-60"
      >
        <VehicleThumbnail
          photoId={garageVehicle.photoId}
          icon={vehicle.fuelUnit === 'kWh' ? { material: 'car-electric' } : 'car-sport'}
        />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <AppText variant="title" numberOfLines={2} className="max-w-full">
              {vehicle.name}
            </AppText>
            {vehicle.plate ? <PlateBadge plate={vehicle.plate} /> : null}
          </View>
          {modelDescription !== '' && (
            <AppText variant="label" color="text-secondary" numberOfLines={2} className="mt-0.5">
              {modelDescription}
            </AppText>
          )}
          {isNarrow && dueBadge && <View className="mt-1 items-start">{dueBadge}</View>}
        </View>
        {!isNarrow && dueBadge}
      </Pressable>
      <View className="flex-row flex-wrap items-center gap-3 border-t border-border pb-4 pt-3.5">
        {/* A sibling of `action`, because screen readers cannot reach a button inside a button. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={openVehicle}
          className="max-w-full grow-[100] flex-row flex-wrap gap-x-3 gap-y-2 active:opacity-60"
        >
          {/* With `grow` on a child, Yoga gives this row the full width and `action` always wraps. */}
          <Metric
            label="Odometer"
            {...formatter.getDistanceMeasurement(currentOdometer, vehicle)}
            className="min-w-[100px]"
          />
          <Metric
            label="This month"
            value={formatter.formatMoney(monthToDateCost)}
            className="min-w-[84px]"
          />
        </Pressable>
        <View className="grow">{action}</View>
      </View>
    </Card>
  );
}
