import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Question} from '../../domain/content';
import {AppText} from '../AppText';
import {SectionCard} from '../SectionCard';

interface ExplanationCardProps {
  readonly question: Question;
}

export function ExplanationCard({
  question,
}: ExplanationCardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <SectionCard
      testID="explanation"
      icon="lightbulb-outline"
      titleColor="primary"
      title={t('feedback.explanationTitle')}>
      {question.explanation.split('\n').map((line, index) => {
        const isCalculation = !line.endsWith('。');
        return (
          <AppText key={index} isBold={isCalculation}>
            {line}
          </AppText>
        );
      })}
    </SectionCard>
  );
}
