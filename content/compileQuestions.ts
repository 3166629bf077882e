import type {Topic} from '../src/domain/content';
import {generateVariants, type GeneratedQuestion} from './generateVariants';
import {resolveTemplate} from './resolveTemplate';
import {RuleError} from './RuleError';
import * as bankRules from './rules/bankRules';
import {CARD_RULES} from './rules/cardRules';
import {ENTRY_RULES} from './rules/entryRules';
import {checkScreenFit} from './rules/screenFit';
import {TEXT_RULES} from './rules/textRules';
import type {QuestionTemplate} from './template';

export interface TopicTemplates {
  readonly topic: Topic;
  readonly templates: readonly QuestionTemplate[];
}

const QUESTION_RULES = {
  ...ENTRY_RULES,
  ...CARD_RULES,
  ...TEXT_RULES,
  'screen-fit': checkScreenFit,
};

/** The bank-wide rules that also hold for any subset of the bank. */
export const SUBSET_RULES = {
  'unique-ids': bankRules.checkUniqueIds,
  'unique-texts': bankRules.checkUniqueTexts,
};

export const BANK_RULES = {
  'question-counts': bankRules.checkQuestionCounts,
  ...SUBSET_RULES,
  replacements: bankRules.checkReplacements,
  'answer-positions': bankRules.checkAnswerPositions,
};

/** Generates the variants, then runs the rules of each question and `collectionRules`. */
export function compileQuestions(
  topics: readonly TopicTemplates[],
  collectionRules: Readonly<Record<string, bankRules.BankRule>>,
): {questions: GeneratedQuestion[]; errors: RuleError[]} {
  const questions: GeneratedQuestion[] = [];
  const errors: RuleError[] = [];

  for (const {topic, templates} of topics) {
    for (const template of templates) {
      try {
        questions.push(generateVariants(resolveTemplate(template, topic)));
      } catch (error) {
        errors.push(
          error instanceof RuleError
            ? error
            : new RuleError(template.id, 'template', String(error)),
        );
      }
    }
  }
  for (const question of questions) {
    for (const [rule, checkQuestion] of Object.entries(QUESTION_RULES)) {
      errors.push(
        ...checkQuestion(question).map(
          reason => new RuleError(question.base.id, rule, reason),
        ),
      );
    }
  }
  for (const [rule, checkCollection] of Object.entries(collectionRules)) {
    errors.push(
      ...checkCollection(questions).map(
        ({itemId, reason}) => new RuleError(itemId, rule, reason),
      ),
    );
  }
  return {questions, errors};
}
