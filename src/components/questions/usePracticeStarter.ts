import {useCallback, type ReactElement} from 'react';
import type {Question} from '../../domain/content';
import {useSessionStarter} from '../session/useSessionStarter';

interface PracticeStarter {
  /** Without `variantIndex`, serves the learner's next variant. Its identity is stable. */
  readonly startPractice: (question: Question, variantIndex?: number) => void;
  /** The screen must render it. */
  readonly confirmationDialog: ReactElement | null;
}

/** Starts single-question sessions. */
export function usePracticeStarter(): PracticeStarter {
  const {requestSession, confirmationDialog} = useSessionStarter();
  const startPractice = useCallback(
    (question: Question, variantIndex?: number) =>
      requestSession({
        mode: 'single',
        level: `${question.level}`,
        questions: [question],
        variantIndex,
      }),
    [requestSession],
  );
  return {startPractice, confirmationDialog};
}
