import {parseArgs} from 'node:util';
import {VARIANT_COUNT, type Question} from '../src/domain/content';
import {SIDES} from '../src/domain/journal';
import {groupDigits} from '../src/domain/variants';
import {compileQuestions, SUBSET_RULES} from './compileQuestions';
import {loadTopic} from './loadTemplates';
import {assertNoRuleErrors} from './RuleError';
import {calculatePositionShares} from './rules/bankRules';
import {runCli} from './runCli';

function parseVariantIndex(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) >= VARIANT_COUNT) {
    throw new Error(
      `--variant must be from 0 to ${VARIANT_COUNT - 1}, received ${text}`,
    );
  }
  return Number(text);
}

function formatVariant(question: Question, variantIndex: number): string {
  const sides = SIDES.map(side =>
    question.correctLines
      .filter(line => line.side === side)
      .map(({account, amount}) => `${account} ${groupDigits(amount)}`)
      .join(', '),
  );
  return [
    `## ${question.id}, variant ${variantIndex} (${question.transactionText.length} characters)`,
    question.transactionText,
    `  ${sides.join(' / ')}`,
    question.explanation,
    ...Object.entries(question.accountNotes).map(
      ([account, note]) => `  × ${account}: ${note}`,
    ),
    ...Object.entries(question.amountNotes).map(
      ([amount, note]) => `  × ${groupDigits(Number(amount))}: ${note}`,
    ),
    '',
  ].join('\n');
}

runCli(() => {
  const {values: options, positionals: topicIds} = parseArgs({
    allowPositionals: true,
    options: {variant: {type: 'string', multiple: true, default: ['0']}},
  });
  if (topicIds.length === 0) {
    throw new Error(
      'Usage: npm run preview:topic -- <topic-id>... [--variant N]...',
    );
  }
  const variantIndexes = options.variant.map(parseVariantIndex);
  const {questions, errors} = compileQuestions(
    topicIds.map(loadTopic),
    SUBSET_RULES,
  );
  for (const {variants} of questions) {
    variants.forEach(({question}, index) => {
      if (variantIndexes.includes(index)) {
        console.log(formatVariant(question, index));
      }
    });
  }
  const shares = calculatePositionShares(questions).map(
    ({position, percent}) => `${position} ${percent.toFixed(0)}%`,
  );
  console.log(
    `Answer position in two-line questions with 4 or more amount cards: ${shares.join(', ')}`,
  );
  assertNoRuleErrors(errors);
  console.log(`${questions.length} questions pass the checks.`);
});
