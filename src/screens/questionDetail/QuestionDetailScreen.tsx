import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {ExplanationCard} from '../../components/feedback/ExplanationCard';
import {usePracticeStarter} from '../../components/questions/usePracticeStarter';
import {Row} from '../../components/Row';
import {ScreenFooter} from '../../components/ScreenFooter';
import {ScrollPage} from '../../components/ScrollPage';
import {SectionCard} from '../../components/SectionCard';
import {StackScreen} from '../../components/StackScreen';
import {TransactionText} from '../../components/TransactionText';
import {useServices} from '../../context/ServicesContext';
import type {RootScreenProps} from '../../navigation/types';
import {JournalEntryTable} from './JournalEntryTable';
import {RecordCard} from './RecordCard';
import {VariantStepper} from './VariantStepper';

export function QuestionDetailScreen({
  route,
}: RootScreenProps<'QuestionDetail'>): ReactElement {
  const {questionId} = route.params;
  const {t} = useTranslation();
  const {questionBank} = useServices();
  const {startPractice, confirmationDialog} = usePracticeStarter();
  const [variantIndex, setVariantIndex] = useState(0);
  const question = questionBank.getVariant(questionId, variantIndex);
  return (
    <StackScreen title={t('questions.detailTitle')}>
      <ScrollPage>
        <SectionCard>
          <TransactionText testID="question-text" question={question} />
        </SectionCard>
        <SectionCard title={t('feedback.correctEntry')}>
          <JournalEntryTable lines={question.correctLines} />
          <AppText size="caption" color="secondary">
            {t('feedback.glossaryHint')}
          </AppText>
        </SectionCard>
        <ExplanationCard question={question} />
        <RecordCard questionId={questionId} />
      </ScrollPage>
      <ScreenFooter>
        <Row>
          <VariantStepper
            variantIndex={variantIndex}
            onChange={setVariantIndex}
          />
          <AppButton
            testID="practice-question"
            flex={1}
            title={t('questions.practice')}
            onPress={() => startPractice(question, variantIndex)}
          />
        </Row>
      </ScreenFooter>
      {confirmationDialog}
    </StackScreen>
  );
}
