import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {LoadingIndicator} from '../../components/LoadingIndicator';
import {SessionResults} from '../../components/results/SessionResults';
import {StackScreen} from '../../components/StackScreen';
import {useAsyncRead} from '../../context/useAsyncRead';
import {useFocusedSelector} from '../../context/useFocusedSelector';
import {useLanguage} from '../../context/useLanguage';
import type {Session} from '../../domain/session';
import type {RootScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../store/hooks';
import {readAttempts} from '../../store/learnerThunks';
import {formatDate} from '../../utils/formatDate';

interface StoredResultsProps {
  readonly session: Session;
}

function StoredResults({session}: StoredResultsProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {id, correctCount, totalCount} = session;
  const result = useAsyncRead(
    useCallback(() => dispatch(readAttempts(id)), [dispatch, id]),
  );
  if (result.status === 'loading') {
    return <LoadingIndicator />;
  }
  if (result.status === 'failed') {
    return (
      <EmptyState
        testID="attempts-read-error"
        icon="alert-circle-outline"
        title={t('history.readFailed')}
        message={t('errors.storageMessage')}>
        <AppButton
          testID="retry-read"
          title={t('common.retry')}
          onPress={result.retryRead}
        />
      </EmptyState>
    );
  }
  return result.value ? (
    <SessionResults record={{session, attempts: result.value}} />
  ) : (
    <EmptyState
      testID="attempts-damaged"
      icon="file-alert-outline"
      title={t('history.damagedTitle')}
      message={t('history.damagedMessage', {correctCount, totalCount})}
    />
  );
}

export function SessionDetailScreen({
  route: {params},
}: RootScreenProps<'SessionDetail'>): ReactElement {
  const language = useLanguage();
  // Retry missed abandons a session in progress while this screen stays mounted.
  const session = useFocusedSelector(
    ({learner}) =>
      learner.recentSessions.find(({id}) => id === params.session.id) ??
      params.session,
  );
  return (
    <StackScreen
      title={formatDate(new Date(session.startedAt), language, 'fullWithTime')}>
      <StoredResults session={session} />
    </StackScreen>
  );
}
