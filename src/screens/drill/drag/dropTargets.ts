import type {LineAddress} from '../../../domain/board';

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Rectangle extends Point {
  readonly width: number;
  readonly height: number;
}

export interface DropTarget {
  readonly line: LineAddress;
  /** The whole line, so a drop on the wrong kind of slot reaches the right one. */
  readonly lineBounds: Rectangle;
  readonly slotBounds: Rectangle;
}

/** Measured when a drag starts, relative to the drag layer. */
export interface DragLayout {
  readonly sourceBounds: Rectangle;
  /** The visible part of the scrolling area; a line scrolled out of it takes no drop. */
  readonly viewportBounds: Rectangle;
  readonly targets: DropTarget[];
}

function containsPoint(bounds: Rectangle, {x, y}: Point): boolean {
  'worklet';
  return (
    x >= bounds.x &&
    x <= bounds.x + bounds.width &&
    y >= bounds.y &&
    y <= bounds.y + bounds.height
  );
}

/** `pointer` is relative to the card that the drag started on. */
export function findDropTarget(
  {sourceBounds, viewportBounds, targets}: DragLayout,
  pointer: Point,
): DropTarget | undefined {
  'worklet';
  const point = {x: sourceBounds.x + pointer.x, y: sourceBounds.y + pointer.y};
  return containsPoint(viewportBounds, point)
    ? targets.find(target => containsPoint(target.lineBounds, point))
    : undefined;
}
