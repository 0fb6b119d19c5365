import type { ReactElement } from 'react';

import { MenuRow } from '@/src/components/common/MenuRow';
import { useDialogs } from '@/src/hooks/useDialogs';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { showSuccessToast } from '@/src/lib/toasts';
import { useRootNavigation } from '@/src/navigation/routes';
import { useAdapters, useRepository } from '@/src/providers/ServicesProvider';
import { selectVehicle } from '@/src/stores/selectedVehicleStore';

import { deleteAllData } from '../deleteAllData';

export function DeleteAllDataRow(): ReactElement {
  const navigation = useRootNavigation();
  const repository = useRepository();
  const { fileStore } = useAdapters();
  const { requestTypedConfirmation } = useDialogs();
  const { runAction } = useExclusiveAction();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestTypedConfirmation({
      title: 'Delete all data?',
      message:
        'Every vehicle, record, reminder and photo on this phone will be deleted. This cannot be undone.',
      expectedText: 'delete',
      confirmLabel: 'Delete all',
      confirmStyle: 'destructive',
    });
    if (!isConfirmed) return;
    await deleteAllData(repository, fileStore);
    selectVehicle(null);
    navigation.popTo('Garage');
    showSuccessToast('All data deleted');
  }

  return (
    <MenuRow
      icon="trash-outline"
      label="Delete all data"
      isDestructive
      onPress={() => runAction(confirmAndDelete, 'Could not delete all data, try again')}
    />
  );
}
