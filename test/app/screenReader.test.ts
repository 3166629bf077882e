import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {formatNumber} from '../../src/utils/format';
import {findVariantByText} from '../bundledQuestions';
import {advanceTime, answerQuestion, startSession} from './actions';
import {renderApp} from './renderApp';

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 7, 9)}));

async function pressRole(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
}

function pressCard(text: string) {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${text}($|（)`)));
}

it('completes a drill in Japanese by roles and labels alone', async () => {
  await renderApp({locale: {getLanguage: () => 'ja'}});
  await pressRole('button', /通常ドリル/);
  await pressRole('button', 'はじめる');
  for (let number = 1; number <= 10; number++) {
    expect(screen.getByLabelText(`10問中${number}問目`)).toBeVisible();
    const [transaction] = screen.getAllByText(/¥/);
    const {correctLines} = findVariantByText(transaction!.props.children);
    for (const {side, account, amount} of correctLines) {
      await pressRole('radio', side === 'debit' ? '借方' : '貸方');
      pressCard(account);
      pressCard(formatNumber(amount));
    }
    await pressRole('button', '解答する');
    expect(screen.getByRole('alert', {name: '正解'})).toBeVisible();
    await pressRole('button', number < 10 ? '次の問題へ' : '結果を見る');
  }
  expect(screen.getByText('10 / 10')).toBeVisible();
});

it('announces placements, the balance and the result', async () => {
  const announceMessage = jest.mocked(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  );
  announceMessage.mockClear();
  await renderApp();
  await startSession('standard');

  const {correctLines} = await answerQuestion(false);

  const messages = announceMessage.mock.calls.map(([message]) => message);
  expect(messages[0]).toBe(`${correctLines[0]!.account} placed on Credit.`);
  expect(messages[1]).toMatch(
    /placed on Credit\. Debit and credit differ by ¥/,
  );
  expect(messages.at(-2)).toMatch(/Debit and credit balance\.$/);
  expect(messages.at(-1)).toBe('Incorrect Reversed sides');
});
