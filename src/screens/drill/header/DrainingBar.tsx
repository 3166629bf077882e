import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useServices} from '../../../context/ServicesContext';
import {useAppSelector} from '../../../store/hooks';
import {selectDeadline} from '../../../store/selectors';
import {createStylesHook, usePalette} from '../../../theme/styles';
import {URGENT_SECONDS} from './Countdown';

const URGENT_MS = URGENT_SECONDS.question * 1000;

interface DrainingBarProps {
  readonly durationMs: number;
}

/** Drains on the UI thread. Under reduced motion it steps once a second. */
export function DrainingBar({durationMs}: DrainingBarProps): ReactElement {
  const styles = useStyles();
  const {warning, error} = usePalette();
  const {clock} = useServices();
  const deadline = useAppSelector(selectDeadline);
  const stepMs = useReducedMotion() ? 1000 : 1;
  const remainingMs = useSharedValue(durationMs);

  useEffect(() => {
    if (deadline === null) {
      return;
    }
    const duration = Math.max(0, deadline - clock.getMonotonicTime());
    remainingMs.set(duration);
    remainingMs.set(
      withTiming(0, {
        duration,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => cancelAnimation(remainingMs);
  }, [clock, deadline, remainingMs]);

  const fillStyle = useAnimatedStyle(() => {
    const shownMs = Math.ceil(remainingMs.get() / stepMs) * stepMs;
    return {
      backgroundColor: shownMs <= URGENT_MS ? error.accent : warning.accent,
      transform: [{scaleX: shownMs / durationMs}],
    };
  });

  return (
    <View style={styles.track}>
      <Animated.View testID="time-bar" style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  track: {backgroundColor: palette.border},
  fill: {height: 4, transformOrigin: 'left'},
}));
