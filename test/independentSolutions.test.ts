import {EDITIONS} from '../src/domain/content';
import {gradeEntry} from '../src/domain/grading';
import {parseEntry} from './builders/entries';
import {bundledBank} from './bundledQuestions';
import solutions from './fixtures/independent-solutions.json';

const questionIds = new Set(
  EDITIONS.flatMap(edition => bundledBank.listQuestions(edition)).map(
    ({id}) => id,
  ),
);

// A solution holds only for the text that its solver saw, so a reworded question fails too.
it.each([...questionIds])(
  '%s agrees with two independent solutions',
  questionId => {
    const questionSolutions = solutions.filter(
      solution => solution.questionId === questionId,
    );
    expect(
      new Set(questionSolutions.map(({variantIndex}) => variantIndex)).size,
    ).toBe(2);

    for (const {variantIndex, transactionText, entry} of questionSolutions) {
      const variant = bundledBank.getVariant(questionId, variantIndex);
      expect(variant.transactionText).toBe(transactionText);
      expect(
        gradeEntry(parseEntry(entry), variant.correctLines).mistakeCategory,
      ).toBe('none');
    }
  },
);
