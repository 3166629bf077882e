import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedValue, withSpring} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {getCardKind} from '../../../domain/board';
import {movePlacedCard} from '../../../store/boardThunks';
import {dropCard} from '../../../store/editDraft';
import {useAppDispatch} from '../../../store/hooks';
import {createBoardGeometry} from './boardGeometry';
import {DragContext, type DragController, type DragSource} from './DragContext';
import {DragPreview, LIFT_DISTANCE} from './DragPreview';
import {findDropTarget, type DragLayout} from './dropTargets';

const RETURN_SPRING = {duration: 220, dampingRatio: 0.8};

interface Drag extends DragSource {
  readonly layout: DragLayout;
}

/** Lets the cards inside it be dragged, and draws the dragged one above them all. */
export function DragLayer({children}: PropsWithChildren): ReactElement {
  const dispatch = useAppDispatch();
  const pointer = useSharedValue({x: 0, y: 0});
  const [visibleDrag, setVisibleDrag] = useState<Drag | null>(null);

  const controller = useMemo((): DragController => {
    const geometry = createBoardGeometry();
    let activeDrag: Drag | null = null;
    let wasDragged = false;
    const showActiveDrag = (): void => setVisibleDrag(activeDrag);

    function springBack({sourceBounds}: DragLayout): void {
      const origin = {
        x: sourceBounds.width / 2,
        y: sourceBounds.height / 2 + LIFT_DISTANCE,
      };
      pointer.set(
        withSpring(origin, RETURN_SPRING, () => scheduleOnRN(showActiveDrag)),
      );
    }

    return {
      geometry,
      pointer,
      takeDragFlag() {
        const flag = wasDragged;
        wasDragged = false;
        return flag;
      },
      startDrag(source) {
        wasDragged = true;
        const layout = geometry.measureDragLayout(
          source.viewRef.current,
          getCardKind(source.card),
        );
        activeDrag = layout && {...source, layout};
        showActiveDrag();
      },
      endDrag(dropPoint) {
        if (!activeDrag) {
          return;
        }
        const {card, slot, layout} = activeDrag;
        activeDrag = null;
        const line = dropPoint && findDropTarget(layout, dropPoint)?.line;
        if (line) {
          dispatch(slot ? movePlacedCard(slot, line) : dropCard(card, line));
          showActiveDrag();
        } else {
          springBack(layout);
        }
      },
    };
  }, [dispatch, pointer]);

  return (
    <DragContext value={controller}>
      <View
        ref={controller.geometry.layerRef}
        collapsable={false}
        style={styles.layer}
        onStartShouldSetResponderCapture={() => {
          controller.takeDragFlag();
          return false;
        }}>
        {children}
        {visibleDrag && (
          <DragPreview card={visibleDrag.card} layout={visibleDrag.layout} />
        )}
      </View>
    </DragContext>
  );
}

const styles = StyleSheet.create({layer: {flex: 1}});
