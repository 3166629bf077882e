import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 32;

interface TapPoint {
  readonly pageX: number;
  readonly pageY: number;
}

interface DoubleTapGuardProps extends PropsWithChildren {
  /** Changes whenever a tap has replaced what is on the screen. */
  readonly screenKey: string;
}

/**
 * Briefly covers the spot of the tap that changed the screen, so the second tap
 * of a double tap activates nothing. The rest of the new screen responds at once.
 */
export function DoubleTapGuard({
  screenKey,
  children,
}: DoubleTapGuardProps): ReactElement {
  const lastTapRef = useRef<TapPoint | null>(null);
  const containerRef = useRef<View>(null);
  const [blockerPosition, setBlockerPosition] = useState<ViewStyle | null>(
    null,
  );

  useLayoutEffect(() => {
    const tap = lastTapRef.current;
    lastTapRef.current = null;
    const origin = tap && containerRef.current?.getBoundingClientRect();
    if (!tap || !origin) {
      return;
    }
    setBlockerPosition({left: tap.pageX - origin.x, top: tap.pageY - origin.y});
  }, [screenKey]);

  useEffect(() => {
    if (blockerPosition) {
      const timerId = setTimeout(
        () => setBlockerPosition(null),
        DOUBLE_TAP_INTERVAL_MS,
      );
      return () => clearTimeout(timerId);
    }
  }, [blockerPosition]);

  function recordTap({nativeEvent}: {nativeEvent: TapPoint}): boolean {
    lastTapRef.current = {pageX: nativeEvent.pageX, pageY: nativeEvent.pageY};
    return false;
  }

  return (
    <View
      ref={containerRef}
      style={styles.container}
      onStartShouldSetResponderCapture={recordTap}
      // In a browser, only pointer events bubble out of a dialog.
      onPointerDown={recordTap}>
      {children}
      {blockerPosition && (
        <View collapsable={false} style={[styles.blocker, blockerPosition]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
  blocker: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_RADIUS,
    height: 2 * DOUBLE_TAP_RADIUS,
    margin: -DOUBLE_TAP_RADIUS,
  },
});
