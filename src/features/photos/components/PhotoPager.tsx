import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/src/components/common/AppText';
import { Icon } from '@/src/components/common/Icon';
import type { PhotoAttachment } from '@/src/domain/entities';

import { getIndexAfterSwipe, NO_ZOOM, type Size } from '../galleryGeometry';
import { usePhotoZoom } from '../usePhotoZoom';
import { MISSING_PHOTO_ICON, PhotoImage } from './PhotoImage';

type Props = {
  photos: readonly PhotoAttachment[];
  index: number;
  viewport: Size;
  onIndexChange(index: number): void;
};

const PAGE_GAP = 16;
const PAGE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

function MissingPhotoMessage(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center gap-2 px-10">
      <Icon name={MISSING_PHOTO_ICON} size={48} color="on-dark" />
      <AppText weight="semibold" color="on-dark" className="text-center">
        This photo is not on this phone
      </AppText>
      <AppText variant="label" color="on-dark" className="text-center opacity-70">
        Restore a backup with photos to get it back.
      </AppText>
    </View>
  );
}

/** One detector handles paging and zooming, so no scroll view competes with a pinch. */
export function PhotoPager({ photos, index, viewport, onIndexChange }: Props): ReactElement {
  const { zoom, zoomGestures, zoomStyle } = usePhotoZoom(photos[index] ?? viewport, viewport);
  const pageCount = photos.length;
  const pageWidth = viewport.width + PAGE_GAP;
  const pagePosition = useSharedValue(index);
  const isSwiping = useSharedValue(false);

  useEffect(() => {
    zoom.set(NO_ZOOM);
    pagePosition.set(withTiming(index, PAGE_TIMING));
  }, [index, pagePosition, zoom]);

  const swipeGesture = Gesture.Pan()
    .maxPointers(1)
    .onStart(() => {
      'worklet';
      isSwiping.set(zoom.get().scale === 1);
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      if (isSwiping.get()) pagePosition.set(index - translationX / pageWidth);
    })
    .onEnd((swipe, isComplete) => {
      'worklet';
      const pager = { index, pageCount, pageWidth };
      const nextIndex = isComplete && isSwiping.get() ? getIndexAfterSwipe(swipe, pager) : index;
      pagePosition.set(withTiming(nextIndex, PAGE_TIMING));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  const pagerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -pagePosition.get() * pageWidth }],
  }));

  function renderPage(photo: PhotoAttachment, pageIndex: number): ReactElement | null {
    // Only adjacent pages are mounted: a decoded photo takes about 12 MB.
    if (Math.abs(pageIndex - index) > 1) return null;
    return (
      <View
        key={photo.id}
        aria-hidden={pageIndex !== index}
        className="absolute overflow-hidden"
        style={{ ...viewport, left: pageIndex * pageWidth }}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <PhotoImage
            photoId={photo.id}
            label={`Photo ${pageIndex + 1} of ${pageCount}`}
            isZoomable
            placeholder={<MissingPhotoMessage />}
          />
        </Animated.View>
      </View>
    );
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(swipeGesture, ...zoomGestures)}>
      <View className="absolute inset-0 overflow-hidden" collapsable={false}>
        <Animated.View style={[StyleSheet.absoluteFill, pagerStyle]}>
          {photos.map(renderPage)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
