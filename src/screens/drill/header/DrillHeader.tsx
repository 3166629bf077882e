import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from '../../../components/ProgressBar';
import {LeaveSessionButton} from '../../../components/session/LeaveSessionButton';
import {QuestionCounter} from '../../../components/session/QuestionCounter';
import {HeaderTitle, StackHeader} from '../../../components/StackHeader';
import {useAppSelector} from '../../../store/hooks';
import {
  selectMode,
  selectModeRules,
  selectQuestionCount,
  selectRun,
} from '../../../store/selectors';
import {SubmitExamButton} from '../exam/SubmitExamButton';
import {Countdown} from './Countdown';
import {DrainingBar} from './DrainingBar';
import {RunningScore} from './RunningScore';

function PositionCounter(): ReactElement {
  const position = useAppSelector(state => state.board.position);
  return <QuestionCounter testID="drill-progress" position={position} />;
}

function PositionBar(): ReactElement {
  const fraction = useAppSelector(
    state => (state.board.position + 1) / selectQuestionCount(state),
  );
  return <ProgressBar isThin fraction={fraction} />;
}

export function DrillHeader(): ReactElement {
  const {t} = useTranslation();
  const mode = useAppSelector(selectMode);
  const level = useAppSelector(state => selectRun(state)?.session.level);
  const {timeLimit, scoring, feedback} = useAppSelector(selectModeRules);
  const counter = <PositionCounter />;
  return (
    <>
      <StackHeader>
        <View style={styles.start}>
          <LeaveSessionButton />
          {timeLimit ? (
            counter
          ) : (
            <HeaderTitle>{t(`common.modes.${mode}`)}</HeaderTitle>
          )}
        </View>
        {timeLimit ? (
          <>
            <Countdown scope={timeLimit.scope} />
            <View style={styles.end}>
              {scoring?.kind === 'combo' && <RunningScore />}
              {feedback === 'atEnd' && <SubmitExamButton placement="header" />}
            </View>
          </>
        ) : (
          counter
        )}
      </StackHeader>
      {level && timeLimit?.scope === 'question' ? (
        <DrainingBar durationMs={timeLimit.getDurationMs(level)} />
      ) : (
        <PositionBar />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // `minWidth` fits the leave button and a two-digit counter at the largest header size.
  start: {
    flex: 1,
    minWidth: 116,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  end: {flex: 1, alignItems: 'flex-end'},
});
