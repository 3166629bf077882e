import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {getCardKind, type Card} from '../../../domain/board';
import {CONTROL_RADIUS} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/styles';
import {CardFace, useCardStyles} from '../CardFace';
import {useDragController} from './DragContext';
import {findDropTarget, type DragLayout} from './dropTargets';

/** Raises the card above the finger, which would otherwise hide its text. */
export const LIFT_DISTANCE = 18;

interface DragPreviewProps {
  readonly card: Card;
  readonly layout: DragLayout;
}

/** The lifted card and the highlight of the slot under it. Neither re-renders while moving. */
export function DragPreview({card, layout}: DragPreviewProps): ReactElement {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const {pointer} = useDragController();
  const {x, y, width, height} = layout.sourceBounds;

  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: x + pointer.get().x - width / 2},
      {translateY: y + pointer.get().y - height / 2 - LIFT_DISTANCE},
      {rotate: '-3deg'},
      {scale: 1.06},
    ],
  }));
  const highlightStyle = useAnimatedStyle(() => {
    const bounds = findDropTarget(layout, pointer.get())?.slotBounds;
    return bounds
      ? {
          opacity: 1,
          width: bounds.width,
          height: bounds.height,
          transform: [{translateX: bounds.x}, {translateY: bounds.y}],
        }
      : {opacity: 0};
  });

  return (
    <View aria-hidden style={styles.layer}>
      <Animated.View
        testID="drop-highlight"
        style={[styles.highlight, highlightStyle]}
      />
      <Animated.View
        testID="dragged-card"
        style={[
          cardStyles.card,
          cardStyles[getCardKind(card)],
          styles.card,
          {width, height},
          cardStyle,
        ]}>
        <CardFace card={card} width={width} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  layer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  highlight: {
    position: 'absolute',
    borderWidth: 3,
    borderRadius: CONTROL_RADIUS,
    borderColor: palette.success.accent,
    boxShadow: `0 0 6px ${palette.success.accent}`,
  },
  card: {position: 'absolute', boxShadow: `0 6px 14px ${palette.shadow}`},
}));
