import type {LevelFilter, Question} from '../domain/content';
import {MODE_RULES} from '../domain/modes';
import {filterQuestions, getNextVariantIndex} from '../domain/selection';
import {abandonSession, type Mode, type SessionRun} from '../domain/session';
import {
  createRun,
  getRemainingMs,
  submitDrafts,
  type EngineContext,
} from '../domain/sessionEngine';
import type {Services, SoundName} from '../services/types';
import {questionPrepared} from './boardSlice';
import type {AppThunk} from './createAppStore';
import {refreshDate} from './learnerThunks';
import {playSound} from './playSound';
import {captureRun, commitRun} from './runPersistence';
import {
  selectActiveRun,
  selectEdition,
  selectSettings,
  selectStats,
  selectToday,
} from './selectors';
import {questionOpened} from './sessionSlice';

export interface SessionRequest {
  readonly mode: Mode;
  readonly level: LevelFilter;
  /** Omitted or empty for every topic. */
  readonly topicFilter?: string[];
  /** Serves exactly these questions, in place of the mode's selection and limit. */
  readonly questions?: readonly Question[];
  /** Serves this variant, in place of each question's next one. */
  readonly variantIndex?: number;
}

function createEngineContext(services: Services): EngineContext {
  return {
    now: services.clock.getCurrentDate(),
    random: services.random,
    generateId: services.generateId,
    getVariant: services.questionBank.getVariant,
  };
}

function drawQuestions({
  mode,
  level,
  topicFilter,
}: SessionRequest): AppThunk<Question[]> {
  return (dispatch, getState, {questionBank, random}) => {
    dispatch(refreshDate());
    const state = getState();
    const editionQuestions = questionBank.listQuestions(selectEdition(state));
    const {selectQuestions, getQuestionLimit} = MODE_RULES[mode];
    const context = {
      questions: filterQuestions(editionQuestions, level, topicFilter),
      stats: selectStats(state),
      settings: selectSettings(state),
      today: selectToday(state),
    };
    return selectQuestions(context, getQuestionLimit(level), random);
  };
}

/** Lays out the next question behind the feedback, without starting its clock. */
export function prepareNextQuestion(): AppThunk {
  return (dispatch, getState) => {
    const run = selectActiveRun(getState());
    if (run && !getState().session.isQuestionOpen) {
      dispatch(questionPrepared(run));
    }
  };
}

/** Shows the active session's current question and starts its clock. */
export function openQuestion(): AppThunk<boolean> {
  return (dispatch, getState, {clock}) => {
    const run = selectActiveRun(getState());
    const {isQuestionOpen, isSaving} = getState().session;
    if (!run || isQuestionOpen || isSaving) {
      return false;
    }
    // The write that starts a session can finish after the app has entered the background.
    const clockStartedAt = getState().app.isInBackground
      ? null
      : clock.getMonotonicTime();
    dispatch(questionOpened({run, clockStartedAt}));
    return true;
  };
}

/** Abandons any session in progress. Resolves with whether the new one started. */
export function startSession(
  request: SessionRequest,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, services) => {
    const questions = request.questions ?? dispatch(drawQuestions(request));
    if (questions.length === 0) {
      return false;
    }
    const {stats, settings} = getState().learner;
    const plan = {
      mode: request.mode,
      level: request.level,
      topicFilter: request.topicFilter ?? [],
      prefersKeypad: settings.usesKeypad,
      variants: questions.map(question => ({
        question,
        variantIndex:
          request.variantIndex ?? getNextVariantIndex(stats, question.id),
      })),
    };
    const run = createRun(plan, createEngineContext(services));
    return (await dispatch(commitRun(run))) && dispatch(openQuestion());
  };
}

function getResultSound(run: SessionRun, isExpired: boolean): SoundName {
  if (isExpired) {
    return 'timeout';
  }
  if (MODE_RULES[run.session.mode].feedback === 'atEnd') {
    return 'place';
  }
  return run.attempts.at(-1)?.isCorrect ? 'correct' : 'incorrect';
}

/** Grades the board, or a whole exam. Resolves with whether the result was stored. */
export function submitAnswer(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, services) => {
    const openRun = dispatch(captureRun());
    if (!openRun) {
      return false;
    }
    const run = submitDrafts(openRun, createEngineContext(services));
    const isSaved = await dispatch(commitRun(run));
    if (isSaved) {
      dispatch(refreshDate());
      dispatch(playSound(getResultSound(run, getRemainingMs(openRun) <= 0)));
    }
    return isSaved;
  };
}

/** Resolves with whether no session is in progress any more. */
export function leaveSession(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const run = selectActiveRun(getState());
    return !run || dispatch(commitRun({...run, session: abandonSession(run)}));
  };
}
