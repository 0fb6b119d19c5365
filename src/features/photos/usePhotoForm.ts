import { type RouteProp, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import type { ImageFile, PhotoSource } from '@/src/device/DeviceAdapters';
import { LIMITS, type PhotoAttachment } from '@/src/domain/entities';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { useGuardedForm } from '@/src/hooks/useGuardedForm';
import { useRootNavigation } from '@/src/navigation/routes';
import { useAdapters, useRepository } from '@/src/providers/ServicesProvider';
import { useSelectedVehicleStore } from '@/src/stores/selectedVehicleStore';

import type { PhotoSectionProps } from './components/PhotoSection';
import { clearFormDraft, type RestoredForm, saveFormDraft } from './formDraft';
import { usePhotoList } from './usePhotoList';

type FormRoute = RouteProp<Record<string, { restoredForm?: RestoredForm } | undefined>>;
type Options = { storedPhotos: PhotoAttachment[] | undefined; maxCount?: number };
type SaveOutput<Output> = (output: Output, photos: PhotoAttachment[]) => Promise<void>;

type PhotoForm<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  photoSectionProps: PhotoSectionProps;
  /** Runs `saveOutput` once the fields are valid and the pending photos are stored. */
  submitForm(saveOutput: SaveOutput<Output>): Promise<void>;
  finishForm(): void;
};

/** A guarded form with photos, which is restored if the app is ended while a picker is open. */
export function usePhotoForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<Values>,
  { storedPhotos = [], maxCount = LIMITS.photosPerRecord }: Options,
): PhotoForm<Values, Output> {
  const navigation = useRootNavigation();
  const repository = useRepository();
  const { photoPicker } = useAdapters();
  const { runAction } = useExclusiveAction();
  const vehicleId = useSelectedVehicleStore((state) => state.vehicleId);
  const restoredForm = useRoute<FormRoute>().params?.restoredForm;
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const hasDraftRef = useRef(false);

  const { photos, pendingCount, addImages, removePhoto, waitForPhotos } = usePhotoList(
    restoredForm?.photos ?? storedPhotos,
    maxCount,
  );
  const hasPhotoChanges =
    pendingCount > 0 ||
    photos.length !== storedPhotos.length ||
    photos.some((photo, index) => photo.id !== storedPhotos[index]?.id);
  const guardedForm = useGuardedForm(schema, defaultValues, hasPhotoChanges);
  const { form } = guardedForm;

  const applyRestoredForm = useEffectEvent(() => {
    if (!restoredForm) return;
    form.reset({ ...form.getValues(), ...restoredForm.values }, { keepDefaultValues: true });
    void addImages(async () => restoredForm.pendingImages);
  });
  useEffect(() => applyRestoredForm(), []);

  async function clearDraft(): Promise<void> {
    if (hasDraftRef.current) await clearFormDraft(repository);
    hasDraftRef.current = false;
  }

  async function pickImages(source: PhotoSource): Promise<ImageFile[]> {
    const { routes } = navigation.getState();
    await saveFormDraft(repository, { vehicleId, routes, values: form.getValues(), photos });
    hasDraftRef.current = true;
    const result = await photoPicker.pickPhotos(source, maxCount - photos.length);
    setDeniedSource(result.status === 'denied' ? source : null);
    return result.status === 'picked' ? result.images : [];
  }

  function addPhotos(source: PhotoSource): Promise<void> {
    Keyboard.dismiss();
    return runAction(async () => {
      await addImages(() => pickImages(source));
      await clearDraft();
    });
  }

  function submitForm(saveOutput: SaveOutput<Output>): Promise<void> {
    return guardedForm.submitForm(async (output) => {
      const finalPhotos = await waitForPhotos();
      // A draft that outlived the save would reopen the form and duplicate the record.
      await clearDraft();
      // The form can be discarded while its photos are pending.
      if (finalPhotos && navigation.isFocused()) await saveOutput(output, finalPhotos);
    });
  }

  return {
    ...guardedForm,
    submitForm,
    photoSectionProps: {
      photos,
      maxCount,
      pendingCount,
      deniedSource,
      onAdd: addPhotos,
      onRemove: removePhoto,
    },
  };
}
