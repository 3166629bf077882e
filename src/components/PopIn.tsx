import {useEffect, type PropsWithChildren, type ReactElement} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

/** Springs its children to full size on mount. Reanimated skips it under reduced motion. */
export function PopIn({children}: PropsWithChildren): ReactElement {
  const scale = useSharedValue(0.6);
  useEffect(() => {
    scale.set(withSpring(1, {duration: 450, dampingRatio: 0.45}));
  }, [scale]);
  const style = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
  return <Animated.View style={style}>{children}</Animated.View>;
}
