import {fireEvent, screen} from '@testing-library/react-native';
import {createLearnerRepository} from '../../src/services/storage/learnerRepository';
import {bundledBank} from '../bundledQuestions';
import {createMemoryStorage} from '../fakes/memoryStorage';
import {advanceTime, pressElements} from './actions';
import {renderApp} from './renderApp';

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 7, 9)}));

async function searchGlossary(query: string) {
  await pressElements('tab-questions', 'view-glossary');
  fireEvent.changeText(screen.getByTestId('question-search'), query);
  await advanceTime();
}

it.each([
  ['2022', 'リース債務', 'リース負債'],
  ['2027', 'リース負債', 'リース債務'],
] as const)(
  'lists only the accounts of the %s edition',
  async (edition, includedName, excludedName) => {
    const storage = createMemoryStorage();
    const repository = createLearnerRepository(storage.learnerData);
    await repository.loadSnapshot();
    await repository.updateSettings({edition});
    await renderApp({storage});

    await searchGlossary('りーす');

    expect(screen.getByTestId(`account-row-${includedName}`)).toBeOnTheScreen();
    expect(screen.queryByTestId(`account-row-${excludedName}`)).toBeNull();
  },
);

it('offers all accounts when none matches', async () => {
  await renderApp();
  await searchGlossary('zzz');
  expect(screen.getByTestId('search-result-count')).toHaveTextContent(
    '0 accounts',
  );

  await pressElements('show-all-accounts');

  expect(screen.getByTestId('account-row-現金')).toBeOnTheScreen();
});

it('shows empty states for an account without questions or confused accounts', async () => {
  await renderApp();
  await searchGlossary('特許権');
  await pressElements('account-row-特許権');

  expect(screen.getByTestId('confused-accounts')).toHaveTextContent(
    /lists none/,
  );
  expect(screen.getByTestId('account-questions-empty')).toBeOnTheScreen();
});

it('names an account that no longer exists', async () => {
  await renderApp({
    questionBank: {...bundledBank, findAccount: () => undefined},
  });
  await pressElements(
    'tab-questions',
    'question-row-merchandise-cash-sale',
    'entry-line-売上',
  );

  expect(screen.getByTestId('account-missing')).toHaveTextContent(
    /売上 is not in the glossary/,
  );
});
