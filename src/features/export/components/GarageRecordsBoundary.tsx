import type { ReactElement } from 'react';

import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { QueryView } from '@/src/components/common/QueryView';
import { ScreenLayout } from '@/src/components/common/ScreenLayout';
import { ScrollBody } from '@/src/components/common/ScrollBody';
import type { Repository } from '@/src/database/Repository';
import type { GarageRecords } from '@/src/domain/entities';
import { useRepositoryQuery } from '@/src/hooks/useRepositoryQuery';
import { useRootNavigation } from '@/src/navigation/routes';

type Props = {
  screenTitle: string;
  emptyTitle: string;
  children(records: GarageRecords): ReactElement;
};

function readGarageRecords(repository: Repository): Promise<GarageRecords> {
  return repository.getGarageRecords();
}

/** Renders one screen through `children`, or else its loading, error or empty state. */
export function GarageRecordsBoundary({ screenTitle, emptyTitle, children }: Props): ReactElement {
  const navigation = useRootNavigation();
  const query = useRepositoryQuery(readGarageRecords, null);

  if (query.status === 'ready' && query.data.vehicles.length > 0) return children(query.data);
  return (
    <ScreenLayout title={screenTitle} exitButton="close" background="surface">
      <QueryView query={query}>
        {() => (
          <ScrollBody>
            <EmptyState
              icon="folder-open-outline"
              title={emptyTitle}
              message="Once you have a vehicle, you can take its records out at any time."
            >
              <Button label="Add a vehicle" onPress={() => navigation.navigate('AddVehicle')} />
            </EmptyState>
          </ScrollBody>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
