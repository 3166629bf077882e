import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AttemptFeedback} from '../../components/feedback/AttemptFeedback';
import {StackScreen} from '../../components/StackScreen';
import type {RootScreenProps} from '../../navigation/types';

export function AttemptDetailScreen({
  route,
}: RootScreenProps<'AttemptDetail'>): ReactElement {
  const {t} = useTranslation();
  return (
    <StackScreen title={t('feedback.title')}>
      <AttemptFeedback attempt={route.params.attempt} />
    </StackScreen>
  );
}
