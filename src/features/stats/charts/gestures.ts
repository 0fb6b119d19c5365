import { Gesture, type PanGesture, type TapGesture } from 'react-native-gesture-handler';

/** In points. Small, so that the chart takes a drag before the back swipe can. */
const ACTIVATION_DISTANCE = 6;

/** Reports the finger's x position during a horizontal drag. A vertical drag still scrolls. */
export function createScrubGesture(onScrub: (x: number) => void): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => onScrub(event.x));
}

/** Reports the x position of a tap. */
export function createTapGesture(onTap: (x: number) => void): TapGesture {
  return Gesture.Tap()
    .runOnJS(true)
    .maxDistance(2 * ACTIVATION_DISTANCE)
    .onStart((event) => onTap(event.x));
}
