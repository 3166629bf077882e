import * as v from 'valibot';
import {
  AccountSchema,
  TopicSchema,
  type Account,
  type Question,
} from '../src/domain/content';
import type {SyllabusRevision} from '../src/domain/syllabus';
import type {VariantTable} from '../src/domain/variants';
import type {ContentAssets} from '../src/services/questionBank';
import {isInEdition} from './editions';
import type {GeneratedQuestion} from './generateVariants';
import {
  ACCOUNTS,
  listConfusedAccounts,
  RENAMED_TOPICS_2027,
  TOPICS,
} from './tables';

function getFirstVariant({variants}: GeneratedQuestion): Question {
  return variants[0].question;
}

function listAccountsInUse(questions: readonly GeneratedQuestion[]): Account[] {
  const usedNames = new Set(questions.flatMap(({base}) => base.accountChoices));
  return ACCOUNTS.filter(({nameJa}) => usedNames.has(nameJa)).map(row =>
    v.parse(AccountSchema, {
      ...row,
      confusedWith: listConfusedAccounts(row.nameJa).filter(({account}) =>
        usedNames.has(account),
      ),
    }),
  );
}

export function createAssets(
  questions: readonly GeneratedQuestion[],
): ContentAssets {
  const hasQuestion = ({id}: {id: string}): boolean =>
    questions.some(({base}) => base.topic === id);
  const syllabus2027: SyllabusRevision = {
    removedQuestionIds: questions
      .filter(({template}) => !isInEdition(template, '2027'))
      .map(({base}) => base.id),
    addedQuestions: questions
      .filter(({template}) => !isInEdition(template, '2022'))
      .map(getFirstVariant),
    renamedTopics: RENAMED_TOPICS_2027.filter(hasQuestion),
  };
  return {
    questions: questions
      .filter(({template}) => isInEdition(template, '2022'))
      .map(getFirstVariant),
    topics: v.parse(v.array(TopicSchema), TOPICS.filter(hasQuestion)),
    syllabus2027,
    variants: Object.fromEntries<VariantTable>(
      questions.map(({base, patterns, variants}) => [
        base.id,
        {...patterns, rows: variants.map(({row}) => row)},
      ]),
    ),
    accounts: listAccountsInUse(questions),
  };
}
