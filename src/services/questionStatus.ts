import type {Question} from '../domain/content';
import type {QuestionReference} from '../domain/session';
import type {QuestionBank} from './types';

/** What content updates have done to a question since `reference` was stored. */
export function getQuestionStatus(
  questionBank: QuestionBank,
  reference: QuestionReference,
): 'current' | 'changed' | 'removed' {
  const question = questionBank.findQuestion(reference.questionId);
  if (!question) {
    return 'removed';
  }
  return question.version === reference.questionVersion ? 'current' : 'changed';
}

/** The variant exactly as it was served, or null if it has been changed or removed. */
export function findServedVariant(
  questionBank: QuestionBank,
  reference: QuestionReference,
): Question | null {
  return getQuestionStatus(questionBank, reference) === 'current'
    ? questionBank.getVariant(reference.questionId, reference.variantIndex)
    : null;
}
