import { type ReactElement, useEffect, useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon } from '@/src/components/common/Icon';
import type { PhotoAttachment } from '@/src/domain/entities';

import { MISSING_PHOTO_ICON, PhotoImage } from './PhotoImage';

type Props = {
  photos: readonly PhotoAttachment[];
  selectedIndex: number;
  onSelect(index: number): void;
};

const THUMBNAIL_SIZE = 56;
const VISIBLE_PRECEDING_COUNT = 2;

/** Selects a photo of the gallery without a gesture. */
export function ThumbnailStrip({ photos, selectedIndex, onSelect }: Props): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    const firstVisibleIndex = Math.max(0, selectedIndex - VISIBLE_PRECEDING_COUNT);
    scrollViewRef.current?.scrollTo({ x: firstVisibleIndex * THUMBNAIL_SIZE });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="grow justify-center p-3"
    >
      {photos.map((photo, index) => (
        <Pressable
          key={photo.id}
          role="button"
          aria-label={`Show photo ${index + 1}`}
          onPress={() => onSelect(index)}
          style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE }}
          className={`rounded-xl border-2 p-0.5 active:opacity-70 ${index === selectedIndex ? 'border-on-dark' : 'border-transparent'}`}
        >
          <View className="flex-1 items-center justify-center overflow-hidden rounded-lg bg-toast">
            <PhotoImage
              photoId={photo.id}
              placeholder={<Icon name={MISSING_PHOTO_ICON} color="on-dark" />}
            />
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}
