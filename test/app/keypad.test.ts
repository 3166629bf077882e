import {screen} from '@testing-library/react-native';
import {pressElements, readQuestion, startSession} from './actions';
import {renderApp, restartApp} from './renderApp';

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 7, 9)}));

function pressKeys(keyNames: string) {
  return pressElements(...keyNames.split(' ').map(name => `keypad-${name}`));
}

it('is off by default, remembered, and not offered in Time Attack', async () => {
  const services = await renderApp();
  await pressElements('mode-standard');
  expect(screen.getByRole('switch')).not.toBeChecked();
  await pressElements('keypad-option');

  await restartApp(services);
  await startSession('dailyReview');
  expect(screen.queryAllByTestId(/^amount-card-/)).toEqual([]);

  await pressElements('leave-session', 'dialog-confirm', 'mode-timeAttack');
  expect(screen.queryByTestId('keypad-option')).toBeNull();
  await pressElements('start-session');
  expect(screen.getAllByTestId(/^amount-card-/)).not.toEqual([]);
});

describe('with an amount slot open', () => {
  beforeEach(async () => {
    await renderApp();
    await startSession('mockExam');
    await pressElements('amount-slot-debit-0');
  });

  it('replaces the tray, keeps the question visible and calculates exactly', async () => {
    expect(screen.queryAllByTestId(/^account-card-/)).toEqual([]);
    expect(screen.getByTestId('transaction-text')).toBeVisible();

    await pressKeys('1 00 000 divide 1 2 multiply 4 backspace 3 confirm');

    expect(screen.getByTestId('amount-slot-debit-0')).toHaveTextContent(
      '25,000',
    );
    expect(screen.queryByTestId('keypad')).toBeNull();
  });

  it.each([
    ['5 divide 0', '5÷0', /divide by zero/],
    ['1 00 divide 3', '100÷3', /fraction of a yen/],
    ['5 subtract 5', '5−5', /at least ¥1/],
    ['1 000 000 000', '1,000,000,000', /at most 9 digits/],
  ])('rejects "%s" and keeps the input', async (keyNames, display, message) => {
    await pressKeys(`${keyNames} confirm`);
    await pressElements('next-exam-question');

    expect(screen.getByTestId('keypad-error')).toHaveTextContent(message);
    expect(screen.getByTestId('keypad-display')).toHaveTextContent(display);
    expect(screen.getByTestId('drill-progress')).toHaveTextContent('1 / 15');
  });

  it('enters the current difference', async () => {
    const [first, second] = readQuestion().accountChoices;
    await pressKeys('9 000 confirm');
    await pressElements(`account-card-${first}`, 'amount-slot-credit-0');
    await pressKeys('2 5 00 confirm');
    await pressElements(`account-card-${second}`, 'amount-slot-credit-1');
    await pressKeys('difference confirm');

    expect(screen.getByTestId('amount-slot-credit-1')).toHaveTextContent(
      '6,500',
    );
  });

  it('enters unconfirmed input before the learner moves on', async () => {
    await pressKeys('7 00');
    await pressElements('amount-slot-credit-0');
    await pressKeys('8 00');
    await pressElements('next-exam-question', 'previous-exam-question');

    expect(screen.getByTestId('amount-slot-debit-0')).toHaveTextContent('700');
    expect(screen.getByTestId('amount-slot-credit-0')).toHaveTextContent('800');
  });

  it.each([
    ['3 00', '300'],
    ['add 3 00', '1,000'],
    ['clear', 'Amount'],
  ])('changes an entered 700 with "%s" to %s', async (keyNames, content) => {
    await pressKeys('7 00 confirm');
    await pressElements('amount-slot-debit-0');
    await pressKeys(`${keyNames} confirm`);

    expect(screen.getByTestId('amount-slot-debit-0')).toHaveTextContent(
      content,
    );
  });
});

it('refuses a second use of an account on one side of a mock, and says why', async () => {
  await renderApp();
  await startSession('mockExam');
  const cardTestId = `account-card-${readQuestion().accountChoices[0]}`;

  await pressElements(cardTestId, cardTestId);
  expect(screen.getByTestId('use-count')).toHaveTextContent('1');
  expect(screen.getByTestId('notice')).toHaveTextContent(/once per side/);

  await pressElements('side-credit', cardTestId);
  expect(screen.getByTestId('use-count')).toHaveTextContent('2');
});

it('submits with the last amount still in the keypad', async () => {
  await renderApp();
  await pressElements(
    'mode-standard',
    'keypad-option',
    'topics-none',
    'topic-accruals',
    'start-session',
  );
  for (const {side, account, amount} of readQuestion().correctLines) {
    await pressElements(
      `side-${side}`,
      `account-card-${account}`,
      `amount-slot-${side}-0`,
    );
    await pressKeys([...String(amount)].join(' '));
  }

  await pressElements('submit-answer');

  expect(screen.getByTestId('result-correct')).toBeVisible();
});
