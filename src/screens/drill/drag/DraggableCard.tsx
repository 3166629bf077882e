import {
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
} from 'react';
import type {StyleProp, View, ViewStyle} from 'react-native';
import {
  GestureDetector,
  Touchable,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import type {Card, SlotAddress} from '../../../domain/board';
import {PRESSED_STYLE} from '../../../theme/metrics';
import {useDragController} from './DragContext';

/** Below Android's scroll threshold of 8, so a drag wins over the board's scrolling. */
const MIN_DRAG_DISTANCE = 7;

interface DraggableCardProps extends PropsWithChildren {
  /** Null for an empty slot, which can be pressed but not dragged. */
  readonly card: Card | null;
  readonly slot?: SlotAddress;
  readonly viewRef: RefObject<View | null>;
  readonly label: string;
  readonly testID: string;
  readonly style: StyleProp<ViewStyle>;
  readonly onPress: () => void;
}

export function DraggableCard({
  card,
  slot,
  viewRef,
  label,
  ...touchableProps
}: DraggableCardProps): ReactElement {
  const {pointer, startDrag, endDrag} = useDragController();
  // A ref keeps the gesture's configuration stable when the card changes.
  const cardRef = useRef(card);
  useLayoutEffect(() => {
    cardRef.current = card;
  }, [card]);
  const liftCard = useCallback(() => {
    if (cardRef.current !== null) {
      startDrag({card: cardRef.current, slot, view: viewRef.current});
    }
  }, [slot, startDrag, viewRef]);

  const gestureConfig = useMemo(
    (): PanGestureConfig => ({
      minDistance: MIN_DRAG_DISTANCE,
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
    [endDrag, liftCard, pointer],
  );

  // React Native's own Pressable would fire an extra press after a mouse drag.
  return (
    <GestureDetector gesture={usePanGesture(gestureConfig)}>
      <Touchable
        {...touchableProps}
        ref={viewRef}
        role="button"
        // The native button ignores `aria-label`.
        accessibilityLabel={label}
        accessible
        activeOpacity={PRESSED_STYLE.opacity}
        animationDuration={0}
      />
    </GestureDetector>
  );
}
