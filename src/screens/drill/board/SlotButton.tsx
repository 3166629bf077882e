import {memo, type ReactElement, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import type {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {AppText} from '../../../components/AppText';
import {findEmptySlot, getCard, type SlotAddress} from '../../../domain/board';
import {tapSlot} from '../../../store/boardThunks';
import type {RootState} from '../../../store/createAppStore';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectDraft} from '../../../store/selectors';
import {createStylesHook} from '../../../theme/styles';
import {CardFace, useCardStyles} from '../CardFace';
import {formatCard} from '../cardText';
import {CardButton} from '../drag/CardButton';

/** Whether the next card tap, or the open keypad, fills `slot`. */
function selectIsTarget({board}: RootState, slot: SlotAddress): boolean {
  const target =
    board.keypad?.slot ??
    findEmptySlot(board.draft, board.activeSide, slot.kind);
  return shallowEqual(target, slot);
}

interface SlotButtonProps {
  readonly ref: Ref<View>;
  readonly slot: SlotAddress;
  readonly width: number;
}

export const SlotButton = memo(function SlotButtonView({
  ref,
  slot,
  width,
}: SlotButtonProps): ReactElement {
  const {side, index, kind} = slot;
  const {t} = useTranslation();
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const dispatch = useAppDispatch();
  const card = useAppSelector(state => getCard(selectDraft(state), slot));
  const isTarget = useAppSelector(state => selectIsTarget(state, slot));
  const kindName = t(`drill.kinds.${kind}`);
  return (
    <CardButton
      ref={ref}
      testID={`${kind}-slot-${side}-${index}`}
      aria-label={t('drill.slotLabel', {
        side: t(`common.sides.${side}`),
        number: index + 1,
        kind: kindName,
        content: card === null ? t('drill.emptySlot') : formatCard(card),
      })}
      style={[
        cardStyles.card,
        card === null ? styles.empty : cardStyles[kind],
        isTarget && styles.target,
        {width},
      ]}
      onPress={() => dispatch(tapSlot(slot))}>
      {card === null ? (
        <AppText
          size="caption"
          color={isTarget ? 'primary' : 'secondary'}
          maxFontSizeMultiplier={1.15}>
          {kindName}
        </AppText>
      ) : (
        <CardFace card={card} width={width} />
      )}
    </CardButton>
  );
});

const useStyles = createStylesHook(palette => ({
  empty: {borderColor: palette.outline, borderStyle: 'dashed'},
  target: {
    borderColor: palette.primary.text,
    borderStyle: 'solid',
    borderWidth: 2,
  },
}));
