import type { ReactElement } from 'react';

import { ScreenLayout } from '@/src/components/common/ScreenLayout';

import { EmptyGarage } from '../components/EmptyGarage';

export function GarageScreen(): ReactElement {
  return (
    <ScreenLayout title="Garage" exitButton="none" background="surface">
      <EmptyGarage />
    </ScreenLayout>
  );
}
