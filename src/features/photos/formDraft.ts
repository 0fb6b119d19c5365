/**
 * Android can end the app while the camera is open, and iOS ends it when a permission changes in
 * the system settings. A form is stored as a draft before either opens.
 */
import { z } from 'zod';

import type { Repository } from '@/src/database/Repository';
import type { ImageFile, PhotoPicker } from '@/src/device/DeviceAdapters';
import { photoSchema } from '@/src/domain/entities';
import { logError } from '@/src/lib/logError';

const formDraftSchema = z.object({
  vehicleId: z.string().nullable(),
  /** The navigation stack. The form is the last route. */
  routes: z.array(z.object({ name: z.string(), params: z.looseObject({}).optional() })),
  values: z.looseObject({}),
  photos: z.array(photoSchema.omit({ ownerType: true, ownerId: true })),
});

type FormDraft = z.infer<typeof formDraftSchema>;
export type RestoredForm = FormDraft & { pendingImages: ImageFile[] };

type Route = { name: string; params?: object };

export function saveFormDraft(
  repository: Repository,
  draft: Omit<FormDraft, 'routes'> & { routes: Route[] },
): Promise<void> {
  // A form that was itself restored still has its previous draft in its params.
  const routes = draft.routes.map(({ name, params }) => ({
    name,
    params: { ...params, restoredForm: undefined },
  }));
  return repository.setLocalState('formDraft', { ...draft, routes });
}

export function clearFormDraft(repository: Repository): Promise<void> {
  return repository.setLocalState('formDraft', null);
}

export async function readFormDraft(repository: Repository): Promise<FormDraft | null> {
  return formDraftSchema.nullable().parse(await repository.getLocalState('formDraft'));
}

/** Returns the stored draft once, with the picker's pending result. Never rejects. */
export async function restoreFormDraft(
  repository: Repository,
  photoPicker: PhotoPicker,
): Promise<RestoredForm | null> {
  let draft: FormDraft | null = null;
  let pendingImages: ImageFile[] = [];
  try {
    draft = await readFormDraft(repository);
    if (!draft) return null;
    await clearFormDraft(repository);
    pendingImages = await photoPicker.getPendingPhotos();
  } catch (error) {
    logError('restoreFormDraft', error);
  }
  return draft && { ...draft, pendingImages };
}

/** Returns the navigation stack that reopens the form, which reads `params.restoredForm`. */
export function getRestoredRoutes(restoredForm: RestoredForm): Route[] {
  const formRoute = restoredForm.routes.at(-1);
  return restoredForm.routes.map((route) =>
    route === formRoute ? { ...route, params: { ...route.params, restoredForm } } : route,
  );
}
