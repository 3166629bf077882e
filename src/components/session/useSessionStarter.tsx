import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../store/hooks';
import {hasUngradedExam} from '../../store/examThunks';
import {startSession, type SessionRequest} from '../../store/sessionThunks';
import {AppDialog} from '../AppDialog';
import {AppText} from '../AppText';
import {useSessionNavigation} from './useSessionNavigation';

interface SessionStarter {
  /** Starts a session and opens Drill. Its identity is stable. */
  readonly requestSession: (request: SessionRequest) => void;
  /** Asks before an unfinished mock's entries are discarded. The screen must render it. */
  readonly confirmationDialog: ReactElement | null;
}

export function useSessionStarter(): SessionStarter {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const replaceSessionScreens = useSessionNavigation();
  const [pendingRequest, setPendingRequest] = useState<SessionRequest | null>(
    null,
  );

  const openSession = useCallback(
    async (request: SessionRequest) => {
      setPendingRequest(null);
      if (await dispatch(startSession(request))) {
        replaceSessionScreens('Drill');
      }
    },
    [dispatch, replaceSessionScreens],
  );
  const requestSession = useCallback(
    (request: SessionRequest) => {
      if (dispatch(hasUngradedExam())) {
        setPendingRequest(request);
      } else {
        openSession(request);
      }
    },
    [dispatch, openSession],
  );

  return {
    requestSession,
    confirmationDialog: pendingRequest && (
      <AppDialog
        title={t('setup.replaceTitle')}
        onCancel={() => setPendingRequest(null)}
        confirmAction={{
          title: t('setup.replaceConfirm'),
          variant: 'destructive',
          onPress: () => openSession(pendingRequest),
        }}>
        <AppText>{t('setup.replaceMessage')}</AppText>
      </AppDialog>
    ),
  };
}
