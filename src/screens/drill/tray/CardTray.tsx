import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import type {Card} from '../../../domain/board';
import {useAppSelector} from '../../../store/hooks';
import {selectUsesKeypad} from '../../../store/selectors';
import {CARD_GAP, useContentWidth} from '../drillLayout';
import {useOpenQuestion} from '../useOpenQuestion';
import {TrayCard} from './TrayCard';

const MAX_COLUMN_COUNT = 4;

interface CardGridProps {
  readonly cards: readonly Card[];
}

function CardGrid({cards}: CardGridProps): ReactElement {
  const rowCount = Math.ceil(cards.length / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(cards.length / rowCount);
  const width =
    Math.floor((useContentWidth() + CARD_GAP) / columnCount) - CARD_GAP;
  return (
    <View style={styles.grid}>
      {/* Index keys let the next question reuse each card's gesture handlers. */}
      {cards.map((card, index) => (
        <TrayCard key={index} card={card} width={width} />
      ))}
    </View>
  );
}

export function CardTray(): ReactElement | null {
  const {t} = useTranslation();
  const question = useOpenQuestion();
  const usesKeypad = useAppSelector(selectUsesKeypad);
  return (
    question && (
      <>
        <CardGrid cards={question.accountChoices} />
        {usesKeypad ? (
          <AppText size="caption" color="secondary" isCentered>
            {t('drill.keypadHint')}
          </AppText>
        ) : (
          <CardGrid cards={question.amountChoices} />
        )}
      </>
    )
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP},
});
