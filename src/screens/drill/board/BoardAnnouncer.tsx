import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {useAppSelector} from '../../../store/hooks';
import {selectDraftTotals} from '../../../store/selectors';
import {formatYen} from '../../../utils/format';
import {formatCard} from '../cardText';

/** Tells a screen reader about each placement and the balance. */
export function BoardAnnouncer(): ReactElement {
  const {t} = useTranslation();
  const edit = useAppSelector(state => state.board.lastEdit);
  const wasChecked = useAppSelector(state => state.board.balanceCheckCount > 0);
  const {isBalanced, difference} = useAppSelector(selectDraftTotals);

  const sentences: string[] = [];
  if (edit) {
    const side = t(`common.sides.${edit.side}`);
    sentences.push(
      t(`drill.${edit.type}`, {card: formatCard(edit.card), side}),
    );
  }
  if (isBalanced) {
    sentences.push(t('drill.balanced'));
  } else if (difference > 0) {
    sentences.push(t('drill.unbalanced', {difference: formatYen(difference)}));
  } else if (wasChecked && !edit) {
    sentences.push(t('drill.nothingToBalance'));
  }
  const message = sentences.join(' ');
  useAnnouncement(message);

  return (
    <AppText
      testID="board-announcement"
      aria-live="polite"
      style={styles.hidden}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hidden: {
    position: 'absolute',
    width: '100%',
    height: 1,
    overflow: 'hidden',
    lineHeight: 40,
  },
});
