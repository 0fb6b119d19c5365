import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/src/components/common/Notice';
import { getFuelWording } from '@/src/constants/wording';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useHasElapsed } from '@/src/hooks/useHasElapsed';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

type Props = { economy: number; onMarkMissed(): void };

/** Typing "12" passes through "1", which is an outlier for a moment. */
const HINT_DELAY_MS = 700;

export function MissedEntryHint({ economy, onMarkMissed }: Props): ReactElement | null {
  const { vehicle } = useVehicleLog();
  const economyText = useFormatter().formatEconomy(economy, vehicle);
  const { entryNoun } = getFuelWording(vehicle.fuelUnit);
  if (!useHasElapsed(HINT_DELAY_MS)) return null;

  return (
    <View aria-live="polite" className="border-b border-border px-4 py-2">
      <Notice
        icon="help-circle-outline"
        tone="warning"
        message={`${economyText} is far better than usual. Did you miss a ${entryNoun}?`}
        action={{ label: 'Mark as missed', onPress: onMarkMissed }}
      />
    </View>
  );
}
