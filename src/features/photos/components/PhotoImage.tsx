import { useFocusEffect } from '@react-navigation/native';
import { Image } from 'expo-image';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/src/components/common/Icon';
import { logError } from '@/src/lib/logError';
import { useAdapters } from '@/src/providers/ServicesProvider';

import { getPhotoUri } from '../photoFiles';

export const MISSING_PHOTO_ICON: IconName = { material: 'image-off-outline' };

type Props = {
  photoId: string;
  /** Shown when the file is missing or is not a readable image. */
  placeholder: ReactNode;
  /** Omitted when a parent carries the accessible name. */
  label?: string;
  /** Shows the whole image at full resolution instead of a cropped, downscaled one. */
  isZoomable?: boolean;
};

const FADE_DURATION_MS = 120;

/** Fills its parent. */
export function PhotoImage({ photoId, placeholder, label = '', isZoomable }: Props): ReactNode {
  const { fileStore } = useAdapters();
  // Undefined while loading, null when the file is missing.
  const [displayUri, setDisplayUri] = useState<string | null>();

  const handleError = useCallback(
    (error: unknown) => {
      logError(`Loading photoId=${photoId}`, error);
      setDisplayUri(null);
    },
    [photoId],
  );

  // Runs on each focus, because a restore on another screen can bring a missing file back.
  useFocusEffect(
    useCallback(() => {
      fileStore.getDisplayUri(getPhotoUri(fileStore, photoId)).then(setDisplayUri, handleError);
    }, [fileStore, photoId, handleError]),
  );

  if (displayUri === undefined) return null;
  if (displayUri === null) return placeholder;
  return (
    <Image
      source={{ uri: displayUri }}
      style={StyleSheet.absoluteFill}
      contentFit={isZoomable ? 'contain' : 'cover'}
      allowDownscaling={!isZoomable}
      // The default disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      transition={FADE_DURATION_MS}
      accessible={label !== ''}
      accessibilityLabel={label}
      onError={({ error }) => handleError(error)}
    />
  );
}
