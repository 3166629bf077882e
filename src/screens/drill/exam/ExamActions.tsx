import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Row';
import type {SessionRun} from '../../../domain/session';
import {
  captureExam,
  moveToQuestion,
  toggleFlag,
} from '../../../store/examThunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectQuestionCount, selectRun} from '../../../store/selectors';
import {ExamOverviewDialog} from './ExamOverviewDialog';
import {SubmitExamButton} from './SubmitExamButton';

export function ExamActions(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const position = useAppSelector(state => state.board.position);
  const questionCount = useAppSelector(selectQuestionCount);
  const isFlagged = useAppSelector(
    state => selectRun(state)?.items[position]?.isFlagged ?? false,
  );
  const [overviewRun, setOverviewRun] = useState<SessionRun | null>(null);
  return (
    <Row>
      <AppButton
        testID="previous-exam-question"
        variant="outline"
        flex={1}
        title={t('drill.exam.previous')}
        disabled={position === 0}
        onPress={() => dispatch(moveToQuestion(position - 1))}
      />
      <IconButton
        testID="flag-question"
        role="checkbox"
        aria-checked={isFlagged}
        icon={isFlagged ? 'flag' : 'flag-outline'}
        color={isFlagged ? 'error' : 'primary'}
        label={t('drill.exam.flag')}
        onPress={() => dispatch(toggleFlag())}
      />
      <IconButton
        testID="exam-overview"
        icon="view-grid-outline"
        label={t('drill.exam.overview')}
        onPress={() => setOverviewRun(dispatch(captureExam()))}
      />
      {position === questionCount - 1 ? (
        <SubmitExamButton placement="footer" />
      ) : (
        <AppButton
          testID="next-exam-question"
          flex={1}
          title={t('drill.exam.next')}
          onPress={() => dispatch(moveToQuestion(position + 1))}
        />
      )}
      {overviewRun && (
        <ExamOverviewDialog
          run={overviewRun}
          onClose={() => setOverviewRun(null)}
          onSelect={selectedPosition => {
            setOverviewRun(null);
            dispatch(moveToQuestion(selectedPosition));
          }}
        />
      )}
    </Row>
  );
}
