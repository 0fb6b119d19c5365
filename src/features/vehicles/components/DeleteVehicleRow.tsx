import type { ReactElement } from 'react';

import { MenuRow } from '@/src/components/common/MenuRow';
import type { Vehicle } from '@/src/domain/entities';
import { deletePhotoFiles } from '@/src/features/photos/photoFiles';
import { useDialogs } from '@/src/hooks/useDialogs';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { DELETE_FAILURE_MESSAGE } from '@/src/lib/runWithErrorToast';
import { showSuccessToast } from '@/src/lib/toasts';
import { useAdapters, useRepository } from '@/src/providers/ServicesProvider';

type Props = { vehicle: Vehicle; onDeleted(): void };

export function DeleteVehicleRow({ vehicle, onDeleted }: Props): ReactElement {
  const repository = useRepository();
  const { fileStore } = useAdapters();
  const { requestTypedConfirmation } = useDialogs();
  const { runAction } = useExclusiveAction();

  async function deleteVehicle(): Promise<void> {
    const isConfirmed = await requestTypedConfirmation({
      title: 'Delete this vehicle?',
      message: 'Its records, reminders and photos are deleted too. This cannot be undone.',
      expectedText: vehicle.name,
      confirmLabel: 'Delete',
      confirmStyle: 'destructive',
    });
    if (!isConfirmed) return;
    const photoIds = await repository.deleteVehicle(vehicle.id);
    showSuccessToast('Vehicle deleted');
    onDeleted();
    await deletePhotoFiles(fileStore, photoIds);
  }

  return (
    <MenuRow
      icon="trash-outline"
      label="Delete vehicle"
      isDestructive
      onPress={() => runAction(deleteVehicle, DELETE_FAILURE_MESSAGE)}
    />
  );
}
