import {
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {useDragController, type DragSource} from './DragContext';

interface DragHandleProps {
  /** Null for an empty slot, where a swipe scrolls the board instead. */
  readonly source: DragSource | null;
  readonly minDistance: number;
  readonly children: ReactElement;
}

/** Makes its child draggable. */
export function DragHandle({
  source,
  minDistance,
  children,
}: DragHandleProps): ReactElement {
  const {pointer, startDrag, endDrag} = useDragController();
  // A ref keeps the gesture's configuration stable when the card changes.
  const sourceRef = useRef(source);
  useLayoutEffect(() => {
    sourceRef.current = source;
  }, [source]);
  const liftCard = useCallback(() => {
    if (sourceRef.current) {
      startDrag(sourceRef.current);
    }
  }, [startDrag]);

  const isEnabled = source !== null;
  const gestureConfig = useMemo(
    (): PanGestureConfig => ({
      enabled: isEnabled,
      minDistance,
      maxPointers: 1,
      onActivate: ({x, y}) => {
        'worklet';
        pointer.set({x, y});
        scheduleOnRN(liftCard);
      },
      onUpdate: ({x, y}) => {
        'worklet';
        pointer.set({x, y});
      },
      onDeactivate: ({x, y, canceled}) => {
        'worklet';
        scheduleOnRN(endDrag, canceled ? null : {x, y});
      },
    }),
    [endDrag, isEnabled, liftCard, minDistance, pointer],
  );

  return (
    <GestureDetector gesture={usePanGesture(gestureConfig)}>
      {children}
    </GestureDetector>
  );
}
