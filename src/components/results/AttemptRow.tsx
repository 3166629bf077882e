import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import type {Attempt} from '../../domain/session';
import {findServedVariant} from '../../services/questionStatus';
import {formatDuration} from '../../utils/format';
import {getResultAppearance} from '../feedback/resultAppearance';
import {ListRow} from '../ListRow';

interface AttemptRowProps {
  readonly attempt: Attempt;
  readonly index: number;
  readonly isLast: boolean;
}

export function AttemptRow({
  attempt,
  index,
  isLast,
}: AttemptRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const question = findServedVariant(useServices().questionBank, attempt);
  const {icon, tone} = getResultAppearance(attempt.isCorrect);
  const details = [
    attempt.mistakeCategory === 'none'
      ? t('common.correct')
      : t(`common.mistakes.${attempt.mistakeCategory}`),
    attempt.timedOut && t('common.timedOut'),
    attempt.pointsEarned > 0 &&
      t('common.points', {points: attempt.pointsEarned}),
  ];
  return (
    <ListRow
      testID={`attempt-row-${index}`}
      icon={icon}
      iconColor={tone}
      title={question?.transactionText ?? t('summary.unavailableQuestion')}
      titleLineLimit={2}
      subtitle={details.filter(Boolean).join(t('common.separator'))}
      value={formatDuration(attempt.timeTakenMs / 1000)}
      isLast={isLast}
      onPress={() => navigation.navigate('AttemptDetail', {attempt})}
    />
  );
}
