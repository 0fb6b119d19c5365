import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/src/navigation/routes';

import { ExportForm } from '../components/ExportForm';
import { GarageRecordsBoundary } from '../components/GarageRecordsBoundary';

export function ExportScreen({ route }: RootScreenProps<'Export'>): ReactElement {
  return (
    <GarageRecordsBoundary screenTitle="Export" emptyTitle="Nothing to export yet">
      {(records) => (
        <ExportForm records={records} initialVehicleId={route.params?.vehicleId ?? null} />
      )}
    </GarageRecordsBoundary>
  );
}
