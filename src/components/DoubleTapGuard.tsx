import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 32;

interface TapPoint {
  readonly pageX: number;
  readonly pageY: number;
}

interface Blocker {
  readonly tap: TapPoint;
  readonly position: {readonly left: number; readonly top: number};
}

function areTapsClose(first: TapPoint, second: TapPoint): boolean {
  return (
    Math.abs(first.pageX - second.pageX) <= DOUBLE_TAP_RADIUS &&
    Math.abs(first.pageY - second.pageY) <= DOUBLE_TAP_RADIUS
  );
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
  const containerRef = useRef<View>(null);
  const lastTapRef = useRef<TapPoint | null>(null);
  const [blocker, setBlocker] = useState<Blocker | null>(null);

  useLayoutEffect(() => {
    const tap = lastTapRef.current;
    lastTapRef.current = null;
    if (tap && containerRef.current) {
      const {x, y} = containerRef.current.getBoundingClientRect();
      setBlocker({tap, position: {left: tap.pageX - x, top: tap.pageY - y}});
    }
  }, [screenKey]);

  useEffect(() => {
    if (blocker) {
      const timerId = setTimeout(
        () => setBlocker(null),
        DOUBLE_TAP_INTERVAL_MS,
      );
      return () => clearTimeout(timerId);
    }
  }, [blocker]);

  function recordTap({nativeEvent}: {nativeEvent: TapPoint}): boolean {
    const tap = {pageX: nativeEvent.pageX, pageY: nativeEvent.pageY};
    lastTapRef.current = tap;
    if (blocker && !areTapsClose(blocker.tap, tap)) {
      setBlocker(null);
    }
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
      {blocker && (
        <View collapsable={false} style={[styles.blocker, blocker.position]} />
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
    // Creates a background drawable on Android. Without one, gesture-handler
    // passes the touch through to a card underneath.
    borderRadius: 1,
  },
});
