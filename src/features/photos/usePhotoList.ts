import { useEffect, useRef, useState } from 'react';

import type { ImageFile } from '@/src/device/DeviceAdapters';
import type { PhotoAttachment } from '@/src/domain/entities';
import { deleteUnreferencedFiles } from '@/src/lib/deleteUnreferencedFiles';
import { logError } from '@/src/lib/logError';
import { runWithErrorToast } from '@/src/lib/runWithErrorToast';
import { showErrorToast } from '@/src/lib/toasts';
import { useAdapters, useRepository } from '@/src/providers/ServicesProvider';

import { deleteUnsavedPhotoFiles } from './orphanedFiles';
import { storePhoto } from './storePhoto';

type PickImages = () => Promise<readonly ImageFile[]>;

type PhotoList = {
  photos: PhotoAttachment[];
  /** The number of images that are being picked or stored. */
  pendingCount: number;
  /** Must not be called while images are pending. A failure shows a toast and never rejects. */
  addImages(pickImages: PickImages): Promise<void>;
  removePhoto(photoId: string): void;
  /** Resolves with the list once no image is pending, or with null if a pending image failed. */
  waitForPhotos(): Promise<PhotoAttachment[] | null>;
};

const FAILURE_MESSAGE = 'Could not add a photo, try again';

/** The photos of an open form. The files of those that were not saved are deleted on unmount. */
export function usePhotoList(initialPhotos: PhotoAttachment[], maxCount: number): PhotoList {
  const adapters = useAdapters();
  const repository = useRepository();
  const [photos, setPhotos] = useState(initialPhotos);
  const [pendingCount, setPendingCount] = useState(0);
  // A save that waits for pending images reads the list before the next render.
  const photosRef = useRef(initialPhotos);
  const pendingImportRef = useRef<Promise<boolean> | null>(null);
  const trackedIdsRef = useRef(initialPhotos.map((photo) => photo.id));

  useEffect(() => {
    async function deleteUnsavedFiles(): Promise<void> {
      await pendingImportRef.current;
      await deleteUnsavedPhotoFiles(repository, adapters.fileStore, trackedIdsRef.current);
    }
    return () => {
      deleteUnsavedFiles().catch((error: unknown) => logError('deleteUnsavedPhotoFiles', error));
    };
  }, [adapters, repository]);

  function updatePhotos(nextPhotos: PhotoAttachment[]): void {
    photosRef.current = nextPhotos;
    setPhotos(nextPhotos);
  }

  async function importImage(image: ImageFile): Promise<void> {
    const photo = await storePhoto(adapters, repository, image);
    trackedIdsRef.current.push(photo.id);
    updatePhotos([...photosRef.current, photo]);
  }

  /** Stores one image at a time, as each is decoded at full size. Returns false if any failed. */
  async function importImages(images: readonly ImageFile[]): Promise<boolean> {
    const initialIdCount = trackedIdsRef.current.length;
    // Android's fallback picker does not enforce a selection limit.
    const acceptedImages = images.slice(0, maxCount - photosRef.current.length);
    const excessUris = images.slice(acceptedImages.length).map((image) => image.uri);
    if (excessUris.length > 0) showErrorToast(`A record holds up to ${maxCount} photos`);
    await deleteUnreferencedFiles(adapters.fileStore, excessUris);

    for (const [index, image] of acceptedImages.entries()) {
      setPendingCount(acceptedImages.length - index);
      await runWithErrorToast(() => importImage(image), FAILURE_MESSAGE);
    }
    return trackedIdsRef.current.length - initialIdCount === acceptedImages.length;
  }

  async function addImages(pickImages: PickImages): Promise<void> {
    // A picker can take seconds to deliver its images after it has closed.
    setPendingCount(1);
    pendingImportRef.current = pickImages().then(importImages, (error: unknown) => {
      logError('pickImages', error);
      showErrorToast(FAILURE_MESSAGE);
      return false;
    });
    await pendingImportRef.current;
    pendingImportRef.current = null;
    setPendingCount(0);
  }

  function removePhoto(photoId: string): void {
    updatePhotos(photosRef.current.filter((photo) => photo.id !== photoId));
  }

  async function waitForPhotos(): Promise<PhotoAttachment[] | null> {
    const areAllStored = (await pendingImportRef.current) ?? true;
    return areAllStored ? photosRef.current : null;
  }

  return { photos, pendingCount, addImages, removePhoto, waitForPhotos };
}
