import {createContext, useContext, type RefObject} from 'react';
import type {View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import type {Card, SlotAddress} from '../../../domain/board';
import type {BoardGeometry} from './boardGeometry';
import type {Point} from './dropTargets';

export interface DragSource {
  readonly card: Card;
  /** Absent for a card in the tray. */
  readonly slot?: SlotAddress;
  readonly viewRef: RefObject<View | null>;
}

export interface DragController {
  readonly geometry: BoardGeometry;
  /** The finger, relative to the dragged card. It is updated on the UI thread. */
  readonly pointer: SharedValue<{x: number; y: number}>;
  readonly startDrag: (source: DragSource) => void;
  /** `dropPoint` is null when the system cancelled the gesture. */
  readonly endDrag: (dropPoint: Point | null) => void;
  /** Returns whether the latest touch or click became a drag, and clears that flag. */
  readonly takeDragFlag: () => boolean;
}

export const DragContext = createContext<DragController | null>(null);

export function useDragController(): DragController {
  const controller = useContext(DragContext);
  if (!controller) {
    throw new Error('useDragController was called outside DragLayer');
  }
  return controller;
}
