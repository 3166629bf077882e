import type {Account, Question, Topic} from './content';

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Returns the items that contain every word of `query`, in their original order. */
type SearchFunction<Item> = (query: string) => readonly Item[];

/** Folds width, case and kana type, and removes thousands separators. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, katakana =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(/(\d),/g, '$1');
}

/** The index is built by the first non-blank query, so it does not delay a screen's first paint. */
function createSearch<Item>(
  items: readonly Item[],
  listFields: (item: Item) => string[],
): SearchFunction<Item> {
  let indexedTexts: string[] | undefined;
  return query => {
    const words = normalizeText(query).match(/\S+/g);
    if (!words) {
      return items;
    }
    // A word contains no whitespace, so it cannot match across two fields.
    const texts = (indexedTexts ??= items.map(item =>
      normalizeText(listFields(item).join(' ')),
    ));
    return items.filter((_, index) =>
      words.every(word => texts[index]?.includes(word)),
    );
  };
}

function listAccountNames({nameJa, reading, nameEn}: Account): string[] {
  return [nameJa, reading, nameEn];
}

export function createAccountSearch(
  accounts: readonly Account[],
): SearchFunction<Account> {
  return createSearch(accounts, listAccountNames);
}

/** Searches the transaction text, the topic's names and the names of the answer's accounts. */
export function createQuestionSearch(
  questions: readonly Question[],
  topics: readonly Topic[],
  findAccount: (nameJa: string) => Account | undefined,
): SearchFunction<Question> {
  return createSearch(questions, question => [
    question.transactionText,
    ...topics
      .filter(({id}) => id === question.topic)
      .flatMap(({nameJa, nameEn}) => [nameJa, nameEn]),
    ...question.correctLines
      .flatMap(({account}) => findAccount(account) ?? [])
      .flatMap(listAccountNames),
  ]);
}
