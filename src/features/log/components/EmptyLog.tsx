import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { ScrollBody } from '@/src/components/common/ScrollBody';
import { FLOATING_PILL_CLEARANCE } from '@/src/constants/layout';
import { getFuelIcon } from '@/src/constants/recordIcons';
import { getFuelWording } from '@/src/constants/wording';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

type Props = { query: string | null; onShowAll(): void };

/** Shown when the vehicle has no records, or when none matches the chip and the search. */
export function EmptyLog({ query, onShowAll }: Props): ReactElement {
  const { vehicle, records } = useVehicleLog();
  const { entryNoun, tank } = getFuelWording(vehicle.fuelUnit);
  return (
    <ScrollBody layout="rows" bottomPadding={FLOATING_PILL_CLEARANCE}>
      {records.length === 0 ? (
        <EmptyState
          icon={getFuelIcon(vehicle.fuelUnit)}
          title="No records yet"
          message={`Log a ${entryNoun} or a service. Economy shows from your second full ${tank}.`}
        />
      ) : (
        // Not centred vertically, so that it stays above the search keyboard.
        <View>
          <EmptyState
            icon="search"
            tone="neutral"
            title="No matching records"
            message={
              query
                ? `Nothing here mentions “${query.trim()}”.`
                : 'Nothing of this type is logged yet.'
            }
          >
            <Button label="Show all records" variant="secondary" onPress={onShowAll} />
          </EmptyState>
        </View>
      )}
    </ScrollBody>
  );
}
