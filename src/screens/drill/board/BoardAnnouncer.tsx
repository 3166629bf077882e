import {memo, useDeferredValue, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {listCompleteLines} from '../../../domain/board';
import {calculateTotals} from '../../../domain/journal';
import type {RootState} from '../../../store/createAppStore';
import {useAppSelector} from '../../../store/hooks';
import {formatYen} from '../../../utils/format';
import {formatCard} from '../cardText';

interface AnnouncementProps {
  readonly board: RootState['board'];
}

const Announcement = memo(function AnnouncementView({
  board: {draft, lastEdit: edit, balanceCheckCount},
}: AnnouncementProps): ReactElement {
  const {t} = useTranslation();
  const {isBalanced, difference} = calculateTotals(listCompleteLines(draft));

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
  } else if (balanceCheckCount > 0 && !edit) {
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
});

/** Tells a screen reader about each placement and the balance, once they have painted. */
export function BoardAnnouncer(): ReactElement {
  const board = useDeferredValue(useAppSelector(state => state.board));
  return <Announcement board={board} />;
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
