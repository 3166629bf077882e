import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {memo, useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectActiveRun, selectModeRules} from '../../store/selectors';
import {leaveSession} from '../../store/sessionThunks';
import {AppDialog} from '../AppDialog';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {useSessionNavigation} from './useSessionNavigation';

/** What this button, the Android back button and the iOS swipe dispatch. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export const LeaveSessionButton = memo(
  function LeaveSessionButtonView(): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const replaceSessionScreens = useSessionNavigation();
    const {feedback, scoring} = useAppSelector(selectModeRules);
    const isActive = useAppSelector(state => selectActiveRun(state) !== null);
    const [isConfirming, setIsConfirming] = useState(false);

    usePreventRemove(true, ({data: {action}}) => {
      if (!BACK_ACTION_TYPES.includes(action.type)) {
        navigation.dispatch(action);
      } else if (isActive) {
        setIsConfirming(true);
      } else {
        replaceSessionScreens('Summary');
      }
    });
    // A timeout under the dialog moves on to the feedback.
    useEffect(
      () => navigation.addListener('blur', () => setIsConfirming(false)),
      [navigation],
    );

    async function confirmLeave(): Promise<void> {
      setIsConfirming(false);
      if (await dispatch(leaveSession())) {
        replaceSessionScreens();
      }
    }

    return (
      <>
        <IconButton
          testID="leave-session"
          icon="close"
          color="onFill"
          label={t('drill.leave.label')}
          onPress={() => navigation.goBack()}
        />
        {isConfirming && (
          <AppDialog
            title={t('drill.leave.title')}
            cancelTitle={t('drill.leave.cancel')}
            onCancel={() => setIsConfirming(false)}
            confirmAction={{
              title: t('drill.leave.confirm'),
              variant: 'destructive',
              onPress: confirmLeave,
            }}>
            <AppText isCentered>
              {t(`drill.leave.messages.${feedback}`)}
            </AppText>
            {scoring?.kind === 'combo' && (
              <AppText isCentered>{t('drill.leave.noBest')}</AppText>
            )}
          </AppDialog>
        )}
      </>
    );
  },
);
