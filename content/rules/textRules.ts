import type {Question} from '../../src/domain/content';
import {listPlaceholders} from '../../src/domain/variants';
import {isInEdition} from '../editions';
import {listCalculatedAmounts} from '../resolveTemplate';
import {
  checkEachVariant,
  reportUnless,
  type QuestionRule,
} from './questionRule';

const MAX_TEXT_LENGTHS = {3: 120, 2: 150};
const POLITE_ENDING =
  /(です|ます|ません|でした|ました|ましょう)(（[^（）]*）)?。$/;
/** A number with separators that has neither a yen sign nor a unit. */
const BARE_AMOUNT =
  /(?<![¥\d,])\d{1,3}(,\d{3})+(?![\d,]|株|個|口|枚|台|件|ドル|ユーロ|km|㎡|平方|時間)/;
const OBSOLETE_TERMS =
  /引出金|分記法|値引|仕入割引|売上割引|税込方式|為替手形|自己株式|繰延資産|減損/g;
const TERMS_REMOVED_IN_2027 = /小切手|手形/g;

function listTexts(
  source: Pick<
    Question,
    'transactionText' | 'explanation' | 'accountNotes' | 'amountNotes'
  >,
): string[] {
  return [
    source.transactionText,
    source.explanation,
    ...Object.values(source.accountNotes),
    ...Object.values(source.amountNotes),
  ];
}

function listMatches(texts: readonly string[], pattern: RegExp): string[] {
  return [...new Set(texts.flatMap(text => text.match(pattern) ?? []))];
}

function splitSentences(text: string): string[] {
  return text.match(/[^。\n]+。/g) ?? [];
}

export function isOnePoliteSentence(text: string): boolean {
  return splitSentences(text).length === 1 && POLITE_ENDING.test(text);
}

const checkPlaceholders: QuestionRule = ({variants}) =>
  checkEachVariant(variants, ({question}) =>
    listMatches(listTexts(question), /[{}｛｝]|undefined|NaN|Infinity/g).map(
      match => `a rendered text contains "${match}"`,
    ),
  );

const checkLiteralAmounts: QuestionRule = ({base, patterns}) =>
  listMatches(
    listTexts({...patterns, accountNotes: base.accountNotes}),
    /\d+(,\d{3})+|(?<![.\d])\d{4,}(?![\d年])/g,
  ).map(match => `${match} is a literal; use a placeholder`);

const checkTextLength: QuestionRule = ({variants}) =>
  checkEachVariant(variants, ({question: {transactionText, level}}) =>
    reportUnless(
      transactionText.length <= MAX_TEXT_LENGTHS[level],
      `text has ${transactionText.length} characters; the limit is ${MAX_TEXT_LENGTHS[level]}`,
    ),
  );

const checkTextStyle: QuestionRule = ({template: {text}}) =>
  reportUnless(
    text.endsWith('。') &&
      !splitSentences(text).some(sentence => POLITE_ENDING.test(sentence)),
    'text must be in the plain form and end in 。',
  );

const checkYenSigns: QuestionRule = ({variants}) =>
  checkEachVariant(variants, ({question}) =>
    reportUnless(
      !BARE_AMOUNT.test(question.transactionText),
      'text has an amount without ¥ or a unit',
    ),
  );

const checkScopeTerms: QuestionRule = ({template, variants}) =>
  checkEachVariant(variants, ({question}) => {
    const texts = listTexts(question);
    return [
      ...listMatches(texts, OBSOLETE_TERMS).map(
        term => `${term} is out of scope`,
      ),
      ...listMatches(
        isInEdition(template, '2027') ? texts : [],
        TERMS_REMOVED_IN_2027,
      ).map(term => `${term} needs isRemovedIn2027`),
    ];
  });

const checkExplanationStyle: QuestionRule = ({template: {explanation}}) => {
  const sentences = explanation.flatMap(splitSentences);
  return [
    ...reportUnless(
      sentences.length >= 2 && sentences.length <= 4,
      `expected 2 to 4 sentences, found ${sentences.length}`,
    ),
    ...sentences
      .filter(sentence => !POLITE_ENDING.test(sentence))
      .map(sentence => `not in です・ます form: ${sentence}`),
    ...explanation
      .filter(
        line =>
          !line.endsWith('。') && (line.includes('。') || !/[=<>]/.test(line)),
      )
      .map(
        line =>
          `neither prose that ends in 。 nor a calculation with =, < or >: ${line}`,
      ),
  ];
};

const checkExplanationAmounts: QuestionRule = question => {
  const explainedNames = question.template.explanation
    .filter(line => !line.endsWith('。'))
    .flatMap(listPlaceholders);
  return listCalculatedAmounts(question)
    .filter(name => !explainedNames.includes(name))
    .map(name => `no calculation line shows {${name}}`);
};

const checkNotes: QuestionRule = ({base, patterns}) =>
  Object.entries({...base.accountNotes, ...patterns.amountNotes})
    .filter(([, note]) => !isOnePoliteSentence(note))
    .map(
      ([card]) => `the note of ${card} must be one sentence in です・ます form`,
    );

export const TEXT_RULES = {
  placeholders: checkPlaceholders,
  'literal-amounts': checkLiteralAmounts,
  'text-length': checkTextLength,
  'text-style': checkTextStyle,
  'yen-signs': checkYenSigns,
  'scope-terms': checkScopeTerms,
  'explanation-style': checkExplanationStyle,
  'explanation-amounts': checkExplanationAmounts,
  notes: checkNotes,
};
