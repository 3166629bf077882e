import {
  useCallback,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {findEmptySlot, type SlotAddress} from '../../../domain/board';
import {MAX_LINES_PER_SIDE} from '../../../domain/journal';
import type {RootState} from '../../../store/createAppStore';
import {useAppStore} from '../../../store/hooks';
import {PAGE_STYLE} from '../../../theme/metrics';
import {useDragController} from '../drag/DragContext';
import {useTopMargin} from '../drillLayout';

const SCROLL_MARGIN = 8;

/** A slot of the line that the learner is filling. */
function findActiveSlot(board: RootState['board']): SlotAddress {
  const {draft, activeSide: side} = board;
  const indexes = (['account', 'amount'] as const).map(
    kind => findEmptySlot(draft, side, kind)?.index ?? MAX_LINES_PER_SIDE - 1,
  );
  return {side, index: Math.min(...indexes), kind: 'account'};
}

/**
 * Scrolls the text and the board together where they do not fit. A question
 * opens at its top, and each action then brings the active line into view. While the
 * keypad is open the text takes priority, since the learner types its figures.
 */
export function BoardViewport({children}: PropsWithChildren): ReactElement {
  const store = useAppStore();
  const {geometry} = useDragController();
  const marginTop = useTopMargin();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const heightsRef = useRef({viewport: 0, content: 0});
  const followsLineRef = useRef(false);

  const updateScrollOffset = useCallback(() => {
    const scrollToOffset = (y: number): void =>
      scrollViewRef.current?.scrollTo({y, animated: false});
    if (!followsLineRef.current) {
      scrollToOffset(0);
      return;
    }
    if (heightsRef.current.content <= heightsRef.current.viewport) {
      return;
    }
    const [viewport, content, slot] = [
      geometry.viewportRef,
      contentRef,
      geometry.getSlotRef(findActiveSlot(store.getState().board)),
    ].map(ref => ref.current?.getBoundingClientRect());
    if (!viewport || !content || !slot) {
      return;
    }
    if (slot.bottom > viewport.bottom) {
      scrollToOffset(
        slot.bottom - content.top - viewport.height + SCROLL_MARGIN,
      );
    } else if (slot.top < viewport.top) {
      scrollToOffset(slot.top - content.top - SCROLL_MARGIN);
    }
  }, [geometry, store]);

  // A subscription, because a selector would re-render the scroll view on each tap.
  useEffect(() => {
    let previousBoard = store.getState().board;
    return store.subscribe(() => {
      const {board} = store.getState();
      const isTyping = board.keypad !== null && previousBoard.keypad !== null;
      // Opening a prepared question gives an equal board, which is not an action.
      if (!isTyping && !shallowEqual(board, previousBoard)) {
        followsLineRef.current =
          board.item === previousBoard.item && board.keypad === null;
        previousBoard = board;
        updateScrollOffset();
      }
    });
  }, [updateScrollOffset, store]);

  function recordHeight(name: 'viewport' | 'content', height: number): void {
    heightsRef.current[name] = height;
    updateScrollOffset();
  }

  return (
    <View
      ref={geometry.viewportRef}
      collapsable={false}
      style={[styles.viewport, {marginTop}]}>
      <ScrollView
        ref={scrollViewRef}
        testID="board-viewport"
        alwaysBounceVertical={false}
        persistentScrollbar
        onLayout={event =>
          recordHeight('viewport', event.nativeEvent.layout.height)
        }
        onContentSizeChange={(_width, height) =>
          recordHeight('content', height)
        }>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1},
  content: {...PAGE_STYLE, paddingVertical: 8, gap: 8},
});
