import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store/hooks';
import {selectQuestionCount} from '../../store/selectors';
import {HeaderText} from '../StackHeader';

interface QuestionCounterProps {
  readonly position: number;
  readonly testID: string;
}

export function QuestionCounter({
  position,
  testID,
}: QuestionCounterProps): ReactElement {
  const {t} = useTranslation();
  const number = position + 1;
  const totalCount = useAppSelector(selectQuestionCount);
  return (
    <HeaderText
      testID={testID}
      role="heading"
      size="large"
      aria-label={t('drill.progressLabel', {number, totalCount})}>
      {number} / {totalCount}
    </HeaderText>
  );
}
