import {
  createContext,
  useCallback,
  useContext,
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

interface Position {
  readonly left: number;
  readonly top: number;
}

function areTapsClose(first: Position, second: Position): boolean {
  return (
    Math.abs(first.left - second.left) <= DOUBLE_TAP_RADIUS &&
    Math.abs(first.top - second.top) <= DOUBLE_TAP_RADIUS
  );
}

interface GuardState {
  readonly blocker: Position | null;
  readonly blockLastTap: () => void;
}

const GuardContext = createContext<GuardState>({
  blocker: null,
  blockLastTap: () => {},
});

interface TapBlockerProps {
  /** Changes whenever a tap has replaced what is on the screen. */
  readonly screenKey: string;
}

/** Covers the last tap when it mounts, unmounts or `screenKey` changes. A modal needs its own. */
export function TapBlocker({screenKey}: TapBlockerProps): ReactElement | null {
  const {blocker, blockLastTap} = useContext(GuardContext);
  useLayoutEffect(() => {
    blockLastTap();
    return blockLastTap;
  }, [blockLastTap, screenKey]);
  return (
    blocker && <View collapsable={false} style={[styles.blocker, blocker]} />
  );
}

/**
 * Briefly covers the spot of the tap that changed the screen, so the second tap
 * of a double tap activates nothing. The rest of the new screen responds at once.
 */
export function DoubleTapGuard({
  screenKey,
  children,
}: PropsWithChildren<TapBlockerProps>): ReactElement {
  const containerRef = useRef<View>(null);
  const lastTapRef = useRef<Position | null>(null);
  const [blocker, setBlocker] = useState<Position | null>(null);

  const blockLastTap = useCallback(() => {
    if (lastTapRef.current) {
      setBlocker(lastTapRef.current);
      lastTapRef.current = null;
    }
  }, []);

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
    const {x = 0, y = 0} = containerRef.current?.getBoundingClientRect() ?? {};
    const tap = {left: nativeEvent.pageX - x, top: nativeEvent.pageY - y};
    lastTapRef.current = tap;
    if (blocker && !areTapsClose(blocker, tap)) {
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
      <GuardContext value={{blocker, blockLastTap}}>
        {children}
        <TapBlocker screenKey={screenKey} />
      </GuardContext>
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
