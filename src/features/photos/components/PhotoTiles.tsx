import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Icon, type IconName } from '@/src/components/common/Icon';
import { COMPACT_MAX_FONT_SCALE } from '@/src/constants/layout';
import type { PhotoAttachment } from '@/src/domain/entities';
import { useThemeColors } from '@/src/hooks/useThemeColors';
import { useRootNavigation } from '@/src/navigation/routes';

import { MISSING_PHOTO_ICON, PhotoImage } from './PhotoImage';

type CaptionProps = { icon: IconName; caption: string };
type ButtonProps = { label: string; isDisabled?: boolean; onPress(): void; children: ReactNode };
type ThumbnailProps = { photos: readonly PhotoAttachment[]; index: number; onRemove?(): void };

const TILE_CLASS =
  'h-20 w-20 items-center justify-center overflow-hidden rounded-[10px] bg-surface-muted';

export function TileCaption({ icon, caption }: CaptionProps): ReactElement {
  return (
    <>
      <Icon name={icon} size={24} color="text-secondary" />
      <AppText
        variant="caption"
        weight="semibold"
        color="text-secondary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        className="mt-0.5"
      >
        {caption}
      </AppText>
    </>
  );
}

export function TileButton({ label, isDisabled, onPress, children }: ButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      className={`${TILE_CLASS} active:opacity-70 ${isDisabled ? 'opacity-50' : ''}`}
    >
      {children}
    </Pressable>
  );
}

export function ProgressTile(): ReactElement {
  return (
    <View className={TILE_CLASS}>
      <ActivityIndicator aria-label="Adding photo" color={useThemeColors().primary} />
    </View>
  );
}

/** Shows `photos[index]` and opens the gallery on it. */
export function PhotoThumbnail({ photos, index, onRemove }: ThumbnailProps): ReactElement {
  const navigation = useRootNavigation();
  const photo = photos[index];
  if (!photo) throw new RangeError(`Photo not found: index=${index}`);
  return (
    <View>
      <TileButton
        label={`View photo ${index + 1}`}
        onPress={() => navigation.navigate('PhotoGallery', { photos, initialIndex: index })}
      >
        <PhotoImage
          photoId={photo.id}
          placeholder={<TileCaption icon={MISSING_PHOTO_ICON} caption="Missing" />}
        />
      </TileButton>
      {onRemove && (
        <Pressable
          role="button"
          aria-label={`Remove photo ${index + 1}`}
          onPress={() => onRemove()}
          className="absolute -right-3 -top-3 h-11 w-11 items-end p-1.5 active:opacity-70"
        >
          <View className="h-[26px] w-[26px] items-center justify-center rounded-full border-2 border-surface bg-toast">
            <Icon name="close" size={15} color="on-dark" />
          </View>
        </Pressable>
      )}
    </View>
  );
}
