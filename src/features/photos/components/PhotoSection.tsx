import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Notice } from '@/src/components/common/Notice';
import { SectionHeading } from '@/src/components/common/SectionHeading';
import type { PhotoSource } from '@/src/device/DeviceAdapters';
import type { PhotoAttachment } from '@/src/domain/entities';

import { PhotoThumbnail, ProgressTile, TileButton, TileCaption, TileGrid } from './PhotoTiles';

export type PhotoSectionProps = {
  photos: readonly PhotoAttachment[];
  maxCount: number;
  pendingCount: number;
  deniedSource: PhotoSource | null;
  onAdd(source: PhotoSource): void;
  onRemove(photoId: string): void;
  onOpenSettings(): void;
};

const SOURCE_TILES = [
  { source: 'camera', icon: 'camera-outline', caption: 'Camera' },
  { source: 'library', icon: 'image-outline', caption: 'Library' },
] as const;

const PERMISSION_NOTICES = {
  camera: {
    icon: { material: 'camera-off-outline' },
    message: 'Camera access is off. You can still save without photos.',
  },
  library: {
    icon: { material: 'image-off-outline' },
    message: 'Photo access is off. You can still save without photos.',
  },
} as const;

export function PhotoSection({
  photos,
  maxCount,
  pendingCount,
  deniedSource,
  onAdd,
  onRemove,
  onOpenSettings,
}: PhotoSectionProps): ReactElement {
  const settingsAction = { label: 'Open settings', onPress: onOpenSettings };

  useEffect(() => {
    if (!deniedSource) return;
    AccessibilityInfo.announceForAccessibility(PERMISSION_NOTICES[deniedSource].message);
  }, [deniedSource]);

  return (
    <>
      {maxCount === 1 ? (
        <SectionHeading title="Photo" />
      ) : (
        <SectionHeading title="Photos" detail={`${photos.length} of ${maxCount}`} />
      )}
      <View className="gap-3 p-4">
        {/* Above the tiles, which are usually at the bottom edge of the screen. */}
        {deniedSource && (
          <Notice {...PERMISSION_NOTICES[deniedSource]} tone="warning" action={settingsAction} />
        )}
        <TileGrid>
          {photos.length + pendingCount < maxCount &&
            SOURCE_TILES.map(({ source, ...captionProps }) => (
              <TileButton
                key={source}
                label={`Add photo from ${source}`}
                isDisabled={pendingCount > 0}
                onPress={() => onAdd(source)}
              >
                <TileCaption {...captionProps} />
              </TileButton>
            ))}
          {photos.map((photo, index) => (
            <PhotoThumbnail
              key={photo.id}
              photos={photos}
              index={index}
              onRemove={() => onRemove(photo.id)}
            />
          ))}
          {Array.from({ length: pendingCount }, (_, index) => (
            <ProgressTile key={index} />
          ))}
        </TileGrid>
      </View>
    </>
  );
}
