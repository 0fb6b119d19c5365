import { useEffect, useEffectEvent, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import type { ImageFile, PhotoSource } from '@/src/device/DeviceAdapters';
import { LIMITS, type PhotoAttachment } from '@/src/domain/entities';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { useGuardedForm } from '@/src/hooks/useGuardedForm';
import { useRootNavigation } from '@/src/navigation/routes';
import { useAdapters } from '@/src/providers/ServicesProvider';

import type { PhotoSectionProps } from './components/PhotoSection';
import { useFormDraft } from './useFormDraft';
import { usePhotoList } from './usePhotoList';

type Options = { storedPhotos: PhotoAttachment[] | undefined; maxCount?: number };
type SaveOutput<Output> = (output: Output, photos: PhotoAttachment[]) => Promise<void>;

type PhotoForm<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  photoSectionProps: PhotoSectionProps;
  /** True while a save waits for pending photos, which can take seconds. */
  isSaveDelayed: boolean;
  /** Runs `saveOutput` once the fields are valid and the pending photos are stored. */
  submitForm(saveOutput: SaveOutput<Output>): Promise<void>;
  finishForm(): void;
};

/** A guarded form with photos, which is restored if the system ends the app; see formDraft.ts. */
export function usePhotoForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<Values>,
  { storedPhotos = [], maxCount = LIMITS.photosPerRecord }: Options,
): PhotoForm<Values, Output> {
  const navigation = useRootNavigation();
  const { photoPicker, openSystemSettings } = useAdapters();
  const { runAction } = useExclusiveAction();
  const { restoredForm, saveDraft, clearDraft } = useFormDraft();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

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

  async function pickImages(source: PhotoSource): Promise<ImageFile[]> {
    await saveDraft('picker', { values: form.getValues(), photos });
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

  function openSettings(): Promise<void> {
    return runAction(async () => {
      await saveDraft('settings', { values: form.getValues(), photos });
      await openSystemSettings();
    }, 'Could not open settings');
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
    isSaveDelayed: guardedForm.isSubmitting && pendingCount > 0,
    submitForm,
    photoSectionProps: {
      photos,
      maxCount,
      pendingCount,
      deniedSource,
      onAdd: addPhotos,
      onRemove: removePhoto,
      onOpenSettings: openSettings,
    },
  };
}
