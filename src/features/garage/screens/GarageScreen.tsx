import type { ReactElement } from 'react';

import { IconButton } from '@/src/components/common/IconButton';
import { QueryView } from '@/src/components/common/QueryView';
import { ScreenLayout } from '@/src/components/common/ScreenLayout';
import type { RootScreenProps } from '@/src/navigation/routes';

import { EmptyGarage } from '../components/EmptyGarage';
import { GarageList } from '../components/GarageList';
import { useGarage } from '../useGarage';

export function GarageScreen({ navigation }: RootScreenProps<'Garage'>): ReactElement {
  const query = useGarage();
  const isEmpty =
    query.status === 'ready' &&
    query.data.activeVehicles.length + query.data.archivedVehicles.length === 0;

  return (
    <ScreenLayout
      title="Garage"
      exitButton="none"
      background={isEmpty ? 'surface' : 'background'}
      headerActions={
        <>
          <IconButton
            icon="add"
            size={28}
            label="Add vehicle"
            onPress={() => navigation.navigate('AddVehicle')}
          />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <QueryView query={query}>
        {(garage) => (isEmpty ? <EmptyGarage /> : <GarageList {...garage} />)}
      </QueryView>
    </ScreenLayout>
  );
}
