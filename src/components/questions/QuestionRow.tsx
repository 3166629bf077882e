import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Question} from '../../domain/content';
import type {LastResult} from '../../domain/lastResult';
import {CONTROL_RADIUS} from '../../theme/metrics';
import {createStylesHook} from '../../theme/styles';
import {AppText} from '../AppText';
import {getResultAppearance} from '../feedback/resultAppearance';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import {Row} from '../Row';
import {Touchable} from '../Touchable';

const UNSEEN_APPEARANCE = {
  icon: 'minus-circle-outline',
  tone: 'secondary',
} as const;

interface QuestionRowProps {
  readonly question: Question;
  readonly lastResult: LastResult;
  /** For a list that is not grouped by topic. */
  readonly topicName?: string;
  /** Without it the row is read-only: it does not open the detail either. */
  readonly onPractice?: (question: Question) => void;
}

export const QuestionRow = memo(function QuestionRowView({
  question,
  lastResult,
  topicName,
  onPractice,
}: QuestionRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const {id: questionId, transactionText} = question;
  const {icon, tone} =
    lastResult === 'unseen'
      ? UNSEEN_APPEARANCE
      : getResultAppearance(lastResult === 'correct');
  const prependResult = (text: string): string =>
    [t(`questions.lastResults.${lastResult}`), text].join(
      t('common.separator'),
    );
  return (
    <Row>
      <View style={styles.summary}>
        <ListRow
          isLast
          testID={`question-row-${questionId}`}
          aria-label={prependResult(transactionText)}
          icon={icon}
          iconColor={tone}
          title={transactionText}
          titleLineLimit={2}
          subtitle={topicName && prependResult(topicName)}
          accessory={null}
          onPress={
            onPractice &&
            (() => navigation.navigate('QuestionDetail', {questionId}))
          }
        />
      </View>
      {onPractice && (
        <Touchable
          testID={`practice-row-${questionId}`}
          aria-label={t('questions.practiceLabel', {transactionText})}
          style={styles.practiceButton}
          onPress={() => onPractice(question)}>
          <Icon name="pencil" size={18} />
          <AppText size="caption" color="primary" maxFontSizeMultiplier={1.3}>
            {t('questions.practiceShort')}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
});

const useStyles = createStylesHook(palette => ({
  summary: {flex: 1},
  practiceButton: {
    alignItems: 'center',
    paddingHorizontal: 7,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.primary.tint,
  },
}));
