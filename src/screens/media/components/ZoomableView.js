import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

/** Pinch or double-tap to zoom. It pans only while `isZoomed`, so that a pager around it can swipe. */
export function ZoomableView({ isZoomed, onZoomChange, children }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // An offset is the translation per unit of scale above 1, so zooming out also recenters.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      const overflow = scale.get() - 1;
      if (overflow === 0) return;
      offsetX.set(clamp(offsetX.get() + changeX / overflow, -width / 2, width / 2));
      offsetY.set(clamp(offsetY.get() + changeY / overflow, -height / 2, height / 2));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }) => {
      if (!isZoomed) {
        offsetX.set(width / 2 - x);
        offsetY.set(height / 2 - y);
      }
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const overflow = scale.get() - 1;
    return {
      transform: [
        { translateX: offsetX.get() * overflow },
        { translateY: offsetY.get() * overflow },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
