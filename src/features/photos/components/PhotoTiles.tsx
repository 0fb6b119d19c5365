import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, useWindowDimensions, View } from 'react-native';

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
  'aspect-square w-full items-center justify-center overflow-hidden rounded-[10px] bg-surface-muted';
const FOUR_COLUMN_MIN_WIDTH = 360;

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const widthClass = useWindowDimensions().width < FOUR_COLUMN_MIN_WIDTH ? 'w-[33.3%]' : 'w-1/4';
  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {Children.map(
        children,
        (tile) => tile && <View className={`p-[5px] ${widthClass}`}>{tile}</View>,
      )}
    </View>
  );
}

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
      <View className={TILE_CLASS}>
        <PhotoImage
          photoId={photo.id}
          placeholder={<TileCaption icon={MISSING_PHOTO_ICON} caption="Missing" />}
        />
        {/* A sibling of the image, so that screen readers also reach the placeholder's caption. */}
        <Pressable
          role="button"
          aria-label={`View photo ${index + 1}`}
          onPress={() => navigation.navigate('PhotoGallery', { photos, initialIndex: index })}
          className="absolute inset-0 active:bg-black/20"
        />
      </View>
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
