import type { ViewStyle } from 'react-native';
import { Gesture, type GestureType } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  clampTranslation,
  fitImageSize,
  NO_ZOOM,
  scaleAroundPoint,
  type Size,
  type Zoom,
} from './galleryGeometry';

type PhotoZoom = {
  zoom: SharedValue<Zoom>;
  zoomGestures: GestureType[];
  zoomStyle: AnimatedStyle<ViewStyle>;
};

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

/** Pinch, double tap and panning for one image that is centred in `viewport`. */
export function usePhotoZoom(imageSize: Size, viewport: Size): PhotoZoom {
  const zoom = useSharedValue(NO_ZOOM);
  const fittedSize = fitImageSize(imageSize, viewport);

  function calculateZoom(scale: number, touchX: number, touchY: number): Zoom {
    'worklet';
    const focalPoint = { x: touchX - viewport.width / 2, y: touchY - viewport.height / 2 };
    return clampTranslation(scaleAroundPoint(zoom.get(), scale, focalPoint), fittedSize, viewport);
  }

  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    zoom.set(calculateZoom(zoom.get().scale * scaleChange, focalX, focalY));
  });

  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      zoom.set(clampTranslation({ scale, x: x + changeX, y: y + changeY }, fittedSize, viewport));
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      'worklet';
      zoom.set(withTiming(calculateZoom(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y)));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { zoom, zoomGestures: [pinchGesture, panGesture, doubleTapGesture], zoomStyle };
}
