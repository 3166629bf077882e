import {createRef, type RefObject} from 'react';
import type {View} from 'react-native';
import type {CardKind, SlotAddress} from '../../../domain/board';
import {MAX_LINES_PER_SIDE, SIDES} from '../../../domain/journal';
import type {DragLayout, Rectangle} from './dropTargets';

/** Half the gap between slots, so that no point between two lines misses both. */
const LINE_OUTSET = 2;

/** Knows where the board's views are on screen. Every measurement is synchronous. */
export interface BoardGeometry {
  readonly layerRef: RefObject<View | null>;
  readonly viewportRef: RefObject<View | null>;
  getSlotRef(slot: SlotAddress): RefObject<View | null>;
  measureDragLayout(source: View | null, kind: CardKind): DragLayout | null;
}

export function createBoardGeometry(): BoardGeometry {
  const layerRef = createRef<View>();
  const viewportRef = createRef<View>();
  const slotRefs: Record<string, RefObject<View | null>> = {};

  function getSlotRef({
    side,
    index,
    kind,
  }: SlotAddress): RefObject<View | null> {
    return (slotRefs[`${side}-${index}-${kind}`] ??= createRef<View>());
  }

  function measureView(view: View | null): Rectangle | null {
    if (!view || !layerRef.current) {
      return null;
    }
    const origin = layerRef.current.getBoundingClientRect();
    const {x, y, width, height} = view.getBoundingClientRect();
    return {x: x - origin.x, y: y - origin.y, width, height};
  }

  function measureDragLayout(
    source: View | null,
    kind: CardKind,
  ): DragLayout | null {
    const lines = SIDES.flatMap(side =>
      Array.from({length: MAX_LINES_PER_SIDE}, (_, index) => ({side, index})),
    );
    const targets = lines.flatMap(line => {
      const account = measureView(
        getSlotRef({...line, kind: 'account'}).current,
      );
      const amount = measureView(getSlotRef({...line, kind: 'amount'}).current);
      if (!account || !amount) {
        return [];
      }
      const lineBounds = {
        x: account.x - 2 * LINE_OUTSET,
        y: account.y - LINE_OUTSET,
        width: amount.x + amount.width - account.x + 4 * LINE_OUTSET,
        height: account.height + 2 * LINE_OUTSET,
      };
      return {line, lineBounds, slotBounds: {account, amount}[kind]};
    });
    const sourceBounds = measureView(source);
    const viewportBounds = measureView(viewportRef.current);
    return (
      sourceBounds && viewportBounds && {sourceBounds, viewportBounds, targets}
    );
  }

  return {layerRef, viewportRef, getSlotRef, measureDragLayout};
}
