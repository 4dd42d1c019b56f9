import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/design/motion';
import { clampOffset, type Size } from '@/utils/attachments/mediaLayout';

const maxScale = 5;
const doubleTapScale = 2.5;
const dismissDistanceDp = 120;
const panActivationDp = 12;
const timing = { duration: durationsMs.normal };

export interface ZoomCallbacks {
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onDismiss: () => void;
}

/** Pinch and double tap zoom. A drag moves a zoomed image, and otherwise dismisses it vertically. */
export function useZoomGesture(
  imageSize: Size,
  viewport: Size,
  { isZoomed, onZoomChange, onDismiss }: ZoomCallbacks,
): { gesture: ComposedGesture; zoomStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>> } {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateWithinBounds(targetScale: number, x: number, y: number): void {
    'worklet';
    scale.set(withTiming(targetScale, timing));
    offsetX.set(withTiming(clampOffset(x, imageSize.width * targetScale, viewport.width), timing));
    offsetY.set(
      withTiming(clampOffset(y, imageSize.height * targetScale, viewport.height), timing),
    );
    scheduleOnRN(onZoomChange, targetScale > 1);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const ratio = clamp(scale.get() * scaleChange, 1, maxScale) / scale.get();
      // The point between the fingers stays where it is.
      offsetX.set(offsetX.get() * ratio + (focalX - viewport.width / 2) * (1 - ratio));
      offsetY.set(offsetY.get() * ratio + (focalY - viewport.height / 2) * (1 - ratio));
      scale.set(clamp(scale.get() * scaleChange, 1, maxScale));
    })
    .onEnd(() => animateWithinBounds(scale.get(), offsetX.get(), offsetY.get()));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(4 * panActivationDp)
    .onStart(({ x, y }) => {
      const targetScale = isZoomed ? 1 : doubleTapScale;
      const ratio = 1 - targetScale;
      animateWithinBounds(
        targetScale,
        (x - viewport.width / 2) * ratio,
        (y - viewport.height / 2) * ratio,
      );
    });

  const move = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(() => animateWithinBounds(scale.get(), offsetX.get(), offsetY.get()));

  const dismiss = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY([-panActivationDp, panActivationDp])
    .failOffsetX([-panActivationDp, panActivationDp])
    .onUpdate(({ translationY }) => offsetY.set(translationY))
    .onEnd(({ translationY }, isCompleted) => {
      if (isCompleted && Math.abs(translationY) > dismissDistanceDp) {
        scheduleOnRN(onDismiss);
      } else {
        offsetY.set(withTiming(0, timing));
      }
    });

  const zoomStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return {
    gesture: Gesture.Race(doubleTap, dismiss, Gesture.Simultaneous(pinch, move)),
    zoomStyle,
  };
}
