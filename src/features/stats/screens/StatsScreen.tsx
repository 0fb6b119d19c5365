import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { ScrollBody } from '@/src/components/common/ScrollBody';
import { getFuelWording } from '@/src/constants/wording';
import { calculateAllTimeStats } from '@/src/domain/stats/allTimeStats';
import { useRootNavigation } from '@/src/navigation/routes';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import { AllTimeCard } from '../components/AllTimeCard';
import { PeriodCards } from '../components/PeriodCards';

export function StatsScreen(): ReactElement {
  const navigation = useRootNavigation();
  const log = useVehicleLog();
  const allTimeStats = useMemo(() => calculateAllTimeStats(log), [log]);
  const { entryNoun } = getFuelWording(log.vehicle.fuelUnit);

  if (allTimeStats) {
    return (
      <ScrollBody bottomPadding={0}>
        <PeriodCards log={log} />
        <AllTimeCard stats={allTimeStats} units={log.vehicle} />
      </ScrollBody>
    );
  }
  return (
    <View className="flex-1 bg-surface">
      <ScrollBody layout="rows" bottomPadding={0}>
        <EmptyState
          icon="stats-chart"
          title="No stats yet"
          message={`Log a ${entryNoun} or a service to see what your car costs.`}
        >
          <Button
            label={`Add a ${entryNoun}`}
            onPress={() => navigation.navigate('FuelEntryForm', {})}
          />
        </EmptyState>
      </ScrollBody>
    </View>
  );
}
