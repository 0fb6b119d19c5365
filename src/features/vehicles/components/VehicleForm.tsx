import { type ReactElement, useState } from 'react';

import { Button } from '@/src/components/common/Button';
import { FormLayout } from '@/src/components/common/form/FormLayout';
import { MenuRow } from '@/src/components/common/MenuRow';
import { SectionHeading } from '@/src/components/common/SectionHeading';
import type { VehicleUnits } from '@/src/domain/units';
import type { VehicleLog } from '@/src/domain/vehicleLog';
import { PhotoSection } from '@/src/features/photos/components/PhotoSection';
import { deletePhotoFiles } from '@/src/features/photos/photoFiles';
import { usePhotoForm } from '@/src/features/photos/usePhotoForm';
import { useFormatter } from '@/src/hooks/useFormatter';
import { playSaveHaptic } from '@/src/lib/haptics';
import { showSuccessToast } from '@/src/lib/toasts';
import { useRootNavigation } from '@/src/navigation/routes';
import { useAdapters, useRepository } from '@/src/providers/ServicesProvider';
import { useToday } from '@/src/providers/TodayProvider';

import { createVehicleFormSchema, getVehicleFormValues } from '../vehicleFormSchema';
import { DeleteVehicleRow } from './DeleteVehicleRow';
import { VehicleFields } from './VehicleFields';

type Props = {
  /** Null when adding a vehicle. */
  vehicleLog: VehicleLog | null;
  initialUnits: VehicleUnits;
};

export function VehicleForm({ vehicleLog, initialUnits }: Props): ReactElement {
  const navigation = useRootNavigation();
  const repository = useRepository();
  const { region, fileStore } = useAdapters();
  const vehicle = vehicleLog?.vehicle;
  const isArchived = vehicle?.archived ?? false;
  const [{ id, createdAt }] = useState(() => vehicle ?? repository.createIdentity());
  const { form, photoSectionProps, isSaveDelayed, submitForm, finishForm } = usePhotoForm(
    createVehicleFormSchema(region, useToday()),
    getVehicleFormValues(vehicle ?? initialUnits, useFormatter()),
    { storedPhotos: vehicleLog?.getPhotos('vehicle', id), maxCount: 1 },
  );

  function returnToGarage(): void {
    finishForm();
    navigation.popToTop();
  }

  function saveVehicle(archived: boolean, toastMessage: string): Promise<void> {
    return submitForm(async (fields, photos) => {
      const removedPhotoIds = await repository.saveVehicle(
        { ...fields, id, createdAt, archived },
        photos,
      );
      playSaveHaptic();
      showSuccessToast(toastMessage);
      returnToGarage();
      await deletePhotoFiles(fileStore, removedPhotoIds);
    });
  }

  return (
    <FormLayout
      title={vehicle ? 'Edit vehicle' : 'New vehicle'}
      footer={
        <Button
          label="Save"
          isBusy={isSaveDelayed}
          className="flex-1"
          onPress={() => saveVehicle(isArchived, 'Vehicle saved')}
        />
      }
    >
      <VehicleFields
        form={form}
        isNew={!vehicle}
        areUnitsLocked={Boolean(vehicleLog?.records.length)}
      />
      <PhotoSection {...photoSectionProps} />
      {vehicle && (
        <>
          <SectionHeading title={isArchived ? 'Archived' : 'Sold or retired?'} />
          <MenuRow
            icon="archive-outline"
            label={isArchived ? 'Restore vehicle' : 'Archive vehicle'}
            value={isArchived ? undefined : 'Keeps its records'}
            onPress={() =>
              saveVehicle(!isArchived, isArchived ? 'Vehicle restored' : 'Vehicle archived')
            }
          />
          <DeleteVehicleRow vehicle={vehicle} onDeleted={returnToGarage} />
        </>
      )}
    </FormLayout>
  );
}
