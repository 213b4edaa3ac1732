import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ENTRY_OFFSET_PT = 160;
const EXIT_DISTANCE_PT = 300;
const ACTIVATION_DISTANCE_PT = 12;
const DISMISS_DISTANCE_PT = 60;
const DISMISS_VELOCITY_PT_PER_S = 700;
const EXIT_MS = 140;

interface DragToDismiss {
  dragGesture: PanGesture;
  dragStyle: AnimatedStyle<ViewStyle>;
}

/** Springs a view up when it mounts, and calls onDismiss when the user drags it down. */
export function useDragToDismiss(onDismiss: () => void): DragToDismiss {
  const offsetY = useSharedValue(ENTRY_OFFSET_PT);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withSpring(0));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE_PT)
    .failOffsetX([-ACTIVATION_DISTANCE_PT, ACTIVATION_DISTANCE_PT])
    .onUpdate(({ translationY }) => {
      offsetY.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY, velocityY }) => {
      if (translationY < DISMISS_DISTANCE_PT && velocityY < DISMISS_VELOCITY_PT_PER_S) {
        offsetY.set(withSpring(0));
        return;
      }
      offsetY.set(
        withTiming(translationY + EXIT_DISTANCE_PT, { duration: EXIT_MS }, () =>
          scheduleOnRN(onDismiss),
        ),
      );
    });

  return { dragGesture, dragStyle };
}
