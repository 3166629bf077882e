import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AdBannerSlot} from '../../components/AdBannerSlot';
import {AppButton} from '../../components/AppButton';
import {AttemptFeedback} from '../../components/feedback/AttemptFeedback';
import {ScreenFooter} from '../../components/ScreenFooter';
import {LeaveSessionButton} from '../../components/session/LeaveSessionButton';
import {QuestionCounter} from '../../components/session/QuestionCounter';
import {useSessionNavigation} from '../../components/session/useSessionNavigation';
import {HeaderTitle, StackHeader} from '../../components/StackHeader';
import {ScreenFrame} from '../../components/StackScreen';
import {MODE_RULES} from '../../domain/modes';
import type {RootScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectRun} from '../../store/selectors';
import {openQuestion, prepareNextQuestion} from '../../store/sessionThunks';
import {PointsRow} from './PointsRow';

/** After the feedback has painted, and before a learner can have read it. */
const PREPARATION_DELAY_MS = 250;

export function FeedbackScreen({
  navigation,
}: RootScreenProps<'Feedback'>): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const replaceSessionScreens = useSessionNavigation();
  const run = useAppSelector(selectRun);
  const attempt = run?.attempts.at(-1);
  useEffect(() => {
    const timerId = setTimeout(
      () => dispatch(prepareNextQuestion()),
      PREPARATION_DELAY_MS,
    );
    return () => clearTimeout(timerId);
  }, [dispatch]);
  if (!run || !attempt) {
    return null;
  }
  const {mode, state} = run.session;
  const isCompleted = state === 'completed';

  function openNextScreen(): void {
    if (isCompleted) {
      replaceSessionScreens('Summary');
    } else if (dispatch(openQuestion())) {
      navigation.popTo('Drill');
    }
  }

  return (
    <ScreenFrame>
      <StackHeader>
        <LeaveSessionButton />
        <HeaderTitle>{t(`common.modes.${mode}`)}</HeaderTitle>
        <QuestionCounter
          testID="feedback-progress"
          position={run.attempts.length - 1}
        />
      </StackHeader>
      <AttemptFeedback
        attempt={attempt}
        scoreDetail={
          MODE_RULES[mode].scoring?.kind === 'combo' && <PointsRow run={run} />
        }
      />
      <ScreenFooter>
        <AppButton
          testID="next-question"
          title={t(isCompleted ? 'feedback.showSummary' : 'feedback.next')}
          onPress={openNextScreen}
        />
      </ScreenFooter>
      <AdBannerSlot />
    </ScreenFrame>
  );
}
