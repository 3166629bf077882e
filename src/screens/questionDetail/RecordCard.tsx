import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {getResultAppearance} from '../../components/feedback/resultAppearance';
import {FigureRow} from '../../components/FigureRow';
import {SectionCard} from '../../components/SectionCard';
import {Tag} from '../../components/Tag';
import {useFocusedSelector} from '../../context/useFocusedSelector';
import {useLanguage} from '../../context/useLanguage';
import {getLastResult} from '../../domain/lastResult';
import {calculateAccuracy} from '../../domain/stats';
import {selectStats} from '../../store/selectors';
import {formatNumber, formatPercent} from '../../utils/format';
import {formatDate} from '../../utils/formatDate';

interface RecordCardProps {
  readonly questionId: string;
}

export function RecordCard({questionId}: RecordCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const stat = useFocusedSelector(selectStats).questions[questionId];
  return (
    <SectionCard
      testID="question-record"
      title={t('questions.recordTitle')}
      accessory={
        stat && (
          <Tag
            testID="question-last-result"
            label={t(`questions.lastResults.${getLastResult(stat)}`)}
            tone={getResultAppearance(stat.lastResult).tone}
          />
        )
      }>
      {stat ? (
        <>
          <FigureRow
            figures={[
              {
                testID: 'question-attempt-count',
                label: t('questions.attemptCount'),
                value: formatNumber(stat.attempts),
              },
              {
                label: t('questions.correctCount'),
                value: formatNumber(stat.correct),
              },
              {
                testID: 'question-accuracy',
                label: t('common.accuracy'),
                value: formatPercent(calculateAccuracy(stat)),
              },
            ]}
          />
          <AppText size="caption" color="secondary" isCentered>
            {t('questions.lastAnswered', {
              date: formatDate(new Date(stat.lastAnsweredAt), language),
            })}
          </AppText>
        </>
      ) : (
        <AppText color="secondary">{t('questions.noRecord')}</AppText>
      )}
    </SectionCard>
  );
}
