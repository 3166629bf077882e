import {screen, within} from '@testing-library/react-native';
import {parseEntry} from '../builders/entries';
import {bundledBank} from '../bundledQuestions';
import {enterLines, pressElements} from './actions';
import {renderApp} from './renderApp';

const {id, accountNotes} = bundledBank.getVariant('merchandise-cash-sale', 0);

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 7, 9)}));

it.each([
  ['売掛金 50,000 / 売上 50,000', ['売掛金 → 現金', accountNotes.売掛金!]],
  [
    '売上 50,000 / 現金 50,000',
    [
      '現金 50,000 belongs on the Debit side',
      '現金 increases by 50,000, which is recorded on the Debit side.',
    ],
  ],
  [
    '現金 50,000 / 現金 50,000',
    ['現金 → 売上', 'In this transaction, 現金 is on the Debit side only.'],
  ],
  [
    '売掛金 50,000 / 現金 50,000',
    [
      'Missing on the Credit side: 売上 50,000',
      'Not needed on the Debit side: 売掛金 50,000',
    ],
  ],
  [
    '現金 50,000, 現金 5,000 / 売上 50,000, 買掛金 5,000',
    [
      '現金: 50,000 + 5,000 → 50,000',
      'Lines with the same side and account are added together.',
    ],
  ],
  [
    '現金 50,000, 現金 5,000 / 売上 50,000, 現金 5,000',
    ['現金 was not netted', /The net amount is right/],
  ],
  [
    '現金 50,000, 売掛金 5,000 / 売上 50,000, 売掛金 5,000',
    [`The two lines cancel out, so neither is needed. ${accountNotes.売掛金}`],
  ],
])('explains %s for a cash sale', async (entry, expectedTexts) => {
  await renderApp();
  await pressElements('tab-questions', `practice-row-${id}`);
  await enterLines(parseEntry(entry));
  await pressElements('submit-answer');

  for (const text of expectedTexts) {
    expect(
      within(screen.getByTestId('differences')).getByText(text),
    ).toBeVisible();
  }
});
