import {memo, useRef, type ReactElement, type RefAttributes} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {countPlacements, getCardKind, type Card} from '../../../domain/board';
import {tapCard} from '../../../store/boardThunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectDraft} from '../../../store/selectors';
import {createStylesHook} from '../../../theme/styles';
import {CardFace, useCardStyles} from '../CardFace';
import {formatCard} from '../cardText';
import {CardButton} from '../drag/CardButton';
import {DragHandle} from '../drag/DragHandle';

/** A tap on a moving train slides a little, and must still count as a tap. */
const MIN_DRAG_DISTANCE = 12;

interface TrayCardProps {
  readonly card: Card;
  readonly width: number;
}

function TrayButton({
  ref,
  card,
  width,
}: TrayCardProps & RefAttributes<View>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const dispatch = useAppDispatch();
  const useCount = useAppSelector(state =>
    countPlacements(selectDraft(state), card),
  );
  const kind = getCardKind(card);
  const text = formatCard(card);
  return (
    <CardButton
      ref={ref}
      testID={`${kind}-card-${card}`}
      aria-label={
        useCount > 0 ? t('drill.usedCard', {card: text, useCount}) : text
      }
      style={[cardStyles.card, cardStyles[kind], {width}]}
      onPress={() => dispatch(tapCard(card))}>
      <CardFace card={card} width={width} />
      {useCount > 0 && (
        <View testID="use-count" style={styles.badge}>
          <AppText
            size="caption"
            color="onFill"
            isBold
            allowFontScaling={false}>
            {useCount}
          </AppText>
        </View>
      )}
    </CardButton>
  );
}

export const TrayCard = memo(function TrayCardView({
  card,
  width,
}: TrayCardProps): ReactElement {
  const viewRef = useRef<View>(null);
  return (
    <DragHandle minDistance={MIN_DRAG_DISTANCE} source={{card, viewRef}}>
      <TrayButton ref={viewRef} card={card} width={width} />
    </DragHandle>
  );
});

const useStyles = createStylesHook(palette => ({
  badge: {
    position: 'absolute',
    top: -8,
    right: -4,
    width: 16,
    height: 16,
    justifyContent: 'center',
    alignItems: 'center',
    borderRadius: 8,
    backgroundColor: palette.primaryFill,
  },
}));
