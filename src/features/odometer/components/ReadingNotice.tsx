import type { ReactElement } from 'react';

import { Notice } from '@/src/components/common/Notice';
import { getOdometerReadings } from '@/src/domain/odometer';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useRootNavigation } from '@/src/navigation/routes';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

/** Says what a reading is for, or why readings do not move the current odometer. */
export function ReadingNotice(): ReactElement {
  const navigation = useRootNavigation();
  const { vehicle, records } = useVehicleLog();
  const startText = useFormatter().formatDistance(vehicle.startOdometer, vehicle);
  const readings = getOdometerReadings(records);

  if (readings.length > 0 && readings.every(({ odometer }) => odometer < vehicle.startOdometer)) {
    return (
      <Notice
        icon="warning-outline"
        tone="warning"
        message={`The starting odometer, ${startText}, is above all your records, so it counts as the current one.`}
        action={{ label: 'Correct it', onPress: () => navigation.replace('EditVehicle') }}
      />
    );
  }
  return (
    <Notice
      icon="notifications-outline"
      message="A reading now and then keeps your reminders up to date."
    />
  );
}
