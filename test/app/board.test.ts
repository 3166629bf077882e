import {screen, within} from '@testing-library/react-native';
import {enterLines, pressElements, readQuestion, startSession} from './actions';
import {renderApp} from './renderApp';

beforeEach(async () => {
  jest.useFakeTimers({now: new Date(2027, 0, 7, 9)});
  await renderApp();
  await startSession('standard');
});

function listTrayTestIds() {
  return screen.getAllByTestId(/-card-/).map(card => card.props.testID);
}

function queryUseCount(cardTestId: string) {
  return within(screen.getByTestId(cardTestId)).queryByTestId('use-count');
}

it('keeps a placed card in the tray with a count, and a tap on its slot lowers the count', async () => {
  const trayTestIds = listTrayTestIds();
  const [cardTestId] = trayTestIds;
  await pressElements(cardTestId, 'side-credit', cardTestId);
  expect(queryUseCount(cardTestId)).toHaveTextContent('2');

  await pressElements('account-slot-debit-0');
  expect(queryUseCount(cardTestId)).toHaveTextContent('1');
  expect(screen.getByLabelText('Debit line 1, Account: empty')).toBeVisible();

  await pressElements('account-slot-credit-0');
  expect(queryUseCount(cardTestId)).toBeNull();
  expect(listTrayTestIds()).toEqual(trayTestIds);
});

it('lists the amount cards in ascending order', () => {
  const amounts = screen
    .getAllByTestId(/^amount-card-/)
    .map(card => Number(card.props.testID.replace('amount-card-', '')));
  expect(amounts).toEqual(
    readQuestion().amountChoices.toSorted((first, second) => first - second),
  );
});

it('keeps one spare line up to four, and says when a side is full', async () => {
  const [cardTestId] = listTrayTestIds();
  const lineCounts = [];
  for (let tapCount = 0; tapCount < 5; tapCount++) {
    lineCounts.push(screen.getAllByTestId(/^account-slot-debit-/).length);
    await pressElements(cardTestId);
  }
  expect(lineCounts).toEqual([2, 2, 3, 4, 4]);
  expect(screen.getByTestId('notice')).toHaveTextContent(/up to 4 lines/);
});

it('enables Submit once each side has a complete line', async () => {
  const {correctLines} = readQuestion();
  const {account, amount} = correctLines.at(-1)!;
  await enterLines(correctLines.slice(0, 1));
  await pressElements('side-credit', `account-card-${account}`);
  expect(screen.getByTestId('submit-answer')).toBeDisabled();

  await pressElements(`amount-card-${amount}`);
  expect(screen.getByTestId('submit-answer')).toBeEnabled();
});

it('warns about a half-filled line, which counts in neither the totals nor the grade', async () => {
  const {correctLines, amountChoices} = readQuestion();
  await enterLines(correctLines);
  await pressElements(`amount-card-${amountChoices[0]}`);
  expect(screen.getByTestId('balance-bar')).toHaveTextContent(/Diff\. 0/);

  await pressElements('submit-answer');
  expect(screen.getByText(/only an amount is not graded/)).toBeVisible();
  await pressElements('dialog-cancel');
  expect(screen.queryByTestId('result-correct')).toBeNull();

  await pressElements('submit-answer', 'dialog-confirm');
  expect(screen.getByTestId('result-correct')).toBeVisible();
});

it('flashes the balance bar on Check balance', async () => {
  expect(screen.queryByTestId('balance-flash')).toBeNull();
  await pressElements('check-balance');
  expect(screen.getByTestId('balance-flash')).toBeVisible();
});

it('shows the hint only until the first entry is filled in', async () => {
  expect(screen.getByTestId('drill-hint')).toBeVisible();
  await enterLines(readQuestion().correctLines);
  expect(screen.queryByTestId('drill-hint')).toBeNull();

  await pressElements('submit-answer', 'next-question');
  expect(screen.queryByTestId('drill-hint')).toBeNull();
});
