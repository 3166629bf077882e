import type {Question} from '../../src/domain/content';
import {parseEntry} from './entries';

/** The answer to a built question, unless `correctLines` is overridden. */
export const CORRECT_ENTRY = '現金 50,000 / 売上 50,000';
export const REVERSED_ENTRY = '売上 50,000 / 現金 50,000';

export function buildQuestion(overrides: Partial<Question> = {}): Question {
  const correctLines = overrides.correctLines ?? parseEntry(CORRECT_ENTRY);
  const accounts = correctLines.map(line => line.account);
  const amounts = correctLines.map(line => line.amount);
  return {
    id: 'cash-sale',
    level: 3,
    topic: 'merchandise',
    transactionText: '商品を¥50,000で販売し、代金は現金で受け取った。',
    correctLines,
    accountChoices: [...new Set([...accounts, '売掛金', '仕入', '買掛金'])],
    amountChoices: [...new Set([...amounts, 5_000])].sort(
      (first, second) => first - second,
    ),
    explanation: '現金の増加を借方に、売上の発生を貸方に記入する。',
    version: 1,
    accountNotes: {},
    amountNotes: {},
    ...overrides,
  };
}

/** The ids are `question-0`, `question-1` and so on. */
export function buildQuestions(
  count: number,
  getOverrides: (index: number) => Partial<Question> = () => ({}),
): Question[] {
  return Array.from({length: count}, (_, index) =>
    buildQuestion({id: `question-${index}`, ...getOverrides(index)}),
  );
}

export function listIds(items: readonly {id: string}[]): string[] {
  return items.map(item => item.id);
}
