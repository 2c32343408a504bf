import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent. A pinch or double tap zooms its children, and a drag moves them. */
export function ZoomView({children}) {
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const clampOffset = (offset, length) => {
    'worklet';
    const maxOffset = (length * (scale.get() - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  };
  const pinch = usePinchGesture({
    onUpdate: event => {
      'worklet';
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    onUpdate: event => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: clampOffset(offsetX.get(), width)},
      {translateY: clampOffset(offsetY.get(), height)},
      {scale: scale.get()},
    ],
  }));
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={event => setSize(event.nativeEvent.layout)}
        style={styles.area}>
        <Animated.View style={[styles.area, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({area: {flex: 1, overflow: 'hidden'}});
