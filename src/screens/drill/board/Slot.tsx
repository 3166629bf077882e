import {memo, useDeferredValue, useMemo, type ReactElement} from 'react';
import {getCard, type SlotAddress} from '../../../domain/board';
import {useAppSelector} from '../../../store/hooks';
import {selectDraft} from '../../../store/selectors';
import {useDragController} from '../drag/DragContext';
import {DragHandle} from '../drag/DragHandle';
import {SlotButton} from './SlotButton';

/** Below Android's scroll threshold of 8, so a drag wins over the board's scrolling. */
const MIN_DRAG_DISTANCE = 7;

interface SlotProps extends SlotAddress {
  readonly width: number;
}

export const Slot = memo(function SlotView({
  side,
  index,
  kind,
  width,
}: SlotProps): ReactElement {
  const slot = useMemo(() => ({side, index, kind}), [side, index, kind]);
  const viewRef = useDragController().geometry.getSlotRef(slot);
  // Deferred, so that the gesture is reconfigured after the card has painted.
  const card = useDeferredValue(
    useAppSelector(state => getCard(selectDraft(state), slot)),
  );
  return useMemo(
    () => (
      <DragHandle
        minDistance={MIN_DRAG_DISTANCE}
        source={card === null ? null : {card, slot, viewRef}}>
        <SlotButton ref={viewRef} slot={slot} width={width} />
      </DragHandle>
    ),
    [card, slot, viewRef, width],
  );
});
