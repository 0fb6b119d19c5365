import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode } from 'react';

import { QueryView } from '@/src/components/common/QueryView';
import { ScreenLayout } from '@/src/components/common/ScreenLayout';
import type { Repository } from '@/src/database/Repository';
import { buildVehicleLog, type VehicleLog } from '@/src/domain/vehicleLog';
import { type QueryState, useRepositoryQuery } from '@/src/hooks/useRepositoryQuery';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import { useRetainedValue } from '@/src/hooks/useRetainedValue';
import { useSelectedVehicleStore } from '@/src/stores/selectedVehicleStore';

type Props = { children: ReactNode };

const QueryContext = createContext<QueryState<VehicleLog | null> | null>(null);
const VehicleLogContext = createContext<VehicleLog | null>(null);

async function readVehicleLog(
  repository: Repository,
  vehicleId: string | null,
): Promise<VehicleLog | null> {
  const history = vehicleId === null ? null : await repository.getVehicleHistory(vehicleId);
  return history && buildVehicleLog(history);
}

/** Reads the selected vehicle's history once for all the screens that work on that vehicle. */
export function VehicleLogProvider({ children }: Props): ReactElement {
  const vehicleId = useSelectedVehicleStore((state) => state.vehicleId);
  const query = useRepositoryQuery(readVehicleLog, vehicleId);
  return <QueryContext value={query}>{children}</QueryContext>;
}

/**
 * Renders one screen once the selected vehicle's history has loaded. A screen without focus keeps
 * the history that it had, so a save re-renders only what is visible.
 */
export function VehicleLogBoundary({ children }: Props): ReactElement {
  const query = useRequiredContext(QueryContext, 'VehicleLogProvider');
  const isFocused = useIsFocused();
  const vehicleLog = useRetainedValue(query.status === 'ready' ? query.data : null, !isFocused);

  if (vehicleLog && query.status !== 'error') {
    return <VehicleLogContext value={vehicleLog}>{children}</VehicleLogContext>;
  }
  return (
    <ScreenLayout title="Vehicle">
      <QueryView query={query}>{() => null}</QueryView>
    </ScreenLayout>
  );
}

export function useVehicleLog(): VehicleLog {
  return useRequiredContext(VehicleLogContext, 'VehicleLogBoundary');
}
