import type {Question} from '../../src/domain/content';
import type {SessionRun} from '../../src/domain/session';
import {
  createRun,
  updateOpenItem,
  type EngineContext,
  type SessionPlan,
} from '../../src/domain/sessionEngine';
import {parseBoard} from './entries';
import {buildRandomSource} from './random';
import {generateUuid} from './sessions';

/** Every variant of a question is the question itself. */
export function buildEngineContext(
  questions: readonly Question[],
  overrides: Partial<EngineContext> = {},
): EngineContext {
  return {
    now: new Date('2027-01-10T12:00:00'),
    random: buildRandomSource(),
    generateId: generateUuid,
    getVariant: questionId => questions.find(({id}) => id === questionId)!,
    ...overrides,
  };
}

/** A new Level 3 Standard Drill of `questions` by default. */
export function buildRun(
  questions: readonly Question[],
  overrides: Partial<SessionPlan> = {},
): SessionRun {
  return createRun(
    {
      mode: 'standard',
      level: '3',
      topicFilter: [],
      variants: questions.map(question => ({question, variantIndex: 0})),
      prefersKeypad: false,
      ...overrides,
    },
    buildEngineContext(questions),
  );
}

/** Sets the open question's draft to `boardText`, in the notation of `parseBoard`. */
export function setDraft(run: SessionRun, boardText: string): SessionRun {
  return updateOpenItem(run, () => ({draft: parseBoard(boardText)}));
}
